import { FRAME_TICKS, TICKS_PER_MS } from './rtp';
import type { Frame } from './uplink';

const MARKER = 0x80;

/** One of a listener's lanes. To their decoder it is a single stream, whoever speaks in it. */
export class Downlink {
  private sequence = 0;
  private timestamp = 0;
  private lastSerial = -1;
  private sentAt = 0;

  constructor(
    private readonly ssrc: number,
    private readonly payloadType: number,
  ) {}

  /** Rewrites the frame's header in place, as this stream's next packet. */
  stamp({ bytes, serial, follows }: Frame, now: number): Buffer {
    const continues = follows?.serial === this.lastSerial;
    const timestampStep = continues
      ? follows.timestampStep
      : FRAME_TICKS * Math.max(1, Math.round(((now - this.sentAt) * TICKS_PER_MS) / FRAME_TICKS));
    this.sequence = (this.sequence + (continues ? follows.sequenceStep : 1)) & 0xffff;
    this.timestamp = (this.timestamp + timestampStep) >>> 0;
    this.lastSerial = serial;
    this.sentAt = now;
    bytes.writeUInt8(this.payloadType | (continues ? 0 : MARKER), 1);
    bytes.writeUInt16BE(this.sequence, 2);
    bytes.writeUInt32BE(this.timestamp, 4);
    bytes.writeUInt32BE(this.ssrc, 8);
    return bytes;
  }
}
