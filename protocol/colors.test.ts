import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '~/scripts/steps.js';
import { THEME } from './colors';

const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');
const sources = ['src', 'world', 'client']
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) =>
      join(folder, name),
    ),
  )
  .filter((path) => /(?<!\.test)\.(tsx?|css|html)$/.test(path));

test('no screen, style sheet or scene spells out a theme colour', () => {
  const spelledOut = new RegExp(Object.values(THEME).join('|'), 'i');
  expect([...sources, 'index.html'].filter((path) => spelledOut.test(read(path)))).toEqual([]);
});

// These are read before any of our code runs, so they cannot import the theme.
test.each(['android/app/src/main/res/values/colors.xml', 'public/icon.svg'])(
  '%s has only colours of the theme',
  (path) => {
    expect(Object.values(THEME)).toEqual(
      expect.arrayContaining(read(path).match(/#[0-9A-F]{6}/gi)!),
    );
  },
);

test("iOS's launch screen has the theme's ground", () => {
  const [, ...channels] = /red="(.+?)" green="(.+?)" blue="(.+?)"/.exec(
    read('ios/Foyer/LaunchScreen.storyboard'),
  )!;
  const bytes = Buffer.from(channels.map((channel) => Math.round(Number(channel) * 255)));
  expect(`#${bytes.toString('hex').toUpperCase()}`).toBe(THEME.house);
});
