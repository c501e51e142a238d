/**
 * Gathers requests into few flushes. After a quiet spell it flushes at once; otherwise the first
 * request waits `maxDelayMs` for others to join it. It costs nothing while idle.
 */
export class Batcher {
  private timer: NodeJS.Timeout | null = null;
  private flushedAt = -Infinity;

  constructor(
    private readonly maxDelayMs: number,
    private readonly flush: (now: number) => void,
  ) {}

  request(): void {
    if (this.timer) return;
    const wasQuiet = performance.now() - this.flushedAt >= this.maxDelayMs;
    this.timer = setTimeout(this.fire, wasQuiet ? 0 : this.maxDelayMs);
  }

  private readonly fire = (): void => {
    this.timer = null;
    this.flushedAt = performance.now();
    this.flush(this.flushedAt);
  };
}
