import { Color, Group, Mesh } from 'three';
import { THEME } from '~/protocol/colors';
import { Kit } from '~/world/scene/kit/kit';
import { eveningLight } from '~/world/scene/kit/lighting';
import { COLOR } from '~/world/scene/kit/palette';
import { lathe, lying } from '~/world/scene/kit/shapes';
import { newSoftMaterial, newSolidMaterial } from './materials';

export const PLINTH_BACKGROUND = new Color(THEME.seat);

/** A small round stage in a shaft of light. Its top is at height zero. */
export function buildPlinth(): Group {
  const kit = new Kit(eveningLight);
  kit.lamp([0, 1.2, 1], 4, 1);
  lathe(kit, COLOR.plum, [0, -0.11, 0], 48, [
    [0.58, 0],
    [0.58, 0.08],
  ]);
  lathe(kit, COLOR.brass, [0, -0.03, 0], 48, [
    [0.59, 0],
    [0.59, 0.03],
    [0.56, 0.03],
  ]);
  lathe(kit, COLOR.cream, [0, 0, 0], 48, [
    [0.56, 0],
    [0, 0],
  ]);
  lying(kit, [0, -0.11, 0], () => kit.wash(COLOR.coral, [0, 0, 0], 2.2, 2.2, 0.5));
  kit.beam(COLOR.blush, [0, 3.1, -0.7], [0, -0.3, -0.7], 1.05, 0.42);
  kit.wash(COLOR.mauve, [0, 1.15, -0.8], 2.2, 2.6, 0.4);
  const { solid, soft } = kit.finish();
  return new Group().add(new Mesh(solid, newSolidMaterial()), new Mesh(soft, newSoftMaterial()));
}
