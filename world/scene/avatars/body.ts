import type { BufferGeometry } from 'three';
import type { Avatar } from '~/protocol/avatar';
import { BONE, type Detail, PAINT, type Ring, Sculpt } from './sculpt';

type Outfit = Avatar['outfit'];

/** The measures that the shader's joints and the hair share with the model, in metres. */
export const HEAD = { y: 1.555, rx: 0.168, ry: 0.182, rz: 0.165 };
export const JOINT = { neck: 1.4, shoulder: 1.26, armX: 0.202, elbow: 1.04, hip: 0.8, knee: 0.44 };
const LEG_X = 0.083;
const SIDES = [-1, 1];

function sculptHead(sculpt: Sculpt): void {
  const { y, rx, ry, rz } = HEAD;
  sculpt.ball(PAINT.face, BONE.head, 16, [0, y, 0], [rx, ry, rz]);
  if (sculpt.detail === 'far') return;
  sculpt.loft(PAINT.skin, BONE.torso, 8, [
    { y: 1.43, rx: 0.052, shade: 0.72 },
    { y: 1.33, rx: 0.058, shade: 0.95 },
  ]);
  sculpt.ball(PAINT.skin, BONE.head, 6, [0, y - 0.036, rz - 0.006], [0.023, 0.022, 0.025], 0.96);
  for (const side of SIDES) {
    sculpt.ball(
      PAINT.skin,
      BONE.head,
      6,
      [side * (rx - 0.004), y - 0.02, 0],
      [0.02, 0.036, 0.025],
      0.93,
    );
  }
}

const CHEST: Ring[] = [
  { y: 1.385, rx: 0.05, rz: 0.05 },
  { y: 1.352, rx: 0.105, rz: 0.076, fine: true },
  { y: 1.305, rx: 0.18, rz: 0.1 },
  { y: 1.19, rx: 0.178, rz: 0.124, z: 0.006, fine: true },
];
const JACKET: Ring[] = [
  { y: 0.98, rx: 0.163, rz: 0.118 },
  { y: 0.76, rx: 0.182, rz: 0.124 },
  { y: 0.76, rx: 0, shade: 0.5, fine: true },
];
const TO_THE_WAIST: Ring[] = [
  { y: 0.97, rx: 0.16, rz: 0.116, fine: true },
  { y: 0.86, rx: 0.165, rz: 0.117 },
];
const TRUNKS: Record<Outfit, Ring[]> = {
  suit: JACKET,
  blazer: JACKET,
  shirt: TO_THE_WAIST,
  sweater: TO_THE_WAIST,
  dress: [
    { y: 0.99, rx: 0.135, rz: 0.1 },
    { y: 0.83, rx: 0.185, rz: 0.135, fine: true },
    { y: 0.47, rx: 0.225, rz: 0.19, bone: BONE.skirt },
  ],
};

function sculptArm(sculpt: Sculpt, outfit: Outfit, side: number): void {
  const x = side * JOINT.armX;
  const bone = BONE.forearm;
  const rolled = outfit === 'shirt' || outfit === 'dress';
  const cuffY = rolled ? 1.0 : 0.855;
  sculpt.loft(PAINT.primary, BONE.upperArm, 8, [
    { y: 1.325, rx: 0, x: x - side * 0.06 },
    { y: 1.303, rx: 0.046, rz: 0.05, x: x - side * 0.038, fine: true },
    { y: 1.245, rx: 0.06, rz: 0.064, x: x - side * 0.012 },
    { y: JOINT.elbow + 0.03, rx: 0.05, x, shade: 0.95 },
    { y: JOINT.elbow - 0.02, rx: 0.05, x, bone, shade: 0.95, fine: true },
    { y: cuffY, rx: rolled ? 0.05 : 0.043, x, bone },
  ]);
  if (rolled) {
    sculpt.loft(PAINT.skin, bone, 7, [
      { y: cuffY + 0.01, rx: 0.041, x, shade: 0.88 },
      { y: 0.82, rx: 0.029, x },
    ]);
  }
  sculpt.ball(PAINT.skin, bone, 7, [x, 0.79, 0.004], [0.03, 0.062, 0.043]);
  if (sculpt.detail === 'far') return;
  sculpt.ball(PAINT.skin, bone, 4, [x - side * 0.008, 0.8, 0.042], [0.015, 0.03, 0.015]);
  const cuff = {
    suit: PAINT.white,
    blazer: PAINT.secondary,
    shirt: PAINT.secondary,
    sweater: PAINT.secondary,
    dress: PAINT.primary,
  };
  const rx = rolled ? 0.052 : 0.041;
  sculpt.loft(cuff[outfit], bone, 8, [
    { y: cuffY + 0.005, rx, x },
    { y: cuffY - 0.022, rx: rx - 0.002, x },
    { y: cuffY - 0.022, rx: 0, x, shade: 0.6 },
  ]);
}

function sculptLeg(sculpt: Sculpt, outfit: Outfit, side: number): void {
  const x = side * LEG_X;
  const bone = BONE.shin;
  if (outfit === 'dress') {
    sculpt.loft(PAINT.skin, bone, 8, [
      { y: 0.58, rx: 0.056, x, bone: BONE.thigh, shade: 0.6 },
      { y: JOINT.knee, rx: 0.05, x, shade: 0.8 },
      { y: 0.32, rx: 0.053, x, z: -0.005, fine: true },
      { y: 0.05, rx: 0.031, x },
    ]);
  } else {
    sculpt.loft(outfit === 'suit' ? PAINT.primary : PAINT.trousers, bone, 8, [
      { y: 0.86, rx: 0.075, rz: 0.088, x: x * 0.85, bone: BONE.torso, shade: 0.9 },
      { y: 0.75, rx: 0.085, rz: 0.096, x: x * 0.96, bone: BONE.thigh, shade: 0.92, fine: true },
      { y: JOINT.knee + 0.03, rx: 0.068, rz: 0.073, x, bone: BONE.thigh, shade: 0.95 },
      { y: JOINT.knee - 0.03, rx: 0.066, rz: 0.07, x, shade: 0.95, fine: true },
      { y: 0.07, rx: 0.053, rz: 0.057, x, shade: 0.88 },
    ]);
  }
  const rx = outfit === 'dress' ? 0.044 : 0.056;
  sculpt.loft(outfit === 'sweater' ? PAINT.white : PAINT.shoe, bone, 8, [
    { y: 0.095, rx: 0, x },
    { y: 0.072, rx: rx * 0.85, rz: 0.085, x, z: 0.022, fine: true },
    { y: 0.04, rx, rz: 0.115, x, z: 0.04 },
    { y: 0, rx, rz: 0.118, x, z: 0.04, shade: 0.7 },
    { y: 0, rx: 0, x, shade: 0.5, fine: true },
  ]);
}

/** Everything but the hair, for a regular build; the shader widens and narrows it. */
export function buildBody(outfit: Outfit, detail: Detail): BufferGeometry {
  const sculpt = new Sculpt(detail);
  sculptHead(sculpt);
  sculpt.loft(PAINT.cloth, BONE.torso, 14, [...CHEST, ...TRUNKS[outfit]]);
  if (outfit === 'shirt' || outfit === 'sweater') {
    sculpt.loft(PAINT.trousers, BONE.torso, 14, [
      { y: 0.87, rx: 0.154, rz: 0.109, shade: 0.85 },
      { y: 0.77, rx: 0.163, rz: 0.108, shade: 0.92 },
      { y: 0.68, rx: 0.1, rz: 0.05, shade: 0.92, fine: true },
    ]);
  }
  for (const side of SIDES) {
    sculptArm(sculpt, outfit, side);
    sculptLeg(sculpt, outfit, side);
  }
  return sculpt.finish();
}
