import { DateTime, IANAZone } from 'luxon';
import { formerZoneName, presentZoneName } from '~/protocol/time-zones';

const isKnown = (zone: string): boolean => IANAZone.create(zone).isValid;

export const zoneLabel = (zone: string): string => presentZoneName(zone).replaceAll('_', ' ');

/** The name by which this device can compute in the zone; null if the zone is newer than the device. */
export const zoneOnDevice = (zone: string): string | null =>
  [zone, formerZoneName(zone)].find(isKnown) ?? null;

/** A device that has no zone set, or hides it, reports Etc/Unknown or nothing. */
export function deviceZone(reported: string | null = DateTime.local().zoneName): string {
  return reported && reported !== 'Etc/Unknown' && isKnown(reported)
    ? presentZoneName(reported)
    : 'UTC';
}

/** An instant on the zone's clocks. Invalid in a zone that this device lacks. */
export const inZone = (instant: number, zone: string): DateTime =>
  DateTime.fromMillis(instant, { zone: zoneOnDevice(zone) ?? zone });
