import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  doorsState,
  endTimeProblem,
  EVENT_STATUSES,
  eventStatus,
  shownStatus,
} from './event-rules';
import { HOUR, MINUTE } from './limits';

test('status only ever moves forward with the clock', () => {
  const time = fc.nat(1000);
  const schedule = fc.record({
    startsAt: time,
    endsAt: time,
    publishedAt: fc.option(time),
    endedAt: fc.option(time),
  });
  fc.assert(
    fc.property(schedule, time, time, (event, now, later) => {
      const rank = (at: number) => EVENT_STATUSES.indexOf(eventStatus(event, at));
      expect(rank(now + later)).toBeGreaterThanOrEqual(rank(now));
    }),
  );
});

test.each([
  [-30 * MINUTE - 1, 'published', 'not_open'],
  [-30 * MINUTE, 'published', 'open'],
  [0, 'live', 'open'],
  [HOUR - 1, 'live', 'open'],
  [HOUR, 'ended', 'ended'],
])('%d ms after the start, the event is %s and its doors are %s', (now, status, doors) => {
  const event = { startsAt: 0, endsAt: HOUR, publishedAt: -2 * HOUR, endedAt: null };
  expect([eventStatus(event, now), doorsState(event, now)]).toEqual([status, doors]);
});

test('an event lasts more than nothing and at most 72 hours', () => {
  expect(endTimeProblem(0, 0)).toEqual({ key: 'fields.endBeforeStart' });
  expect(endTimeProblem(0, 72 * HOUR)).toBeNull();
  expect(endTimeProblem(0, 72 * HOUR + 1)).toMatchObject({ values: { count: 72 } });
});

test('an event is cancelled only if it was ended before its start', () => {
  const event = { startsAt: HOUR, endsAt: 2 * HOUR, publishedAt: 0 };
  const shown = [HOUR - 1, HOUR, null].map((endedAt) =>
    shownStatus({ ...event, endedAt }, 3 * HOUR),
  );
  expect(shown).toEqual(['cancelled', 'ended', 'ended']);
});
