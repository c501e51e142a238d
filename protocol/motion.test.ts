import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALL_ZONES } from '~/testing/venues';
import { type Pose, predict, SendPolicy, unpackPose, walk, WALK_SPEED } from './motion';
import { DEFAULT_VENUE } from './venue/catalog';
import { distance, isWalkable } from './venue/floor';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const [hall] = DEFAULT_VENUE.zones;

test('no walk ends in a wall or in furniture, however slow the frames', () => {
  const steps = fc.array(fc.tuple(between(-7, 7), between(0, WALK_SPEED), between(0, 5)), {
    minLength: 20,
  });
  fc.assert(
    fc.property(fc.constantFrom(...ALL_ZONES), steps, (zone, course) => {
      let pose: Pose = { ...zone.spawn, speed: 0 };
      for (const [yaw, speed, seconds] of course) {
        pose = walk(zone, pose, yaw, speed, seconds);
        expect(isWalkable(zone, pose)).toBe(true);
        expect(Number.isFinite(pose.speed + pose.yaw)).toBe(true);
      }
    }),
  );
});

test('someone who stands still sends nothing', () => {
  const policy = new SendPolicy(hall.spawn);
  for (let now = 0; now < 5000; now += 16)
    expect(policy.next({ ...hall.spawn, speed: 0 }, now)).toBeNull();
});

test('a sender keeps to ten a second, and others end up within 18 cm of where it stops', () => {
  const legs = fc.array(
    fc.tuple(between(-3, 3), between(0, WALK_SPEED), fc.integer({ min: 1, max: 90 })),
  );
  fc.assert(
    fc.property(legs, (course) => {
      let pose: Pose = { ...hall.spawn, speed: 0 };
      const policy = new SendPolicy(pose);
      let told = { pose, at: -Infinity };
      let now = 0;
      for (const [turnRate, speed, frames] of [...course, [0, 0, 20] as const]) {
        for (let frame = 0; frame < frames; frame++) {
          now += 16;
          pose = walk(hall, pose, pose.yaw + turnRate * 0.016, speed, 0.016);
          const packed = policy.next(pose, now);
          if (!packed) continue;
          expect(now - told.at).toBeGreaterThanOrEqual(100);
          told = { pose: unpackPose(packed), at: now };
        }
      }
      expect(told.pose.speed).toBe(0);
      expect(distance(predict(told.pose, now - told.at), pose)).toBeLessThanOrEqual(0.18);
    }),
  );
});
