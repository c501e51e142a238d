import type { VisitPart } from '~/client/visit';
import { CLAPS } from '~/protocol/claps';

/** The 3D page shows and plays the applause. */
export const clapsPart: VisitPart = ({ live, world }) =>
  live.on(CLAPS, (data) => world.send({ type: 'claps', data }));
