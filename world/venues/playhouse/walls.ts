import type { Zone } from '~/protocol/venue/types';
import { blend, type Rgb, shade } from '~/world/scene/colors';
import type { Kit } from '~/world/scene/kit/kit';
import { COLOR, SIDES, spread } from '~/world/scene/kit/palette';
import { arc, arch, band, box, panel, rectangle, shape } from '~/world/scene/kit/shapes';
import { drape, type Gather, valance } from './furniture/drapes';

export type Compass = 'north' | 'east' | 'south' | 'west';

const FACING: Record<Compass, number> = {
  north: 0,
  west: Math.PI / 2,
  south: Math.PI,
  east: -Math.PI / 2,
};

/** Builds on walls: the origin is the middle of the wall's foot, and +z points into the room. */
export function onWalls(
  kit: Kit,
  zone: Zone,
  sides: readonly Compass[],
  build: (length: number) => void,
): void {
  for (const side of sides) {
    const sideways = side === 'east' || side === 'west';
    const [length, away] = sideways ? [zone.depth, zone.width] : [zone.width, zone.depth];
    kit.at([0, 0, 0], FACING[side], () =>
      kit.at([0, 0, -away / 2], 0, () => {
        build(length);
        kit.shadow(length, 0, 0.9, 0.35);
      }),
    );
  }
}

/** Plaster over a panelled dado, under a cornice. */
export function panelledWall(
  kit: Kit,
  length: number,
  height: number,
  plaster: Rgb,
  dado: Rgb,
): void {
  panel(kit, plaster, [0, 1.2, 0], length, height - 1.2, 1.5);
  panel(kit, shade(dado, 0.85), [0, 0, 0.02], length, 1.2);
  for (const x of spread(Math.round(length), length))
    shape(kit, dado, [x, 0.28, 0.03], rectangle(0.8, 0.74));
  for (const x of spread(Math.round(length / 4), length)) {
    const part = length / Math.round(length / 4);
    box(kit, COLOR.brass, [x, 1.17, 0], [part, 0.06, 0.1]);
    box(kit, COLOR.ivory, [x, height - 0.42, 0], [part, 0.42, 0.4]);
    shape(kit, COLOR.brass, [x, height - 0.5, 0.02], rectangle(part, 0.08));
  }
}

export function glassWall(kit: Kit, length: number, height: number, bays: number): void {
  kit.window(rectangle(length, height).map(([x, y]) => [x, y, 0]));
  for (const x of spread(bays + 1, (length * (bays + 1)) / bays)) {
    box(kit, COLOR.aubergine, [x, 0, 0], [0.11, height, 0.16]);
  }
  for (const x of spread(bays, length)) {
    box(kit, COLOR.aubergine, [x, 0, 0], [length / bays, 0.25, 0.2]);
    box(kit, COLOR.brass, [x, 1.05, 0], [length / bays, 0.04, 0.1]);
    box(kit, COLOR.aubergine, [x, height - 0.9, 0], [length / bays, 0.06, 0.1]);
  }
}

export function pilaster(kit: Kit, x: number, height: number): void {
  box(kit, COLOR.aubergine, [x, 0, 0], [0.72, 1.26, 0.2]);
  box(kit, COLOR.ivory, [x, 1.26, 0], [0.6, height - 2, 0.16]);
  for (const across of spread(3, 0.45))
    shape(kit, COLOR.sand, [x + across, 1.45, 0.085], rectangle(0.04, height - 2.4));
  box(kit, COLOR.brass, [x, height - 0.74, 0], [0.76, 0.32, 0.3]);
}

export function archedWindow(kit: Kit, x: number, width: number, height: number): void {
  kit.at([x, 1.3, 0], 0, () => {
    shape(kit, COLOR.ivory, [0, -0.06, 0.02], arch(width + 0.3, height + 0.21));
    kit.window(arch(width, height).map(([u, v]) => [u, v, 0.03]));
    shape(kit, COLOR.aubergine, [0, 0, 0.04], rectangle(0.05, height));
    for (const y of [1 / 3, 2 / 3, 1])
      shape(kit, COLOR.aubergine, [0, y * (height - width / 2), 0.04], rectangle(width, 0.05));
    const [outer, top] = [width / 2 + 0.5, height + 0.4];
    for (const side of SIDES) {
      const level = (y: number, spreads: number): Gather =>
        side > 0 ? [y, outer - spreads, outer] : [y, -outer, spreads - outer];
      drape(kit, COLOR.velvet, 0.1, 0.08, 2, [
        level(-1.28, 0.55),
        level(0.5, 0.34),
        level(1.6, 0.72),
        level(top, 1),
      ]);
      shape(kit, COLOR.brass, [side * (outer - 0.18), 0.45, 0.15], rectangle(0.38, 0.09));
    }
    valance(kit, COLOR.velvet, [0, top, 0.16], outer * 1.9, 2, 0.55);
  });
}

export function doubleDoor(kit: Kit, width: number, height: number): void {
  shape(kit, COLOR.brass, [0, 0, 0.06], arch(width + 0.3, height + width / 2 + 0.2));
  kit.glowing(() =>
    shape(
      kit,
      blend(COLOR.lamplight, COLOR.warmth, 0.5),
      [0, height + 0.08, 0.07],
      arc(width / 2, 10, 0, Math.PI),
    ),
  );
  for (const angle of spread(5, Math.PI)) {
    shape(
      kit,
      COLOR.walnut,
      [0, height + 0.08, 0.08],
      [[0, 0], ...arc(width / 2, 1, angle + 1.55, angle + 1.59)],
    );
  }
  for (const side of SIDES) {
    const x = (side * width) / 4;
    shape(kit, COLOR.walnut, [x, 0, 0.07], rectangle(width / 2 - 0.03, height));
    shape(
      kit,
      shade(COLOR.walnut, 1.2),
      [x, 0.25, 0.08],
      rectangle(width / 2 - 0.35, height * 0.4),
    );
    band(kit, COLOR.brass, [x, height * 0.72, 0.08], width * 0.09, width * 0.11, 12);
    box(kit, COLOR.brass, [side * 0.1, 0.95, 0.1], [0.04, 0.5, 0.04]);
  }
}

/** A ceiling of sunken squares between beams. */
export function cofferedCeiling(
  kit: Kit,
  { width, depth, height }: Zone,
  field: Rgb,
  beam: Rgb,
  bay: number,
): void {
  const [columns, rows] = [Math.round(width / bay), Math.round(depth / bay)];
  const [across, along] = [width / columns, depth / rows];
  kit.at(
    [0, height, 0],
    0,
    () => panel(kit, field, [0, -depth / 2, 0], width, depth, bay / 2),
    Math.PI / 2,
  );
  for (const x of spread(columns, width)) {
    for (const z of spread(rows, depth)) {
      box(kit, beam, [x, height - 0.22, z - along / 2], [across, 0.22, 0.24]);
      box(kit, beam, [x - across / 2, height - 0.2, z], [0.24, 0.2, along]);
    }
  }
}

/** A frame behind each of the zone's screens, wider than its picture by `border` all round. */
export function frameScreens(kit: Kit, zone: Zone, color: Rgb, border: number): void {
  for (const { x, y, z, yaw, width, height } of zone.screens) {
    kit.at([x, 0, z], yaw, () =>
      box(
        kit,
        color,
        [0, y - height / 2 - border, -0.07],
        [width + border * 2, height + border * 2, 0.12],
      ),
    );
  }
}
