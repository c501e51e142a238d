import { expect, test } from 'vitest';
import { arrivals, gaps } from '~/testing/venues';
import { AVATAR_RADIUS } from './floor';
import { PLAYHOUSE } from './playhouse';

const [hall, , meetingRoom] = PLAYHOUSE.zones;

test('forty people in the meeting room stand within about 7 m of each other', () => {
  expect(Math.max(...gaps(arrivals(meetingRoom!, 40)))).toBeLessThan(7.5);
});

test("the hall's aisle can be walked from end to end, 3 m to either side", () => {
  const inTheWay = hall.furniture.filter(
    ({ x, width }) => Math.abs(x) - width / 2 - AVATAR_RADIUS <= 3,
  );
  expect(inTheWay).toEqual([]);
});
