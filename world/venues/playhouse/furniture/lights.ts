import { blend } from '~/world/scene/colors';
import type { Kit, Vec } from '~/world/scene/kit/kit';
import { COLOR, SIDES, spread } from '~/world/scene/kit/palette';
import { arc, box, lathe, rod, shape } from '~/world/scene/kit/shapes';
import type { Model } from '~/world/scene/rooms/venue-art';

const SHADE = blend(COLOR.lamplight, COLOR.warmth, 0.25);

export const bulb = (kit: Kit, place: Vec, radius: number): void =>
  kit.halo(COLOR.warmth, place, radius * 4, 0.5, 0.25);

export function tableLamp(kit: Kit, [x, y, z]: Vec): void {
  rod(kit, COLOR.brass, [x, y, z], 0.018, 0.2);
  kit.glowing(() =>
    lathe(kit, SHADE, [x, y + 0.18, z], 8, [
      [0.11, 0],
      [0.07, 0.11],
      [0, 0.13],
    ]),
  );
  kit.halo(COLOR.warmth, [x, y + 0.24, z], 0.42, 0.45);
  kit.lamp([x, y + 0.3, z], 2.2, 0.4);
}

export const floorLamp: Model = (kit, width) => {
  lathe(kit, COLOR.brass, [0, 0, 0], 6, [
    [width * 0.4, 0.02],
    [0.02, 0.07],
    [0.02, 1.5],
  ]);
  kit.glowing(() =>
    lathe(kit, SHADE, [0, 1.45, 0], 10, [
      [width * 0.6, 0],
      [width * 0.38, 0.38],
      [0, 0.38],
    ]),
  );
  kit.halo(COLOR.warmth, [0, 1.62, 0], 0.95, 0.5);
  kit.lamp([0, 1.5, 0], 3.8, 0.8);
};

/** On a wall that faces +z: a shell that throws its light upwards. */
export function sconce(kit: Kit, [x, y, z]: Vec): void {
  kit.glowing(() =>
    shape(kit, COLOR.lamplight, [x, y, z + 0.1], [[0, 0], ...arc(0.42, 4, 1, Math.PI - 1)]),
  );
  box(kit, COLOR.brass, [x, y - 0.14, z + 0.06], [0.12, 0.22, 0.12]);
  kit.wash(COLOR.warmth, [x, y + 0.4, z + 0.13], 1.7, 2.6, 0.36);
  kit.lamp([x, y + 0.2, z + 0.8], 4.6, 0.6);
}

export function pendant(kit: Kit, [x, y, z]: Vec, ceiling: number): void {
  rod(kit, COLOR.brass, [x, y, z], 0.01, ceiling - y);
  lathe(kit, COLOR.brass, [x, y + 0.16, z], 6, [
    [0.06, 0],
    [0.02, 0.12],
  ]);
  bulb(kit, [x, y, z], 0.17);
  kit.lamp([x, y - 1, z], 4, 0.35);
}

/** Brass hoops of globes, the widest on top. `y` is its lowest point. */
export function chandelier(
  kit: Kit,
  [x, y, z]: Vec,
  ceiling: number,
  radii: readonly number[],
): void {
  const top = y + 0.1 + (radii.length - 1) * 0.42;
  radii.forEach((radius, tier) => {
    const level = top - tier * 0.42;
    const hoop = [
      [radius, 0],
      [radius, 0.06],
      [radius - 0.05, 0.03],
      [radius, 0],
    ] as const;
    lathe(kit, COLOR.brass, [x, level - 0.1, z], 20, hoop);
    for (const angle of spread(Math.round(radius * 7) + 2, 2 * Math.PI)) {
      bulb(
        kit,
        [
          x + Math.sin(angle) * (radius - 0.03),
          level + 0.05,
          z + Math.cos(angle) * (radius - 0.03),
        ],
        0.1,
      );
    }
    const drop = ceiling - level + 0.07;
    for (const yaw of spread(3, 2 * Math.PI)) {
      const chain = (): void => rod(kit, COLOR.brass, [0, 0, 0], 0.009, Math.hypot(drop, radius));
      kit.at([x, ceiling, z], yaw + tier, chain, Math.PI - Math.atan2(radius - 0.04, drop));
    }
  });
  kit.lamp([x, 2.6, z], 7.5, 0.75);
  kit.lamp([x, ceiling - 1, z], 4.5, 0.35);
}

/** A sagging string of bulbs along x. */
export function festoon(kit: Kit, [x, y, z]: Vec, length: number): void {
  const count = Math.round(length / 0.9);
  const height = (across: number): number => y - 0.6 * (1 - ((2 * across) / length) ** 2);
  for (const across of spread(count, length)) {
    const [from, to] = [across - length / count / 2, across + length / count / 2];
    const wire: Vec[] = [
      [x + from, height(from), z],
      [x + to, height(to), z],
      [x + to, height(to) + 0.018, z],
      [x + from, height(from) + 0.018, z],
    ];
    for (const side of SIDES) kit.polygon(COLOR.night, side > 0 ? wire : [...wire].reverse());
    bulb(kit, [x + across, height(across) - 0.05, z], 0.06);
  }
}
