import { blend, type Rgb, shade } from '~/world/scene/colors';
import type { Kit } from '~/world/scene/kit/kit';
import { COLOR, oneOf, SIDES, spread } from '~/world/scene/kit/palette';
import { box, cushion, lathe, rod } from '~/world/scene/kit/shapes';
import type { Model } from '~/world/scene/rooms/venue-art';

function upholstered(kit: Kit, color: Rgb, width: number, depth: number, seats: number): void {
  const inner = width - 0.36;
  const light = blend(color, COLOR.ivory, 0.1);
  box(kit, shade(color, 0.85), [0, 0.13, 0], [width - 0.1, 0.18, depth - 0.1]);
  cushion(kit, color, [0, 0.13, 0.11 - depth / 2], [width, 0.68, 0.22]);
  for (const x of spread(seats, inner)) {
    cushion(kit, light, [x, 0.3, 0.09], [inner / seats - 0.01, 0.17, depth - 0.2]);
    kit.at(
      [x, 0.44, 0.31 - depth / 2],
      0,
      () => cushion(kit, light, [0, 0, 0], [inner / seats - 0.02, 0.46, 0.17]),
      -0.18,
    );
  }
  for (const side of SIDES) {
    cushion(kit, color, [side * (width / 2 - 0.1), 0.13, 0], [0.2, 0.5, depth]);
    for (const end of SIDES)
      rod(kit, COLOR.brass, [side * (width / 2 - 0.12), 0, end * (depth / 2 - 0.1)], 0.03, 0.14);
  }
}

export const sofa: Model = (kit, width, depth, seed) => {
  upholstered(kit, oneOf([COLOR.teal, COLOR.teal, COLOR.mauve], seed), width, depth, 3);
  for (const side of SIDES) {
    const pillow = (): void =>
      cushion(kit, side > 0 ? COLOR.brass : COLOR.blush, [0, 0, 0], [0.38, 0.36, 0.13]);
    kit.at([side * (width / 2 - 0.45), 0.46, 0.06], -side * 0.4, pillow, -0.35);
  }
};

export const armchair: Model = (kit, width, depth, seed) =>
  upholstered(kit, oneOf([COLOR.coral, shade(COLOR.brass, 0.92)], seed), width, depth, 1);

export const seatRow: Model = (kit, width, depth) => {
  const seats = Math.round(width / 0.7);
  const pitch = (width - 0.08) / seats;
  for (const x of spread(seats, width - 0.08)) {
    box(kit, shade(COLOR.velvet, 0.9), [x, 0.3, 0.05], [pitch - 0.12, 0.15, depth - 0.16]);
    kit.at(
      [x, 0.24, 0.18 - depth / 2],
      0,
      () => cushion(kit, COLOR.velvet, [0, 0, 0], [pitch - 0.1, 0.74, 0.16]),
      -0.13,
    );
  }
  for (const x of spread(seats + 1, pitch * (seats + 1)))
    box(kit, COLOR.walnut, [x, 0, 0], [0.07, 0.62, depth - 0.16]);
};

export function stool(kit: Kit, x: number, z: number): void {
  lathe(kit, COLOR.brass, [x, 0, z], 6, [
    [0.2, 0.02],
    [0.025, 0.07],
    [0.025, 0.7],
  ]);
  lathe(kit, COLOR.coral, [x, 0.68, z], 10, [
    [0.21, 0],
    [0.21, 0.08],
    [0.16, 0.12],
    [0, 0.12],
  ]);
}

export function officeChair(kit: Kit, color: Rgb): void {
  lathe(kit, COLOR.aubergine, [0, 0, 0], 5, [
    [0.26, 0.02],
    [0.03, 0.09],
    [0.03, 0.42],
  ]);
  cushion(kit, color, [0, 0.4, 0], [0.5, 0.1, 0.48]);
  kit.at([0, 0.46, -0.19], 0, () => cushion(kit, color, [0, 0, 0], [0.48, 0.52, 0.09]), -0.12);
}
