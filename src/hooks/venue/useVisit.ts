import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { CloseReason } from '~/client/live-connection';
import { patchCachedEvent } from '~/src/hooks/queries/events';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useMe } from '~/src/hooks/account/useMe';
import type { WorldLink } from '~/client/world-link';
import { Visit } from '~/client/visit';

/** `visit` is null in the lobby. `onExit` says why the server ended it. */
export function useVisit(
  eventId: string,
  world: WorldLink,
  onExit: (reason: CloseReason) => void,
): { visit: Visit | null; enter: () => void } {
  const api = useApi();
  const queries = useQueryClient();
  const userId = useMe().id;
  const [visit, setVisit] = useState<Visit | null>(null);

  useEffect(() => {
    if (!visit) return;
    visit.live.socket.on('event', (change) => patchCachedEvent(queries, eventId, change));
    const stopWatching = visit.live.onStatus((status) => {
      if (status.state === 'closed') onExit(status.reason);
    });
    const leave = visit.start(world);
    return () => {
      stopWatching();
      leave();
    };
  }, [visit, world, queries, eventId, onExit]);

  const enter = (): void =>
    void Visit.prepare(api, userId, eventId).then((next) => setVisit((first) => first ?? next));
  return { visit, enter };
}
