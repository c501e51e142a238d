import { PLAYHOUSE } from './playhouse';
import type { Venue, Zone } from './types';

export const DEFAULT_VENUE = PLAYHOUSE;
export const VENUES: readonly Venue[] = [PLAYHOUSE];

/** For an id from the server, which may have venues that an installed app does not know yet. */
export const findVenue = (id: string): Venue | undefined => VENUES.find((venue) => venue.id === id);

export function venueById(id: string): Venue {
  const venue = findVenue(id);
  if (!venue) throw new RangeError(`This version of Foyer has no venue "${id}"`);
  return venue;
}

export const findZone = (venue: Venue, zoneId: string): Zone | undefined =>
  venue.zones.find((zone) => zone.id === zoneId);
