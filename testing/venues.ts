import { VENUES } from '~/protocol/venue/catalog';
import { distance, freeSpotNear } from '~/protocol/venue/floor';
import type { Point, Zone } from '~/protocol/venue/types';

/** Every zone of every venue, for what must hold in all of them. */
export const ALL_ZONES = VENUES.flatMap((venue) => venue.zones);

/** Where people stand who enter one after another. */
export function arrivals(zone: Zone, count: number) {
  const taken: Point[] = [];
  while (taken.length < count) taken.push(freeSpotNear(zone, zone.spawn, taken));
  return taken;
}

export const gaps = (points: Point[]) =>
  points.flatMap((a, index) => points.slice(index + 1).map((b) => distance(a, b)));
