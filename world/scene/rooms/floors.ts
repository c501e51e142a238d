import { MathUtils } from 'three';
import type { Zone } from '../../../protocol/venue/types';
import { blend, shade, type Rgb } from '../colors';
import type { Kit, Vec } from '../kit/kit';
import { COLOR, noise, spread } from '../kit/palette';
import { arc, band, lying, panel, shape, type Flat } from '../kit/shapes';

/** Chevron parquet, board by board, so that it is sharp at any distance and takes the lamplight. */
export function parquet(kit: Kit, { width, depth }: Zone, wood: Rgb, board: number): void {
  const columns = Math.round(width / (board * 5)) * 2;
  const run = width / columns;
  const rise = board * 2;
  const within = (z: number): number => MathUtils.clamp(z, -depth / 2 - rise, depth / 2 + rise);
  spread(columns, width).forEach((x, column) => {
    const [left, right] = column % 2 ? [0, rise] : [rise, 0];
    for (let z = -depth / 2 - rise; z < depth / 2; z += board) {
      const tone = shade(wood, (column % 2 ? 0.95 : 0.99) + noise(column * 13.7 + z) * 0.09);
      kit.polygon(tone, [
        [x - run / 2, 0, within(z + left + board)],
        [x + run / 2, 0, within(z + right + board)],
        [x + run / 2, 0, z + right],
        [x - run / 2, 0, z + left],
      ]);
    }
  });
}

const diamond = (across: number, along: number): Flat[] => [
  [0, -along],
  [across, 0],
  [0, along],
  [-across, 0],
];

/** A bordered carpet with a pattern of diamonds. */
export function rug(
  kit: Kit,
  [x, y, z]: Vec,
  width: number,
  depth: number,
  field: Rgb,
  border: Rgb,
): void {
  lying(kit, [x, y, z], () => {
    const layers = [
      [border, 0],
      [COLOR.brass, 0.36],
      [field, 0.46],
    ] as const;
    layers.forEach(([color, inset], layer) => {
      panel(
        kit,
        color,
        [0, (inset - depth) / 2, 0.003 * (layer + 1)],
        width - inset,
        depth - inset,
        1.8,
      );
    });
    const [columns, rows] = [Math.round((width - 0.7) / 0.75), Math.round((depth - 0.7) / 0.9)];
    for (const across of spread(columns, width - 0.7)) {
      for (const along of spread(rows, depth - 0.7)) {
        shape(
          kit,
          blend(field, border, 0.3),
          [across, along, 0.012],
          diamond((width - 0.7) / columns / 2, (depth - 0.7) / rows / 2),
        );
        shape(kit, blend(field, COLOR.brass, 0.7), [across, along, 0.014], diamond(0.05, 0.07));
      }
    }
  });
}

/** A round sunburst, where people arrive. */
export function medallion(kit: Kit, [x, y, z]: Vec, radius: number, field: Rgb, border: Rgb): void {
  const rays = 24;
  lying(kit, [x, y + 0.018, z], () => {
    const rings = [
      [border, 0.92, 1],
      [COLOR.brass, 0.9, 0.92],
      [field, 0.84, 0.9],
      [COLOR.brass, 0.83, 0.84],
      [COLOR.brass, 0.27, 0.29],
      [field, 0, 0.27],
    ] as const;
    for (const [color, inner, outer] of rings)
      band(kit, color, [0, 0, 0], inner * radius, outer * radius, rays * 2);
    band(kit, field, [0, 0, 0], 0.29 * radius, 0.83 * radius, rays * 2);
    spread(rays, 2 * Math.PI).forEach((angle, ray) => {
      const half = Math.PI / rays;
      const tip = arc(radius * (ray % 2 ? 0.62 : 0.8), 1, angle, angle).slice(1);
      const color = ray % 2 ? blend(field, COLOR.brass, 0.8) : blend(field, COLOR.coral, 0.5);
      shape(
        kit,
        color,
        [0, 0, 0.004],
        [...tip, ...arc(radius * 0.3, 1, angle + half, angle - half)],
      );
    });
  });
}
