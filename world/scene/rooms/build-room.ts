import type { Zone } from '~/protocol/venue/types';
import { Kit, type RoomGeometry } from '~/world/scene/kit/kit';
import { furnish } from './furnish';
import type { VenueArt } from './venue-art';

export function buildRoom(art: VenueArt, zone: Zone): RoomGeometry {
  const dress = art.dressings[zone.id];
  if (!dress) throw new RangeError(`The venue's art has no room for the zone "${zone.id}"`);
  const kit = new Kit(art.lighting);
  dress(kit, zone);
  for (const piece of zone.furniture) furnish(kit, art, zone, piece);
  return kit.finish();
}
