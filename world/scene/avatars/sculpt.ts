import { BufferGeometry, Float32BufferAttribute } from 'three';

export type Vec = readonly [x: number, y: number, z: number];

/** What a vertex moves with. Left and right are told apart by the sign of x. */
export const BONE = { torso: 0, head: 1, upperArm: 2, forearm: 3, thigh: 4, shin: 5, skirt: 6 };
/** Where a surface takes its colour from. `cloth` and `face` are painted by the shader. */
export const PAINT = {
  skin: 0,
  hair: 1,
  primary: 2,
  secondary: 3,
  trousers: 4,
  shoe: 5,
  white: 6,
  cloth: 7,
  face: 8,
};

export type Detail = 'portrait' | 'near' | 'far';

export interface Vertex {
  at: Vec;
  bone: number;
  shade: number;
}

/** A level cut through a limb or a trunk: an ellipse at a height. */
export interface Ring {
  y: number;
  rx: number;
  rz?: number;
  x?: number;
  z?: number;
  bone?: number;
  shade?: number;
  /** Left out of the far model. */
  fine?: boolean;
}

const ROUNDNESS: Record<Detail, number> = { portrait: 2, near: 1, far: 0.5 };

/** Collects the smooth surfaces of one avatar part, at one level of detail. */
export class Sculpt {
  private readonly positions: number[] = [];
  private readonly rig: number[] = [];
  private readonly indices: number[] = [];

  constructor(readonly detail: Detail) {}

  /** Scales a number of segments, given for the near model, to this detail. */
  segments(near: number, fewest = 4): number {
    return Math.max(fewest, Math.round(near * ROUNDNESS[this.detail]));
  }

  /** Skins closed rows of vertices. Rows run from top to bottom, and round from +z towards +x. */
  skin(paint: number, rows: readonly (readonly Vertex[])[]): void {
    // Vertices that coincide are shared, which closes the poles and drops empty triangles.
    const known = new Map<string, number>();
    const indexOf = ({ at, bone, shade }: Vertex): number => {
      const key = at.map((value) => Math.round(value * 5000)).join();
      const index = known.get(key) ?? this.positions.length / 3;
      if (!known.has(key)) {
        known.set(key, index);
        this.positions.push(...at);
        this.rig.push(bone, paint, shade);
      }
      return index;
    };
    const grid = rows.map((row) => row.map(indexOf));
    grid.slice(1).forEach((lower, row) => {
      lower.forEach((b, column) => {
        const next = (column + 1) % lower.length;
        const [a = b, c = b, d = b] = [grid[row]?.[column], lower[next], grid[row]?.[next]];
        const halves =
          column < lower.length / 2
            ? [
                [a, b, c],
                [a, c, d],
              ]
            : [
                [a, b, d],
                [b, c, d],
              ];
        for (const corners of halves)
          if (new Set(corners).size === 3) this.indices.push(...corners);
      });
    });
  }

  /** A tube through rings, listed from the top down. */
  loft(paint: number, bone: number, sides: number, rings: readonly Ring[]): void {
    const count = this.segments(sides);
    const kept = rings.filter((ring) => !ring.fine || this.detail !== 'far');
    // A tube of few sides looks thinner than its radius.
    const fill = 1 / Math.sqrt(Math.cos(Math.PI / count));
    this.skin(
      paint,
      kept.map(({ y, rx, rz = rx, x = 0, z = 0, shade = 1, ...ring }) =>
        Array.from({ length: count }, (_, side) => {
          const angle = ((side + 0.5) / count) * 2 * Math.PI;
          const at: Vec = [x + Math.sin(angle) * rx * fill, y, z + Math.cos(angle) * rz * fill];
          return { at, bone: ring.bone ?? bone, shade };
        }),
      ),
    );
  }

  ball(
    paint: number,
    bone: number,
    sides: number,
    [x, y, z]: Vec,
    [rx, ry, rz]: Vec,
    shade = 1,
  ): void {
    const rows = this.segments(sides * 0.6, 3);
    const rings = Array.from({ length: rows + 1 }, (_, row) => {
      const [across, up] = [Math.sin((row / rows) * Math.PI), Math.cos((row / rows) * Math.PI)];
      return { x, z, y: y + up * ry, rx: across * rx, rz: across * rz, shade };
    });
    this.loft(paint, bone, sides, rings);
  }

  finish(): BufferGeometry {
    const geometry = new BufferGeometry()
      .setAttribute('position', new Float32BufferAttribute(this.positions, 3))
      .setAttribute('rig', new Float32BufferAttribute(this.rig, 3))
      .setIndex(this.indices);
    geometry.computeVertexNormals();
    return geometry;
  }
}
