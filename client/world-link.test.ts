import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import { READY_GRACE_MS, WorldLink } from './world-link';

function linked() {
  const world = new WorldLink();
  const posted: unknown[] = [];
  world.attach((text) => posted.push(JSON.parse(text)));
  const say = (type: string, data: unknown) => world.receive(JSON.stringify({ type, data }));
  return { world, posted, say, start: () => say('ready', { protocol: PROTOCOL_VERSION }) };
}

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a page gets the latest settings when it starts, and no stale frames', () => {
  const { world, posted, start } = linked();
  world.set({ type: 'controls', data: true });
  world.set({ type: 'controls', data: false });
  world.send({ type: 'peers', data: 'AA' });
  expect(posted).toEqual([]);
  start();
  expect(posted).toEqual([{ type: 'controls', data: false }]);
});

test('a microphone that failed is not opened by the next page', () => {
  const { world, posted, say, start } = linked();
  start();
  world.set({ type: 'microphone', data: true });
  say('voiceState', { microphone: 'denied', link: 'idle', soundBlocked: false });
  start();
  expect(posted).toHaveLength(1);
});

test('only a page that stays silent is loaded again', () => {
  vi.useFakeTimers();
  const { world, start } = linked();
  world.loadEnded();
  vi.advanceTimersByTime(READY_GRACE_MS);
  expect(world.status.getState().generation).toBe(1);
  world.loadEnded();
  start();
  vi.advanceTimersByTime(READY_GRACE_MS);
  expect(world.status.getState().generation).toBe(1);
});

test('malformed messages are refused and change nothing', () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { world, start } = linked();
  start();
  const before = world.status.getState();
  const wrongData = fc
    .tuple(fc.constantFrom('ready', 'view', 'voiceState', 'pos'), fc.jsonValue())
    .map(([type, data]) => JSON.stringify({ type, data }));
  fc.assert(
    fc.property(fc.oneof(fc.anything(), fc.json(), wrongData), (text) => {
      warn.mockClear();
      world.receive(text);
      expect(warn).toHaveBeenCalledTimes(1);
      expect(world.status.getState()).toBe(before);
    }),
  );
});

test('a microphone that the system paused is still wanted by the next page', () => {
  const { world, posted, say, start } = linked();
  start();
  world.set({ type: 'microphone', data: true });
  say('voiceState', { microphone: 'paused', link: 'idle', soundBlocked: false });
  start();
  expect(posted).toHaveLength(2);
});
