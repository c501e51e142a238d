import { afterEach, expect, test, vi } from 'vitest';
import { networkFailure } from '~/client/failure';
import { MINUTE } from '~/protocol/limits';
import { Extender } from './extension';

afterEach(() => vi.useRealTimers());

const endingAt = (time: string) => ({ id: 'a', endsAt: `2027-01-05T${time}:00.000Z` });

test.each([
  ['the first try did not arrive', '10:00', 0, '10:15'],
  ['it did, and the new end is known', '10:15', 0, '10:15'],
  ['another host has added more', '10:30', 0, '10:30'],
  ['it is too late to be a retry', '10:15', 10 * MINUTE, '10:30'],
])('extending after a lost reply, when %s', async (_, known, wait, asked) => {
  vi.useFakeTimers();
  const extender = new Extender();
  const lost = () => Promise.reject(networkFailure(null));
  await expect(extender.extend(endingAt('10:00'), lost)).rejects.toThrow();
  vi.advanceTimersByTime(wait);
  const save = vi.fn(async () => {});
  await extender.extend(endingAt(known), save);
  expect(save).toHaveBeenCalledWith(endingAt(asked).endsAt);
});
