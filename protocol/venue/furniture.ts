import { EAST, NORTH, SOUTH, WEST } from './floor';
import type { Furniture } from './types';

/** Across its front, then from front to back. The 3D view draws each piece to fill this. */
export type Footprint = readonly [across: number, deep: number];

interface Placer<Kind extends string> {
  piece: (kind: Kind, x: number, z: number, yaw?: number) => Furniture<Kind>;
  /** The pieces, and their mirror images across the room's north-south axis. */
  onBothSides: (...pieces: Furniture<Kind>[]) => Furniture<Kind>[];
}

/** What a venue lays out its own kinds of furniture with. */
export function placerOf<Kind extends string>(footprints: Record<Kind, Footprint>): Placer<Kind> {
  const piece = (kind: Kind, x: number, z: number, yaw = SOUTH): Furniture<Kind> => {
    const [across, deep] = footprints[kind];
    const sideways = yaw === EAST || yaw === WEST;
    return { kind, x, z, yaw, width: sideways ? deep : across, depth: sideways ? across : deep };
  };
  return {
    piece,
    onBothSides: (...pieces) =>
      pieces.flatMap((one) => [
        one,
        piece(one.kind, -one.x, one.z, one.yaw === NORTH ? NORTH : 0 - one.yaw),
      ]),
  };
}
