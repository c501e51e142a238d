import type { HudRow } from '~/src/types/hud';
import { chatRow } from './ChatPanel';
import { clapRow } from './clapRow';
import { hostRow } from './HostPanel';
import { mapRow } from './MapPanel';
import { microphoneRow } from './MicrophonePanel';
import { peopleRow } from './PeoplePanel';

/** Every button and panel in the venue, in order. The last are the first to go to the overflow menu. */
export const HUD_TABLE: readonly HudRow[] = [
  microphoneRow,
  clapRow,
  chatRow,
  peopleRow,
  mapRow,
  hostRow,
];
