import { type Phrase, say } from '~/locales';
import type { Headcount } from '~/protocol/socket';
import { findZone, venueById } from '~/protocol/venue/catalog';

/** Undefined for someone who is in no zone. */
export function zoneName(event: { scenarioId: string }, zoneId: string | null): string | undefined {
  const zone = zoneId === null ? undefined : findZone(venueById(event.scenarioId), zoneId);
  return zone && say({ key: zone.name });
}

/** The user's zone with the number of people in it, and which of its rooms if not the first. */
export function whereabouts(
  event: { scenarioId: string },
  {
    zoneId,
    instance,
    headcount,
  }: { zoneId: string | null; instance: number; headcount: Headcount },
): string | undefined {
  const zone = zoneName(event, zoneId);
  if (zoneId === null || !zone) return undefined;
  // The headcount that includes the user comes a moment after they do.
  const count = Math.max(1, headcount.zones[zoneId] ?? 0);
  const inZone: Phrase = { key: 'venue.whereabouts', values: { zone, count } };
  const inRoom: Phrase = {
    key: 'venue.inRoom',
    values: { whereabouts: inZone, number: instance + 1 },
  };
  return say(instance > 0 ? inRoom : inZone);
}
