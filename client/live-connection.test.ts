import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { SEND_CHAT } from '~/protocol/chat';
import { HOUR, MINUTE } from '~/protocol/limits';
import { ROSTER } from '~/protocol/socket';
import { FlakyLink } from '~/testing/flaky-link';
import { startFussyProxy } from '~/testing/fussy-proxy';
import { skipTime, useServer } from '~/testing/in-process';
import { tokenOf } from '~/testing/raw';
import { until } from '~/testing/visitor';
import { Api } from './api';
import { retryDelay } from './live-connection';

const server = useServer();

test('retries come after 1, 2, 4, 8 and up to 30 seconds', () => {
  expect([0, 1, 2, 3, 4, 5, 2000].map((failures) => retryDelay(failures) / 1000)).toEqual([
    1, 2, 4, 8, 16, 30, 30,
  ]);
});

test('a silent drop is noticed, and the user returns to the same spot as one avatar', async ({
  onTestFinished,
}) => {
  const {
    host,
    event,
    guests: [guest],
  } = await server.party(1);
  const link = await FlakyLink.to(server.url);
  onTestFinished(() => link.close());
  const hostIn = await server.enter(host, event.id, { zoneId: 'lounge' });
  const guestIn = await server.enter(
    { ...guest!, api: new Api(link.url, guest!.api.tokens) },
    event.id,
  );
  await guestIn.goTo({ zoneId: 'lounge' });
  const { x, z } = hostIn.room.self.pose;
  guestIn.moveTo(x + 0.2, z, 1);
  await until(() => Math.abs(hostIn.sees(guest!)[0]!.pose.x - x - 0.2) < 0.01);
  const spot = hostIn.sees(guest!)[0]!.pose;
  let most = 0;
  hostIn.live.on(ROSTER, () => (most = Math.max(most, hostIn.sees(guest!).length)));

  link.goSilent();
  await until(() => guestIn.live.status.state === 'reconnecting', 12_000);
  await until(() => guestIn.live.status.state === 'live' && most > 0);
  expect([guestIn.room.zone.id, guestIn.room.self.pose, most]).toEqual(['lounge', spot, 1]);
});

test('a token that expired during a restart is refreshed on the way back in', async () => {
  const { host, event } = await server.party(0);
  const visitor = await server.enter(host, event.id, { zoneId: 'meeting' });
  const [oldToken, oldRoom] = [tokenOf(host), visitor.room];
  skipTime(HOUR + MINUTE);
  await server.restart();
  await until(() => visitor.room !== oldRoom);
  expect([visitor.live.status.state, visitor.room.zone.id]).toEqual(['live', 'meeting']);
  expect(tokenOf(host)).not.toBe(oldToken);
});

test.for(['refused', 'left hanging'] as const)(
  'where WebSockets are %s, a visit goes on by polling until the host ends it',
  { timeout: 60_000 },
  async (webSockets, { onTestFinished }) => {
    const { host, event, guests } = await server.party(1);
    const proxy = await startFussyProxy(server.url, webSockets);
    onTestFinished(() => proxy.close());
    const guest = { ...guests[0]!, api: new Api(proxy.url, guests[0]!.api.tokens) };
    const [hostIn, guestIn] = await Promise.all([
      server.enter(host, event.id),
      server.enter(guest, event.id),
    ]);
    // For longer than the server puts up with a client that is not reading.
    for (let step = 1; step <= 70; step++) {
      hostIn.moveTo(step / 10, 0);
      await sleep(100);
    }
    await until(() => guestIn.sees(host)[0]?.pose.x === 7);
    await guestIn.live.request(SEND_CHAT, { id: 'by-polling', channel: 'event', body: 'Hello' });
    expect(guestIn.room.epoch).toBe(1);
    await host.api.removePerson(event.id, guest.id);
    await until(() => guestIn.live.status.state === 'closed');
    expect(guestIn.live.status).toMatchObject({ reason: 'removed' });
  },
);
