import type { EventView } from '~/protocol/event';
import type { WorldLink } from '~/src/hooks/bridge/worldLink';
import type { Microphone } from '~/src/types/world';

/** What the lobby hands on to the venue's controls. */
export interface VenueParts {
  event: EventView;
  world: WorldLink;
  microphone: Microphone;
  onLeave: () => void;
}
