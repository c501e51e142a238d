import { expect, test } from 'vitest';
import { DEFAULT_AVATAR } from '~/protocol/avatar';
import { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { Figure } from './figure';

const [hall] = PLAYHOUSE.zones;
const FRAME = { now: 0, seconds: 1 / 60 };
const standing = (x: number, z = 0) => ({ x, z, yaw: 0, speed: 0 });

function figureAt(x: number) {
  const figure = new Figure(DEFAULT_AVATAR, 0);
  figure.follow(hall, standing(x), FRAME);
  return figure;
}

test('a correction is worked off in small steps', () => {
  const figure = figureAt(1);
  for (let frame = 0; frame < 60; frame++) {
    const before = figure.x;
    figure.follow(hall, standing(1.25), FRAME);
    expect(figure.x - before).toBeLessThan(0.04);
  }
  expect(figure.x).toBeCloseTo(1.25);
});

test('a steady walker is drawn where they are, not behind', () => {
  const figure = figureAt(0);
  for (let frame = 1; frame <= 60; frame++) {
    figure.follow(hall, { x: 0, z: (2.4 * frame) / 60, yaw: 0, speed: 2.4 }, FRAME);
  }
  expect(figure.z).toBeCloseTo(2.4);
});

test('someone who is taken to the stage stands on it at once', () => {
  const figure = figureAt(0);
  figure.follow(hall, standing(0, -13), FRAME);
  expect(figure).toMatchObject({ x: 0, y: hall.stage.height, z: -13 });
});

test('a clap raises the hands and ends by itself', () => {
  const figure = figureAt(0);
  figure.startClapping(0);
  figure.follow(hall, standing(0), { now: 500, seconds: 0.5 });
  expect(figure.clap).toBeCloseTo(1);
  figure.follow(hall, standing(0), { now: 2000, seconds: 1 });
  expect(figure.isMoving).toBe(false);
});
