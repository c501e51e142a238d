import { describe, expect, test } from 'vitest';
import { LIMITS } from '~/protocol/limits';
import { arrivals, gaps } from '~/testing/venues';
import { findVenue, venueById, VENUES } from './catalog';
import {
  AVATAR_RADIUS,
  isInsideZone,
  isOnStage,
  isWalkable,
  turnBetween,
  yawTowards,
} from './floor';

const GRID = 0.1;
const cell = (metres: number) => Math.round(metres / GRID);
const repeatedIds = (items: readonly { id: string }[]) =>
  items.map(({ id }) => id).filter((id, index, ids) => ids.indexOf(id) !== index);

test('an unknown venue is an error that names it, and never another venue', () => {
  expect(findVenue('ballroom')).toBeUndefined();
  expect(() => venueById('ballroom')).toThrow('no venue "ballroom"');
});

describe.each(VENUES)('$id', (venue) => {
  test('is found by its id, and no two of its zones or slots share one', () => {
    expect(venueById(venue.id)).toBe(venue);
    expect(repeatedIds(venue.zones)).toEqual([]);
    expect(repeatedIds(venue.zones.flatMap((zone) => zone.screens))).toEqual([]);
  });

  test('puts a presenter on free floor, on the stage', () => {
    const [zone] = venue.zones;
    expect(isOnStage(zone, zone.stage.spot) && isWalkable(zone, zone.stage.spot)).toBe(true);
  });
});

const zones = VENUES.flatMap((venue) => venue.zones.map((zone) => ({ venue, zone })));

describe.each(zones)('$zone.name', ({ venue, zone }) => {
  test('each screen is inside the room, and faces a trigger area that can be stood in', () => {
    for (const screen of zone.screens) {
      const { id, x, y, z, yaw, width, height, trigger } = screen;
      for (const side of [-0.5, 0.5]) {
        const edge = { x: x + side * width * Math.cos(yaw), z: z - side * width * Math.sin(yaw) };
        const corner = { x: trigger.x + side * trigger.width, z: trigger.z + side * trigger.depth };
        expect(isInsideZone(zone, edge) && isInsideZone(zone, corner), id).toBe(true);
      }
      expect(y - height / 2, id).toBeGreaterThan(0);
      expect(y + height / 2, id).toBeLessThan(zone.height);
      expect(isWalkable(zone, trigger), id).toBe(true);
      expect(Math.abs(turnBetween(yaw, yawTowards(screen, trigger))), id).toBeLessThan(Math.PI / 3);
    }
  });

  test('every walkable spot can be reached from the spawn', () => {
    const unreached = new Set<string>();
    for (let x = -cell(zone.width / 2); x <= cell(zone.width / 2); x++) {
      for (let z = -cell(zone.depth / 2); z <= cell(zone.depth / 2); z++) {
        // Off the round numbers, where the edges of furniture lie.
        if (isWalkable(zone, { x: x * GRID + 0.013, z: z * GRID + 0.013 }))
          unreached.add(`${x},${z}`);
      }
    }
    const queue = [[cell(zone.spawn.x), cell(zone.spawn.z)] as const];
    for (const [x, z] of queue) {
      if (unreached.delete(`${x},${z}`)) queue.push([x + 1, z], [x - 1, z], [x, z + 1], [x, z - 1]);
    }
    expect([...unreached]).toEqual([]);
  });

  test('a full room with its overflow spawns on free floor, nobody inside another', () => {
    const people = arrivals(zone, venue.maxPerZone + LIMITS.instanceOverflow);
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
