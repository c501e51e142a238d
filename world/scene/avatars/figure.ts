import { type Avatar, BODIES, HAIR_COLORS, OUTFITS, SKIN_TONES } from '~/protocol/avatar';
import { type Pose, WALK_SPEED } from '~/protocol/motion';
import { distance, floorHeight, turnBetween } from '~/protocol/venue/floor';
import type { Zone } from '~/protocol/venue/types';
import { rgb } from '~/world/scene/colors';
import { closing, ease } from '~/world/scene/easing';

interface Tick {
  now: number;
  seconds: number;
}

/** Further than any correction: the person was moved, and gliding there would look wrong. */
const SNAP_DISTANCE = 3;
const CORRECTION_RATE = 9;
const CLAP_MS = 1300;
const GOLDEN_RATIO = 0.618034;

const lookOf = ({ skinTone, hairColor, colors, body, outfit }: Avatar, seed: number): number[] => [
  ...rgb(SKIN_TONES[skinTone] ?? SKIN_TONES[0]),
  BODIES.indexOf(body) - 1,
  ...rgb(HAIR_COLORS[hairColor] ?? HAIR_COLORS[0]),
  (seed * GOLDEN_RATIO) % 1,
  ...rgb(colors.primary),
  OUTFITS.indexOf(outfit),
  ...rgb(colors.secondary),
];

/** One person as they are drawn: their smoothed place, and how far into each animation they are. */
export class Figure {
  x = 0;
  y = 0;
  z = 0;
  yaw = 0;
  opacity = 1;
  speaking = false;
  presenter = false;
  isMoving = false;
  /** The user's own avatar, which always gets the finest model. */
  isSelf = false;
  /** From 0 to 1: how far the hands are raised to clap. */
  clap = 0;
  private look: number[];
  private placed = false;
  private stridePhase = 0;
  private stride = 0;

  private clapUntil = -Infinity;
  private talk = 0;

  /** `seed` sets people apart in their idling, so that a crowd does not breathe in step. */
  constructor(
    public avatar: Avatar,
    private readonly seed: number,
  ) {
    this.look = lookOf(avatar, seed);
  }

  /** The values of INSTANCE_ATTRIBUTES, in their order. */
  get instance(): number[] {
    const { x, y, z, yaw, stridePhase, stride, clap, talk, look, opacity } = this;
    return [x, y, z, yaw, stridePhase, stride, clap, talk, ...look, opacity];
  }

  dress(avatar: Avatar): void {
    if (avatar === this.avatar) return;
    this.avatar = avatar;
    this.look = lookOf(avatar, this.seed);
  }

  startClapping(now: number): void {
    this.clapUntil = now + CLAP_MS;
  }

  /** For a predicted pose: keeps walking, and works off the error instead of jumping. */
  follow(zone: Zone, pose: Pose, tick: Tick): void {
    const step = pose.speed * tick.seconds;
    const ahead = { x: this.x + Math.sin(pose.yaw) * step, z: this.z + Math.cos(pose.yaw) * step };
    const error = distance(ahead, pose);
    if (!this.placed || error > SNAP_DISTANCE) {
      this.placed = false;
      return this.place(zone, pose, tick);
    }
    const x = ease(ahead.x, pose.x, CORRECTION_RATE, tick.seconds);
    const z = ease(ahead.z, pose.z, CORRECTION_RATE, tick.seconds);
    this.place(zone, { ...pose, x, z }, tick);
    this.isMoving ||= error > 0.02;
  }

  /** For a pose that is known exactly. */
  place(zone: Zone, pose: Pose, { now, seconds }: Tick): void {
    const settle = this.placed ? closing(12, seconds) : 1;
    const turn = turnBetween(this.yaw, pose.yaw);
    this.placed = true;
    this.x = pose.x;
    this.z = pose.z;
    this.y += (floorHeight(zone, pose) - this.y) * settle;
    this.yaw += turn * settle;
    // Turning on the spot takes small steps too.
    const effort = Math.max(Math.sqrt(pose.speed / WALK_SPEED), Math.min(0.3, Math.abs(turn) * 2));
    this.stride = ease(this.stride, effort, 10, seconds);
    this.stridePhase = (this.stridePhase + (6 + pose.speed * 2) * seconds) % (2 * Math.PI);
    this.clap = ease(this.clap, Number(now < this.clapUntil), 12, seconds);
    this.talk = ease(this.talk, Number(this.speaking), 8, seconds);
    this.isMoving = this.stride > 0.02 || this.clap > 0.02;
  }
}
