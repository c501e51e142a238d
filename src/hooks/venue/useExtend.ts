import { Extender } from '~/client/events/extension';
import type { EventView } from '~/protocol/event';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useAction } from '~/src/hooks/useAction';
import type { OwnAction } from '~/src/types/forms';

export { EXTENSION_MINUTES } from '~/client/events/extension';

// One for the app, since the retry may come from another button than the first try.
const extender = new Extender();

export function useExtend(event: EventView): OwnAction {
  const calls = useEventCalls();
  return useAction(() => extender.extend(event, (endsAt) => calls.update(event.id, { endsAt })));
}
