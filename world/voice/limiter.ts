/** The curve covers a mix of up to this many times full scale, and is flat beyond. */
export const HEADROOM = 4;
const KNEE = 0.8;
const CEILING = 0.98;
const CURVE_POINTS = 4097;

/**
 * Leaves a sample alone up to the knee, and bends it towards the ceiling from there. Web Audio's
 * compressor would also raise quiet sound, and so undo the fall of volume with distance.
 */
export function limit(sample: number): number {
  const excess = Math.abs(sample) - KNEE;
  if (excess <= 0) return sample;
  const room = CEILING - KNEE;
  return Math.sign(sample) * (KNEE + room * Math.tanh(excess / room));
}

export const limiterCurve = (): Float32Array<ArrayBuffer> =>
  Float32Array.from({ length: CURVE_POINTS }, (_, index) =>
    limit(HEADROOM * ((2 * index) / (CURVE_POINTS - 1) - 1)),
  );
