import { expect, test } from 'vitest';
import { SEND_CHAT } from '~/protocol/chat';
import { useServer } from '~/testing/in-process';
import type { User } from '~/testing/people';
import { until, Visitor } from '~/testing/visitor';
import { ChatLog } from './chat-log';

const server = useServer();

async function chatAs(
  user: User,
  eventId: string,
  onFinished: (close: () => void) => void,
  unsent = [],
) {
  const visitor = new Visitor(user, eventId);
  const log = new ChatLog(user.api, visitor.live, user.id, unsent);
  onFinished(() => visitor.leave());
  await visitor.open();
  await until(() => log.state.channels.event?.history === 'ready');
  const bodies = (channel = 'event') =>
    (log.state.channels[channel]?.messages ?? []).map(({ body }) => body).reverse();
  return { visitor, log, bodies };
}

test('everyone gets each message once and in one order, whatever the retries', async ({
  onTestFinished,
}) => {
  const { event, guests } = await server.party(3);
  const chats = await Promise.all(guests.map((guest) => chatAs(guest, event.id, onTestFinished)));
  for (let round = 0; round < 8; round++) {
    for (const [index, { log }] of chats.entries()) {
      log.send('event', `${index}:${round}`);
      log.retry(log.state.outbox.at(-1)!.id);
    }
  }
  await until(() =>
    chats.every(({ bodies, log }) => bodies().length === 24 && log.state.outbox.length === 0),
  );
  const stored = (await guests[0]!.api.messages(event.id)).items.map(({ body }) => body).reverse();
  for (const { bodies } of chats) expect(bodies()).toEqual(stored);
  expect(stored.filter((body) => body.startsWith('1:'))).toEqual(
    Array.from({ length: 8 }, (_, round) => `1:${round}`),
  );
  expect(chats[0]!.log.state.channels.event!.unread).toBe(16);
  chats[0]!.log.view('event');
  expect(chats[0]!.log.state.channels.event!.unread).toBe(0);
});

test('after a drop, missed messages arrive, hidden ones go, and unsent ones are sent', async ({
  onTestFinished,
}) => {
  const { host, event, guests } = await server.party(4);
  const away = await chatAs(host, event.id, onTestFinished);
  const talkers = await Promise.all(guests.map((guest) => server.enter(guest, event.id)));
  await talkers[0]!.live.request(SEND_CHAT, { id: 'rude-remark', channel: 'event', body: 'rude' });
  await until(() => away.bodies().length === 1);

  const retryNow = away.visitor.live.retryNow;
  away.visitor.live.retryNow = () => undefined;
  away.visitor.live.networkLost();
  away.log.send('event', 'written offline');
  await until(() => away.log.state.outbox[0]?.failure === 'network');
  await host.api.hideMessage(event.id, 'rude-remark');
  const missed = Array.from({ length: 80 }, (_, index) => `missed ${index}`);
  for (const [index, body] of missed.entries())
    await talkers[index % 4]!.live.request(SEND_CHAT, {
      id: `message-${index}`,
      channel: 'event',
      body,
    });
  retryNow.call(away.visitor.live);

  await until(
    () =>
      away.log.state.outbox.length === 0 &&
      away.bodies().includes('missed 79') &&
      away.log.state.channels.event!.history === 'ready',
  );
  await away.log.loadOlder('event');
  expect(away.bodies()).toEqual([...missed, 'written offline']);
  expect(away.log.state.channels.event!.hasOlder).toBe(false);
});

test("a zone's messages go to that zone, and wait there for those who come later", async ({
  onTestFinished,
}) => {
  const { host, event, guests } = await server.party(1);
  const inHall = await chatAs(host, event.id, onTestFinished);
  const inLounge = await server.enter(guests[0]!, event.id, { zoneId: 'lounge' });
  await inLounge.live.request(SEND_CHAT, { id: 'lounge-talk', channel: 'lounge', body: 'Coffee?' });
  await inLounge.live.request(SEND_CHAT, { id: 'event-talk', channel: 'event', body: 'Hello' });
  await until(() => inHall.bodies().length === 1);
  expect(inHall.bodies('lounge')).toEqual([]);
  await inHall.visitor.goTo({ zoneId: 'lounge' });
  await until(() => inHall.bodies('lounge').length === 1);
  await host.api.hideMessage(event.id, 'lounge-talk');
  await until(() => inHall.bodies('lounge').length === 0);
  await expect(
    inHall.visitor.live.request(SEND_CHAT, { id: 'event-talk', channel: 'event', body: 'Mine' }),
  ).rejects.toMatchObject({ code: 'conflict' });
});
