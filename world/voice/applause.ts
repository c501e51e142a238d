import type { Bearing } from './bearing';
import { CLAPPING_SECONDS, renderClapping } from './clap-sound';
import type { Output } from './output';

const MAX_NEAR = 4;
const GROUP_SIZE = 8;
const MAX_GROUPS = 4;
const VARIANTS = 6;
/** How loud one person is from across the hall, or from a mirror instance. */
const FAR_GAIN = 0.2;
/** The power of all that starts within one sound's length, in people clapping beside the user. */
const MAX_POWER = 4;

export interface ClapSound extends Bearing {
  /** How many people clap in it. */
  people: number;
  delaySeconds: number;
}

/** Chooses a bounded number of sounds, however many clap: the nearest singly, the rest in groups. */
export function planClaps(inRoom: Bearing[], total: number): ClapSound[] {
  const near = inRoom
    .filter(({ gain }) => gain > FAR_GAIN)
    .sort((a, b) => b.gain - a.gain)
    .slice(0, MAX_NEAR)
    .map((bearing, rank) => ({ ...bearing, people: 1, delaySeconds: rank * 0.1 * Math.random() }));
  const far = Math.max(0, total - near.length);
  const people = far < GROUP_SIZE ? 1 : GROUP_SIZE;
  const count = people === 1 ? far : Math.min(MAX_GROUPS, Math.round(far / people));
  const crowd = Array.from({ length: count }, () => ({
    gain: FAR_GAIN * Math.sqrt(far / count / people),
    pan: 1.4 * Math.random() - 0.7,
    people,
    delaySeconds: 0.2 * Math.random(),
  }));
  return [...near, ...crowd];
}

const powerOf = (sounds: ClapSound[]): number =>
  sounds.reduce((sum, { gain, people }) => sum + people * gain ** 2, 0);

/** Plays claps. More people make the sound denser, and beyond a few no louder. */
export class Applause {
  private readonly buffers = new Map<string, AudioBuffer>();
  private recent: { at: number; power: number }[] = [];

  constructor(private readonly output: Output) {}

  play(inRoom: Bearing[], total: number): void {
    const { context } = this.output;
    // On a stopped clock they would all sound at once when it starts.
    if (context.state !== 'running') return;
    const now = context.currentTime;
    const sounds = planClaps(inRoom, total);
    this.recent = this.recent.filter(({ at }) => now - at < CLAPPING_SECONDS);
    this.recent.push({ at: now, power: powerOf(sounds) });
    const power = this.recent.reduce((sum, each) => sum + each.power, 0);
    const restraint = Math.sqrt(Math.min(1, MAX_POWER / power));
    for (const { gain, pan, people, delaySeconds } of sounds) {
      const source = new AudioBufferSourceNode(context, {
        buffer: this.someBuffer(people),
        playbackRate: 0.92 + 0.16 * Math.random(),
      });
      this.output.play(source, gain * restraint, pan, now + delaySeconds);
    }
  }

  private someBuffer(people: number): AudioBuffer {
    const name = `${people}/${Math.floor(Math.random() * VARIANTS)}`;
    const buffer =
      this.buffers.get(name) ??
      this.output.toBuffer(renderClapping(this.output.context.sampleRate, people));
    this.buffers.set(name, buffer);
    return buffer;
  }
}
