import type { Texture } from 'three';
import type { Venue, Zone } from '~/protocol/venue/types';
import type { Kit, Vec } from '~/world/scene/kit/kit';
import type { Lighting } from '~/world/scene/kit/lighting';

/** Builds a piece at the origin, facing +z and filling its footprint. `seed` varies its colours. */
export interface Model {
  (kit: Kit, width: number, depth: number, seed: number): void;
  /** It starts at the room's floor, even where it stands on the stage. */
  ignoresStage?: boolean;
}

/** What is seen through the windows. It spans `degrees` and repeats; `horizon` is from 0 at its top to 1. */
export interface Panorama {
  degrees: number;
  horizon: number;
  draw: () => Texture;
}

/** How a venue looks: what `world/venues/<id>/art.ts` exports as `art`. */
export interface VenueArt<ZoneId extends string = string, Kind extends string = string> {
  /** Floors, walls, ceilings and lights. Whatever people bump into or watch is in the zone's data. */
  dressings: Record<ZoneId, (kit: Kit, zone: Zone) => void>;
  models: Record<Kind, Model>;
  lighting: Lighting;
  panorama: Panorama;
  /** The first zone as the lobby's backdrop, with the metres to keep in view around `target`. */
  lobbyShot: { eye: Vec; target: Vec; framed: { width: number; height: number } };
}

/** Art that leaves out none of this venue's zones and kinds of furniture. */
export type ArtFor<Data> =
  Data extends Venue<infer ZoneId, infer Kind> ? VenueArt<ZoneId, Kind> : never;
