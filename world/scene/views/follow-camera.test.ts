import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { clampToZone, turnBetween, yawTowards } from '~/protocol/venue/floor';
import { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { ALL_ZONES } from '~/testing/venues';
import { blocksView, CAMERA_SPACE, followShot } from './follow-camera';

const [hall] = PLAYHOUSE.zones;
const hundredths = (limit: number) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
// Clamping puts many of these against a wall or in a corner.
const anyStand = fc
  .tuple(fc.constantFrom(...ALL_ZONES), hundredths(1.2), hundredths(1.2), hundredths(7))
  .map(([zone, across, along, heading]) => ({
    zone,
    at: clampToZone(zone, { x: (across * zone.width) / 2, z: (along * zone.depth) / 2 }),
    heading,
  }));

test('the camera never leaves the space that rooms keep empty, and looks the way the user does', () => {
  fc.assert(
    fc.property(anyStand, ({ zone, at, heading }) => {
      const { eye, target } = followShot(zone, at, 0, heading);
      expect(Math.abs(eye.x)).toBeLessThanOrEqual(zone.width / 2 - CAMERA_SPACE.wallGap);
      expect(Math.abs(eye.z)).toBeLessThanOrEqual(zone.depth / 2 - CAMERA_SPACE.wallGap);
      expect(eye.y).toBe(CAMERA_SPACE.height);
      expect(Math.abs(turnBetween(heading, yawTowards(eye, target)))).toBeLessThan(Math.PI / 4);
    }),
    { numRuns: 3000 },
  );
});

test('a small turn never makes the camera jump, even along a wall', () => {
  fc.assert(
    fc.property(anyStand, ({ zone, at, heading }) => {
      const [before, after] = [heading, heading + 0.01].map((yaw) => followShot(zone, at, 0, yaw));
      expect(before!.eye.distanceTo(after!.eye)).toBeLessThan(0.1);
    }),
    { numRuns: 1000 },
  );
});

test('on a phone held upright the user is in the picture wherever they are 2 m from the walls', () => {
  fc.assert(
    fc.property(anyStand, ({ zone, at, heading }) => {
      const inner = clampToZone({ ...zone, width: zone.width - 3.4, depth: zone.depth - 3.4 }, at);
      const { eye, target } = followShot(zone, inner, 0, heading);
      const camera = new PerspectiveCamera(72, 390 / 844);
      camera.position.copy(eye);
      camera.lookAt(target);
      camera.updateMatrixWorld();
      const head = new Vector3(inner.x, 1.6, inner.z).project(camera);
      expect(Math.max(Math.abs(head.x), Math.abs(head.y))).toBeLessThan(0.9);
    }),
    { numRuns: 3000 },
  );
});

test('only those between the camera and the user are in the way', () => {
  const self = { x: 0, z: 0 };
  const { eye } = followShot(hall, self, 0, Math.PI);
  expect(blocksView(eye, self, { x: 0.1, z: 1 })).toBe(true);
  expect(blocksView(eye, self, { x: 0.85, z: 0 })).toBe(false);
  expect(blocksView(eye, self, { x: 0, z: -1 })).toBe(false);
});
