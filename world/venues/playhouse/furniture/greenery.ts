import { blend, shade } from '~/world/scene/colors';
import type { Kit, Vec } from '~/world/scene/kit/kit';
import { COLOR, noise, oneOf } from '~/world/scene/kit/palette';
import { ball, lathe, rod } from '~/world/scene/kit/shapes';
import type { Model } from '~/world/scene/rooms/venue-art';

const GOLDEN_ANGLE = 2.39996;

/** A broad leaf on a stalk, growing up +y, folded along its rib and seen from both sides. */
function leaf(kit: Kit, length: number, tone: number): void {
  const color = blend(shade(COLOR.leaf, 0.8), blend(COLOR.leaf, COLOR.brass, 0.28), tone);
  for (const side of [-1, 1]) {
    const half: Vec[] = [
      [0, length * 0.62, 0.02],
      [0, 0, 0],
      [side * 0.012, length * 0.38, 0],
      [side * length * 0.13, length * 0.56, -0.03],
      [side * length * 0.12, length * 0.8, 0.02],
      [0, length, length * 0.14],
    ];
    kit.polygon(shade(color, 1 + side * 0.07), half);
    kit.polygon(shade(color, 1 + side * 0.07), [...half.slice(0, 1), ...half.slice(1).reverse()]);
  }
}

export const plant: Model = (kit, width, _depth, seed) => {
  const radius = width * 0.4;
  lathe(kit, oneOf([COLOR.ivory, COLOR.blush], seed), [0, 0, 0], 8, [
    [radius * 0.65, 0],
    [radius, 0.3],
    [radius * 0.9, 0.52],
  ]);
  lathe(kit, COLOR.walnut, [0, 0.52, 0], 8, [
    [radius * 0.9, 0],
    [0, -0.03],
  ]);
  for (let index = 0; index < 9; index++) {
    kit.at(
      [0, 0.48, 0],
      index * GOLDEN_ANGLE + seed,
      () => leaf(kit, 1.3 - index * 0.075, noise(seed + index)),
      0.06 + index * 0.075,
    );
  }
};

export const tree: Model = (kit, width, _depth, seed) => {
  const radius = width / 2;
  lathe(kit, COLOR.brass, [0, 0, 0], 8, [
    [radius * 0.6, 0],
    [radius * 0.9, 0.55],
    [radius * 0.8, 0.55],
  ]);
  lathe(kit, COLOR.walnut, [0, 0.55, 0], 8, [
    [radius * 0.8, 0],
    [0, -0.02],
  ]);
  rod(kit, COLOR.walnut, [0, 0.5, 0], 0.04, 1);
  for (let index = 0; index < 6; index++) {
    const color = blend(shade(COLOR.leaf, 0.85), COLOR.brass, index * 0.05);
    const out = index === 5 ? 0 : 0.24;
    kit.at([0, 1.42 + index * 0.1, 0], index * GOLDEN_ANGLE + seed, () =>
      kit.at([0, 0, out], index, () => ball(kit, color, [0, 0, 0], 0.35), index),
    );
  }
};

export function flowers(kit: Kit, place: Vec): void {
  lathe(kit, COLOR.teal, place, 6, [
    [0.04, 0],
    [0.075, 0.09],
    [0.03, 0.22],
  ]);
  for (let index = 0; index < 4; index++) {
    const stem = (): void => {
      rod(kit, COLOR.leaf, [0, 0.15, 0], 0.008, 0.22);
      ball(kit, index % 2 ? COLOR.coral : COLOR.ivory, [0, 0.36 + index * 0.015, 0], 0.055, 4);
    };
    kit.at(place, index * GOLDEN_ANGLE, stem, 0.2);
  }
}
