import type { Rgb } from '~/world/scene/colors';
import type { Kit, Vec } from './kit';
import { spread } from './palette';

export type Flat = readonly [x: number, y: number];

/** Joins level outlines, listed from the bottom up, into a surface. */
function stack(kit: Kit, color: Rgb, outlines: readonly (readonly Vec[])[]): void {
  outlines.slice(1).forEach((upper, level) => {
    const lower = outlines[level] ?? upper;
    upper.forEach((corner, index) => {
      const quad = [lower.at(index - 1), lower[index], corner, upper.at(index - 1)];
      kit.polygon(
        color,
        [...new Set(quad)].filter((one) => one !== undefined),
      );
    });
  });
}

/** Boxes and all other solids stand on their place: `y` is their underside. */
export function box(kit: Kit, color: Rgb, [x, y, z]: Vec, [width, height, depth]: Vec): void {
  const [w, d] = [width / 2, depth / 2];
  const outline = (level: number): Vec[] => [
    [x - w, level, z + d],
    [x + w, level, z + d],
    [x + w, level, z - d],
    [x - w, level, z - d],
  ];
  stack(kit, color, [outline(y), outline(y + height)]);
  kit.polygon(color, outline(y + height));
  if (y > 1.5) kit.polygon(color, outline(y).reverse());
}

/** A box with its corners and top edges taken off, for anything upholstered. */
export function cushion(kit: Kit, color: Rgb, [x, y, z]: Vec, [width, height, depth]: Vec): void {
  const bevel = Math.min(0.06, width / 4, depth / 4, height / 2);
  const outline = (level: number, inset: number): Vec[] => {
    const [w, d] = [width / 2 - inset, depth / 2 - inset];
    const corners: Flat[] = [
      [bevel - w, d],
      [w - bevel, d],
      [w, d - bevel],
      [w, bevel - d],
    ];
    return [1, -1].flatMap((side) =>
      corners.map(([u, v]): Vec => [x + u * side, level, z + v * side]),
    );
  };
  const top = outline(y + height, bevel * 0.8);
  stack(kit, color, [outline(y, 0), outline(y + height - bevel, 0), top]);
  kit.polygon(color, top);
}

/** Spins a profile of radii and heights, listed from the bottom up. */
export function lathe(
  kit: Kit,
  color: Rgb,
  [x, y, z]: Vec,
  sides: number,
  profile: readonly Flat[],
): void {
  const angles = spread(sides, 2 * Math.PI);
  const outlines = profile.map(([radius, up]) => {
    const axis: Vec = [x, y + up, z];
    return angles.map((angle): Vec =>
      radius ? [x + Math.sin(angle) * radius, y + up, z + Math.cos(angle) * radius] : axis,
    );
  });
  stack(kit, color, outlines);
}

export const rod = (kit: Kit, color: Rgb, place: Vec, radius: number, height: number): void =>
  lathe(kit, color, place, 4, [
    [radius, 0],
    [radius, height],
  ]);

/** Unlike the other solids, a ball is centred on its place. */
export function ball(kit: Kit, color: Rgb, place: Vec, radius: number, sides = 6): void {
  const rows = Math.ceil(sides / 2);
  const profile = Array.from({ length: rows + 1 }, (_, row): Flat => [
    row % rows ? Math.sin((row / rows) * Math.PI) * radius : 0,
    -Math.cos((row / rows) * Math.PI) * radius,
  ]);
  lathe(kit, color, place, sides, profile);
}

/** A flat shape that faces +z. */
export const shape = (kit: Kit, color: Rgb, [x, y, z]: Vec, outline: readonly Flat[]): void =>
  kit.polygon(
    color,
    outline.map(([u, v]) => [x + u, y + v, z]),
  );

/** Centred across, and rising from zero. */
export const rectangle = (width: number, height: number): Flat[] => [
  [-width / 2, 0],
  [width / 2, 0],
  [width / 2, height],
  [-width / 2, height],
];

export const arc = (radius: number, steps: number, from = 0, to = 2 * Math.PI): Flat[] =>
  Array.from({ length: steps + 1 }, (_, step) => {
    const angle = from + ((to - from) * step) / steps;
    return [Math.cos(angle) * radius, Math.sin(angle) * radius];
  });

/** A rectangle with a round top. */
export const arch = (width: number, height: number): Flat[] => [
  [-width / 2, 0],
  [width / 2, 0],
  ...arc(width / 2, 10, 0, Math.PI).map(([u, v]): Flat => [u, v + height - width / 2]),
];

/** A rectangle that faces +z, cut into cells, since light is only worked out at corners. */
export function panel(
  kit: Kit,
  color: Rgb,
  [x, y, z]: Vec,
  width: number,
  height: number,
  cell = 2,
): void {
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  for (const across of spread(columns, width)) {
    for (let row = 0; row < rows; row++) {
      shape(
        kit,
        color,
        [x + across, y + (row * height) / rows, z],
        rectangle(width / columns, height / rows),
      );
    }
  }
}

/** A flat ring that faces +z. */
export function band(
  kit: Kit,
  color: Rgb,
  place: Vec,
  inner: number,
  outer: number,
  steps: number,
): void {
  for (const middle of spread(steps, 2 * Math.PI)) {
    const [from, to] = [middle - Math.PI / steps, middle + Math.PI / steps];
    shape(kit, color, place, [...arc(outer, 1, from, to), ...arc(inner, 1, to, from)]);
  }
}

/** Lays what is built facing +z on the floor, with its +y to the north. */
export const lying = (kit: Kit, place: Vec, build: () => void): void =>
  kit.at(place, 0, build, -Math.PI / 2);
