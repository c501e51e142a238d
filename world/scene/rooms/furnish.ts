import { floorHeight } from '~/protocol/venue/floor';
import type { Furniture, FurnitureKind, Zone } from '~/protocol/venue/types';
import type { Kit } from '~/world/scene/kit/kit';
import { bookcase, bottleShelves, fireplace, sideboard } from './cabinets';
import { curtain } from './drapes';
import { plant, tree } from './greenery';
import { floorLamp } from './lights';
import type { Model } from './model';
import { armchair, seatRow, sofa } from './seating';
import { bar, coffeeTable, conferenceTable, highTable, lectern, piano } from './tables';

const MODELS: Record<FurnitureKind, Model> = {
  armchair,
  bar,
  bookcase,
  bottleShelves,
  coffeeTable,
  conferenceTable,
  curtain,
  fireplace,
  floorLamp,
  highTable,
  lectern,
  piano,
  plant,
  seatRow,
  sideboard,
  sofa,
  tree,
};

/** Draws a piece in the very area that walkers collide with. */
export function furnish(kit: Kit, zone: Zone, piece: Furniture): void {
  const { kind, x, z, yaw } = piece;
  const sideways = Math.abs(Math.sin(yaw)) > 0.5;
  const [width, depth] = sideways ? [piece.depth, piece.width] : [piece.width, piece.depth];
  // A curtain hangs past the stage's edge, to the floor.
  const y = kind === 'curtain' ? 0 : floorHeight(zone, piece);
  kit.at([x, y, z], yaw, () => {
    // Mirror images get the same seed, and so the same colours.
    MODELS[kind](kit, width, depth, Math.abs(x) + z * 3);
    const isRound = width === depth;
    kit.shadow(isRound ? 0 : width, isRound ? 0 : depth, isRound ? width * 0.95 : 0.55);
  });
}
