import { type Rgb, shade } from '~/world/scene/colors';
import type { Kit, Vec } from '~/world/scene/kit/kit';
import { COLOR, spread } from '~/world/scene/kit/palette';
import { arc, type Flat, shape } from '~/world/scene/kit/shapes';
import type { Model } from '~/world/scene/rooms/venue-art';

/** One level of a drape: its height, and where its left and right edges are. */
export type Gather = readonly [y: number, left: number, right: number];

const FOLD_TONES = [1.12, 0.95, 0.68, 0.86];

/** Pleated cloth that faces +z, through levels listed from the bottom up. */
export function drape(
  kit: Kit,
  color: Rgb,
  z: number,
  depth: number,
  folds: number,
  levels: readonly Gather[],
): void {
  const strips = folds * FOLD_TONES.length;
  const point = ([y, left, right]: Gather, strip: number): Vec => [
    left + ((right - left) * strip) / strips,
    y,
    z + (Math.sin((strip * Math.PI) / 2) * depth) / 2,
  ];
  levels.slice(1).forEach((upper, level) => {
    const lower = levels[level] ?? upper;
    for (let strip = 0; strip < strips; strip++) {
      const tone = shade(color, FOLD_TONES[strip % FOLD_TONES.length] ?? 1);
      kit.polygon(tone, [
        point(lower, strip),
        point(lower, strip + 1),
        point(upper, strip + 1),
        point(upper, strip),
      ]);
    }
  });
}

/** A row of swags with a brass fringe, hanging from `y`. */
export function valance(
  kit: Kit,
  color: Rgb,
  [x, y, z]: Vec,
  width: number,
  swags: number,
  drop: number,
): void {
  const layers = [
    COLOR.brass,
    shade(color, 0.8),
    shade(color, 1.08),
    shade(color, 0.85),
    shade(color, 1.12),
  ];
  spread(swags, width).forEach((across, swag) => {
    layers.forEach((tone, layer) => {
      const depth = layer === 0 ? drop * 1.08 : drop * (1.22 - layer * 0.22);
      const outline = arc(1, 8, Math.PI).map(([u, v]): Flat => [
        (u * width * 0.56) / swags,
        v * depth,
      ]);
      shape(kit, tone, [x + across, y, z + layer * 0.004 + (swag % 2) * 0.03], outline);
    });
  });
}

export const CURTAIN_HEIGHT = 6.4;

export const curtain: Model = (kit, width, depth) => {
  const levels = [0, 1.6, 3.2, 4.8, CURTAIN_HEIGHT].map((y): Gather => [y, -width / 2, width / 2]);
  drape(kit, COLOR.velvet, 0.05, depth / 2, Math.round(width * 2), levels);
};
// It hangs past the stage's edge.
curtain.ignoresStage = true;
