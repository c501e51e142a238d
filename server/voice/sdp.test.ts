import { describe, expect, it } from 'vitest';
import { FORMAT, offerSdp, SOME_CREDENTIALS } from '~/testing/voice-client';
import { readOffer, writeAnswer } from './sdp';

describe('readOffer', () => {
  it("takes the few values that are needed, and none of the client's candidates", () => {
    const offer = readOffer(`${offerSdp()}a=candidate:1 1 UDP 1 127.0.0.9 53 typ host\r\n`);
    expect(offer).toEqual({ ...SOME_CREDENTIALS, ...FORMAT, mids: [...'012345678'] });
  });

  it.each([
    ['m=audio', 'm=video', '9 audio sections'],
    ['a=mid:3', 'a=mid:2', 'repeats a media id'],
    ['a=mid:3', 'a=mid:3 x', 'media id'],
    ['ice-ufrag:abcd', 'ice-ufrag:a b', 'ICE user name'],
    ['ice-pwd:abcdef', 'ice-pwd:', 'ICE password'],
    ['sha-256', 'md5', 'fingerprint'],
    ['rtpmap:111', 'rtpmap:200', 'Opus'],
    ['extmap:1', 'extmap:15', 'audio level'],
  ])('names the fault when %s becomes %s', (good, bad, message) => {
    expect(() => readOffer(offerSdp().replaceAll(good, bad))).toThrow(message);
  });
});

it("answers in the offer's own numbers, as Firefox's differ from Chromium's", () => {
  const offer = readOffer(
    offerSdp().replaceAll('111', '109').replaceAll('extmap:1 ', 'extmap:3/sendonly '),
  );
  const answer = writeAnswer(offer, SOME_CREDENTIALS, [{ address: '::1', port: 3000 }]);
  expect(answer).toMatch(/a=fmtp:109 .*usedtx=1/);
  expect(answer).toContain('a=extmap:3 ');
  expect(answer.match(/a=candidate.*/g)).toEqual([expect.stringContaining(' ::1 3000 typ host')]);
  expect(new Set(answer.match(/a=ssrc:\d+/g)).size).toBe(8);
});
