import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { holdsStage, isMutedByHost, voiceGain, voicePan } from './audibility';
import { DEFAULT_VENUE } from './venue/catalog';

const ORIGIN = { x: 0, z: 0 };
const metres = fc.double({ min: -30, max: 30, noNaN: true });
const point = fc.record({ x: metres, z: metres });

describe('voiceGain', () => {
  it.each([
    [0, 1],
    [5, 2 / 3],
    [15, 0],
    [20, 0],
  ])('at %d m is %d', (x, gain) => {
    expect(voiceGain(ORIGIN, { x, z: 0 }, false)).toBeCloseTo(gain);
  });

  it('is the same both ways, and full from the stage', () => {
    fc.assert(
      fc.property(point, point, (a, b) => {
        expect(voiceGain(a, b, false)).toBe(voiceGain(b, a, false));
        expect(voiceGain(a, b, true)).toBe(1);
      }),
    );
  });
});

describe('voicePan', () => {
  it.each([
    ['ahead', { x: 0, z: -5 }, 0],
    ['behind', { x: 0, z: 5 }, 0],
    ['to the right', { x: 5, z: 0 }, 1],
    ['to the left', { x: -5, z: 0 }, -1],
    ['on the same spot', ORIGIN, 0],
  ])('for a speaker %s', (_, speaker, pan) => {
    expect(voicePan({ ...ORIGIN, yaw: Math.PI }, speaker)).toBeCloseTo(pan);
  });

  it('swaps sides when the listener turns round', () => {
    fc.assert(
      fc.property(point, point, metres, (listener, speaker, yaw) => {
        expect(voicePan({ ...listener, yaw: yaw + Math.PI }, speaker)).toBeCloseTo(
          -voicePan({ ...listener, yaw }, speaker),
        );
      }),
    );
  });
});

it('gives the stage only to a presenter who stands on it', () => {
  const [hall] = DEFAULT_VENUE.zones;
  expect(holdsStage(hall, hall.stage.spot, true)).toBe(true);
  expect(holdsStage(hall, hall.stage.spot, false)).toBe(false);
  expect(holdsStage(hall, hall.spawn, true)).toBe(false);
});

it.each([
  ['organizer', 'muted', true, false, false],
  ['attendee', 'default', false, false, false],
  ['attendee', 'default', true, false, true],
  ['attendee', 'default', true, true, false],
  ['attendee', 'allowed', true, false, false],
  ['attendee', 'muted', false, true, true],
] as const)(
  'an %s whose speech is %s, room muted %s, on stage %s: muted is %s',
  (role, speech, roomMuted, onStage, muted) => {
    expect(isMutedByHost({ role, speech }, roomMuted, onStage)).toBe(muted);
  },
);
