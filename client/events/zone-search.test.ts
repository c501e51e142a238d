import { expect, test } from 'vitest';
import { eventFields } from '~/protocol/event';
import { presentZoneName, RENAMED_ZONES } from '~/protocol/time-zones';
import { searchZones } from './zone-search';

const best = (query: string) => searchZones(query)[0]?.value;
const nameInIntl = (timeZone: string) =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

test.each([
  ['Asia/Kolkata', ['Kolkata', 'calcutta', ' KOLK ', 'Mumbai', 'india', 'Asia/Calcutta']],
  ['Europe/Kyiv', ['Kyiv', 'kiev', 'Ukraine', 'ｋｙｉｖ']],
  ['America/New_York', ['new york', 'New_York', 'York, New', 'Detroit']],
  ['America/Sao_Paulo', ['São Paulo', 'sao paulo']],
  ['Europe/Istanbul', ['İstanbul', 'ıstanbul']],
  ['America/St_Johns', ['St. John’s']],
  ['Asia/Ho_Chi_Minh', ['Saigon', 'Hồ Chí Minh']],
  ['UTC', ['utc', 'GMT']],
])('%s is the best match of %j', (zone, queries) => {
  expect(queries.map(best)).toEqual(queries.map(() => zone));
});

test('every zone that a device can report is found, and the server takes every choice', () => {
  for (const zone of Intl.supportedValuesOf('timeZone')) expect(best(zone), zone).toBeDefined();
  for (const { value } of searchZones('')) {
    expect(eventFields.timeZone.parse(value)).toBe(value);
    expect(presentZoneName(nameInIntl(value))).toBe(value);
  }
});

test('a renamed zone is the same zone', () => {
  for (const [former, present] of RENAMED_ZONES)
    expect(nameInIntl(present)).toBe(nameInIntl(former));
});

test('the chosen zones lead the whole list, once each, and nonsense finds nothing', () => {
  const zones = searchZones(' ', ['Asia/Calcutta', 'Etc/GMT+5', 'Asia/Kolkata']);
  expect(zones.slice(0, 3).map(({ value }) => value)).toEqual(['Asia/Kolkata', 'Etc/GMT+5', 'UTC']);
  expect(zones).toHaveLength(searchZones('').length + 1);
  expect(searchZones('zzz.*')).toEqual([]);
});
