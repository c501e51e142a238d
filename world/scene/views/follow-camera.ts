import { MathUtils, Vector3 } from 'three';
import { distance, yawTowards } from '~/protocol/venue/floor';
import type { Point, Zone } from '~/protocol/venue/types';

/**
 * The camera keeps this far from the walls, at this height above the floor that the user stands
 * on. Rooms leave that space empty, so it is never inside anything.
 */
export const CAMERA_SPACE = { wallGap: 0.8, height: 2.9 } as const;

const BOOM = 4.9;
/** How far below the middle of the picture the user's head is, as an angle. */
const HEAD_DROP = 0.075;
const HEAD_HEIGHT = 1.6;
const MAX_PITCH = 0.42;

export interface Shot {
  eye: Vector3;
  target: Vector3;
}

/** The view from behind someone. Near a wall the camera slides along it and closes in. */
export function followShot(zone: Zone, at: Point, floor: number, heading: number): Shot {
  const { wallGap, height } = CAMERA_SPACE;
  const along = (metres: number): Point => ({
    x: at.x + Math.sin(heading) * metres,
    z: at.z + Math.cos(heading) * metres,
  });
  const inside = ({ x, z }: Point): Point => ({
    x: MathUtils.clamp(x, wallGap - zone.width / 2, zone.width / 2 - wallGap),
    z: MathUtils.clamp(z, wallGap - zone.depth / 2, zone.depth / 2 - wallGap),
  });
  // Shortening the boom by what the wall cuts off keeps the camera behind, not beside, the user.
  const cutOff = distance(along(-BOOM), inside(along(-BOOM)));
  const spot = inside(along(cutOff - BOOM));
  const reach = distance(spot, at);

  const yaw = yawTowards(spot, along(0.6 + (BOOM - reach) * 0.5));
  const pitch = Math.min(MAX_PITCH, Math.atan2(height - HEAD_HEIGHT, reach) - HEAD_DROP);
  const eye = new Vector3(spot.x, floor + height, spot.z);
  return { eye, target: new Vector3(Math.sin(yaw), -Math.tan(pitch), Math.cos(yaw)).add(eye) };
}

/** Whether someone at `other` stands in the way of the user's own avatar, or right under the lens. */
export function blocksView(eye: Point, self: Point, other: Point): boolean {
  if (distance(eye, other) < 1.5) return true;
  const reach = distance(eye, self);
  const [dx, dz] = [(self.x - eye.x) / reach, (self.z - eye.z) / reach];
  const ahead = (other.x - eye.x) * dx + (other.z - eye.z) * dz;
  const aside = Math.abs((other.x - eye.x) * dz - (other.z - eye.z) * dx);
  return ahead > reach - 2.6 && ahead < reach - 0.2 && aside < 0.42;
}
