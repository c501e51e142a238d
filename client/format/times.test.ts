import '~/locales';
import { Settings } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { deviceZone, inZone } from './time-zones';
import { dayOf, startInEventZone, ticketDate } from './times';
import { fromWallTime, toWallTime } from './wall-time';

const NOW = '2027-01-05T12:00:00Z';

function viewer(locale: string, zone = 'UTC') {
  Object.assign(Settings, { defaultLocale: locale, defaultZone: zone, now: () => Date.parse(NOW) });
}

afterEach(() => {
  vi.restoreAllMocks();
  Settings.resetCaches();
});

test.each([
  ['en-GB', 'Jan', '5'],
  ['de-DE', 'Jan', '5'],
  ['ja-JP', '1月', '5'],
  ['ar-EG', 'يناير', '٥'],
  ['fa-IR', 'دی', '۱۵'],
  ['en-u-ca-hebrew', 'Tevet', '26'],
])('in %s, a ticket for 5 January reads %s %s', (locale, month, day) => {
  viewer(locale);
  expect(ticketDate(NOW)).toEqual({ month, day, year: null });
});

test.each([
  ['en-GB', '2026-12-31T12:00Z', '2026'],
  ['th-TH', '2028-01-05T12:00Z', '2571'],
  // The Persian year turns in March.
  ['fa-IR', '2026-12-31T12:00Z', null],
  ['fa-IR', '2027-04-01T12:00Z', '۱۴۰۶'],
])('in %s, the year shown for %s is %s', (locale, iso, year) => {
  viewer(locale);
  expect(ticketDate(iso).year).toBe(year);
  expect(dayOf(iso).match(/\p{Nd}{4}/u)?.[0] ?? null).toBe(year);
});

test('the start in the event’s zone names its day when that is another', () => {
  viewer('en-GB', 'America/Los_Angeles');
  const there = (startsAt: string, timeZone: string) => startInEventZone({ startsAt, timeZone });
  expect(there('2027-01-06T01:00Z', 'Europe/Berlin')).toMatch(
    /^Starts at 0?2:00 on Wed,? 6 Jan in Europe\/Berlin$/,
  );
  expect(there('2027-01-05T12:00Z', 'Asia/Calcutta')).toBe('Starts at 17:30 in Asia/Kolkata');
  expect(there('2027-01-05T12:00Z', 'America/Tijuana')).toBeNull();
});

test.each(['fa-IR', 'ar-EG', 'th-TH'])('the form’s wall time is the same in %s', (locale) => {
  viewer(locale);
  const wall = toWallTime(inZone(Date.parse(NOW), 'Asia/Tehran'));
  expect(wall).toBe('2027-01-05T15:30');
  expect(fromWallTime(wall, 'Asia/Tehran').toMillis()).toBe(Date.parse(NOW));
});

test.each([
  ['Etc/Unknown', 'UTC'],
  [null, 'UTC'],
  ['Mars/Olympus', 'UTC'],
  ['Europe/Kiev', 'Europe/Kyiv'],
])('a device that reports %j is in %s', (reported, zone) => {
  expect(deviceZone(reported)).toBe(zone);
});

test('a device from before a zone was renamed still computes in it', () => {
  const Format = Intl.DateTimeFormat;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new Format(locale, options);
  });
  expect(fromWallTime('2027-01-05T14:00', 'Europe/Kyiv').toMillis()).toBe(Date.parse(NOW));
});
