import { describe, expect, test } from 'vitest';
import { LIMITS } from '~/protocol/limits';
import { AVATAR_RADIUS, distance, freeSpotNear, isOnStage, isWalkable } from './floor';
import { PLAYHOUSE } from './playhouse';
import type { Point, Zone } from './types';

const [hall, , meetingRoom] = PLAYHOUSE.zones;
const GRID = 0.1;

function arrivals(zone: Zone, count: number) {
  const taken: Point[] = [];
  while (taken.length < count) taken.push(freeSpotNear(zone, zone.spawn, taken));
  return taken;
}

const gaps = (points: Point[]) =>
  points.flatMap((a, index) => points.slice(index + 1).map((b) => distance(a, b)));

describe.each(PLAYHOUSE.zones)('$name', (zone) => {
  test('every walkable spot can be reached from the spawn', () => {
    const unreached = new Set<string>();
    for (let x = -zone.width / 2 / GRID; x <= zone.width / 2 / GRID; x++) {
      for (let z = -zone.depth / 2 / GRID; z <= zone.depth / 2 / GRID; z++) {
        // Off the round numbers, where the edges of furniture lie.
        if (isWalkable(zone, { x: x * GRID + 0.013, z: z * GRID + 0.013 }))
          unreached.add(`${x},${z}`);
      }
    }
    const queue = [[zone.spawn.x / GRID, zone.spawn.z / GRID] as const];
    for (const [x, z] of queue) {
      if (unreached.delete(`${x},${z}`)) queue.push([x + 1, z], [x - 1, z], [x, z + 1], [x, z - 1]);
    }
    expect([...unreached]).toEqual([]);
  });

  test('a full room with its overflow spawns on free floor, nobody inside another', () => {
    const people = arrivals(zone, PLAYHOUSE.maxPerZone + LIMITS.instanceOverflow);
    expect(people.filter((one) => !isWalkable(zone, one) || isOnStage(zone, one))).toEqual([]);
    expect(Math.min(...gaps(people))).toBeGreaterThan(AVATAR_RADIUS * 2);
  });

  test('furniture stands inside the walls, and no piece inside another', () => {
    zone.furniture.forEach((piece, index) => {
      expect(Math.abs(piece.x) + piece.width / 2).toBeLessThanOrEqual(zone.width / 2);
      expect(Math.abs(piece.z) + piece.depth / 2).toBeLessThanOrEqual(zone.depth / 2);
      const clashes = zone.furniture
        .slice(index + 1)
        .filter(
          (other) =>
            Math.abs(other.x - piece.x) < (other.width + piece.width) / 2 &&
            Math.abs(other.z - piece.z) < (other.depth + piece.depth) / 2,
        );
      expect(clashes).toEqual([]);
    });
  });
});

test('forty people in the meeting room stand within about 7 m of each other', () => {
  expect(Math.max(...gaps(arrivals(meetingRoom!, 40)))).toBeLessThan(7.5);
});

test("the hall's aisle can be walked from end to end, 3 m to either side", () => {
  const inTheWay = hall.furniture.filter(
    ({ x, width }) => Math.abs(x) - width / 2 - AVATAR_RADIUS <= 3,
  );
  expect(inTheWay).toEqual([]);
});
