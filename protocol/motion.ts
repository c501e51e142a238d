import { clampToZone, distance, isWalkable, POSITION_STEP, turnBetween } from './venue/floor';
import type { Spot, Zone } from './venue/types';

/** Where someone is, and how fast they walk along their yaw, in metres a second. */
export interface Pose extends Spot {
  speed: number;
}

export const WALK_SPEED = 2.4;

/** The steps in which poses travel. Senders round first, so that they know what others see. */
export const YAW_STEPS = 128;
export const SPEED_STEPS = 8;
const YAW_STEP = (2 * Math.PI) / YAW_STEPS;
const SPEED_STEP = WALK_SPEED / SPEED_STEPS;

const MIN_SEND_INTERVAL_MS = 100;
const MAX_SEND_INTERVAL_MS = 1000;
const MAX_POSITION_ERROR = 0.18;
const MAX_YAW_ERROR = (20 * Math.PI) / 180;
/** A walker who has been silent for this long has lost the network, and is left standing. */
export const MAX_PREDICTION_MS = 1500;

/** A pose in whole steps: x, z, yaw and speed. */
export type PackedPose = [x: number, z: number, yaw: number, speed: number];

export const packPose = ({ x, z, yaw, speed }: Pose): PackedPose => [
  Math.round(x / POSITION_STEP) | 0,
  Math.round(z / POSITION_STEP) | 0,
  Math.round(yaw / YAW_STEP) & (YAW_STEPS - 1),
  Math.min(SPEED_STEPS, Math.round(speed / SPEED_STEP)),
];

export const unpackPose = ([x, z, yaw, speed]: PackedPose): Pose => ({
  x: x * POSITION_STEP,
  z: z * POSITION_STEP,
  yaw: yaw * YAW_STEP,
  speed: speed * SPEED_STEP,
});

/** Where a pose leads if nothing changes. Server, senders and viewers all assume this. */
export function predict(pose: Pose, elapsedMs: number): Pose {
  if (pose.speed === 0) return pose;
  const metres = (pose.speed * Math.min(elapsedMs, MAX_PREDICTION_MS)) / 1000;
  return {
    x: pose.x + Math.sin(pose.yaw) * metres,
    z: pose.z + Math.cos(pose.yaw) * metres,
    yaw: pose.yaw,
    speed: elapsedMs > MAX_PREDICTION_MS ? 0 : pose.speed,
  };
}

/** The prediction for someone else's walk, which stops at the walls. */
export function predictWithin(zone: Zone, pose: Pose, elapsedMs: number): Pose {
  if (pose.speed === 0) return pose;
  const ahead = predict(pose, elapsedMs);
  const { x, z } = clampToZone(zone, ahead);
  return { x, z, yaw: ahead.yaw, speed: ahead.speed };
}

/** Decides when a walker tells the server: on a change of course, and at most ten times a second. */
export class SendPolicy {
  private sent: Pose;
  private sentAt = -Infinity;

  constructor(start: Spot) {
    this.sent = { ...start, speed: 0 };
  }

  /** Returns the pose to send now, or null while the others' prediction is good enough. */
  next(actual: Pose, now: number): PackedPose | null {
    const elapsed = now - this.sentAt;
    if (elapsed < MIN_SEND_INTERVAL_MS) return null;
    const packed = packPose(actual);
    const rounded = unpackPose(packed);
    const moving = rounded.speed > 0;
    const due =
      moving !== this.sent.speed > 0 ||
      (moving && elapsed >= MAX_SEND_INTERVAL_MS) ||
      distance(predict(this.sent, elapsed), actual) > MAX_POSITION_ERROR ||
      Math.abs(turnBetween(this.sent.yaw, actual.yaw)) > MAX_YAW_ERROR;
    if (!due) return null;
    this.sent = rounded;
    this.sentAt = now;
    return packed;
  }
}

// Shorter than anyone is wide, so that a slow frame cannot carry a walker through furniture.
const MAX_STRIDE = 0.1;

/** Walks for `seconds` along `yaw`, sliding along walls and furniture. The result is the true course. */
export function walk(zone: Zone, from: Spot, yaw: number, speed: number, seconds: number): Pose {
  const strides = Math.ceil((speed * seconds) / MAX_STRIDE);
  let { x, z } = from;
  for (let stride = 0; stride < strides; stride++) {
    const nextX = x + (Math.sin(yaw) * speed * seconds) / strides;
    const nextZ = z + (Math.cos(yaw) * speed * seconds) / strides;
    if (isWalkable(zone, { x: nextX, z })) x = nextX;
    if (isWalkable(zone, { x, z: nextZ })) z = nextZ;
  }
  const trueSpeed = strides > 0 ? distance(from, { x, z }) / seconds : 0;
  // Pushing almost straight at a wall is standing still, not creeping sideways.
  if (trueSpeed <= speed / 4) return { x: from.x, z: from.z, yaw, speed: 0 };
  return { x, z, yaw: Math.atan2(x - from.x, z - from.z), speed: trueSpeed };
}
