import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Closed } from '~/client/live-connection';
import { Visit, type VisitPart } from '~/client/visit';
import type { WorldLink } from '~/client/world-link';
import type { EventView } from '~/protocol/event';
import { EVENT_SUMMARY } from '~/protocol/socket';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { useMe } from '~/src/hooks/account/useMe';
import { patchCachedEvent } from '~/src/hooks/queries/events';

/** `visit` is null in the lobby. `onExit` says why the server ended it. */
export function useVisit(
  event: EventView,
  world: WorldLink,
  parts: readonly VisitPart[],
  onExit: (exit: Closed) => void,
): { visit: Visit | null; enter: () => void } {
  const { api, account } = useAccount();
  const queries = useQueryClient();
  const userId = useMe().id;
  const [visit, setVisit] = useState<Visit | null>(null);

  useEffect(() => {
    if (!visit) return;
    const { live } = visit;
    const stops = [
      live.on(EVENT_SUMMARY, (change) => patchCachedEvent(queries, live.eventId, change)),
      live.onStatus((status) => {
        if (status.state === 'closed') onExit(status);
      }),
      onlineManager.subscribe((online) => (online ? live.retryNow() : live.networkLost())),
      focusManager.subscribe((focused) => (focused ? live.retryNow() : visit.save())),
      visit.start(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [visit, queries, onExit]);

  const enter = (): void =>
    void Visit.prepare({ api, storage: account.storage, world, userId, event, parts }).then(
      (next) => setVisit((first) => first ?? next),
    );
  return { visit, enter };
}
