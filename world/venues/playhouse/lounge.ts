import type { Zone } from '~/protocol/venue/types';
import { blend } from '~/world/scene/colors';
import type { Kit } from '~/world/scene/kit/kit';
import { COLOR, SIDES, spread } from '~/world/scene/kit/palette';
import { parquet, rosette, roundRug, rug } from './floors';
import { festoon, pendant, sconce } from './furniture/lights';
import { painting } from './paintings';
import { cofferedCeiling, frameScreens, glassWall, onWalls, panelledWall } from './walls';

const PLASTER = blend(COLOR.blush, COLOR.coral, 0.2);

/** A rooftop bar at dusk: the city through a wall of glass, a fire, and strings of bulbs. */
export function dressLounge(kit: Kit, zone: Zone): void {
  const { width, height, spawn } = zone;
  parquet(kit, zone, blend(COLOR.oak, COLOR.walnut, 0.2), 0.36);
  const sage = blend(COLOR.teal, COLOR.cream, 0.42);
  roundRug(kit, [spawn.x, 0, spawn.z], 3.2, [
    [sage, 0.3],
    [sage, 0.86],
    [COLOR.cream, 0.88],
    [COLOR.teal, 1],
  ]);
  rosette(
    kit,
    [spawn.x, 0, spawn.z],
    2.75,
    [0.2, 0.25, 0.3, 0.34, 0.37].map((pale) => blend(COLOR.teal, COLOR.cream, pale)),
  );
  for (const { kind, x, z } of zone.furniture) {
    if (kind === 'coffeeTable') rug(kit, [x, 0, z - 0.2], 4.6, 4.4, COLOR.cream, COLOR.mauve);
    if (kind === 'piano')
      roundRug(kit, [x, 0, z], 2.1, [
        [COLOR.plum, 0.86],
        [COLOR.brass, 0.89],
        [COLOR.aubergine, 1],
      ]);
    if (kind === 'coffeeTable' || kind === 'piano') {
      for (const side of [-1, 0, 1])
        pendant(kit, [x + side * 0.6, 3.75 + side * side * 0.3, z + side * 0.3], height);
    }
    if (kind === 'bar')
      for (const along of spread(4, 6.4)) pendant(kit, [x, 3.6, z + along], height);
  }

  cofferedCeiling(kit, zone, COLOR.aubergine, COLOR.walnut, 4);
  for (const z of spread(4, 16)) {
    for (const x of spread(2, width)) festoon(kit, [x, height - 0.25, z + 0.2], width / 2);
    kit.lamp([0, 3, z], 8, 0.7);
  }

  onWalls(kit, zone, ['north'], (length) => glassWall(kit, length, height, 7));
  onWalls(kit, zone, ['west'], (length) => {
    panelledWall(kit, length, height, COLOR.plum, COLOR.aubergine);
    for (const side of SIDES) {
      painting(kit, [side * 7.2 - 0.4, 1.8, 0], 1.6, 2.1, side + 5);
      sconce(kit, [side * 4.5 - 1, 2.5, 0]);
    }
  });
  onWalls(kit, zone, ['east'], (length) => {
    panelledWall(kit, length, height, PLASTER, COLOR.teal);
    painting(kit, [1, 2.1, 0], 2.3, 1.7, 2);
    for (const side of SIDES) {
      painting(kit, [side * 7.2 + 0.4, 1.8, 0], 1.6, 2.1, side + 2);
      sconce(kit, [side * 4.8 + 1, 2.5, 0]);
    }
  });
  onWalls(kit, zone, ['south'], (length) => {
    panelledWall(kit, length, height, PLASTER, COLOR.teal);
    for (const side of SIDES) {
      painting(kit, [side * 5.6, 1.8, 0], 2.6, 1.8, side + 7);
      sconce(kit, [side * 3.1, 2.5, 0]);
    }
  });
  frameScreens(kit, zone, COLOR.night, 0.06);
}
