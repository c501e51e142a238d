const SATURATED = 0.9;
const RELAXED = 0.75;
/** A burst of new connections, or a hiccup of the machine, is over before this. */
const PATIENCE_SECONDS = 3;
/** So few streams are not what keeps the process busy. */
const MIN_STREAMS = 200;

/** Finds how many streams this machine can carry. A slow or shared one saturates below `most`. */
export class StreamLimit {
  private limit: number;
  private saturatedSeconds = 0;

  constructor(private readonly most: number) {
    this.limit = most;
  }

  /** Takes the share of the last second that the process was busy, and gives the limit for the next. */
  next(streams: number, busyShare: number): number {
    const saturated = busyShare > SATURATED && streams > MIN_STREAMS;
    this.saturatedSeconds = saturated ? this.saturatedSeconds + 1 : 0;
    if (this.saturatedSeconds >= PATIENCE_SECONDS) {
      this.limit = Math.max(MIN_STREAMS, Math.floor(0.8 * Math.min(this.limit, streams)));
    } else if (busyShare < RELAXED) {
      this.limit = Math.min(this.most, Math.floor(1.15 * this.limit));
    }
    return this.limit;
  }
}
