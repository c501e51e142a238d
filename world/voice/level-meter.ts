const FLOOR_DB = -60;
const FULL_DB = -12;

/** Measures the microphone, which it never plays. */
export class LevelMeter {
  private readonly source: MediaStreamAudioSourceNode;
  private readonly analyser: AnalyserNode;
  private readonly samples: Float32Array<ArrayBuffer>;

  constructor(context: AudioContext, track: MediaStreamTrack) {
    this.source = context.createMediaStreamSource(new MediaStream([track]));
    this.analyser = new AnalyserNode(context, { fftSize: 2048 });
    this.samples = new Float32Array(this.analyser.fftSize);
    this.source.connect(this.analyser);
  }

  /** From 0 for a quiet room to 1 for loud speech, even in decibels. */
  read(): number {
    // A stopped analyser keeps its last samples.
    if (this.analyser.context.state !== 'running') return 0;
    this.analyser.getFloatTimeDomainData(this.samples);
    const power = this.samples.reduce((sum, sample) => sum + sample ** 2, 0) / this.samples.length;
    const level = (10 * Math.log10(power) - FLOOR_DB) / (FULL_DB - FLOOR_DB);
    return Math.max(0, Math.min(1, level));
  }

  close(): void {
    this.source.disconnect();
  }
}
