import { floorHeight } from '~/protocol/venue/floor';
import type { Furniture, Zone } from '~/protocol/venue/types';
import type { Kit } from '~/world/scene/kit/kit';
import type { VenueArt } from './venue-art';

/** Draws a piece in the very area that walkers collide with. */
export function furnish(kit: Kit, art: VenueArt, zone: Zone, piece: Furniture): void {
  const { kind, x, z, yaw } = piece;
  const model = art.models[kind];
  if (!model) throw new RangeError(`The venue's art has no model for "${kind}"`);
  const sideways = Math.abs(Math.sin(yaw)) > 0.5;
  const [width, depth] = sideways ? [piece.depth, piece.width] : [piece.width, piece.depth];
  kit.at([x, model.ignoresStage ? 0 : floorHeight(zone, piece), z], yaw, () => {
    // Mirror images get the same seed, and so the same colours.
    model(kit, width, depth, Math.abs(x) + z * 3);
    const isRound = width === depth;
    kit.shadow(isRound ? 0 : width, isRound ? 0 : depth, isRound ? width * 0.95 : 0.55);
  });
}
