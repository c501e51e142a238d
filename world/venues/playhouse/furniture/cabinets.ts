import { blend, shade } from '~/world/scene/colors';
import { COLOR, noise, oneOf, SIDES, spread } from '~/world/scene/kit/palette';
import { arch, ball, box, lathe, panel, rectangle, rod, shape } from '~/world/scene/kit/shapes';
import type { Model } from '~/world/scene/rooms/venue-art';
import { flowers } from './greenery';
import { tableLamp } from './lights';
import { cup } from './tables';

const ACCENTS = [
  COLOR.coral,
  COLOR.teal,
  COLOR.brass,
  COLOR.plum,
  COLOR.ivory,
  COLOR.mauve,
] as const;

export const bookcase: Model = (kit, width, depth, seed) => {
  panel(kit, shade(COLOR.walnut, 0.7), [0, 0, 0.06 - depth / 2], width, 2.7);
  for (const x of [0.03 - width / 2, 0, width / 2 - 0.03])
    box(kit, COLOR.oak, [x, 0, 0], [0.06, 2.7, depth]);
  for (let shelf = 0; shelf < 6; shelf++) {
    const y = 0.08 + shelf * 0.52;
    box(kit, COLOR.oak, [0, y, 0], [width - 0.02, 0.05, depth - 0.02]);
    if (shelf === 5) break;
    for (const side of SIDES) {
      const key = seed + shelf * 3.1 + side;
      const books = 4 + Math.floor(noise(key) * 4);
      for (let book = 0; book < books; book++) {
        const x = side * (shelf % 2 ? 0.11 + book * 0.105 : width / 2 - 0.13 - book * 0.105);
        box(
          kit,
          oneOf(ACCENTS, key + book * 7),
          [x, y + 0.05, 0.02],
          [0.09, 0.26 + noise(key + book) * 0.13, 0.24],
        );
      }
      if (books < 6)
        ball(
          kit,
          oneOf(ACCENTS, key),
          [side * (shelf % 2 ? width / 2 - 0.3 : 0.3), y + 0.16, 0.03],
          0.12,
        );
    }
  }
};

export const bottleShelves: Model = (kit, width, depth, seed) => {
  box(kit, COLOR.walnut, [0, 0, 0], [width, 1, depth]);
  const wall = 0.14 - depth / 2;
  for (const x of spread(3, width)) {
    shape(kit, COLOR.brass, [x, 1, wall], arch(2.1, 2.9));
    kit.glowing(() =>
      shape(kit, blend(COLOR.warmth, COLOR.coral, 0.35), [x, 1, wall + 0.01], arch(1.94, 2.82)),
    );
    kit.wash(COLOR.lamplight, [x, 2.1, wall + 0.02], 2.6, 3.4, 0.5);
    kit.lamp([x, 2, 0.9], 4, 0.6);
    for (const y of [1, 1.7, 2.4]) {
      box(kit, COLOR.walnut, [x, y, wall + 0.12], [1.94, 0.04, 0.24]);
      for (const across of spread(6, 1.8)) {
        const key = seed + x * 3 + y * 11 + across * 17;
        const tall = 0.2 + noise(key) * 0.1;
        const color = oneOf(
          [COLOR.teal, COLOR.plum, COLOR.leaf, COLOR.ivory, COLOR.walnut],
          key + 1,
        );
        lathe(kit, color, [x + across, y + 0.04, wall + 0.13], 5, [
          [0.06, 0],
          [0.06, tall],
          [0.02, tall + 0.06],
          [0.02, tall + 0.17],
        ]);
      }
    }
  }
};

export const sideboard: Model = (kit, width, depth) => {
  box(kit, COLOR.walnut, [0, 0.14, 0], [width, 0.72, depth]);
  box(kit, COLOR.ivory, [0, 0.86, 0], [width + 0.04, 0.04, depth + 0.04]);
  for (const x of spread(4, width - 0.08)) {
    shape(kit, COLOR.oak, [x, 0.2, depth / 2 + 0.005], rectangle(width / 4 - 0.08, 0.6));
    shape(kit, COLOR.walnut, [x, 0.66, depth / 2 + 0.01], rectangle(0.18, 0.025));
  }
  for (const side of SIDES) {
    rod(kit, COLOR.brass, [side * (width / 2 - 0.15), 0, depth / 2 - 0.08], 0.03, 0.14);
    lathe(kit, COLOR.brass, [side * 0.2 - 0.2, 0.9, -0.05], 8, [
      [0.1, 0],
      [0.14, 0.08],
      [0.14, 0.38],
      [0, 0.48],
    ]);
  }
  for (const x of spread(3, 0.5)) cup(kit, [0.55 + x, 0.9, 0.08]);
  tableLamp(kit, [0.3 - width / 2, 0.9, 0]);
  flowers(kit, [width / 2 - 0.3, 0.9, 0]);
};

export const fireplace: Model = (kit, width, depth) => {
  const front = depth / 2 - 0.06;
  box(kit, COLOR.ivory, [0, 0, -0.03], [width - 0.2, 1.5, depth - 0.06]);
  box(kit, COLOR.walnut, [0, 1.51, 0], [width, 0.1, depth]);
  shape(kit, COLOR.brass, [0, 0, front + 0.005], arch(1.62, 1.26));
  shape(kit, COLOR.night, [0, 0, front + 0.01], arch(1.5, 1.2));
  kit.glowing(() => {
    [COLOR.coral, COLOR.warmth, COLOR.lamplight].forEach((color, layer) => {
      for (const x of spread(5 - layer, 1 - layer * 0.22)) {
        const tall = (0.8 - layer * 0.22) * (1 - Math.abs(x) * 1.1) * (0.8 + noise(x) * 0.3);
        shape(
          kit,
          color,
          [x, 0.12, front + 0.02 + layer * 0.005],
          [
            [0, 0],
            [0.15, tall * 0.3],
            [0.03, tall],
            [-0.14, tall * 0.35],
          ],
        );
      }
    });
  });
  box(kit, COLOR.walnut, [0, 0.02, front], [1.1, 0.14, 0.11]);
  kit.halo(COLOR.warmth, [0, 0.5, front + 0.3], 1.1, 0.4);
  kit.lamp([0, 0.7, 1.1], 4, 0.9);
  for (const side of SIDES) flowers(kit, [side * (width / 2 - 0.3), 1.61, 0]);
};
