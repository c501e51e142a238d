import fc from 'fast-check';
import { expect, test } from 'vitest';
import { issueText } from '~/client/format/failure-text';
import type { EventView } from '~/protocol/event';
import { HOUR, MINUTE } from '~/protocol/limits';
import {
  changedFields,
  eventFormSchema,
  eventValues,
  movedEnd,
  newEventValues,
} from './event-form';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) });
// Berlin's clocks read 02:30 now, and again in an hour.
const AUTUMN_NIGHT = Date.parse('2027-10-31T00:30Z');

test('a new event starts at the next quarter hour and lasts one, in any zone', () => {
  fc.assert(
    fc.property(instants, zones, (now, zone) => {
      const input = eventFormSchema().parse({ ...newEventValues(now, zone), title: 'Stand-up' });
      const start = Date.parse(input.startsAt);
      expect(start % (15 * MINUTE)).toBe(0);
      expect(start).toBeGreaterThan(now);
      expect(start).toBeLessThanOrEqual(now + 15 * MINUTE);
      expect(Date.parse(input.endsAt) - start).toBe(HOUR);
    }),
  );
});

test('opening an event and saving it changes nothing', () => {
  const property = fc.property(instants, zones, (start, timeZone) => {
    const event = {
      title: 'Stand-up',
      type: 'meeting',
      capacity: 10,
      timeZone,
      startsAt: new Date(start).toISOString(),
      endsAt: new Date(start + HOUR).toISOString(),
    } as EventView;
    expect(changedFields(eventFormSchema(event).parse(eventValues(event)), event)).toEqual({});
  });
  fc.assert(property, { examples: [[AUTUMN_NIGHT, 'Europe/Berlin']] });
});

test.each([
  ['startsAt', '', 'Enter a date and time'],
  ['startsAt', '2027-03-28T02:30', 'Clocks in Europe/Berlin skip this time when they go forward'],
  ['endsAt', '2027-03-27T09:00', 'The end must be after the start'],
  ['capacity', '', 'Capacity is a whole number from 2 to 5000'],
  ['capacity', '2.5', 'Capacity is a whole number from 2 to 5000'],
])('%s "%s" is refused beside its field', (name, value, message) => {
  const good = {
    ...newEventValues(Date.parse('2027-03-27T09:00Z'), 'Europe/Berlin'),
    title: 'Talk',
  };
  const { error } = eventFormSchema().safeParse({ ...good, [name]: value });
  expect(error?.issues.map((issue) => [issue.path, issueText(issue.message)])).toEqual([
    [[name], message],
  ]);
});

test('the end moves with the start, once the start is a whole time', () => {
  const before = { startsAt: '2027-05-01T10:00', endsAt: '2027-05-01T11:30' };
  expect(movedEnd(before, '2027-12-31T23:00')).toBe('2028-01-01T00:30');
  expect(movedEnd(before, '')).toBeNull();
});

test('a capacity may be typed in other digits', () => {
  const values = { ...newEventValues(0, 'UTC'), title: 'Talk', capacity: '۲۵۰' };
  expect(eventFormSchema().parse(values).capacity).toBe(250);
});

test('an event in a zone that the device lacks is edited in UTC, and keeps its zone', () => {
  const event = {
    title: 'Talk',
    type: 'meeting',
    capacity: 10,
    timeZone: 'America/Founded_Tomorrow',
    startsAt: '2027-05-01T10:00:00.000Z',
    endsAt: '2027-05-01T11:00:00.000Z',
  } as EventView;
  const values = { ...eventValues(event), endsAt: '2027-05-01T12:00' };
  expect(values.timeZone).toBe('UTC');
  expect(changedFields(eventFormSchema(event).parse(values), event)).toEqual({
    endsAt: '2027-05-01T12:00:00.000Z',
  });
  const { error } = eventFormSchema().safeParse({ ...values, timeZone: event.timeZone });
  expect(error?.issues.map(({ path }) => path)).toEqual([['timeZone']]);
});
