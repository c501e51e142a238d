import { HEADROOM, limiterCurve } from './limiter';

/** A context takes a moment to start, and is not blocked for that. */
const START_GRACE_MS = 700;

/** The page's one way to the loudspeaker, kept running as far as the browser allows. */
export class Output {
  readonly context = new AudioContext();
  /** Everything audible connects here. */
  readonly input: AudioNode;

  private graceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onBlocked: (blocked: boolean) => void) {
    const { context } = this;
    this.input = new GainNode(context, { gain: 1 / HEADROOM });
    this.input
      .connect(new WaveShaperNode(context, { curve: limiterCurve() }))
      .connect(context.destination);
    context.onstatechange = () => this.resume();
    this.resume();
  }

  resume(): void {
    clearTimeout(this.graceTimer);
    if (this.context.state === 'running') return this.onBlocked(false);
    this.graceTimer = setTimeout(() => this.onBlocked(true), START_GRACE_MS);
    // A refusal leaves the context suspended, which the timer reports.
    this.context.resume().catch(() => {});
  }

  /** Plays a source once, starting at `when` on the context's clock. */
  play(source: AudioScheduledSourceNode, gain: number, pan: number, when: number): void {
    const panner = new StereoPannerNode(this.context, { pan });
    source.connect(new GainNode(this.context, { gain })).connect(panner).connect(this.input);
    source.addEventListener('ended', () => panner.disconnect());
    source.start(when);
  }

  toBuffer(samples: Float32Array<ArrayBuffer>): AudioBuffer {
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: this.context.sampleRate });
    buffer.copyToChannel(samples, 0);
    return buffer;
  }
}
