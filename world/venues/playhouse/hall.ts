import type { Zone } from '~/protocol/venue/types';
import { blend, shade } from '~/world/scene/colors';
import type { Kit } from '~/world/scene/kit/kit';
import { COLOR, SIDES, spread } from '~/world/scene/kit/palette';
import { parquet, rosette, roundRug, rug } from './floors';
import { bulb, chandelier, sconce } from './furniture/lights';
import { painting } from './paintings';
import { buildStage } from './stage';
import {
  archedWindow,
  cofferedCeiling,
  doubleDoor,
  frameScreens,
  onWalls,
  panelledWall,
  pilaster,
} from './walls';

const BAYS = 8;

/** An old playhouse: parquet, tall windows, chandeliers, and a red carpet up to the stage. */
export function dressHall(kit: Kit, zone: Zone): void {
  const { height } = zone;
  parquet(kit, zone, COLOR.oak, 0.4);
  const carpet = shade(COLOR.velvet, 0.95);
  rug(kit, [0, 0, -7], 3, 8, carpet, COLOR.plum);
  rug(kit, [0, 0, 9.5], 3, 13, carpet, COLOR.plum);
  const marble = COLOR.cream;
  roundRug(kit, [0, 0, 0], 3.7, [
    [marble, 0.2],
    [marble, 0.88],
    [COLOR.brass, 0.9],
    [COLOR.plum, 0.985],
    [COLOR.brass, 1],
  ]);
  rosette(
    kit,
    [0, 0, 0],
    3.25,
    [0.62, 0.5, 0.4, 0.3, 0.22, 0.15].map((depth) => blend(marble, COLOR.oak, depth)),
  );
  kit.lamp([0, 3, 1], 8, 0.4);

  cofferedCeiling(kit, zone, COLOR.aubergine, COLOR.plum, 4.2);
  for (const x of spread(10, zone.width)) {
    for (const z of spread(16, zone.depth)) bulb(kit, [x, height - 0.12, z], 0.045);
  }
  chandelier(kit, [0, 5.15, -5.5], height, [1.35, 0.9, 0.45]);
  for (const z of [-2, 9]) {
    for (const side of SIDES) chandelier(kit, [side * 5.8, 4.7, z], height, [1.1, 0.55]);
  }

  onWalls(kit, zone, ['east', 'west'], (length) => {
    panelledWall(kit, length, height, COLOR.cream, COLOR.plum);
    spread(BAYS, length).forEach((x, bay) => {
      if (Math.abs(x) === 2 || Math.abs(x) === 10) archedWindow(kit, x, 2.1, 4.5);
      else painting(kit, [x, 2.1, 0], 1.9, 2.7, bay + Math.floor(bay / 4));
    });
    for (const x of spread(BAYS - 1, length - length / BAYS)) {
      pilaster(kit, x, height);
      sconce(kit, [x, 2.9, 0.08]);
    }
  });
  onWalls(kit, zone, ['north'], (length) => {
    panelledWall(kit, length, height, COLOR.cream, COLOR.plum);
    for (const side of SIDES) sconce(kit, [side * 9.6, 2.9, 0]);
  });
  onWalls(kit, zone, ['south'], (length) => {
    panelledWall(kit, length, height, COLOR.cream, COLOR.plum);
    doubleDoor(kit, 3.2, 3.2);
    for (const side of SIDES) {
      pilaster(kit, side * 2.8, height);
      sconce(kit, [side * 2.8, 2.9, 0.08]);
      painting(kit, [side * 7, 2.1, 0], 3.8, 2.7, side > 0 ? 0 : 2);
    }
  });
  if (zone.stage) buildStage(kit, zone, zone.stage);
  frameScreens(kit, zone, COLOR.brass, 0.08);
}
