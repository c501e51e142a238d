import { type Camera, Frustum, Group, Matrix4, Sphere } from 'three';
import { type Avatar, HAIR_STYLES, OUTFITS } from '~/protocol/avatar';
import { distance } from '~/protocol/venue/floor';
import { INSTANCE_ATTRIBUTES, newAvatarMaterial } from './avatar-material';
import { Batch, MAX_INSTANCES } from './batch';
import { buildBody } from './body';
import type { Figure } from './figure';
import { newFloorMarks } from './floor-marks';
import { buildHair } from './hair';
import type { Detail } from './sculpt';

/** The avatars' share of a frame's 100,000 triangles. A room has the rest. */
export const CROWD_TRIANGLES = 76_000;
/** Beyond this the finer model cannot be told from the coarse one. */
const FINE_RANGE = 14;

const trianglesOf = (batches: readonly Batch[]): number =>
  batches.reduce((sum, batch) => sum + batch.triangles, 0);

/** Draws everyone with one call per outfit and hair style at each level of detail. */
export class Crowd {
  readonly group = new Group();
  private readonly time = { value: 0 };
  private readonly marks = newFloorMarks(this.time);
  private readonly batches = new Map<string, Batch>();
  private readonly frustum = new Frustum();

  constructor(private readonly details: readonly [fine: Detail, coarse?: Detail]) {
    const material = newAvatarMaterial(this.time);
    for (const detail of details) {
      if (!detail) continue;
      const models = [
        ...OUTFITS.map((outfit) => [outfit, buildBody(outfit, detail)] as const),
        ...HAIR_STYLES.filter((style) => style !== 'bald').map(
          (style) => [style, buildHair(style, detail)] as const,
        ),
      ];
      for (const [name, model] of models) {
        this.batches.set(`${detail} ${name}`, new Batch(model, material, INSTANCE_ATTRIBUTES));
      }
    }
    for (const { mesh } of [this.marks, ...this.batches.values()]) this.group.add(mesh);
  }

  /** Gives the nearest people the fine model for as long as the budget lasts. Returns those in view. */
  show(figures: readonly Figure[], camera: Camera, time: number): Figure[] {
    this.time.value = time;
    const [fine, coarse = fine] = this.details;
    const inView = this.inView(figures, camera);
    let spare = CROWD_TRIANGLES - inView.length * this.marks.triangles;
    for (const { avatar } of inView) spare -= trianglesOf(this.partsOf(avatar, coarse));
    for (const figure of inView) {
      const [fineParts, coarseParts] = [
        this.partsOf(figure.avatar, fine),
        this.partsOf(figure.avatar, coarse),
      ];
      spare -= trianglesOf(fineParts) - trianglesOf(coarseParts);
      const isFine = spare >= 0 && distance(camera.position, figure) < FINE_RANGE;
      const { instance, x, y, z, speaking, presenter, clap } = figure;
      for (const part of isFine ? fineParts : coarseParts) part.add(instance);
      this.marks.add([x, y, z, 0, Number(speaking), Number(presenter), clap, 0]);
    }
    for (const batch of [this.marks, ...this.batches.values()]) batch.commit();
    return inView;
  }

  private partsOf({ outfit, hair }: Avatar, detail: Detail): Batch[] {
    return [outfit, hair].flatMap((name) => this.batches.get(`${detail} ${name}`) ?? []);
  }

  /** The user first, then by distance. */
  private inView(figures: readonly Figure[], camera: Camera): Figure[] {
    const { projectionMatrix, matrixWorldInverse, position } = camera;
    this.frustum.setFromProjectionMatrix(
      new Matrix4().multiplyMatrices(projectionMatrix, matrixWorldInverse),
    );
    const bounds = new Sphere();
    const sees = ({ x, y, z }: Figure, up: number): boolean => {
      bounds.center.set(x, y + up, z);
      bounds.radius = 0.65;
      return this.frustum.intersectsSphere(bounds);
    };
    return figures
      .filter((figure) => sees(figure, 0.35) || sees(figure, 1.35))
      .sort(
        (a, b) =>
          Number(b.isSelf) - Number(a.isSelf) || distance(position, a) - distance(position, b),
      )
      .slice(0, MAX_INSTANCES);
  }
}
