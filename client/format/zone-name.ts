import { say } from '~/locales';
import { findZone, venueById } from '~/protocol/venue/catalog';

/** Undefined for someone who is in no zone. */
export function zoneName(event: { scenarioId: string }, zoneId: string | null): string | undefined {
  const zone = zoneId === null ? undefined : findZone(venueById(event.scenarioId), zoneId);
  return zone && say({ key: zone.name });
}
