import type { Bearing } from './bearing';
import type { Output } from './output';

/** Time constants, in seconds. A new speaker takes over quickly, so that their first word is whole. */
const GLIDE = 0.08;
const TAKE_OVER = 0.01;

export interface PlacedVoice extends Bearing {
  stream: MediaStream;
  speakerId: string | null;
}

class Channel {
  private readonly element = new Audio();
  private readonly source: MediaStreamAudioSourceNode;
  private readonly volume: GainNode;
  private readonly panner: StereoPannerNode;
  private last: Omit<PlacedVoice, 'stream'> = { speakerId: null, gain: 0, pan: 0 };

  constructor({ context, input }: Output, stream: MediaStream) {
    // Chromium decodes a remote stream only while an element plays it.
    this.element.muted = true;
    this.element.srcObject = stream;
    this.resume();
    this.source = context.createMediaStreamSource(stream);
    // The stream arrives as stereo, and panning that would double its level at the sides.
    this.volume = new GainNode(context, { gain: 0, channelCount: 1, channelCountMode: 'explicit' });
    this.panner = new StereoPannerNode(context);
    this.source.connect(this.volume).connect(this.panner).connect(input);
  }

  steer({ speakerId, gain, pan }: PlacedVoice): void {
    const { currentTime } = this.volume.context;
    const glide = speakerId === this.last.speakerId ? GLIDE : TAKE_OVER;
    if (gain !== this.last.gain) this.volume.gain.setTargetAtTime(gain, currentTime, glide);
    if (pan !== this.last.pan) this.panner.pan.setTargetAtTime(pan, currentTime, glide);
    this.last = { speakerId, gain, pan };
  }

  resume(): void {
    // Refused only while sound is blocked, and tried again when that ends.
    if (this.element.paused) this.element.play().catch(() => {});
  }

  close(): void {
    this.source.disconnect();
    this.panner.disconnect();
    this.element.srcObject = null;
  }
}

/** Plays each stream at its speaker's volume and pan. */
export class Mixer {
  private readonly channels = new Map<MediaStream, Channel>();

  constructor(private readonly output: Output) {}

  /** Plays these voices and no others. */
  play(voices: PlacedVoice[]): void {
    for (const [stream, channel] of this.channels) {
      if (voices.some((voice) => voice.stream === stream)) continue;
      channel.close();
      this.channels.delete(stream);
    }
    for (const voice of voices) {
      const channel = this.channels.get(voice.stream) ?? new Channel(this.output, voice.stream);
      this.channels.set(voice.stream, channel);
      // A stopped clock would pile up the changes.
      if (this.output.context.state === 'running') channel.steer(voice);
    }
  }

  resume(): void {
    for (const channel of this.channels.values()) channel.resume();
  }
}
