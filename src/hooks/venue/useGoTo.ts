import { useStore } from 'zustand';
import type { Visit } from '~/client/visit';
import { type Destination, GO_TO } from '~/protocol/socket';
import { useAction } from '~/src/hooks/useAction';
import type { Action } from '~/src/types/forms';

/** Its error goes when the connection comes back. */
export function useGoTo(visit: Visit, onArrival: () => void): Action<Destination> {
  const connection = useStore(visit.state, ({ status }) => status.state);
  return useAction(
    (destination: Destination) => visit.live.request(GO_TO, destination),
    onArrival,
    connection,
  );
}
