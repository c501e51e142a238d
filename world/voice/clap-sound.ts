export const CLAPPING_SECONDS = 1.1;
const CLAPS_EACH = 4;
const CLAP_SECONDS = 0.09;
const CLAP_PEAK = 0.55;

/** One clap, peaking at 1: a burst of noise that rings in the hollow of the hands, then in the room. */
function renderClap(sampleRate: number, hertz: number): Float32Array {
  const damping = Math.exp((-Math.PI * 0.7 * hertz) / sampleRate);
  const feedback = 2 * damping * Math.cos((2 * Math.PI * hertz) / sampleRate);
  let [previous, beforeThat, peak] = [0, 0, 0];
  const clap = Float32Array.from({ length: CLAP_SECONDS * sampleRate }, (_, index) => {
    const time = index / sampleRate;
    const envelope = Math.exp(-time / 0.006) + 0.12 * (1 - time / CLAP_SECONDS) ** 2;
    const noise = (2 * Math.random() - 1) * envelope;
    const ringing = noise + feedback * previous - damping ** 2 * beforeThat;
    // The difference removes the rumble that the resonator lets through.
    const sample = ringing - beforeThat;
    beforeThat = previous;
    previous = ringing;
    peak = Math.max(peak, Math.abs(sample));
    return sample;
  });
  return clap.map((sample) => sample / peak);
}

/** About a second of some people clapping, each with their own hands and pace. */
export function renderClapping(sampleRate: number, people: number): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(CLAPPING_SECONDS * sampleRate);
  for (let person = 0; person < people; person++) {
    const clap = renderClap(sampleRate, 900 + 1300 * Math.random());
    const pace = 0.19 + 0.05 * Math.random();
    const delay = people === 1 ? 0 : 0.25 * Math.random();
    for (let beat = 0; beat < CLAPS_EACH; beat++) {
      const start = Math.floor((delay + beat * pace + 0.02 * Math.random()) * sampleRate);
      const force = CLAP_PEAK * (0.7 + 0.3 * Math.random());
      clap.forEach((sample, index) => {
        samples[start + index] = (samples[start + index] ?? 0) + force * sample;
      });
    }
  }
  return samples;
}
