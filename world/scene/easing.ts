/** The share of a gap that closes in `seconds`, at any frame rate. A higher `rate` is quicker. */
export const closing = (rate: number, seconds: number): number => 1 - Math.exp(-rate * seconds);

export const ease = (from: number, to: number, rate: number, seconds: number): number =>
  from + (to - from) * closing(rate, seconds);
