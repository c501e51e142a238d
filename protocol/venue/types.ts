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

/** Something that is drawn and that nobody walks through. Its area is not turned by `yaw`. */
export interface Furniture<Kind extends string = string> extends Area {
  /** Each venue has its own kinds, and a model for each in its art. */
  kind: Kind;
  /** The way it faces: always along a wall's direction. */
  yaw: number;
}

/** A place that the organizer fills. Its id is stored with events, and is unique in its venue. */
export interface Slot extends Spot {
  id: string;
  /** Whoever is in here is at the slot. */
  trigger: Area;
}

/** The picture alone, by its middle, at height `y`. Its frame is the art's. */
export interface ScreenSlot extends Slot {
  y: number;
  width: number;
  height: number;
}

/** A low platform that is walked onto from any side. */
export interface Stage extends Area {
  height: number;
  /** Where a presenter is put. */
  spot: Spot;
}

export interface Zone<Id extends string = string, Kind extends string = string> {
  id: Id;
  name: WordKey;
  width: number;
  depth: number;
  height: number;
  spawn: Spot;
  stage?: Stage;
  screens: readonly ScreenSlot[];
  furniture: readonly Furniture<Kind>[];
}

export interface Venue<ZoneId extends string = string, Kind extends string = string> {
  /** Also the name of its art's folder in `world/venues/`. */
  id: string;
  name: WordKey;
  /** The first zone is where people arrive, and has the stage. */
  zones: readonly [Zone<ZoneId, Kind> & { stage: Stage }, ...Zone<ZoneId, Kind>[]];
  maxPerZone: number;
}
