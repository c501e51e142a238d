import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FORMAT, speechPacket } from '~/testing/voice-client';
import { Downlink } from './downlink';
import { readPacket } from './rtp';
import { Uplink } from './uplink';

const QUIET = 90;

describe('Uplink', () => {
  it('passes speech and 300 ms after it, and no other quiet', () => {
    const uplink = new Uplink(1, FORMAT);
    const passed = Array.from({ length: 40 }, (_, sequence) => sequence).filter((sequence) =>
      uplink.accept(speechPacket({ sequence, level: sequence === 5 ? 30 : QUIET }), sequence * 20),
    );
    expect([passed[0], passed.at(-1), passed.length]).toEqual([5, 20, 16]);
  });

  it('ignores the voice activity bit', () => {
    expect(new Uplink(1, FORMAT).accept(speechPacket({ level: 0x80 | 30 }), 0)).not.toBeNull();
    expect(new Uplink(1, FORMAT).accept(speechPacket({ level: 0x80 | QUIET }), 0)).toBeNull();
  });

  it('drops RTCP, oversized packets and repeats', () => {
    const uplink = new Uplink(1, FORMAT);
    expect(uplink.accept(speechPacket().fill(200, 1, 2), 0)).toBeNull();
    expect(uplink.accept(speechPacket({ payload: Buffer.alloc(1000) }), 0)).toBeNull();
    expect(uplink.accept(speechPacket({ sequence: 9 }), 0)).not.toBeNull();
    expect(uplink.accept(speechPacket({ sequence: 9 }), 0)).toBeNull();
  });

  it('limits the rate, and notices a flood', () => {
    const uplink = new Uplink(1, FORMAT);
    const send = (count: number, now: number) =>
      Array.from({ length: count }, (_, sequence) =>
        uplink.accept(speechPacket({ sequence }), now),
      ).filter(Boolean).length;
    expect([send(500, 0), uplink.isFlooding]).toEqual([75, false]);
    expect([send(2000, 1000), uplink.isFlooding]).toEqual([75, true]);
  });

  it('never throws, however a packet is damaged', () => {
    const damage = fc.array(fc.tuple(fc.nat(24), fc.nat(255)), { maxLength: 6 });
    fc.assert(
      fc.property(damage, fc.nat(100), (changes, length) => {
        const bytes = speechPacket();
        for (const [index, value] of changes) bytes[index] = value;
        const frame = new Uplink(1, FORMAT).accept(bytes.subarray(0, length), 0);
        return frame === null || readPacket(frame.bytes, 1) !== null;
      }),
      { numRuns: 5000 },
    );
  });
});

describe('Downlink', () => {
  const relay = (downlink: Downlink, uplink: Uplink, packet: Buffer, now: number) => {
    const frame = uplink.accept(packet, now);
    if (!frame) return null;
    const bytes = downlink.stamp(frame, now);
    return { ...readPacket(bytes, 1)!, ssrc: bytes.readUInt32BE(8), tag: bytes.readUInt32BE(12) };
  };

  it('makes one gapless stream of two speakers, its timestamps following the clock', () => {
    const downlink = new Downlink(42, 109);
    const [ana, ben] = [new Uplink(1, FORMAT), new Uplink(2, FORMAT)];
    const payload = Buffer.from('sound');
    const first = relay(downlink, ana, speechPacket({ sequence: 500 }), 0)!;
    expect(relay(downlink, ben, speechPacket({ sequence: 7, payload }), 1000)).toMatchObject({
      ssrc: 42,
      payloadType: 109,
      tag: 2,
      sequence: first.sequence + 1,
      timestamp: first.timestamp + 48_000,
      payload,
    });
  });

  it("keeps a speaker's own loss and timing, across the wrap of their counter", () => {
    const [downlink, ana] = [new Downlink(42, 111), new Uplink(1, FORMAT)];
    const first = relay(downlink, ana, speechPacket({ sequence: 65_535 }), 0)!;
    expect(relay(downlink, ana, speechPacket({ sequence: 65_537 }), 95)).toMatchObject({
      sequence: first.sequence + 2,
      timestamp: first.timestamp + 1920,
    });
  });

  it('only ever steps a little forward, whatever numbers a speaker sends', () => {
    const numbers = fc.record({ sequence: fc.nat(65_535), timestamp: fc.nat(2 ** 32 - 1) });
    fc.assert(
      fc.property(fc.array(numbers), (packets) => {
        const [downlink, uplink] = [new Downlink(42, 111), new Uplink(1, FORMAT)];
        let last = { sequence: 0, timestamp: 0 };
        packets.forEach((packet, index) => {
          const sent = relay(downlink, uplink, speechPacket(packet), index * 20);
          if (!sent) return;
          expect(sent.sequence - last.sequence).toSatisfy((step) => step >= 1 && step <= 16);
          expect(sent.timestamp - last.timestamp).toSatisfy((step) => step > 0 && step <= 24_000);
          last = sent;
        });
      }),
    );
  });
});
