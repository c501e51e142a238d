import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planClaps } from './applause';
import { renderClapping } from './clap-sound';
import { limit } from './limiter';

it('limits any mix to below full scale, and leaves an ordinary one alone', () => {
  fc.assert(
    fc.property(fc.double({ min: -50, max: 50, noNaN: true }), (sample) => {
      expect(Math.abs(limit(sample))).toBeLessThan(0.99);
      if (Math.abs(sample) <= 0.8) expect(limit(sample)).toBe(sample);
    }),
  );
});

describe('claps', () => {
  it('come from where a near person stands', () => {
    expect(planClaps([{ gain: 0.9, pan: -0.5 }], 1)).toEqual([
      { gain: 0.9, pan: -0.5, people: 1, delaySeconds: 0 },
    ]);
  });

  it('are heard from a mirror instance, where no clapper is in the room', () => {
    expect(planClaps([], 1)).toHaveLength(1);
    expect(planClaps([], 0)).toEqual([]);
  });

  it('take a bounded number of sounds, however many people clap', () => {
    const bearing = fc.record({
      gain: fc.double({ min: 0, max: 1, noNaN: true }),
      pan: fc.constant(0),
    });
    fc.assert(
      fc.property(fc.array(bearing, { maxLength: 110 }), fc.nat(5000), (inRoom, elsewhere) => {
        expect(planClaps(inRoom, inRoom.length + elsewhere).length).toBeLessThanOrEqual(11);
      }),
    );
  });

  it.each([16_000, 44_100, 48_000])('are rendered whole at %d Hz', (sampleRate) => {
    const samples = renderClapping(sampleRate, 8);
    expect(samples.every(Number.isFinite)).toBe(true);
    expect(samples.some((sample) => Math.abs(sample) > 0.2)).toBe(true);
    expect(samples.at(-1)).toBe(0);
  });
});
