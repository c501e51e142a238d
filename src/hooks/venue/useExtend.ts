import type { EventView } from '~/protocol/event';
import { MINUTE } from '~/protocol/limits';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useAction } from '~/src/hooks/useAction';
import type { Action } from '~/src/types/forms';

export const EXTENSION_MINUTES = 15;

export function useExtend({ id, endsAt }: EventView): Action {
  const calls = useEventCalls();
  const later = new Date(Date.parse(endsAt) + EXTENSION_MINUTES * MINUTE).toISOString();
  return useAction(() => calls.update(id, { endsAt: later }));
}
