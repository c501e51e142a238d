import type { PerspectiveCamera, Scene } from 'three';
import type { Activity } from '~/world/scene/pacer';
import type { WorldState } from '~/world/world-state';

export interface Frame {
  now: number;
  /** Since the last drawn frame. */
  seconds: number;
  width: number;
  height: number;
  /** The user asked for reduced motion. */
  calm: boolean;
}

/** One of the things that the page can show. */
export interface View {
  readonly scene: Scene;
  readonly camera: PerspectiveCamera;
  readonly avatarsInView: number;
  activity(now: number, calm: boolean): Activity;
  update(frame: Frame): void;
  drag?(points: number): void;
  tap?(x: number, y: number): void;
}

/** The size of what the app's controls leave free, never so small that a picture degenerates. */
export function freeArea(
  { width, height }: Frame,
  { top, right, bottom, left }: WorldState['insets'],
): { width: number; height: number } {
  return {
    width: Math.max(width / 5, width - left - right),
    height: Math.max(height / 5, height - top - bottom),
  };
}

/** Sets the lens, with `focalLength` in points, and centres the picture between the insets. */
export function setLens(
  camera: PerspectiveCamera,
  { width, height }: Frame,
  { top, right, bottom, left }: WorldState['insets'],
  focalLength: number,
): void {
  camera.fov = (Math.atan(height / 2 / focalLength) * 360) / Math.PI;
  camera.setViewOffset(width, height, (right - left) / 2, (bottom - top) / 2, width, height);
  camera.updateMatrixWorld();
}
