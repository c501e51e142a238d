import type { WorldLink } from '~/client/world-link';
import type { EventView } from '~/protocol/event';
import type { Microphone } from '~/src/types/world';

/** What the lobby hands on to the venue's controls. */
export interface VenueParts {
  event: EventView;
  world: WorldLink;
  microphone: Microphone;
  onLeave: () => void;
}
