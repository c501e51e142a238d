import { DateTime } from 'luxon';
import { zoneOnDevice } from './time-zones';

const WALL = "yyyy-MM-dd'T'HH:mm";

/** What a clock on the wall reads, with no zone: 2027-03-28T10:00. */
export const toWallTime = (time: DateTime): string =>
  time.toFormat(WALL, { locale: 'en-US', numberingSystem: 'latn', outputCalendar: 'gregory' });

/** The instant at which clocks in the zone read this. Invalid when they never do. */
export function fromWallTime(wall: string, zone: string): DateTime {
  const time = DateTime.fromISO(wall, { zone: zoneOnDevice(zone) ?? zone });
  // Luxon moves a time that summer time skips by an hour, without a word.
  return toWallTime(time) === wall.slice(0, 16) ? time : DateTime.invalid('skipped');
}
