import type { Zone } from '~/protocol/venue/types';
import { furnish } from '~/world/scene/furniture/furnish';
import { Kit, type RoomGeometry } from '~/world/scene/kit/kit';
import { dressHall } from './hall';
import { dressLounge } from './lounge';
import { dressMeetingRoom } from './meeting-room';

/** Floors, walls, ceilings and lights, by zone id. Whatever people bump into is in the zone's data. */
const DRESSINGS: Record<string, (kit: Kit, zone: Zone) => void> = {
  hall: dressHall,
  lounge: dressLounge,
  meeting: dressMeetingRoom,
};

export function buildRoom(zone: Zone): RoomGeometry {
  const dress = DRESSINGS[zone.id];
  if (!dress) throw new RangeError(`The 3D view has no room for the zone "${zone.id}"`);
  const kit = new Kit();
  dress(kit, zone);
  for (const piece of zone.furniture) furnish(kit, zone, piece);
  return kit.finish();
}
