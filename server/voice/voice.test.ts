import { expect, onTestFinished, test } from 'vitest';
import { MINUTE, SECOND } from '~/protocol/limits';
import { SOUND_LEFT_OUT, speakerTag } from '~/protocol/voice';
import { useServer } from '~/testing/in-process';
import type { User } from '~/testing/people';
import { until, Visitor } from '~/testing/visitor';
import { signallingOf, VoiceClient } from '~/testing/voice-client';

const TURN_SECRET = 'known-to-foyer-and-coturn-alone';
const STUN = { urls: 'stun:127.0.0.1:3478' };
const HOSTED = { urls: 'turns:127.0.0.1:5349', username: 'account', credential: 'fixed' };
const OWN = { urls: ['stun:127.0.0.1:3478', 'turn:127.0.0.1:3478?transport=tcp'] };

const server = useServer({
  VOICE_STREAMS: '2',
  ICE_SERVERS: JSON.stringify([STUN, HOSTED, OWN]),
  TURN_SECRET,
});

/** Enters with no call, and keeps each SOUND_LEFT_OUT. */
async function watch(user: User, event: { id: string }) {
  const visitor = new Visitor(user, event.id);
  const told: boolean[] = [];
  visitor.live.on(SOUND_LEFT_OUT, (leftOut) => told.push(leftOut));
  onTestFinished(() => visitor.leave());
  return { visitor: await visitor.open(), told };
}

async function call(user: User, event: { id: string }) {
  const { visitor, told } = await watch(user, event);
  const voice = await VoiceClient.connect(signallingOf(visitor.live));
  onTestFinished(() => voice.close());
  return { voice, told, tag: speakerTag(user.id) };
}

/** Returns the way to stop. */
function talk({ voice }: { voice: VoiceClient }) {
  const timer = setInterval(() => voice.speak(), 20);
  onTestFinished(() => clearInterval(timer));
  return () => clearInterval(timer);
}

test(
  'hosts are told while their sound is left out, and another event goes on',
  { timeout: MINUTE },
  async () => {
    const { host, event, guests } = await server.party(5);
    const other = await server.party(1);
    const [coHost, moderator, ...attendees] = guests;
    await server.giveRole(event, coHost!, 'co_organizer');
    await server.giveRole(event, moderator!, 'moderator');
    const hostIn = await watch(host, event);
    const callers = await Promise.all([moderator!, ...attendees].map((user) => call(user, event)));
    const otherHost = await call(other.host, other.event);
    const otherGuest = await call(other.guests[0]!, other.event);

    const stopTalking = talk(callers[0]!);
    await until(() => hostIn.told.includes(true));
    talk(otherHost);
    await until(() => otherGuest.voice.received.has(otherHost.tag));

    const latecomer = await watch(coHost!, event);
    expect(latecomer.told).toEqual([true]);
    latecomer.visitor.live.networkLost();
    await until(() => latecomer.told.length === 2);

    // The next change to a member reads their role again.
    await server.giveRole(event, coHost!, 'attendee');
    await host.api.updatePerson(event.id, coHost!.id, { presenter: true });
    await until(() => latecomer.told.length === 3);

    stopTalking();
    await until(() => hostIn.told.length === 3, 30 * SECOND);
    expect(hostIn.told).toEqual([false, true, false]);
    expect(latecomer.told).toEqual([true, true, false]);
    expect(otherHost.told).toEqual([false]);
    expect(callers.flatMap(({ told }) => told)).toEqual([]);
  },
);

test('a call gets a short-lived TURN credential of its own, and fixed ones as they are', async () => {
  const { host, event } = await server.party(0);
  const { signals } = (await call(host, event)).voice;
  const { iceServers } = signals.find((signal) => signal.kind === 'answer')!;
  const made = { username: expect.any(String), credential: expect.any(String) };
  expect(iceServers).toEqual([STUN, HOSTED, { ...OWN, ...made }]);
  const [expiry, userId] = iceServers![2]!.username!.split(':');
  expect(userId).toBe(host.id);
  expect((Number(expiry) * SECOND - Date.now()) / MINUTE).toBeCloseTo(10, 0);
  expect(JSON.stringify(signals)).not.toContain(TURN_SECRET);
});
