import type { Pose } from '~/protocol/motion';
import type { WorldState } from '~/world/world-state';
import { Joystick } from './joystick';
import { Keys } from './keys';
import { Steering } from './steering';

/** After a longer stall nobody knows whether the key was still down. */
const MAX_ELAPSED_SECONDS = 1;
const BACKSTOP_MS = 100;
const TURN_PER_POINT = 0.007;

/** Moves the user's own avatar from the joystick, the keys and drags. */
export class Walker {
  private readonly steering = new Steering();
  // Each steps before its push changes, so that a press counts for just as long as it lasted.
  private readonly joystick = new Joystick(() => this.step());
  private readonly keys = new Keys(
    () => this.isEnabled,
    () => this.step(),
  );
  private lastPose: Pose | null = null;
  private lastStepAt = performance.now();
  private stopped = false;

  constructor(private readonly state: WorldState) {
    // A hidden page gets no frames, yet must still tell the server that it has stopped.
    setInterval(() => this.step(), BACKSTOP_MS);
  }

  get heading(): number {
    return this.steering.heading;
  }

  private get isEnabled(): boolean {
    const { room, controlsEnabled, frozenAt } = this.state;
    return (
      !this.stopped && room !== null && controlsEnabled && frozenAt === null && !document.hidden
    );
  }

  /** For good: with nothing drawn, the user would walk blind. */
  stop(): void {
    this.stopped = true;
  }

  drag(points: number): void {
    if (this.state.frozenAt === null) this.steering.heading -= points * TURN_PER_POINT;
  }

  step(): void {
    const { state, steering, joystick, keys, isEnabled } = this;
    const now = performance.now();
    const seconds = Math.min(MAX_ELAPSED_SECONDS, (now - this.lastStepAt) / 1000);
    this.lastStepAt = now;
    joystick.show(!this.stopped && state.room !== null, isEnabled, state.insets);
    if (!isEnabled) {
      joystick.release();
      keys.release();
    }
    if (!state.room) return;
    // A pose that this walker did not make is a redirect.
    if (state.self !== this.lastPose) steering.face(state.self.yaw);
    const pose = steering.advance(state.room.zone, state.self, joystick.push, keys.push, seconds);
    state.moveSelf(pose, now, steering.heading);
    this.lastPose = state.self;
  }
}
