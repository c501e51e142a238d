import { setImmediate as nextLoop } from 'node:timers/promises';
import { refusal } from '~/server/core/refusal';

/** How long REST may hold the thread before timers and sockets get it back. */
const SLICE_MS = 4;
const MAX_WAITING_PER_CALLER = 2000;
const MAX_WAITING = 20_000;

/**
 * SQLite answers without ever yielding, so a rush of calls would run back to back while heartbeats
 * and ticks wait. This lets calls through in slices, and takes the callers in turn.
 */
export class Turns {
  /** In the order of whose turn is next. */
  private readonly lines = new Map<string, (() => void)[]>();
  private waiting = 0;
  private serving = false;

  take(caller: string): Promise<void> {
    const line = this.lines.get(caller) ?? [];
    if (line.length >= MAX_WAITING_PER_CALLER || this.waiting >= MAX_WAITING)
      return Promise.reject(refusal('busy', 'refusals.busy'));
    this.lines.set(caller, line);
    this.waiting++;
    if (!this.serving) void this.serve();
    return new Promise((resolve) => line.push(resolve));
  }

  private async serve(): Promise<void> {
    this.serving = true;
    do {
      await nextLoop();
      const until = performance.now() + SLICE_MS;
      // A Map's iterator also comes to what is added meanwhile.
      for (const [caller, line] of this.lines) {
        this.lines.delete(caller);
        line.shift()?.();
        this.waiting--;
        if (line.length > 0) this.lines.set(caller, line);
        // The next tick comes when every promise that the call set off has run.
        await new Promise((resolve) => process.nextTick(resolve));
        if (performance.now() >= until) break;
      }
    } while (this.lines.size > 0);
    this.serving = false;
  }
}
