import { expect, test } from 'vitest';
import { type Activity, Pacer } from './pacer';

/** A 60 Hz screen with a pixel ratio of 3, on which a drawn frame takes `costMs`. */
function newDevice() {
  const pacer = new Pacer();
  let now = 0;
  return (activity: Activity, seconds: number, costMs: number) => {
    let [frames, ratio] = [0, 0];
    for (const end = now + seconds * 1000; now < end;) {
      const due = pacer.isDue(now, activity);
      if (due) [frames, ratio] = [frames + 1, pacer.pixelRatio(3)];
      now += Math.max(1000 / 60, due ? costMs : 0);
    }
    return { rate: Math.round(frames / seconds), ratio };
  };
}

test('a fast device draws less often as less moves, at a pixel ratio of 2', () => {
  const run = newDevice();
  expect(run('steering', 20, 5)).toEqual({ rate: 60, ratio: 2 });
  expect(run('moving', 5, 5).rate).toBe(30);
  expect(run('idle', 5, 5).rate).toBe(12);
  expect(run('still', 5, 5).rate).toBe(2);
});

test('a slow device gives up resolution in motion, is sharp at rest, and recovers', () => {
  const run = newDevice();
  expect(run('steering', 10, 80).ratio).toBe(0.75);
  expect(run('idle', 10, 80)).toEqual({ rate: 2, ratio: 2 });
  expect(run('steering', 60, 5).ratio).toBe(2);
});

test('a phone that saves power at 30 frames a second keeps its resolution', () => {
  expect(newDevice()('steering', 20, 1000 / 30).ratio).toBe(2);
});
