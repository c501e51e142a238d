import { type BufferGeometry, Euler, Matrix4, Vector3 } from 'three';
import { type Rgb, shade } from '~/world/scene/colors';
import { Layer } from './layer';
import type { Lamp, Lighting } from './lighting';

export type Vec = readonly [x: number, y: number, z: number];

/** A room without its screens, as one geometry per material. */
export type RoomGeometry = Record<'solid' | 'windows' | 'soft', BufferGeometry>;

interface Face {
  color: Rgb;
  corners: Vector3[];
  glows: boolean;
}

const SQUARE = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;
const SHADOW = [0.08, 0.02, 0.08];

/** What rooms are built with. Polygons wind anticlockwise, seen from their visible side. */
export class Kit {
  private readonly faces: Face[] = [];
  private readonly lamps: Lamp[] = [];
  private readonly windows = new Layer({ position: 3 });
  /** Blurred patches of light and shade. `blur` is the place within the patch, then the size of its core. */
  private readonly soft = new Layer({ position: 3, tint: 4, blur: 4, billboard: 2 });
  private transform = new Matrix4();
  private glows = false;

  constructor(private readonly lighting: Lighting) {}

  /** Builds at a place. It turns by `yaw`, then tips forwards by `tilt`. */
  at(place: Vec, yaw: number, build: () => void, tilt = 0): void {
    const outer = this.transform;
    const local = new Matrix4().makeRotationFromEuler(new Euler(tilt, yaw, 0, 'YXZ'));
    this.transform = local.setPosition(...place).premultiply(outer);
    build();
    this.transform = outer;
  }

  /** What is built in here gives light, and takes no shade. */
  glowing(build: () => void): void {
    this.glows = true;
    build();
    this.glows = false;
  }

  polygon(color: Rgb, corners: readonly Vec[]): void {
    this.faces.push({ color, corners: corners.map((one) => this.placed(one)), glows: this.glows });
  }

  /** A pane with the venue's panorama behind it. */
  window(corners: readonly Vec[]): void {
    this.windows.add(corners.map((corner) => this.placed(corner).toArray()));
  }

  /** Lights what is around it; it has no shape of its own. */
  lamp(place: Vec, reach: number, strength: number): void {
    this.lamps.push({ at: this.placed(place), reach, strength });
  }

  /** Glare that always faces the camera, around a bright globe that takes `globe` of its radius. */
  halo(color: Rgb, place: Vec, radius: number, strength: number, globe = 0): void {
    const centre = this.placed(place);
    this.soft.add(
      SQUARE.map(([u, v]) => [...centre, ...shade(color, strength), 0, u, v, 0, 0, radius, globe]),
    );
  }

  /** An oval of light on a surface that faces +z. */
  wash(color: Rgb, [x, y, z]: Vec, width: number, height: number, strength: number): void {
    this.soft.add(
      SQUARE.map(([u, v]) => [
        ...this.placed([x + (u * width) / 2, y + (v * height) / 2, z]),
        ...[...shade(color, strength), 0, u, v, 0, 0, 0, 0],
      ]),
    );
  }

  /** A shaft of light in the air, seen from +z or -z. */
  beam(color: Rgb, from: Vec, [x, y, z]: Vec, halfWidth: number, strength: number): void {
    const corner = (place: Vec, u: number, v: number): number[] => [
      ...this.placed(place),
      ...[...shade(color, strength), 0, u, v, 0, 0, 0, 0],
    ];
    this.soft.add([
      corner(from, 0, 0),
      corner([x - halfWidth, y, z], -0.6, 0.8),
      corner([x, y, z], 0, 0.8),
      corner([x + halfWidth, y, z], 0.6, 0.8),
    ]);
  }

  /** Shade on the floor under a rectangle, fading out over `blur` metres. */
  shadow(width: number, depth: number, blur = 0.55, strength = 0.5): void {
    const [coreX, coreZ] = [Math.max(0, width / 2 - blur / 3), Math.max(0, depth / 2 - blur / 3)];
    this.soft.add(
      SQUARE.map(([u, v]) => [
        ...this.placed([u * (coreX + blur), 0.03, -v * (coreZ + blur)]),
        ...SHADOW.map((channel) => channel * strength),
        ...[
          strength,
          u * (coreX / blur + 1),
          v * (coreZ / blur + 1),
          coreX / blur,
          coreZ / blur,
          0,
          0,
        ],
      ]),
    );
  }

  finish(): RoomGeometry {
    const solid = new Layer({ position: 3, color: 3 });
    const [normal, part] = [new Vector3(), new Vector3()];
    for (const { color, corners, glows } of this.faces) {
      // Summed over all edges, so that corners that coincide do no harm.
      normal.set(0, 0, 0);
      corners.forEach((corner, index) =>
        normal.add(part.crossVectors(corners.at(index - 1) ?? corner, corner)),
      );
      normal.normalize();
      solid.add(
        corners.map((at) => [
          at.x,
          at.y,
          at.z,
          ...(glows ? color : this.lighting(color, at, normal, this.lamps)),
        ]),
      );
    }
    return {
      solid: solid.finish(),
      windows: this.windows.finish(),
      soft: this.soft.finish(),
    };
  }

  private placed([x, y, z]: Vec): Vector3 {
    return new Vector3(x, y, z).applyMatrix4(this.transform);
  }
}
