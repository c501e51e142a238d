import type { WordKey } from '~/locales';

/**
 * Each zone is a room of its own, centred on the origin and measured in metres. `y` is up.
 * A yaw of 0 faces +z and a yaw of π/2 faces +x, as with three.js's `rotation.y`.
 */
export interface Point {
  x: number;
  z: number;
}

export interface Spot extends Point {
  yaw: number;
}

/** A rectangle on the floor, by its centre; `width` runs along x and `depth` along z. */
export interface Area extends Point {
  width: number;
  depth: number;
}

export type FurnitureKind =
  | 'armchair'
  | 'bar'
  | 'bookcase'
  | 'bottleShelves'
  | 'coffeeTable'
  | 'conferenceTable'
  | 'curtain'
  | 'fireplace'
  | 'floorLamp'
  | 'highTable'
  | 'lectern'
  | 'piano'
  | 'plant'
  | 'seatRow'
  | 'sideboard'
  | 'sofa'
  | 'tree';

/** Something that is drawn and that nobody walks through. Its area is not turned by `yaw`. */
export interface Furniture extends Area {
  kind: FurnitureKind;
  /** The way it faces: always along a wall's direction. */
  yaw: number;
}

export interface Zone {
  id: string;
  name: WordKey;
  width: number;
  depth: number;
  height: number;
  spawn: Spot;
  /** A low platform that is walked onto from any side; `spot` is where a presenter is put. */
  stage?: Area & { height: number; spot: Spot };
  furniture: readonly Furniture[];
}

export interface Venue {
  id: string;
  name: WordKey;
  /** The first zone is where people arrive, and has the stage. */
  zones: readonly [Zone, ...Zone[]];
  maxPerZone: number;
}
