import type { Avatar } from '~/protocol/avatar';
import { type Pose, SendPolicy } from '~/protocol/motion';
import { RoomView } from '~/protocol/room-view';
import type { Spot } from '~/protocol/venue/types';
import type { Bridge } from './bridge';

/**
 * What the app has told the page. The scene and the voice both read it, so neither needs the
 * other, and a scene that loads late or is rebuilt misses nothing.
 */
export class WorldState {
  preview: Avatar | null = null;
  event: { title: string; scenarioId: string } | null = null;
  insets = { top: 0, right: 0, bottom: 0, left: 0 };
  controlsEnabled = true;
  /** Null until the user enters. Each redirect makes a new one. Its times are `performance.now()`. */
  room: RoomView | null = null;
  /** When the connection dropped; null while it holds. */
  frozenAt: number | null = null;
  /** The user's own pose, ahead of what the server knows. */
  self: Pose = { x: 0, z: 0, yaw: 0, speed: 0 };
  /** Where the user stands and looks. Someone who backs away or sidesteps walks along another yaw. */
  listener: Spot = this.self;
  /** The ids of those who are heard speaking now, the user included. The voice writes it. */
  readonly speaking = new Set<string>();

  private policy = new SendPolicy(this.self);

  constructor(private readonly bridge: Bridge) {
    bridge.on('preview', (avatar) => (this.preview = avatar));
    bridge.on('event', (event) => (this.event = event));
    bridge.on('insets', (insets) => (this.insets = insets));
    bridge.on('controls', (enabled) => (this.controlsEnabled = enabled));
    bridge.on('freeze', () => (this.frozenAt ??= performance.now()));
    bridge.on('roster', (roster) => this.room?.applyRoster(roster));
    bridge.on('peers', (frame) => this.room?.applyFrame(frame, performance.now()));
    bridge.on('redirect', (redirect) => {
      this.room = new RoomView(redirect, performance.now());
      this.frozenAt = null;
      this.self = { ...this.room.self.pose, speed: 0 };
      this.listener = this.self;
      this.policy = new SendPolicy(this.self);
    });
  }

  /** Call it on every frame, standing still too: it tells the server only when that is due. */
  moveSelf(pose: Pose, now: number, heading = pose.yaw): void {
    if (!this.room || this.frozenAt !== null) return;
    this.self = pose;
    this.listener = { x: pose.x, z: pose.z, yaw: heading };
    const due = this.policy.next(pose, now);
    if (due) this.bridge.send({ type: 'pos', data: [...due, this.room.epoch] });
  }
}
