import type { Claps } from '~/protocol/claps';
import type { WorldState } from '~/world/world-state';
import { Applause } from './applause';
import { bearingOf } from './bearing';
import { LevelMeter } from './level-meter';
import { Mixer } from './mixer';
import { Output } from './output';
import type { VoiceTransport } from './transport';

const TICK_MS = 40;
const LEVEL_INTERVAL_MS = 100;
/** On the meter's scale; about -48 dB. */
const SPEECH_LEVEL = 0.25;
const SPEECH_HOLD_MS = 400;
const SILENT = { gain: 0, pan: 0 };

export interface SoundscapeEvents {
  onBlocked: (blocked: boolean) => void;
  /** In the lobby only. */
  onMicrophoneLevel: (level: number) => void;
}

/** All that the user hears, kept in step with where everyone stands. */
export class Soundscape {
  readonly output: Output;

  private readonly mixer: Mixer;
  private readonly applause: Applause;
  private meter: LevelMeter | null = null;
  private spokeAt = -Infinity;
  private levelSentAt = -Infinity;

  constructor(
    private readonly state: WorldState,
    private readonly transport: VoiceTransport,
    private readonly events: SoundscapeEvents,
  ) {
    this.output = new Output(events.onBlocked);
    this.mixer = new Mixer(this.output);
    this.applause = new Applause(this.output);
    const ticker = new Worker(new URL('./ticker.ts', import.meta.url));
    ticker.onmessage = () => this.tick(performance.now());
    ticker.postMessage(TICK_MS);
  }

  setMicrophone(track: MediaStreamTrack | null): void {
    if (this.meter && !this.state.room) this.events.onMicrophoneLevel(0);
    this.meter?.close();
    this.meter = track && new LevelMeter(this.output.context, track);
  }

  resume(): void {
    this.output.resume();
    this.mixer.resume();
  }

  clap({ indexes, total }: Claps): void {
    const { room, listener } = this.state;
    if (!room) return;
    const now = performance.now();
    const peers = indexes.flatMap((index) => room.peers.get(index) ?? []);
    this.applause.play(
      peers.map((peer) => bearingOf(room, listener, peer, now)),
      total,
    );
  }

  private tick(now: number): void {
    const { room, listener, speaking } = this.state;
    const level = this.meter?.read() ?? 0;
    if (!room) return this.sendLevel(level, now);

    speaking.clear();
    if (level >= SPEECH_LEVEL) this.spokeAt = now;
    if (this.meter && this.transport.canSend && now - this.spokeAt < SPEECH_HOLD_MS) {
      speaking.add(room.self.id);
    }
    const peers = [...room.peers.values()];
    const placed = this.transport.voices(now).map((voice) => {
      const peer = peers.find(({ id }) => id === voice.speakerId);
      const bearing = peer ? bearingOf(room, listener, peer, now) : SILENT;
      if (peer && voice.speaking && bearing.gain > 0) speaking.add(peer.id);
      return { ...voice, ...bearing };
    });
    this.mixer.play(placed);
  }

  private sendLevel(level: number, now: number): void {
    if (!this.meter || now - this.levelSentAt < LEVEL_INTERVAL_MS) return;
    this.levelSentAt = now;
    this.events.onMicrophoneLevel(level);
  }
}
