import type { Area, Point, Spot, Zone } from './types';

export const SOUTH = 0;
export const EAST = Math.PI / 2;
export const NORTH = Math.PI;
export const WEST = -Math.PI / 2;

export const AVATAR_RADIUS = 0.3;
/** The grid on which positions travel. */
export const POSITION_STEP = 0.02;
const PERSONAL_SPACE = 0.85;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.z - b.z) ** 2);

export const yawTowards = (from: Point, to: Point): number =>
  Math.atan2(to.x - from.x, to.z - from.z);

/** The shortest turn from one yaw to another, from -π to π. */
export const turnBetween = (from: number, to: number): number =>
  Math.atan2(Math.sin(to - from), Math.cos(to - from));

const isWithin = (area: Area, point: Point, margin = 0): boolean =>
  Math.abs(point.x - area.x) < area.width / 2 + margin &&
  Math.abs(point.z - area.z) < area.depth / 2 + margin;

export const isInsideZone = (zone: Zone, point: Point, margin = 0): boolean =>
  Math.abs(point.x) <= zone.width / 2 - margin && Math.abs(point.z) <= zone.depth / 2 - margin;

export function clampToZone(zone: Zone, point: Point): Point {
  const clamp = (value: number, size: number): number =>
    Math.max(AVATAR_RADIUS - size / 2, Math.min(size / 2 - AVATAR_RADIUS, value));
  return { x: clamp(point.x, zone.width), z: clamp(point.z, zone.depth) };
}

export const isOnStage = (zone: Zone, point: Point): boolean =>
  zone.stage !== undefined && isWithin(zone.stage, point);

export const floorHeight = (zone: Zone, point: Point): number =>
  zone.stage && isOnStage(zone, point) ? zone.stage.height : 0;

export const isWalkable = (zone: Zone, point: Point): boolean =>
  isInsideZone(zone, point, AVATAR_RADIUS) &&
  !zone.furniture.some((piece) => isWithin(piece, point, AVATAR_RADIUS));

/**
 * The free place nearest to `wanted`, found along a spiral. It stays on the same side of the
 * stage's edge, so that nobody is put on or off the stage by a crowd.
 */
export function freeSpotNear(zone: Zone, wanted: Spot, taken: readonly Point[]): Spot {
  const onStage = isOnStage(zone, wanted);
  // On the grid already, or rounding could move a free spot into the furniture.
  const snap = (metres: number): number => Math.round(metres / POSITION_STEP) * POSITION_STEP;
  for (let step = 0; step < 4000; step++) {
    const radius = 0.26 * Math.sqrt(step);
    // It opens to the side, so that the second arrival stands beside the first and not in their view.
    const angle = wanted.yaw + Math.PI / 2 + (step - 12) * GOLDEN_ANGLE;
    const point = {
      x: snap(wanted.x + radius * Math.sin(angle)),
      z: snap(wanted.z + radius * Math.cos(angle)),
    };
    if (
      isOnStage(zone, point) === onStage &&
      isWalkable(zone, point) &&
      taken.every((other) => distance(other, point) >= PERSONAL_SPACE)
    ) {
      return { ...point, yaw: wanted.yaw };
    }
  }
  return { x: wanted.x, z: wanted.z, yaw: wanted.yaw };
}
