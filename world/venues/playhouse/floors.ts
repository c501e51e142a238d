import type { Zone } from '~/protocol/venue/types';
import { blend, type Rgb, shade } from '~/world/scene/colors';
import type { Kit, Vec } from '~/world/scene/kit/kit';
import { COLOR, noise, spread } from '~/world/scene/kit/palette';
import { band, type Flat, lying, panel, shape } from '~/world/scene/kit/shapes';

/** Chevron parquet, board by board, so that it is sharp at any distance and takes the lamplight. */
export function parquet(kit: Kit, { width, depth }: Zone, wood: Rgb, board: number): void {
  const columns = Math.round(width / (board * 5)) * 2;
  const run = width / columns;
  const rise = board * 2;

  spread(columns, width).forEach((x, column) => {
    const [left, right] = column % 2 ? [0, rise] : [rise, 0];
    for (let z = -depth / 2 - rise; z < depth / 2; z += board) {
      const tone = shade(wood, (column % 2 ? 0.93 : 0.97) + noise(column * 13.7 + z) * 0.13);
      kit.polygon(tone, [
        [x - run / 2, 0, z + left + board],
        [x + run / 2, 0, z + right + board],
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

/** A round carpet of rings, each with its colour and where it ends, as a share of the radius. */
export function roundRug(
  kit: Kit,
  [x, y, z]: Vec,
  radius: number,
  rings: readonly (readonly [Rgb, number])[],
): void {
  lying(kit, [x, y + 0.018, z], () => {
    rings.forEach(([color, outer], ring) => {
      band(kit, color, [0, 0, 0], (rings[ring - 1]?.[1] ?? 0) * radius, outer * radius, 48);
    });
  });
}

/** Rings of diamonds that grow outwards, like the seeds of a sunflower; to lay on a round rug. */
export function rosette(kit: Kit, [x, y, z]: Vec, radius: number, tones: readonly Rgb[]): void {
  const petals = 24;
  const half = Math.PI / petals;
  const point = (ring: number, angle: number): Flat => {
    const out = radius * Math.exp(-ring * half * 1.25);
    return [Math.cos(angle) * out, Math.sin(angle) * out];
  };
  lying(kit, [x, y + 0.022, z], () => {
    tones.forEach((tone, index) => {
      const ring = index * 2;
      for (const angle of spread(petals, 2 * Math.PI)) {
        const corners = [
          point(ring, angle),
          point(ring + 1, angle + half),
          point(ring + 2, angle),
          point(ring + 1, angle - half),
        ];
        shape(kit, shade(tone, 0.98 + noise(angle + ring) * 0.04), [0, 0, 0], corners);
      }
    });
  });
}
