import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type PackedPose, SPEED_STEPS, YAW_STEPS } from './motion';
import { type Baseline, decodeFrame, encodeFrame } from './position-codec';

const coordinate = fc.integer({ min: -5000, max: 5000 });
const pose = fc.tuple(coordinate, coordinate, fc.nat(YAW_STEPS - 1), fc.nat(SPEED_STEPS));
const entries = fc
  .uniqueArray(fc.tuple(fc.nat(300), pose), { selector: ([index]) => index, maxLength: 40 })
  .map((list) => list.sort((a, b) => a[0] - b[0]));

test('any run of frames decodes to what was encoded, and a latecomer ends up the same', () => {
  fc.assert(
    fc.property(fc.array(entries), fc.array(entries), (before, after) => {
      const sender: Baseline = new Map();
      const early: Baseline = new Map();
      const late: Baseline = new Map();
      for (const frame of before)
        expect(decodeFrame(encodeFrame(frame, sender), early)).toEqual(frame);
      decodeFrame(
        encodeFrame(
          [...sender].sort((a, b) => a[0] - b[0]),
          new Map(),
        ),
        late,
      );
      for (const frame of after) {
        const text = encodeFrame(frame, sender);
        expect(JSON.stringify(text)).toBe(`"${text}"`);
        expect(decodeFrame(text, late)).toEqual(decodeFrame(text, early));
      }
      expect(late).toEqual(sender);
    }),
  );
});

test('a step costs at most five characters', () => {
  const baseline: Baseline = new Map([[3, [400, -300, 127, 8] as PackedPose]]);
  expect(encodeFrame([[3, [420, -325, 3, 8]]], baseline).length).toBeLessThanOrEqual(5);
});

test('damaged text is refused with a RangeError that leaves the baseline alone', () => {
  const damaged = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\w-]*$/),
    fc.nat(100_000).map((length) => 'A'.repeat(length)),
  );
  fc.assert(
    fc.property(damaged, (text) => {
      const baseline: Baseline = new Map();
      let decoded;
      try {
        decoded = decodeFrame(text, baseline);
      } catch (error) {
        expect(error).toBeInstanceOf(RangeError);
        expect(baseline.size).toBe(0);
        return;
      }
      expect(decoded.flat(2).every(Number.isSafeInteger)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
