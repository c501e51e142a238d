import { setTimeout as sleep } from 'node:timers/promises';
import { type SeededUser, withSeededServer } from '~/bench/seed';
import { Api } from '~/client/api';
import { memoryTokenStore } from '~/client/http';
import { newMember, publishEvent, signUp, type User } from '~/testing/people';
import type { ServerProcess } from '~/testing/server-process';
import { Storm } from '~/testing/storm';
import { until, type Visitor } from '~/testing/visitor';
import { expect, test } from './fixtures';

/** Longer than either side takes to give up on a heartbeat. */
const HEARTBEAT_MS = 10_000;

test.describe.configure({ timeout: 400_000 });

type Enter = (user: User, eventId: string) => Promise<Visitor>;

const userOf = (server: ServerProcess, { id, tokens }: SeededUser) => ({
  api: new Api(server.url, memoryTokenStore(tokens)),
  id,
  email: '',
  name: '',
});

async function anotherEvent(server: ServerProcess, enter: Enter) {
  const host = await signUp(server);
  const event = await publishEvent(host);
  return [
    await enter(host, event.id),
    await enter(await newMember(server, event), event.id),
  ] as const;
}

/** A reconnect would have given them a new room. */
function watchForDrops(visitors: Visitor[]) {
  const rooms = visitors.map(({ room }) => room);
  return () =>
    visitors.filter(
      ({ live, room }, index) => live.status.state !== 'live' || room !== rooms[index],
    ).length;
}

async function expectWalkToBeSeen([walker, watcher]: readonly [Visitor, Visitor], x: number) {
  walker.moveTo(x, 3);
  await until(() => watcher.sees(walker.user)[0]?.pose.x === x);
}

test('1,000 of 5,000 members open People at once, again and again, and nobody is dropped', ({
  enter,
}) =>
  withSeededServer({ users: 5000, seated: true }, async (server, event) => {
    const present = event.users.slice(0, 1000);
    const visitors: Visitor[] = [];
    for (let from = 0; from < present.length; from += 100) {
      const group = present.slice(from, from + 100);
      visitors.push(
        ...(await Promise.all(group.map((user) => enter(userOf(server, user), event.id)))),
      );
    }
    const elsewhere = await anotherEvent(server, enter);
    const dropped = watchForDrops([...visitors, ...elsewhere]);
    const storm = await new Storm(
      server.url,
      present.map(({ tokens }) => tokens.token),
    ).connect();

    const end = performance.now() + HEARTBEAT_MS;
    for (let round = 0; round < 40 && (round < 3 || performance.now() < end); round++) {
      const query = ['', '?limit=200&cursor=4000', '?search=company%209'][round % 3]!;
      const [statuses] = await Promise.all([
        storm.strike(`/events/${event.id}/people${query}`),
        expectWalkToBeSeen(elsewhere, round % 2),
      ]);
      expect(statuses).toEqual({ 200: 1000 });
    }
    storm.close();
    await sleep(HEARTBEAT_MS);
    expect(dropped()).toBe(0);
  }));

test('one user lists 22,000 drafts as fast as is allowed, and nobody is dropped', ({ enter }) =>
  withSeededServer({ users: 0, drafts: 22_000 }, async (server, { host }) => {
    const elsewhere = await anotherEvent(server, enter);
    const dropped = watchForDrops([...elsewhere]);
    const storm = await new Storm(server.url, Array(1500).fill(host.tokens.token)).connect();
    for (let round = 0; round < 4; round++) {
      const [statuses] = await Promise.all([
        storm.strike('/events?limit=200'),
        expectWalkToBeSeen(elsewhere, round % 2),
        elsewhere[0].user.api.me(),
      ]);
      expect(statuses).toEqual({ 200: 1500 });
    }
    storm.close();
    await sleep(HEARTBEAT_MS);
    expect(dropped()).toBe(0);
  }));
