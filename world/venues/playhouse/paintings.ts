import type { Rgb } from '~/world/scene/colors';
import type { Kit, Vec } from '~/world/scene/kit/kit';
import { COLOR, noise, spread } from '~/world/scene/kit/palette';
import { arc, arch, box, type Flat, rectangle, shape } from '~/world/scene/kit/shapes';

/** Paints one shape over what is there, with the origin at the middle of the picture's lower edge. */
type Brush = (color: Rgb, x: number, y: number, outline: readonly Flat[]) => void;
type Motif = (paint: Brush, width: number, height: number) => void;

const mountains: Motif = (paint, width, height) => {
  const [left, right] = [-width / 2, width / 2];
  paint(COLOR.blush, 0, 0, rectangle(width, height));
  paint(COLOR.coral, -width * 0.12, height * 0.68, arc(Math.min(width, height) * 0.22, 18));
  paint(COLOR.ivory, 0, 0, [
    [left, 0],
    [right, 0],
    [right, height * 0.25],
    [width * 0.2, height * 0.55],
  ]);
  paint(COLOR.plum, 0, 0, [
    [left, 0],
    [width * 0.35, 0],
    [-width * 0.2, height * 0.45],
    [left, height * 0.2],
  ]);
};

const arches: Motif = (paint, width, height) => {
  const unit = Math.min(width, height);
  paint(COLOR.teal, 0, 0, rectangle(width, height));
  paint(COLOR.brass, width * 0.25, height * 0.83, arc(unit * 0.12, 14));
  [COLOR.aubergine, COLOR.coral, COLOR.blush, COLOR.ivory].forEach((color, ring) => {
    paint(
      color,
      -width * 0.06,
      0,
      arch(unit * (0.76 - ring * 0.18), height * 0.66 - ring * unit * 0.09),
    );
  });
};

const halfMoons: Motif = (paint, width, height) => {
  const colors = [COLOR.coral, COLOR.aubergine, COLOR.brass, COLOR.teal, COLOR.mauve];
  const cell = Math.min(width, height) * 0.42;
  const [columns, rows] = [Math.floor((width * 0.9) / cell), Math.floor((height * 0.9) / cell)];
  paint(COLOR.ivory, 0, 0, rectangle(width, height));
  spread(columns, columns * cell).forEach((x, column) => {
    spread(rows, rows * cell).forEach((y, row) => {
      for (const half of [0, 1]) {
        const from = (Math.floor(noise(column + row * 5) * 2) / 2 + half) * Math.PI;
        const color = colors[(column * 2 + row + half * 3) % colors.length] ?? COLOR.coral;
        paint(color, x, y + height / 2, arc(cell * 0.47, 7, from, from + Math.PI));
      }
    });
  });
};

const moonOnWater: Motif = (paint, width, height) => {
  const radius = Math.min(width, height) * 0.3;
  paint(COLOR.aubergine, 0, 0, rectangle(width, height));
  paint(COLOR.brass, 0, height * 0.5, arc(radius, 12, 0, Math.PI));
  paint(COLOR.plum, 0, 0, rectangle(width, height * 0.5));
  for (let ripple = 0; ripple < 5; ripple++) {
    paint(
      COLOR.coral,
      0,
      height * (0.43 - ripple * 0.08),
      rectangle(radius * (2 - ripple * 0.38), height * 0.035),
    );
  }
};

const MOTIFS = [mountains, arches, halfMoons, moonOnWater];

/** A framed abstract on a wall that faces +z. */
export function painting(kit: Kit, place: Vec, width: number, height: number, motif: number): void {
  kit.at(place, 0, () => {
    box(kit, COLOR.brass, [0, -0.07, 0], [width + 0.14, height + 0.14, 0.1]);
    let z = 0.05;
    const paint: Brush = (color, x, y, outline) => shape(kit, color, [x, y, (z += 0.002)], outline);
    MOTIFS[motif % MOTIFS.length]?.(paint, width, height);
    kit.lamp([0, height, 1], 3, 0.5);
  });
}
