import type { Zone } from '~/protocol/venue/types';
import { blend, type Rgb, shade } from '~/world/scene/colors';
import type { Kit } from '~/world/scene/kit/kit';
import { COLOR, noise, SIDES, spread } from '~/world/scene/kit/palette';
import { box, panel, rectangle, shape } from '~/world/scene/kit/shapes';
import { parquet, roundRug } from './floors';
import { bulb, chandelier, sconce } from './furniture/lights';
import { painting } from './paintings';
import {
  cofferedCeiling,
  doubleDoor,
  frameScreens,
  glassWall,
  onWalls,
  panelledWall,
} from './walls';

/** Three columns of sticky notes, and a chart that is going well. */
function whiteboard(kit: Kit): void {
  box(kit, COLOR.oak, [0, 1.5, 0], [4.1, 1.9, 0.1]);
  panel(kit, COLOR.ivory, [0, 1.56, 0.055], 3.98, 1.78);
  [COLOR.brass, COLOR.blush, COLOR.teal].forEach((color, column) => {
    const x = column * 0.68 - 1.55;
    shape(kit, COLOR.aubergine, [x, 3.1, 0.06], rectangle(0.5, 0.03));
    for (let note = 0; note < 7 - column * 2; note++) {
      const y = 2.78 - Math.floor(note / 2) * 0.3 + noise(note + column) * 0.04;
      shape(kit, color, [x + (note % 2) * 0.27 - 0.135, y, 0.06], rectangle(0.22, 0.22));
    }
  });
  shape(kit, COLOR.aubergine, [1.1, 1.82, 0.06], rectangle(1.4, 0.025));
  [0.3, 0.5, 0.45, 0.8, 1.2].forEach((value, bar) => {
    shape(
      kit,
      bar === 4 ? COLOR.coral : COLOR.mauve,
      [0.58 + bar * 0.26, 1.87, 0.06],
      rectangle(0.18, value),
    );
  });
  kit.lamp([0, 3, 1.2], 4, 0.6);
}

/** A bright corner room: oak slats behind the screen, a whiteboard, and one wall of glass. */
export function dressMeetingRoom(kit: Kit, zone: Zone): void {
  const { height } = zone;
  parquet(kit, zone, blend(COLOR.oak, COLOR.cream, 0.25), 0.3);
  const wool = (depth: number): Rgb => blend(COLOR.cream, COLOR.mauve, depth);
  roundRug(kit, [0, 0, 0], 3.7, [
    [wool(0.12), 0.24],
    [wool(0.26), 0.44],
    [wool(0.4), 0.62],
    [wool(0.56), 0.78],
    [COLOR.brass, 0.79],
    [wool(0.78), 0.92],
    [COLOR.plum, 1],
  ]);
  cofferedCeiling(kit, zone, COLOR.plum, COLOR.walnut, 3);
  for (const x of spread(8, zone.width)) {
    for (const z of spread(8, zone.depth)) bulb(kit, [x, height - 0.08, z], 0.035);
  }
  chandelier(kit, [0, 3.8, -1.2], height, [1.4]);

  onWalls(kit, zone, ['north'], (length) => {
    panel(kit, shade(COLOR.walnut, 0.7), [0, 0, 0], length, height, 3);
    for (const x of spread(60, length)) {
      for (const y of [0, 1, 2])
        shape(
          kit,
          shade(COLOR.oak, 0.94 + noise(x) * 0.12),
          [x, (y * height) / 3, 0.03],
          rectangle(0.15, height / 3),
        );
    }
    kit.lamp([0, 2.5, 1.6], 5, 0.6);
    for (const side of SIDES) sconce(kit, [side * 3, 2.5, 0.03]);
  });
  onWalls(kit, zone, ['east'], (length) => glassWall(kit, length, height, 5));
  onWalls(kit, zone, ['west'], (length) => {
    panelledWall(kit, length, height, COLOR.cream, COLOR.plum);
    whiteboard(kit);
    for (const side of SIDES) painting(kit, [side * 4, 1.7, 0], 1.3, 1.7, side + 2);
  });
  onWalls(kit, zone, ['south'], (length) => {
    panelledWall(kit, length, height, COLOR.cream, COLOR.plum);
    doubleDoor(kit, 2, 2.5);
    for (const side of SIDES) sconce(kit, [side * 1.6, 2.4, 0]);
  });
  frameScreens(kit, zone, COLOR.night, 0.06);
}
