/** Calls `flush` soon after a request, but never twice within the interval. It costs nothing while idle. */
export class Batcher {
  private timer: NodeJS.Timeout | null = null;
  private flushedAt = -Infinity;

  constructor(
    private readonly intervalMs: number,
    private readonly flush: (now: number) => void,
  ) {}

  request(): void {
    this.timer ??= setTimeout(
      this.fire,
      Math.max(0, this.flushedAt + this.intervalMs - performance.now()),
    );
  }

  private readonly fire = (): void => {
    this.timer = null;
    this.flushedAt = performance.now();
    this.flush(this.flushedAt);
  };
}
