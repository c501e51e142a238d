import { type BufferGeometry, MathUtils } from 'three';
import type { Avatar } from '~/protocol/avatar';
import { HEAD } from './body';
import { BONE, type Detail, PAINT, Sculpt, type Vec, type Vertex } from './sculpt';

export type HairStyle = Exclude<Avatar['hair'], 'bald'>;

/** At a bearing round the head (0 is the face), how far down from the crown the hair reaches. Both in degrees. */
type Edge = readonly [bearing: number, reach: number];

interface Cut {
  edge: readonly Edge[];
  /** The hair's distance from the head's centre, where the scalp is 1. */
  volume: (bearing: number, down: number) => number;
  /** Past the ears it hangs straight down instead of following the skull. */
  hangs?: boolean;
  paint?: number;
}

const { degToRad, smoothstep, lerp } = MathUtils;

/** Completes an edge from its half between the face and the nape. */
const bothSides = (half: readonly Edge[]): Edge[] => [
  ...half,
  ...half
    .slice(1, -1)
    .reverse()
    .map(([bearing, reach]): Edge => [360 - bearing, reach]),
];

const bump = (value: number, centre: number, width: number): number =>
  Math.exp(-(((value - centre) / width) ** 2));
const signed = (bearing: number): number => (bearing > 180 ? bearing - 360 : bearing);

const TRIMMED = bothSides([
  [0, 51],
  [42, 53],
  [66, 96],
  [84, 84],
  [112, 112],
  [146, 126],
  [180, 130],
]);

const CUTS: Record<HairStyle, Cut> = {
  short: {
    edge: TRIMMED,
    volume: (bearing, down) =>
      1.05 + 0.1 * bump(down, 32, 36) + 0.17 * bump(signed(bearing), 6, 40) * bump(down, 38, 15),
  },
  side_part: {
    edge: [[0, 58], [30, 47], [48, 58], ...TRIMMED.slice(2, -1), [312, 74], [336, 68]],
    volume: (bearing, down) =>
      1.08 +
      0.07 * bump(down, 30, 45) +
      bump(down, 42, 24) * (0.18 * bump(signed(bearing), -18, 42) - 0.09 * bump(bearing, 32, 9)),
  },
  curly: { edge: TRIMMED, volume: (_, down) => 1.12 + 0.2 * bump(down, 30, 65) },
  bob: {
    edge: bothSides([
      [0, 66],
      [40, 69],
      [56, 142],
      [85, 146],
      [115, 146],
      [148, 146],
      [180, 146],
    ]),
    volume: (_, down) => 1.12 + 0.09 * bump(down, 112, 30) - 0.12 * smoothstep(down, 125, 146),
    hangs: true,
  },
  long: {
    edge: bothSides([
      [0, 44],
      [24, 62],
      [48, 84],
      [62, 160],
      [92, 160],
      [120, 190],
      [150, 204],
      [180, 208],
    ]),
    volume: (bearing, down) =>
      1.13 +
      0.04 * bump(down, 100, 30) -
      0.05 * bump(signed(bearing), 0, 8) * bump(down, 35, 30) -
      0.16 * smoothstep(down, 125, 208),
    hangs: true,
  },
  bun: {
    edge: bothSides([
      [0, 50],
      [38, 62],
      [68, 90],
      [88, 86],
      [115, 112],
      [148, 124],
      [180, 126],
    ]),
    volume: (_, down) => 1.07 + 0.04 * bump(down, 45, 30),
  },
  headscarf: {
    edge: bothSides([
      [0, 55],
      [28, 60],
      [50, 80],
      [60, 150],
      [90, 160],
      [120, 160],
      [150, 160],
      [180, 160],
    ]),
    volume: (bearing, down) => 1.14 + 0.08 * bump(bearing, 180, 55) * bump(down, 75, 35),
    paint: PAINT.secondary,
  },
};

function pointOn(bearing: number, down: number, volume: number, hangs = false): Vec {
  const falling = hangs && down > 90;
  const across = (falling ? 1 : Math.sin(degToRad(down))) * volume;
  const up = falling ? -degToRad(down - 90) : Math.cos(degToRad(down)) * volume;
  return [
    Math.sin(degToRad(bearing)) * across * HEAD.rx,
    HEAD.y + up * HEAD.ry,
    Math.cos(degToRad(bearing)) * across * HEAD.rz,
  ];
}

function sculptCap(sculpt: Sculpt, { edge, volume, hangs, paint = PAINT.hair }: Cut): void {
  const far = sculpt.detail === 'far';
  // Wide flat facets would sink into the scalp.
  const clearance = far ? 0.07 : 0;
  const between = sculpt.segments(2, 1);
  const columns = edge.flatMap(([bearing, reach], index) => {
    const [nextBearing, nextReach] = edge[index + 1] ?? [360, edge[0]?.[1] ?? reach];
    return Array.from({ length: between }, (_, step): Edge => [
      lerp(bearing, nextBearing, step / between),
      lerp(reach, nextReach, step / between),
    ]);
  });
  const rowStep = 90 / sculpt.segments(5, 3);
  const rowCount = Math.ceil(Math.max(...edge.map(([, reach]) => reach)) / rowStep);
  const rows = Array.from({ length: rowCount + 1 }, (_, row) =>
    columns.map(([bearing, reach], column): Vertex => {
      const down = Math.min(reach, row * rowStep);
      const strands = paint === PAINT.hair && !far && row > 0 && column % 2 ? 0.9 : 1;
      const at = pointOn(bearing, down, volume(row ? bearing : 180, down) + clearance, hangs);
      return { at, bone: BONE.head, shade: strands * lerp(1.08, 0.84, down / 200) };
    }),
  );
  // The edge turns in to the scalp, which gives the hair a thickness.
  const hem = columns.map(([bearing, reach]): Vertex => {
    const at = pointOn(bearing, reach + 2, hangs && reach > 100 ? 0.6 : 0.94, hangs);
    return { at, bone: BONE.head, shade: 0.7 };
  });
  sculpt.skin(paint, far && !hangs ? rows : [...rows, hem]);
}

function sculptCurls(sculpt: Sculpt): void {
  const count = 34;
  for (let curl = 0; curl < count; curl++) {
    const bearing = (curl * 137.508) % 360;
    const down = MathUtils.radToDeg(Math.acos(1 - (1.45 * (curl + 0.5)) / count));
    if (down > 52 + 70 * smoothstep(Math.abs(signed(bearing)), 35, 130)) continue;
    const at = pointOn(bearing, down, CUTS.curly.volume(bearing, down) - 0.2);
    sculpt.ball(PAINT.hair, BONE.head, 6, at, [0.064, 0.062, 0.064], 0.95 + (curl % 3) * 0.07);
  }
}

export function buildHair(style: HairStyle, detail: Detail): BufferGeometry {
  const sculpt = new Sculpt(detail);
  sculptCap(sculpt, CUTS[style]);
  if (style === 'curly' && detail !== 'far') sculptCurls(sculpt);
  if (style === 'bun') {
    sculpt.ball(PAINT.hair, BONE.head, 10, pointOn(180, 38, 1.38), [0.085, 0.08, 0.085]);
    if (detail !== 'far')
      sculpt.ball(PAINT.secondary, BONE.head, 8, pointOn(180, 38, 1.1), [0.07, 0.045, 0.062]);
  }
  if (style === 'headscarf') {
    sculpt.loft(PAINT.secondary, BONE.torso, 14, [
      { y: 1.47, rx: 0.15, rz: 0.105, z: -0.01, bone: BONE.head, shade: 0.8 },
      { y: 1.39, rx: 0.125, rz: 0.122, bone: BONE.head, shade: 0.95 },
      { y: 1.355, rx: 0.13, rz: 0.115, shade: 0.8, fine: true },
      { y: 1.31, rx: 0.19, rz: 0.135 },
      { y: 1.24, rx: 0.13, rz: 0.145, z: 0.005, shade: 0.9 },
      { y: 1.17, rx: 0, rz: 0.135, z: 0.005, shade: 0.85, fine: true },
    ]);
  }
  return sculpt.finish();
}
