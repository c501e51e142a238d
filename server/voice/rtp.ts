/** Opus counts time at 48 kHz, and browsers send it in frames of 20 ms. */
export const TICKS_PER_MS = 48;
export const FRAME_TICKS = 20 * TICKS_PER_MS;

const FIXED_HEADER_BYTES = 12;
const ONE_BYTE_EXTENSIONS = 0xbede;
const SILENCE = 127;

export interface AudioPacket {
  payloadType: number;
  sequence: number;
  timestamp: number;
  /** Decibels below full scale: 0 is the loudest, 127 is silence or not stated. */
  level: number;
  payload: Buffer;
}

/** Reads the one-byte header extensions of RFC 8285 for the audio level of RFC 6464. */
function readLevel(extensions: Buffer, levelId: number): number {
  for (let at = 0; at + 1 < extensions.length;) {
    const head = extensions.readUInt8(at);
    if (head >> 4 === levelId) return extensions.readUInt8(at + 1) & 0x7f;
    at += head === 0 ? 1 : 2 + (head & 0x0f);
  }
  return SILENCE;
}

/** Null for whatever is not RTP with a payload. RTCP reads as payload types 64 to 95. */
export function readPacket(bytes: Buffer, levelId: number): AudioPacket | null {
  if (bytes.length < FIXED_HEADER_BYTES) return null;
  const flags = bytes.readUInt8(0);
  if (flags >> 6 !== 2) return null;
  let start = FIXED_HEADER_BYTES + 4 * (flags & 0x0f);
  let level = SILENCE;
  if (flags & 0x10) {
    if (start + 4 > bytes.length) return null;
    const end = start + 4 + 4 * bytes.readUInt16BE(start + 2);
    if (bytes.readUInt16BE(start) === ONE_BYTE_EXTENSIONS) {
      level = readLevel(bytes.subarray(start + 4, end), levelId);
    }
    start = end;
  }
  const end = bytes.length - (flags & 0x20 ? bytes.readUInt8(bytes.length - 1) : 0);
  if (start >= end) return null;
  return {
    payloadType: bytes.readUInt8(1) & 0x7f,
    sequence: bytes.readUInt16BE(2),
    timestamp: bytes.readUInt32BE(4),
    level,
    payload: bytes.subarray(start, end),
  };
}

/** A packet that holds only the speaker's tag and the sound. Each downlink stamps it in turn. */
export function forwardedPacket(speakerTag: number, payload: Buffer): Buffer {
  const bytes = Buffer.allocUnsafe(FIXED_HEADER_BYTES + 4 + payload.length).fill(0);
  bytes.writeUInt8(0x81, 0);
  bytes.writeUInt32BE(speakerTag, FIXED_HEADER_BYTES);
  payload.copy(bytes, FIXED_HEADER_BYTES + 4);
  return bytes;
}
