import type { Output } from './output';

const TONE_SECONDS = 0.8;
const VOLUME = 0.35;
const SIDES = [
  { side: 'left', pan: -1, hertz: 523.25 },
  { side: 'right', pan: 1, hertz: 659.25 },
] as const;

function chime(sampleRate: number, hertz: number): Float32Array<ArrayBuffer> {
  return Float32Array.from({ length: TONE_SECONDS * sampleRate }, (_, index) => {
    const time = index / sampleRate;
    const envelope = Math.min(1, time / 0.01) * (1 - time / TONE_SECONDS) ** 2;
    return envelope * Math.sin(2 * Math.PI * hertz * time);
  });
}

/** Plays a chime on the left, then one on the right. It ends on time even if sound is blocked. */
export async function playTestTone(
  output: Output,
  onSide: (side: 'left' | 'right') => void,
): Promise<void> {
  const { context } = output;
  for (const { side, pan, hertz } of SIDES) {
    const buffer = output.toBuffer(chime(context.sampleRate, hertz));
    output.play(new AudioBufferSourceNode(context, { buffer }), VOLUME, pan, context.currentTime);
    onSide(side);
    await new Promise((resolve) => setTimeout(resolve, (TONE_SECONDS + 0.1) * 1000));
  }
}
