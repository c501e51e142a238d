import { MathUtils, type Vector3 } from 'three';
import type { Rgb } from '~/world/scene/colors';

export interface Lamp {
  at: Vector3;
  reach: number;
  strength: number;
}

/** The colour of a surface in the room's light: worked out once, and kept in its vertices. */
export type Lighting = (color: Rgb, at: Vector3, normal: Vector3, lamps: readonly Lamp[]) => Rgb;

export const eveningLight: Lighting = (color, at, normal, lamps) => {
  let lit = 0;
  for (const lamp of lamps) {
    const squared = lamp.at.distanceToSquared(at);
    if (squared >= lamp.reach ** 2) continue;
    const range = Math.max(0.001, Math.sqrt(squared));
    const facing = (lamp.at.dot(normal) - at.dot(normal)) / range;
    lit += lamp.strength * (1 - range / lamp.reach) ** 1.5 * Math.max(0, 0.45 + 0.55 * facing);
  }
  // Many lamps together level off, as film does, and never burn a surface out.
  const warm = 0.5 * (1 - Math.exp(-lit * 2));
  const nearFloor = (1 - Math.abs(normal.y)) * (1 - MathUtils.smoothstep(at.y, 0, 0.7));
  const fill =
    (0.75 + 0.07 * normal.y + 0.04 * normal.z + 0.035 * normal.x) * (1 - 0.2 * nearFloor);
  // The fill light is the evening's violet, so that shade is cool and lamplight warm.
  return [
    color[0] * (fill + warm),
    color[1] * (fill * 0.93 + warm * 0.95),
    color[2] * (fill * 0.95 + warm * 0.78),
  ];
};
