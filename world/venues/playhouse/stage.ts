import type { Stage, Zone } from '~/protocol/venue/types';
import { blend, shade } from '~/world/scene/colors';
import type { Kit } from '~/world/scene/kit/kit';
import { COLOR, noise, SIDES, spread } from '~/world/scene/kit/palette';
import { box, lathe, lying, panel, rectangle, shape } from '~/world/scene/kit/shapes';
import { CURTAIN_HEIGHT, drape, valance } from './furniture/drapes';
import { bulb } from './furniture/lights';

const ARCH_HALF_WIDTH = 7.9;

function platform(kit: Kit, { width, depth, height }: Stage): void {
  kit.shadow(width, depth, 0.8);
  box(kit, COLOR.aubergine, [0, 0, 0], [width, height - 0.06, depth]);
  box(kit, COLOR.brass, [0, height - 0.06, 0], [width + 0.06, 0.055, depth + 0.06]);
  lying(kit, [0, height, 0], () => {
    for (const x of spread(30, width - 0.1)) {
      const wood = shade(blend(COLOR.walnut, COLOR.oak, 0.45), 0.92 + noise(x) * 0.16);
      panel(kit, wood, [x, -depth / 2, 0], (width - 0.1) / 30, depth - 0.05, 1.7);
    }
    for (const x of spread(3, width * 0.85))
      kit.wash(COLOR.lamplight, [x, -0.5, 0.02], 4.4, 4, 0.42);
  });
  for (const x of spread(20, width)) bulb(kit, [x, height / 2 - 0.02, depth / 2], 0.05);
  for (const x of spread(4, width + 3)) kit.lamp([x, 2.6, -0.4], 6, 0.8);
}

/** Against the wall behind the stage: a lit arch for the screen, hung with velvet. */
function proscenium(kit: Kit): void {
  drape(kit, shade(COLOR.plum, 0.75), 0.1, 0.06, 16, [
    [0, -4.6, 4.6],
    [2, -4.6, 4.6],
    [CURTAIN_HEIGHT, -4.6, 4.6],
  ]);
  valance(kit, COLOR.velvet, [0, CURTAIN_HEIGHT + 0.05, 0.46], ARCH_HALF_WIDTH * 1.9, 7, 0.62);
  for (const x of spread(8, ARCH_HALF_WIDTH * 2 + 0.6)) {
    box(kit, COLOR.brass, [x, CURTAIN_HEIGHT, 0.27], [(ARCH_HALF_WIDTH * 2 + 0.6) / 8, 0.6, 0.54]);
  }
  shape(
    kit,
    COLOR.aubergine,
    [0, CURTAIN_HEIGHT + 0.08, 0.545],
    rectangle(ARCH_HALF_WIDTH * 2 + 0.4, 0.3),
  );
  for (const x of spread(27, ARCH_HALF_WIDTH * 2 + 0.5))
    bulb(kit, [x, CURTAIN_HEIGHT + 0.22, 0.56], 0.07);
  for (const side of SIDES) {
    const x = side * ARCH_HALF_WIDTH;
    box(kit, COLOR.brass, [x, 0, 0.06], [0.6, CURTAIN_HEIGHT, 0.12]);
    shape(kit, COLOR.aubergine, [x, 0.2, 0.125], rectangle(0.34, CURTAIN_HEIGHT - 0.2));
    for (const y of spread(10, CURTAIN_HEIGHT - 0.4))
      bulb(kit, [x, y + CURTAIN_HEIGHT / 2 + 0.2, 0.15], 0.07);
  }
}

function spotlights(kit: Kit, { depth, height }: Stage, ceiling: number): void {
  for (const side of SIDES) {
    for (const [from, to] of [
      [4.6, 3.9],
      [6.4, 5],
    ] as const) {
      const source = [side * from, ceiling - 0.75, depth / 2 - 1] as const;
      lathe(kit, COLOR.night, source, 6, [
        [0.2, 0],
        [0.16, 0.35],
        [0.03, 0.4],
        [0.03, 0.75],
      ]);
      bulb(kit, source, 0.13);
      kit.beam(COLOR.lamplight, source, [side * to, height, 0.4], 1.5, 0.26);
    }
  }
}

export function buildStage(kit: Kit, zone: Zone, stage: Stage): void {
  kit.at([stage.x, 0, stage.z], 0, () => {
    platform(kit, stage);
    spotlights(kit, stage, zone.height);
    kit.at([0, 0, -stage.depth / 2], 0, () => proscenium(kit));
  });
}
