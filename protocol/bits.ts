// Frames are strings because Socket.IO encodes a text broadcast once, and a binary one at more cost.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BITS_PER_CHARACTER = 6;
const MAX_PREFIX_BITS = 16;

/** Packs numbers into text, six bits a character. */
export class BitWriter {
  private text = '';
  private pending = 0;
  private pendingCount = 0;

  /** Writes up to 24 bits. */
  bits(value: number, count: number): void {
    this.pending = (this.pending << count) | value;
    this.pendingCount += count;
    while (this.pendingCount >= BITS_PER_CHARACTER) {
      this.pendingCount -= BITS_PER_CHARACTER;
      this.text += ALPHABET.charAt(this.pending >>> this.pendingCount);
      this.pending &= (1 << this.pendingCount) - 1;
    }
  }

  /** An Exp-Golomb code: values below 2^order are shortest, and each doubling costs two bits. */
  unsigned(value: number, order: number): void {
    const shifted = value + (1 << order);
    const length = 32 - Math.clz32(shifted);
    this.bits(0, length - order - 1);
    this.bits(shifted, length);
  }

  signed(value: number, order: number): void {
    this.unsigned((value << 1) ^ (value >> 31), order);
  }

  finish(): string {
    if (this.pendingCount > 0) this.bits(0, BITS_PER_CHARACTER - this.pendingCount);
    return this.text;
  }
}

/** Reads what a BitWriter wrote, and throws a RangeError on anything else. */
export class BitReader {
  private index = 0;
  private pending = 0;
  private pendingCount = 0;

  constructor(private readonly text: string) {}

  /** True when only the last character's padding is left. */
  get done(): boolean {
    return this.index === this.text.length;
  }

  bits(count: number): number {
    while (this.pendingCount < count) {
      const digit = this.done ? -1 : ALPHABET.indexOf(this.text.charAt(this.index++));
      if (digit < 0) throw new RangeError('The position frame is cut short or is not a frame');
      this.pending = (this.pending << BITS_PER_CHARACTER) | digit;
      this.pendingCount += BITS_PER_CHARACTER;
    }
    this.pendingCount -= count;
    const value = this.pending >>> this.pendingCount;
    this.pending &= (1 << this.pendingCount) - 1;
    return value;
  }

  unsigned(order: number): number {
    let prefix = 0;
    while (this.bits(1) === 0) {
      if (++prefix > MAX_PREFIX_BITS)
        throw new RangeError('The position frame holds too large a number');
    }
    return ((1 << (prefix + order)) | this.bits(prefix + order)) - (1 << order);
  }

  signed(order: number): number {
    const value = this.unsigned(order);
    return (value >>> 1) ^ -(value & 1);
  }
}
