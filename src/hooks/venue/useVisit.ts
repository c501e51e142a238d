import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Closed } from '~/client/live-connection';
import { Visit } from '~/client/visit';
import type { WorldLink } from '~/client/world-link';
import { EVENT_SUMMARY } from '~/protocol/socket';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { useMe } from '~/src/hooks/account/useMe';
import { patchCachedEvent } from '~/src/hooks/queries/events';

/** `visit` is null in the lobby. `onExit` says why the server ended it. */
export function useVisit(
  eventId: string,
  world: WorldLink,
  onExit: (exit: Closed) => void,
): { visit: Visit | null; enter: () => void } {
  const { api, account } = useAccount();
  const queries = useQueryClient();
  const userId = useMe().id;
  const [visit, setVisit] = useState<Visit | null>(null);

  useEffect(() => {
    if (!visit) return;
    const { live } = visit;
    live.on(EVENT_SUMMARY, (change) => patchCachedEvent(queries, eventId, change));
    const stops = [
      live.onStatus((status) => {
        if (status.state === 'closed') onExit(status);
      }),
      onlineManager.subscribe((online) => (online ? live.retryNow() : live.networkLost())),
      focusManager.subscribe((focused) => (focused ? live.retryNow() : visit.save())),
      visit.start(world),
    ];
    return () => stops.forEach((stop) => stop());
  }, [visit, world, queries, eventId, onExit]);

  const enter = (): void =>
    void Visit.prepare(api, account.storage, userId, eventId).then((next) =>
      setVisit((first) => first ?? next),
    );
  return { visit, enter };
}
