import { PLAYHOUSE } from './playhouse';
import type { Venue, Zone } from './types';

export const DEFAULT_VENUE = PLAYHOUSE;
export const VENUES: readonly Venue[] = [PLAYHOUSE];

export const venueById = (id: string): Venue =>
  VENUES.find((venue) => venue.id === id) ?? DEFAULT_VENUE;

export const findZone = (venue: Venue, zoneId: string): Zone | undefined =>
  venue.zones.find((zone) => zone.id === zoneId);
