import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import * as z from 'zod';
import { SEND_CHAT } from '~/protocol/chat';
import { CLAP } from '~/protocol/claps';
import { MINUTE } from '~/protocol/limits';
import { liveRequest, notice } from '~/protocol/live';
import { REFUSED } from '~/protocol/socket';
import type { Feature } from '~/server/core/feature';
import { Refusal } from '~/server/core/refusal';
import { FEATURES } from '~/server/features';
import { useServer } from '~/testing/in-process';
import { handshakeOf, rawSocket, tokenOf } from '~/testing/raw';
import { until, Visitor } from '~/testing/visitor';
import { everyItem } from './broadcast';
import { handle } from './parts';
import { TICK_MS } from './room';

const RING = liveRequest({
  name: 'bell:ring',
  input: z.int().min(1),
  output: z.string(),
  rate: { count: 3, ms: MINUTE, what: 'refusals.rates.requests' },
  permission: 'people.moderate',
});
const RUNG = notice('bell', z.array(z.number()));
const rings = everyItem(RUNG);

let hooksCalled: string[];
let duringAdmission: () => unknown;
beforeEach(() => {
  hooksCalled = [];
  duringAdmission = () => undefined;
});

/** All that a live feature needs. The core has never heard of it. */
const bell: Feature = () => ({
  requests: [
    handle(RING, ({ liveEvent, details }, times) => {
      liveEvent.tell(rings, times);
      return details.name;
    }),
  ],
  hooks: {
    admit: async () => void (await duringAdmission()),
    ...Object.fromEntries(
      ['enter', 'zone', 'move', 'leave', 'close'].map((name) => [
        name,
        () => hooksCalled.push(name),
      ]),
    ),
  },
});

const server = useServer({}, [...FEATURES, bell]);

test("a feature's request is checked for permission, input and rate, and reaches every zone", async () => {
  const { host, event, guests } = await server.party(1);
  const hostIn = await server.enter(host, event.id);
  const guestIn = await server.enter(guests[0]!, event.id, { zoneId: 'lounge' });
  const heard: number[] = [];
  guestIn.live.on(RUNG, (times) => heard.push(...times));
  const ring = ({ live }: Visitor, times: number) =>
    live.request(RING, times).catch(({ code }) => code);
  expect(await ring(guestIn, 1)).toBe('forbidden');
  expect(await Promise.all([0, 2, 3, 4].map((times) => ring(hostIn, times)))).toEqual([
    'invalid_input',
    'Host',
    'Host',
    'rate_limited',
  ]);
  await until(() => heard.length === 2);
  expect(heard).toEqual([2, 3]);
});

test('a request with no answer has its refusal told as a notice', async () => {
  const { host, event } = await server.party(0);
  const { live } = await server.enter(host, event.id);
  const refused = new Promise((resolve) => live.on(REFUSED, resolve));
  await Promise.all([live.request(CLAP), live.request(CLAP)]);
  expect(await refused).toMatchObject({ code: 'rate_limited' });
});

test("a feature's hooks follow a visit", async () => {
  const { host, event } = await server.party(0);
  await sleep(TICK_MS);
  hooksCalled = [];
  const visitor = await server.enter(host, event.id);
  visitor.moveTo(1, 1);
  await visitor.goTo({ zoneId: 'lounge' });
  visitor.leave();
  await until(() => hooksCalled.includes('close'));
  expect(hooksCalled).toEqual(['enter', 'zone', 'move', 'zone', 'leave', 'close']);
});

test('positions and chat of one tick reach a client in one write', async () => {
  const { host, event, guests } = await server.party(1);
  const hostIn = await server.enter(host, event.id);
  const socket = await rawSocket(server, handshakeOf(tokenOf(guests[0]!), event.id));
  const writes: string[] = [];
  socket.io.engine.on('data', (packet) => writes.push(String(packet)));
  const together = (text: string) => ['"peers"', '"chat:msg"'].every((name) => text.includes(name));
  // A busy machine can put a tick between any two of them, but not every time.
  for (let round = 0; round < 20 && !writes.some(together); round++) {
    hostIn.moveTo(round / 10, 1);
    await hostIn.live.request(SEND_CHAT, { id: `message-${round}`, channel: 'event', body: 'Hi' });
    await sleep(TICK_MS / 2);
  }
  socket.close();
  expect(writes.some(together)).toBe(true);
});

test.each([
  ['removed', ({ host, event, guests }: any) => host.api.removePerson(event.id, guests[0].id)],
  ['left', ({ event, guests }: any) => guests[0].api.leaveEvent(event.id)],
  ['signed_out', ({ guests }: any) => guests[0].api.signOut()],
  ['ended', ({ host, event }: any) => host.api.endEvent(event.id)],
])('a change made while someone is being admitted is not lost: %s', async (reason, change) => {
  const party = await server.party(1);
  duringAdmission = () => change(party);
  const visitor = new Visitor(party.guests[0]!, party.event.id);
  visitor.live.open();
  await until(() => visitor.live.status.state === 'closed');
  expect(visitor.live.status).toMatchObject({ reason });
});

test('a refusal that the app has never heard of is shown, and not retried', async () => {
  const { host, event } = await server.party(0);
  duringAdmission = () => {
    throw new Refusal({
      code: 'ticket_needed' as any,
      message: 'Buy a ticket',
      key: 'tickets.needed',
    });
  };
  const visitor = new Visitor(host, event.id);
  await expect(visitor.open()).rejects.toThrow('refused');
  expect(visitor.live.status).toMatchObject({ failure: { message: 'Buy a ticket' } });
});
