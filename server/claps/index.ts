import { CLAP, CLAPS } from '~/protocol/claps';
import type { Feature } from '~/server/core/feature';
import type { Attendee } from '~/server/realtime/attendee';
import { broadcast } from '~/server/realtime/broadcast';
import { handle } from '~/server/realtime/parts';

const applause = broadcast(CLAPS, (clappers: Attendee[], indexOf) => ({
  indexes: clappers.flatMap((clapper) => indexOf(clapper) ?? []),
  total: clappers.length,
}));

export const claps: Feature = () => ({
  requests: [
    handle(CLAP, (attendee) => attendee.liveEvent.tell(applause, attendee, attendee.room.zone.id)),
  ],
});
