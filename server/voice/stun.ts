import { createHmac, timingSafeEqual } from 'node:crypto';
import { crc32 } from 'node:zlib';

// RFC 8489 and RFC 8445.
const HEADER_BYTES = 20;
const BINDING_REQUEST = 0x0001;
const USERNAME = 0x0006;
const MESSAGE_INTEGRITY = 0x0008;
const FINGERPRINT = 0x8028;
const ICE_CONTROLLING = 0x802a;
const FINGERPRINT_MASK = 0x5354554e;

/** An attribute's value, as a view into the message, and the message up to that attribute. */
interface Attribute {
  value: Buffer;
  before: Buffer;
}

function readAttributes(message: Buffer): Map<number, Attribute> {
  const attributes = new Map<number, Attribute>();
  for (let at = HEADER_BYTES; at + 4 <= message.length;) {
    const length = message.readUInt16BE(at + 2);
    const value = message.subarray(at + 4, at + 4 + length);
    attributes.set(message.readUInt16BE(at), { value, before: message.subarray(0, at) });
    at += 4 + 4 * Math.ceil(length / 4);
  }
  return attributes;
}

/** It covers a header whose length ends with the signature itself. */
function signatureFor({ before }: Attribute, password: string): Buffer {
  const signed = Buffer.from(before);
  signed.writeUInt16BE(before.length + 24 - HEADER_BYTES, 2);
  return createHmac('sha1', password).update(signed).digest();
}

/**
 * Gives an ICE check whose tie-breaker is zero another one, in place, and signs it anew. Returns the
 * server's user name in it, or null for any other datagram and for one that is not rightly signed.
 */
export function repairTieBreaker(
  message: Buffer,
  passwordOf: (ufrag: string) => string | undefined,
): string | null {
  if (message.length < HEADER_BYTES || message.readUInt16BE(0) !== BINDING_REQUEST) return null;
  const attributes = readAttributes(message);
  const tieBreaker = attributes.get(ICE_CONTROLLING)?.value;
  const integrity = attributes.get(MESSAGE_INTEGRITY);
  const fingerprint = attributes.get(FINGERPRINT);
  const [ufrag = ''] = attributes.get(USERNAME)?.value.toString().split(':') ?? [];
  const password = passwordOf(ufrag);
  if (tieBreaker?.length !== 8 || tieBreaker.readBigUInt64BE() !== 0n) return null;
  if (!password || integrity?.value.length !== 20 || fingerprint?.value.length !== 4) return null;
  if (!timingSafeEqual(integrity.value, signatureFor(integrity, password))) return null;
  tieBreaker.writeBigUInt64BE(1n);
  signatureFor(integrity, password).copy(integrity.value);
  fingerprint.value.writeUInt32BE((crc32(fingerprint.before) ^ FINGERPRINT_MASK) >>> 0);
  return ufrag;
}
