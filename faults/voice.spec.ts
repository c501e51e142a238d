import '~/testing/seed-properties';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import type { EventView } from '~/protocol/event';
import { REFUSED } from '~/protocol/socket';
import { speakerTag } from '~/protocol/voice';
import { SIGNAL_VOICE, VOICE_SIGNAL } from '~/protocol/voice';
import { newMember, publishEvent, signUp } from '~/testing/people';
import { freePort, ServerProcess } from '~/testing/server-process';
import { until, Visitor } from '~/testing/visitor';
import { offerSdp, signallingOf, speechPacket, VoiceClient } from '~/testing/voice-client';
import { signalVoiceProcess, voicePid } from '~/testing/voice-process';

/** Under the server's limit of 20 voice requests in ten seconds. */
const REQUESTS_PER_VISITOR = 15;

let server: ServerProcess;
let event: EventView;
const opened: { close(): void }[] = [];

test.beforeEach(async () => {
  server = await ServerProcess.start();
  event = await publishEvent(await signUp(server));
});

test.afterEach(async () => {
  for (const each of opened.splice(0)) each.close();
  await server.stop();
});

async function visit() {
  const visitor = await Visitor.enter(await newMember(server, event), event.id);
  opened.push(visitor.live);
  return visitor;
}

async function call(visitor: Visitor) {
  const voice = await VoiceClient.connect(signallingOf(visitor.live));
  opened.push(voice);
  return { voice, tag: speakerTag(visitor.user.id) };
}

async function expectVoiceToWork(listener?: VoiceClient) {
  const speaker = await call(await visit());
  const { received } = listener ?? (await call(await visit())).voice;
  await until(() => (speaker.voice.speak(), received.has(speaker.tag)));
}

const damagedOffer = fc
  .array(
    fc.tuple(
      fc.nat(),
      fc.nat(60),
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('', '\r\n', '\0', '\r\nm=video 9\r\n', '9'.repeat(500), '-1', '%n%s'),
      ),
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map((cuts) =>
    cuts.reduce(
      (sdp, [at, length, text]) =>
        sdp.slice(0, at % sdp.length) + text + sdp.slice((at % sdp.length) + length),
      offerSdp(),
    ),
  );

test('malformed signalling gets a clear reply, and stops nothing', async () => {
  const pid = voicePid(server);
  const sdp = fc.oneof(
    { arbitrary: damagedOffer, weight: 6 },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    { arbitrary: fc.constantFrom('m=audio \n'.repeat(2000), 'a='.repeat(12_500)), weight: 1 },
  );
  const request = fc.oneof(
    { arbitrary: fc.record({ kind: fc.constant('offer'), sdp }), weight: 4 },
    {
      arbitrary: fc.record({
        kind: fc.constant('offer'),
        sdp: fc.jsonValue(),
        attempt: fc.jsonValue(),
      }),
      weight: 1,
    },
    { arbitrary: fc.jsonValue({ maxDepth: 20 }), weight: 1 },
  );
  const outcomes = new Set<string>();
  let visitor: Visitor;
  let sent = 0;
  await fc.assert(
    fc.asyncProperty(request, async (input) => {
      if (sent++ % REQUESTS_PER_VISITOR === 0) visitor = await visit();
      const { live } = visitor;
      const reply = await new Promise<any>((resolve) => {
        live.on(VOICE_SIGNAL, resolve);
        live.on(REFUSED, resolve);
        void live.request(SIGNAL_VOICE, input as any);
      });
      outcomes.add(reply.code ?? reply.reason ?? reply.kind);
      // Damage to a line that the server does not read leaves a usable offer.
      if (reply.kind !== 'answer') expect(reply.message).toMatch(/\w+ \w+/);
    }),
    { numRuns: 450 },
  );
  expect([...outcomes].sort()).toEqual(['answer', 'invalid_input', 'refused']);
  await expectVoiceToWork();
  expect(voicePid(server)).toBe(pid);
});

test('odd RTP, odd RTCP and stray datagrams stop nothing', async () => {
  const pid = voicePid(server);
  const listener = await call(await visit());
  const sender = await call(await visit());
  let largest = 0;
  listener.voice.onPacket = (_, payload) => (largest = Math.max(largest, payload.length));
  const stray = createSocket('udp4');
  opened.push(stray);
  const oddPacket = fc.record({
    secondByte: fc.oneof(fc.constant(111), fc.integer({ min: 200, max: 207 }), fc.nat(255)),
    changes: fc.array(fc.tuple(fc.nat(40), fc.nat(255)), { maxLength: 5 }),
    payload: fc.uint8Array({ maxLength: 1100, size: 'max' }),
  });
  for (const [sequence, odd] of fc.sample(oddPacket, 1500).entries()) {
    const bytes = speechPacket({ sequence, payload: Buffer.from(odd.payload) });
    bytes[1] = odd.secondByte;
    for (const [index, value] of odd.changes) bytes[index] = value;
    stray.send(bytes, server.port, '127.0.0.1');
    sender.voice.send(bytes);
    await sleep(2);
  }
  // Whatever got through is tagged as the sender's own, and is no larger than speech.
  expect([...listener.voice.received.keys()]).toEqual([sender.tag]);
  expect(largest).toBeLessThanOrEqual(400);
  await expectVoiceToWork(listener.voice);
  expect(voicePid(server)).toBe(pid);
});

test('a client that floods its uplink is dropped, and little of it is forwarded', async () => {
  const listener = await call(await visit());
  const flooder = await call(await visit());
  const startedAt = Date.now();
  await until(() => {
    if (flooder.voice.signals.at(-1)?.kind === 'closed') return true;
    for (let burst = 0; burst < 100; burst++) flooder.voice.speak();
  });
  const seconds = Math.ceil((Date.now() - startedAt) / 1000);
  expect(listener.voice.received.get(flooder.tag) ?? 0).toBeLessThanOrEqual(75 * seconds);
  await expectVoiceToWork(listener.voice);
});

test('a voice process that hangs is replaced', async () => {
  const visitor = await visit();
  const { voice } = await call(visitor);
  const pid = voicePid(server);
  signalVoiceProcess(server, 'SIGSTOP');
  await until(() => voice.signals.at(-1)?.kind === 'closed', 40_000);
  await expect(() => call(visitor)).toPass();
  expect(voicePid(server)).not.toBe(pid);
  await expectVoiceToWork();
});

test('after kill -9 of the server, a new one gets the voice port back', async () => {
  for (let round = 0; round < 3; round++) {
    await expectVoiceToWork();
    await server.kill('SIGKILL');
    await server.launch();
  }
  await expectVoiceToWork();
});

test('a busy voice port is one clear line', async () => {
  const port = await freePort();
  const squatter = createSocket('udp4');
  opened.push(squatter);
  await once(squatter.bind(port, '127.0.0.1'), 'listening');
  await server.kill('SIGTERM');
  await expect(
    ServerProcess.start({ VOICE_PORT: String(port), DATA_DIR: server.dataDir }),
  ).rejects.toThrow(new RegExp(`^[^\\n]*UDP port ${port}, for voice, is already in use[^\\n]*$`));
});
