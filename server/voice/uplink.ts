import { SECOND } from '~/protocol/limits';
import { type AudioPacket, forwardedPacket, readPacket, TICKS_PER_MS } from './rtp';
import type { Offer } from './sdp';

/** Speech reads 10 to 40, and a quiet room over 70. */
const QUIETEST_SPEECH = 60;
const HANGOVER_MS = 300;
/** A browser sends 50 packets a second, of about 80 bytes. */
const MAX_PACKETS_PER_SECOND = 75;
const MAX_PAYLOAD_BYTES = 400;
const FLOOD_PACKETS_PER_SECOND = 1000;
const MAX_SEQUENCE_STEP = 16;
const MAX_TIMESTAMP_STEP = 500 * TICKS_PER_MS;

/** One packet of speech on its way to listeners. */
export interface Frame {
  bytes: Buffer;
  /** Tells the frames of all speakers apart. */
  serial: number;
  /** The speaker's frame that this one continues, and by how much. Null where speech starts afresh. */
  follows: { serial: number; sequenceStep: number; timestampStep: number } | null;
}

let nextSerial = 0;

/** Takes what one client sends, and lets through well-formed speech at a bounded rate. */
export class Uplink {
  private spokeAt = -Infinity;
  private secondStartedAt = -Infinity;
  private packetsThisSecond = 0;
  private last: { serial: number; sequence: number; timestamp: number } | null = null;

  constructor(
    private readonly speakerTag: number,
    private readonly format: Pick<Offer, 'opusPayloadType' | 'audioLevelId'>,
  ) {}

  get isFlooding(): boolean {
    return this.packetsThisSecond > FLOOD_PACKETS_PER_SECOND;
  }

  isSpeaking(now: number): boolean {
    return now - this.spokeAt <= HANGOVER_MS;
  }

  accept(bytes: Buffer, now: number): Frame | null {
    if (now - this.secondStartedAt >= SECOND) {
      this.secondStartedAt = now;
      this.packetsThisSecond = 0;
    }
    if (++this.packetsThisSecond > MAX_PACKETS_PER_SECOND) return null;
    const packet = readPacket(bytes, this.format.audioLevelId);
    if (packet?.payloadType !== this.format.opusPayloadType) return null;
    if (packet.payload.length > MAX_PAYLOAD_BYTES) return null;
    if (!this.isSpeaking(now)) this.last = null;
    if (packet.level <= QUIETEST_SPEECH) this.spokeAt = now;
    return this.isSpeaking(now) ? this.toFrame(packet) : null;
  }

  /** Small gaps are kept, so that listeners conceal a loss. A wild jump would derail their decoder. */
  private toFrame({ sequence, timestamp, payload }: AudioPacket): Frame | null {
    let follows: Frame['follows'] = null;
    if (this.last) {
      const sequenceStep = ((sequence - this.last.sequence) << 16) >> 16;
      const timestampStep = (timestamp - this.last.timestamp) | 0;
      if (Math.abs(sequenceStep) <= MAX_SEQUENCE_STEP) {
        if (sequenceStep <= 0) return null;
        if (timestampStep > 0 && timestampStep <= MAX_TIMESTAMP_STEP) {
          follows = { serial: this.last.serial, sequenceStep, timestampStep };
        }
      }
    }
    const serial = nextSerial++;
    this.last = { serial, sequence, timestamp };
    return { bytes: forwardedPacket(this.speakerTag, payload), serial, follows };
  }
}
