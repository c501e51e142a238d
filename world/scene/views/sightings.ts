import { type Camera, Vector3 } from 'three';
import { holdsStage } from '~/protocol/audibility';
import type { Peer } from '~/protocol/socket';
import { distance } from '~/protocol/venue/floor';
import type { Point, Zone } from '~/protocol/venue/types';
import type { Figure } from '~/world/scene/avatars/figure';
import type { Frame } from './view';

/** Someone as they appear on the screen, in points. */
export interface Sighting {
  id: string;
  name: string;
  presenter: boolean;
  speaking: boolean;
  onStage: boolean;
  /** Drawn see-through, because they stand before the user's own avatar. */
  faded: boolean;
  /** Metres from the user. */
  range: number;
  head: { x: number; y: number };
  feet: { x: number; y: number };
}

const CROWN_HEIGHT = 1.88;
const MIN_HALF_TARGET = 22;
const point = new Vector3();

/** One sighting, or none for someone who is out of the picture. */
export function sight(
  zone: Zone,
  { id, name, presenter }: Peer,
  figure: Figure,
  self: Point,
  camera: Camera,
  { width, height }: Frame,
): Sighting[] {
  const project = (up: number): Sighting['head'] => {
    point.set(figure.x, figure.y + up, figure.z).project(camera);
    return { x: ((1 + point.x) * width) / 2, y: ((1 - point.y) * height) / 2 };
  };
  const feet = project(0);
  const head = project(CROWN_HEIGHT);
  if (Math.abs(point.z) > 1 || Math.abs(point.x) > 1.1 || Math.abs(point.y) > 1) return [];
  const { speaking } = figure;
  const onStage = holdsStage(zone, figure, presenter);
  const range = distance(self, figure);
  return [
    { id, name, presenter, speaking, onStage, faded: figure.opacity < 0.6, range, head, feet },
  ];
}

/** Whoever is drawn at a point, or else whoever is within a thumb's width of it. */
export function personAt(sightings: readonly Sighting[], x: number, y: number): string | undefined {
  const isHit = ({ head, feet }: Sighting, minHalfWidth: number): boolean => {
    const tall = feet.y - head.y;
    const middle = head.x + ((feet.x - head.x) * (y - head.y)) / tall;
    return (
      y >= head.y && y <= feet.y && Math.abs(x - middle) <= Math.max(minHalfWidth, tall * 0.16)
    );
  };
  const frontFirst = [...sightings].sort(
    (a, b) => Number(a.faded) - Number(b.faded) || b.feet.y - a.feet.y,
  );
  const hit =
    frontFirst.find((one) => isHit(one, 0)) ??
    frontFirst.find((one) => isHit(one, MIN_HALF_TARGET));
  return hit?.id;
}
