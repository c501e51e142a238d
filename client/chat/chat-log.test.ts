import { expect, test, vi } from 'vitest';
import { SEND_CHAT } from '~/protocol/chat';
import { useServer } from '~/testing/in-process';
import type { User } from '~/testing/people';
import { until, Visitor } from '~/testing/visitor';
import { ChatLog, type ChatMemory } from './chat-log';

const server = useServer();

async function chatAs(
  user: User,
  eventId: string,
  onFinished: (close: () => void) => void,
  memory?: ChatMemory,
) {
  const visitor = new Visitor(user, eventId);
  const log = new ChatLog(user.api, visitor.live, user.id, memory);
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
  await until(() => away.log.state.outbox[0]?.failure?.code === 'network');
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
  expect(away.log.state.channels.event!.unread).toBe(80);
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

test('a relaunch keeps the unread count, and finds it in at most two pages', async ({
  onTestFinished,
}) => {
  const { host, event, guests } = await server.party(8);
  const talkers = await Promise.all(guests.map((guest) => server.enter(guest, event.id)));
  let said = 0;
  const say = async (count: number) => {
    for (const end = said + count; said < end; said++)
      await talkers[said % 8]!.live.request(SEND_CHAT, {
        id: `message-${said}`,
        channel: 'event',
        body: 'Hi',
      });
  };
  await say(5);
  const first = await chatAs(host, event.id, onTestFinished);
  first.visitor.leave();
  const pages = vi.spyOn(host.api, 'messages');
  const relaunch = async (unread: number) => {
    pages.mockClear();
    const { log, visitor } = await chatAs(host, event.id, onTestFinished, first.log.memory);
    expect(log.state.channels.event!.unread).toBe(unread);
    const asked = pages.mock.calls.filter(([, page]) => page?.channel === 'event');
    expect(asked).toHaveLength(Math.min(2, Math.ceil(unread / 50)));
    return { log, visitor };
  };
  await say(3);
  (await relaunch(3)).visitor.leave();
  await say(96);
  (await relaunch(99)).visitor.leave();
  await say(120);
  const { log } = await relaunch(100);
  // One fewer in the pages at hand must not read as 99.
  await host.api.hideMessage(event.id, `message-${said - 1}`);
  await until(() => log.state.channels.event!.unread > 100);
});

test('a moderator hides their own messages and those of lower roles only', async () => {
  const { host, event, guests } = await server.party(2);
  const [moderator, guest] = guests as [User, User];
  await server.giveRole(event, moderator, 'moderator');
  for (const user of [host, moderator, guest]) {
    const { live } = await server.enter(user, event.id);
    await live.request(SEND_CHAT, { id: user.id, channel: 'event', body: user.name });
  }
  await expect(moderator.api.hideMessage(event.id, host.id)).rejects.toMatchObject({
    code: 'conflict',
  });
  for (const { id } of [moderator, guest]) await moderator.api.hideMessage(event.id, id);
  expect((await guest.api.messages(event.id)).items.map(({ id }) => id)).toEqual([host.id]);
});
