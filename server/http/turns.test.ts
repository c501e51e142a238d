import { expect, test } from 'vitest';
import { Turns } from './turns';

function workFor(ms: number) {
  const until = performance.now() + ms;
  while (performance.now() < until);
}

test('timers run between calls, however many are waiting', async () => {
  const turns = new Turns();
  let sinceTimer = 0;
  let most = 0;
  const timer = setInterval(() => (sinceTimer = 0), 1);
  await Promise.all(
    Array.from({ length: 200 }, async (_, caller) => {
      await turns.take(String(caller));
      await Promise.resolve();
      workFor(1);
      most = Math.max(most, ++sinceTimer);
    }),
  );
  clearInterval(timer);
  expect(most).toBeLessThanOrEqual(8);
});

test("one caller's flood keeps nobody else waiting, and is refused past a limit", async () => {
  const turns = new Turns();
  const served: string[] = [];
  const ask = (caller: string) =>
    turns.take(caller).then(
      () => void served.push(caller),
      ({ body }) => body.code,
    );
  const replies = await Promise.all([...Array<string>(2005).fill('flooder'), 'other'].map(ask));
  expect(served.indexOf('other')).toBeLessThanOrEqual(2);
  expect(replies.filter(Boolean)).toEqual(Array(5).fill('busy'));
});
