/** How much is going on: the user's own motion, other people's, the preview's turn, only idling, or nothing. */
export type Activity = 'steering' | 'moving' | 'turning' | 'idle' | 'still';

const INTERVAL_MS: Record<Activity, number> = {
  steering: 14,
  moving: 30,
  turning: 30,
  idle: 80,
  still: 500,
};
/** How many times its own cost a frame is followed by rest, so that voice and panels get their turn. */
const REST: Record<Activity, number> = { steering: 0, moving: 1.5, turning: 3, idle: 6, still: 6 };
const MAX_INTERVAL_MS = 600;
const MAX_PIXEL_RATIO = 2;
const MIN_PIXEL_RATIO = 0.75;
const RATIO_STEP = 0.25;
/** Above the 33 ms of a phone that saves power by halving its frame rate. */
const SLOW_MS = 42;
const FAST_MS = 20;
const SLOW_SPELL_MS = 1200;
const FAST_SPELL_MS = 8000;
const SHARPEN_AFTER_MS = 1500;

/** Decides when to draw and at what resolution, from what moves and what frames cost. */
export class Pacer {
  private motionRatio = MAX_PIXEL_RATIO;
  private drawnAt = -Infinity;
  private movedAt = -Infinity;
  private measuring = false;
  /** A running mean of the time from a draw to the browser's next frame. */
  private costMs = 16;
  private slowForMs = 0;
  private fastForMs = 0;

  /** Call it on every browser frame. True means that this one is to be drawn. */
  isDue(now: number, activity: Activity): boolean {
    const elapsed = now - this.drawnAt;
    const inMotion = activity === 'steering' || activity === 'moving';
    if (inMotion) this.movedAt = now;
    if (this.measuring) this.measure(Math.min(elapsed, MAX_INTERVAL_MS), inMotion);
    const rest = this.costMs > FAST_MS ? this.costMs * REST[activity] : 0;
    this.measuring = elapsed >= Math.min(MAX_INTERVAL_MS, Math.max(INTERVAL_MS[activity], rest));
    if (this.measuring) this.drawnAt = now;
    return this.measuring;
  }

  /** A picture at rest is drawn seldom, so it can be sharp on any device. */
  pixelRatio(deviceRatio: number): number {
    const atRest = this.drawnAt - this.movedAt > SHARPEN_AFTER_MS;
    const sharp = Math.min(deviceRatio, MAX_PIXEL_RATIO);
    this.motionRatio = Math.min(this.motionRatio, sharp);
    return atRest ? sharp : this.motionRatio;
  }

  private measure(ms: number, inMotion: boolean): void {
    this.costMs += (ms - this.costMs) * 0.2;
    if (!inMotion) return;
    this.slowForMs = this.costMs > SLOW_MS ? this.slowForMs + ms : 0;
    this.fastForMs = this.costMs < FAST_MS ? this.fastForMs + ms : 0;
    if (this.slowForMs < SLOW_SPELL_MS && this.fastForMs < FAST_SPELL_MS) return;
    const step = this.slowForMs > 0 ? -RATIO_STEP : RATIO_STEP;
    this.motionRatio = Math.max(MIN_PIXEL_RATIO, this.motionRatio + step);
    this.slowForMs = this.fastForMs = 0;
  }
}
