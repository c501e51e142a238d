import { type Pose, walk, WALK_SPEED } from '~/protocol/motion';
import type { Zone } from '~/protocol/venue/types';

/** A push of the joystick or the keys: `right` and `forward` each run from -1 to 1. */
export interface Push {
  right: number;
  forward: number;
}

export const NO_PUSH: Push = { right: 0, forward: 0 };

const DEAD_ZONE = 0.15;
const FULL_PUSH = 0.8;
const SLOWEST = 0.3;
/** A thumb that means "straight on" is rarely within less than this of it. */
const STRAIGHT = 0.14;
/** A push further round than this backs away, and keeps the view where it is. */
const BACKWARDS = 2.1;
const STICK_TURN_RATE = 1.35;
const KEY_TURN_RATE = 2;
/** A long frame is walked in parts, so that a curve is the same at any frame rate. */
const MAX_STEP_SECONDS = 0.05;

/** Turns pushes into poses. `heading` is where the user looks; a pose's yaw is where they go. */
export class Steering {
  heading = 0;
  /** How far from the heading the stick last led. The view goes there when the thumb lifts. */
  private lean = 0;

  face(yaw: number): void {
    this.heading = yaw;
    this.lean = 0;
  }

  advance(zone: Zone, from: Pose, stick: Push, keys: Push, seconds: number): Pose {
    const steps = Math.ceil(seconds / MAX_STEP_SECONDS);
    let pose = from;
    for (let step = 0; step < steps; step++) {
      const [yaw, speed] =
        Math.hypot(stick.right, stick.forward) > DEAD_ZONE
          ? this.followStick(stick, seconds / steps)
          : this.followKeys(keys, seconds / steps);
      pose = walk(zone, pose, yaw, speed, seconds / steps);
    }
    return pose;
  }

  private followStick({ right, forward }: Push, seconds: number): [yaw: number, speed: number] {
    const strength = Math.min(
      1,
      (Math.hypot(right, forward) - DEAD_ZONE) / (FULL_PUSH - DEAD_ZONE),
    );
    const pushed = Math.atan2(-right, forward);
    const angle =
      (Math.sign(pushed) * Math.max(0, Math.abs(pushed) - STRAIGHT) * Math.PI) /
      (Math.PI - STRAIGHT);
    this.heading += Math.sin(angle) * STICK_TURN_RATE * seconds;
    this.lean = Math.abs(angle) < BACKWARDS ? angle : 0;
    return [this.heading + angle, WALK_SPEED * (SLOWEST + (1 - SLOWEST) * strength)];
  }

  private followKeys({ right, forward }: Push, seconds: number): [yaw: number, speed: number] {
    this.face(this.heading + this.lean - right * KEY_TURN_RATE * seconds);
    return [this.heading + (forward < 0 ? Math.PI : 0), Math.abs(forward) * WALK_SPEED];
  }
}
