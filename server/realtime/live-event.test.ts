import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { CHAT_MESSAGES, SEND_CHAT } from '~/protocol/chat';
import { CLAP, CLAPS } from '~/protocol/claps';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import { distance } from '~/protocol/venue/floor';
import { useServer } from '~/testing/in-process';
import { handshakeOf, rawSocket, tokenOf } from '~/testing/raw';
import { until, type Visitor } from '~/testing/visitor';
import { TICK_MS } from './room';

const server = useServer();

test('two people see each other walk, and a newcomer sees a walker where they are by now', async () => {
  const {
    host,
    event,
    guests: [walker, newcomer],
  } = await server.party(2);
  const [hostIn, walkerIn] = await Promise.all([
    server.enter(host, event.id),
    server.enter(walker!, event.id),
  ]);
  walkerIn.moveTo(1, 2, 0, 2.4);
  await until(() => hostIn.sees(walker!)[0]?.pose.speed);
  await sleep(400);
  const newcomerIn = await server.enter(newcomer!, event.id);
  expect(newcomerIn.sees(walker!)[0]!.pose.z).toBeGreaterThan(2.9);
  walkerIn.moveTo(-2, 5);
  await until(() =>
    [hostIn, newcomerIn].every(
      (visitor) => distance(visitor.sees(walker!)[0]!.pose, { x: -2, z: 5 }) < 0.01,
    ),
  );
});

test('positions outside the zone, not finite, or from before a jump are not passed on', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await server.party(1);
  const hostIn = await server.enter(host, event.id);
  const socket = await rawSocket(server, handshakeOf(tokenOf(guest!), event.id));
  const refusals: string[] = [];
  socket.on('refused', ({ code }) => refusals.push(code));
  await until(() => hostIn.sees(guest!)[0] && hostIn.room.isPlaced(hostIn.sees(guest!)[0]!));
  const before = hostIn.sees(guest!)[0]!.pose;
  for (const report of [
    [9999, 0, 0, 0, 1],
    [NaN, 0, 0, 0, 1],
    [2 ** 32, 0, 0, 0, 1],
    [50, 50, 0, 0, 0],
  ])
    socket.emit('pos', report);
  await until(() => refusals.length === 3);
  await sleep(2 * TICK_MS);
  expect(hostIn.sees(guest!)[0]!.pose).toEqual(before);
  socket.close();
});

test('a second device replaces the first, whose late positions bring nobody back', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await server.party(1);
  const hostIn = await server.enter(host, event.id);
  const first = await rawSocket(server, handshakeOf(tokenOf(guest!), event.id));
  const told = new Promise((resolve) =>
    first.on('removed', (reason) => {
      first.emit('pos', [10, 10, 0, 0, 1]);
      resolve(reason);
    }),
  );
  const second = await server.enter(guest!, event.id);
  expect(await told).toBe('replaced');
  await expect(
    rawSocket(server, { ...handshakeOf(tokenOf(guest!), event.id), reconnecting: true }),
  ).rejects.toMatchObject({ code: 'replaced' });
  expect(hostIn.sees(guest!)).toHaveLength(1);
  second.leave();
  await until(() => hostIn.sees(guest!).length === 0 && hostIn.headcount!.total === 1);
});

test('someone who comes into a venue that has just emptied hears nothing of its old rooms', async () => {
  const { host, event } = await server.party(0);
  await server.enter(host, event.id);
  const second = await server.enter(host, event.id);
  await sleep(2 * TICK_MS);
  expect(second.sees(host)).toHaveLength(1);
});

test('an outdated app is told to update', async () => {
  await expect(rawSocket(server, { protocol: PROTOCOL_VERSION - 1 })).rejects.toMatchObject({
    code: 'outdated_app',
    message: 'Update the app to enter',
  });
});

test(
  'a full zone gets a mirror, which shares the stage, chat, applause and headcount',
  { timeout: 90_000 },
  async () => {
    const { host, event, guests } = await server.party(112, { capacity: 200 });
    const enterAll = (users: typeof guests) =>
      Promise.all(users.map((user) => server.enter(user, event.id)));
    const first = await enterAll([host, ...guests.slice(0, 99)]);
    const mirror = await enterAll(guests.slice(99));
    const [hostIn, watcher] = [first[0]!, mirror.at(-1)!];
    expect([
      new Set(first.map(({ room }) => room.instance)),
      new Set(mirror.map(({ room }) => room.instance)),
    ]).toEqual([new Set([0]), new Set([1])]);
    await until(() => hostIn.room.peers.size === 100 && hostIn.headcount!.zones.hall === 113);
    const spots = [...hostIn.room.peers.values()].map(({ pose }) => pose);
    expect(
      Math.min(...spots.flatMap((a, index) => spots.slice(index + 1).map((b) => distance(a, b)))),
    ).toBeGreaterThan(0.8);

    const stage = hostIn.room.zone.stage!.spot;
    first[1]!.moveTo(stage.x, stage.z);
    hostIn.moveTo(stage.x + 1, stage.z);
    await until(() => watcher.sees(host)[0]?.pose.x === stage.x + 1);
    expect(watcher.sees(first[1]!.user)).toEqual([]);
    hostIn.moveTo(0, 0);
    await until(() => watcher.sees(host).length === 0);

    let claps = 0;
    const heard: string[] = [];
    watcher.live.on(CLAPS, ({ total }) => (claps += total));
    watcher.live.on(CHAT_MESSAGES, ([message]) => heard.push(message!.body));
    for (const visitor of [hostIn, hostIn, hostIn, mirror[0]!]) void visitor.live.request(CLAP);
    await hostIn.live.request(SEND_CHAT, {
      id: 'to-the-hall',
      channel: 'hall',
      body: 'Hello, hall',
    });
    await until(() => heard.length === 1 && claps >= 2);
    await sleep(2 * TICK_MS);
    expect(claps).toBe(2);

    const goToHost = (visitor: Visitor) => visitor.goTo({ personId: host.id });
    for (const visitor of mirror.slice(0, 10)) await goToHost(visitor);
    expect(mirror[9]!.room.instance).toBe(0);
    await expect(goToHost(watcher)).rejects.toMatchObject({ code: 'conflict' });
  },
);

test('"Go to" puts you beside someone in another zone, facing them', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await server.party(1);
  const hostIn = await server.enter(host, event.id, { zoneId: 'lounge' });
  const guestIn = await server.enter(guest!, event.id);
  await guestIn.goTo({ personId: host.id });
  const [mine, theirs] = [guestIn.room.self.pose, hostIn.room.self.pose];
  const gap = distance(mine, theirs);
  expect([guestIn.room.zone.id, gap > 0.8 && gap < 1.5]).toEqual(['lounge', true]);
  expect(
    distance(
      { x: mine.x + Math.sin(mine.yaw) * gap, z: mine.z + Math.cos(mine.yaw) * gap },
      theirs,
    ),
  ).toBeLessThan(0.1);
});
