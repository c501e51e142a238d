import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Pose, WALK_SPEED } from '~/protocol/motion';
import { distance, isWalkable, turnBetween } from '~/protocol/venue/floor';
import { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { ALL_ZONES } from '~/testing/venues';
import { NO_PUSH, type Push, Steering } from './steering';

const [hall] = PLAYHOUSE.zones;
const FORWARD = { right: 0, forward: 1 };

/** Someone at a zone's spawn, facing north. */
function newWalker(zone = hall) {
  const steering = new Steering();
  steering.face(zone.spawn.yaw);
  let pose: Pose = { ...zone.spawn, speed: 0 };
  const hold = (stick: Push, keys: Push, seconds: number, frames = 1) => {
    for (let frame = 0; frame < frames; frame++) {
      pose = steering.advance(zone, pose, stick, keys, seconds / frames);
    }
    return pose;
  };
  return { steering, hold };
}

test.each([2, 10, 60])('a walk covers the same ground at %i frames a second', (rate) => {
  expect(newWalker().hold(NO_PUSH, FORWARD, 2, rate * 2).z).toBeCloseTo(-2 * WALK_SPEED);
  const curve = { right: 0.5, forward: 0.8 };
  const smooth = newWalker().hold(curve, NO_PUSH, 1, 240);
  expect(distance(newWalker().hold(curve, NO_PUSH, 1, rate), smooth)).toBeLessThan(0.05);
});

test('a thumb that rests on the stick does not walk, and one that is nearly straight goes straight', () => {
  expect(newWalker().hold({ right: 0.05, forward: 0.1 }, NO_PUSH, 1).speed).toBe(0);
  expect(newWalker().hold({ right: 0.1, forward: 0.99 }, NO_PUSH, 2).x).toBeCloseTo(0);
});

test('a push to the right goes right, and the view ends up behind that course', () => {
  const { steering, hold } = newWalker();
  const walking = hold({ right: 1, forward: 0 }, NO_PUSH, 0.3);
  expect(walking.x).toBeGreaterThan(0.5);
  expect(hold(NO_PUSH, NO_PUSH, 0.1)).toMatchObject({ speed: 0, yaw: steering.heading });
  expect(turnBetween(steering.heading, walking.yaw)).toBeCloseTo(0);
});

test('backing away keeps the view', () => {
  const { hold } = newWalker();
  expect(hold({ right: 0, forward: -1 }, NO_PUSH, 1).z).toBeCloseTo(WALK_SPEED);
  expect(hold(NO_PUSH, NO_PUSH, 0.1).yaw).toBeCloseTo(hall.spawn.yaw);
});

test('the left key turns left on the spot', () => {
  const pose = newWalker().hold(NO_PUSH, { right: -1, forward: 0 }, 0.5);
  expect(pose).toMatchObject({ x: 0, z: 0, speed: 0 });
  expect(Math.sin(pose.yaw)).toBeLessThan(-0.5);
});

test('no steering goes through furniture or over the speed limit', () => {
  const axis = fc.integer({ min: -10, max: 10 }).map((tenths) => tenths / 10);
  const move = fc.tuple(
    fc.record({ right: axis, forward: axis }),
    fc.integer({ min: 0, max: 1000 }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...ALL_ZONES), fc.array(move, { minLength: 30 }), (zone, moves) => {
      const { hold } = newWalker(zone);
      for (const [stick, ms] of moves) {
        const pose = hold(stick, NO_PUSH, ms / 1000);
        expect(isWalkable(zone, pose)).toBe(true);
        expect(pose.speed).toBeLessThan(WALK_SPEED + 1e-6);
      }
    }),
  );
});
