import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SOME_CREDENTIALS } from '~/testing/voice-client';
import { repairTieBreaker } from './stun';

/** Sent by Chromium 156 through TURN over TCP, to a server with SOME_CREDENTIALS. */
const check = () =>
  Buffer.from(
    '000100502112a4424963496a6f6869366a30786d00060009616263643a4a556869000000c0570004000003e7802a0008000000000000000000250000002400046e001fff000800141fdf0f0a7ca38e85b71841b9159e1e74e0d8e88080280004508a3a1a',
    'hex',
  );
const passwordOf = (ufrag: string) =>
  ufrag === SOME_CREDENTIALS.ufrag ? SOME_CREDENTIALS.password : undefined;

it("repairs Chromium's check, and leaves one with a tie-breaker alone", () => {
  const message = check();
  expect(repairTieBreaker(message, passwordOf)).toBe(SOME_CREDENTIALS.ufrag);
  expect(message.toString('hex')).toContain('802a00080000000000000001');
  expect(repairTieBreaker(message, passwordOf)).toBeNull();
});

it('signs nothing that was not signed with the password', () => {
  expect(repairTieBreaker(check(), () => 'another password')).toBeNull();
  const signedBytes = check().length - 32;
  // Bytes 2 and 3, the length, are not signed as sent.
  const index = fc.integer({ min: 4, max: signedBytes - 1 });
  fc.assert(
    fc.property(index, fc.integer({ min: 1, max: 255 }), (at, flip) => {
      const message = check();
      message[at]! ^= flip;
      return repairTieBreaker(message, passwordOf) === null;
    }),
    { numRuns: 2000 },
  );
});

it('takes a check that is cut short anywhere for none', () => {
  for (let length = 0; length < check().length; length++) {
    expect(repairTieBreaker(check().subarray(0, length), passwordOf)).toBeNull();
  }
});
