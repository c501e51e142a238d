import { ShaderMaterial } from 'three';
import { OUTFITS } from '~/protocol/avatar';
import fragmentShader from './avatar.frag?raw';
import vertexShader from './avatar.vert?raw';
import { HEAD, JOINT } from './body';
import { BONE, PAINT } from './sculpt';
import { drawWardrobe, PATTERN } from './wardrobe';

/** What each avatar hands the shader, four numbers apiece. */
export const INSTANCE_ATTRIBUTES = ['place', 'motion', 'skin', 'hair', 'primary', 'secondary'];

const define = (
  prefix: string,
  values: Record<string, number>,
  decimals: number,
): [string, string][] =>
  Object.entries(values).map(([name, value]) => [`${prefix}_${name}`, value.toFixed(decimals)]);

export function newAvatarMaterial(time: { value: number }): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader,
    fragmentShader,
    uniforms: { time, wardrobe: { value: drawWardrobe() } },
    defines: Object.fromEntries([
      ...define('BONE', BONE, 0),
      ...define('PAINT', PAINT, 0),
      ...define('JOINT', JOINT, 3),
      ...define('HEAD', HEAD, 3),
      ...define('PATTERN', PATTERN, 3),
      ...define('OUTFIT', { count: OUTFITS.length }, 1),
    ]),
    // See-through without sorting or a second pass.
    alphaToCoverage: true,
  });
}
