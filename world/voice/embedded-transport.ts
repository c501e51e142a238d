import { SECOND } from '~/protocol/limits';
import { speakerTag, type VoiceRequest, type VoiceSignal } from '~/protocol/voice';
import { Call } from './call';
import type { IncomingVoice, LinkState, VoiceTransport } from './transport';

const ANSWER_TIMEOUT_MS = 10 * SECOND;
const CONNECT_TIMEOUT_MS = 10 * SECOND;
/** The browser says `disconnected` after some seconds of silence, and often recovers. */
const DISCONNECTED_GRACE_MS = 3 * SECOND;
const MAX_RETRY_DELAY_MS = 15 * SECOND;

export interface EmbeddedTransportOptions {
  send(request: VoiceRequest): void;
  onLink(link: LinkState): void;
  /** Everyone who could be speaking. */
  people(): Iterable<{ id: string }>;
}

/** Brings the streams from the server's own forwarding process. */
export class EmbeddedTransport implements VoiceTransport {
  private link: LinkState = 'idle';
  private call: Call | null = null;
  private microphone: MediaStreamTrack | null = null;
  private mutedByHost = false;
  private failures = 0;
  private hasConnected = false;
  private avoidLoopback = false;
  /** The call's deadline, or with no call the next try. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly idsByTag = new Map<number, string>();

  constructor(private readonly options: EmbeddedTransportOptions) {}

  get canSend(): boolean {
    return this.link === 'connected' && !this.mutedByHost;
  }

  join(): void {
    if (this.call) return;
    if (typeof RTCPeerConnection === 'undefined') return this.setLink('unsupported');
    // A retry keeps showing why the last try failed.
    if (this.link === 'idle') this.setLink('connecting');
    const call: Call = new Call((state) => this.onCallState(call, state));
    this.call = call;
    this.mutedByHost = false;
    this.failAfter(ANSWER_TIMEOUT_MS, 'unavailable');
    this.setMicrophone(this.microphone);
    this.during(call, async () => {
      const sdp = await call.createOffer();
      if (call !== this.call) return;
      const { avoidLoopback } = this;
      this.options.send({ kind: 'offer', sdp, attempt: call.attempt, avoidLoopback });
    });
  }

  leave(): void {
    this.hangUp();
    this.failures = 0;
    this.setLink('idle');
  }

  setMicrophone(track: MediaStreamTrack | null): void {
    this.microphone = track;
    const { call } = this;
    if (call) this.during(call, () => call.send(track));
  }

  voices(now: number): IncomingVoice[] {
    if (!this.call?.isAnswered) return [];
    return this.call.lanes.map((lane) => {
      const speaking = lane.poll(now);
      return { stream: lane.stream, speakerId: this.idOf(lane.speakerTag), speaking };
    });
  }

  receive(signal: VoiceSignal): void {
    const { call } = this;
    if (signal.kind === 'muted') {
      this.mutedByHost = signal.muted;
    } else if (!call || signal.attempt !== call.attempt) {
      return;
    } else if (signal.kind === 'answer') {
      this.failAfter(CONNECT_TIMEOUT_MS, 'unreachable');
      this.during(call, () => call.accept(signal.sdp, signal.iceServers ?? []));
    } else {
      console.warn('Voice:', signal.message);
      this.fail(signal.reason === 'refused' ? 'unsupported' : signal.reason);
    }
  }

  private idOf(tag: number | null): string | null {
    if (tag === null) return null;
    if (!this.idsByTag.has(tag)) {
      for (const { id } of this.options.people()) this.idsByTag.set(speakerTag(id), id);
    }
    return this.idsByTag.get(tag) ?? null;
  }

  private onCallState(call: Call, state: RTCPeerConnectionState): void {
    if (call !== this.call) return;
    if (state === 'failed') this.fail('unreachable');
    if (state === 'disconnected') this.failAfter(DISCONNECTED_GRACE_MS, 'unreachable');
    if (state === 'connected') {
      clearTimeout(this.timer);
      this.failures = 0;
      this.hasConnected = true;
      this.setLink('connected');
    }
  }

  /** Runs a step of a call. One that fails after the call was dropped means nothing. */
  private during(call: Call, step: () => Promise<void>): void {
    step().catch((error: unknown) => {
      if (call !== this.call) return;
      console.warn('Voice could not connect:', error);
      this.fail('unsupported');
    });
  }

  private failAfter(delayMs: number, link: LinkState): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.fail(link), delayMs);
  }

  private fail(link: LinkState): void {
    if (link === 'unreachable' && !this.hasConnected) this.avoidLoopback = !this.avoidLoopback;
    this.hangUp();
    this.setLink(link);
    // Spread out, since a restart of the server drops everyone in the same instant.
    const delayMs = Math.min(2 ** this.failures++ * SECOND, MAX_RETRY_DELAY_MS);
    this.timer = setTimeout(() => this.join(), delayMs * (0.75 + Math.random()));
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    this.call?.close();
    this.call = null;
  }

  private setLink(link: LinkState): void {
    this.link = link;
    this.options.onLink(link);
  }
}
