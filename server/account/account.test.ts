import { expect, test } from 'vitest';
import { randomAvatar } from '~/protocol/avatar';
import { SEND_CHAT } from '~/protocol/chat';
import { useServer } from '~/testing/in-process';
import { liveTimes, publishEvent, signUp } from '~/testing/people';
import { call, tokenOf } from '~/testing/raw';
import { until } from '~/testing/visitor';

const server = useServer();

test('a profile keeps what is left out, and clears what is emptied', async () => {
  const { api } = await signUp(server);
  await api.saveProfile({ displayName: ' Sofía  Ruiz ', title: 'CTO', company: 'Acme' });
  expect(await api.saveProfile({ displayName: 'Sofía Ruiz', company: ' ' })).toMatchObject({
    displayName: 'Sofía Ruiz',
    title: 'CTO',
    company: null,
  });
});

test('a patch saves a name and an avatar together or not at all, and leaves the rest', async () => {
  const user = await signUp(server, 'Ana');
  const before = await user.api.updateMe({ company: 'Acme' });
  const body = { displayName: 'Bea', avatar: { ...randomAvatar(), hair: 'mohawk' } };
  expect((await call(server, 'PATCH /me', { token: tokenOf(user), body })).status).toBe(400);
  expect(await user.api.updateMe({})).toEqual(before);
  const avatar = randomAvatar();
  expect(await user.api.updateMe({ avatar })).toEqual({ ...before, displayName: 'Ana', avatar });
});

test('a new name and avatar reach people in the venue', async () => {
  const { host, event, guests } = await server.party(1);
  const [watcher] = await Promise.all([
    server.enter(host, event.id),
    server.enter(guests[0]!, event.id),
  ]);
  const avatar = { ...randomAvatar(), hair: 'headscarf' as const };
  await guests[0]!.api.saveProfile({ displayName: '</script><b>"x"' });
  await guests[0]!.api.saveAvatar(avatar);
  await until(() => watcher.sees(guests[0]!)[0]?.avatar.hair === 'headscarf');
  expect(watcher.sees(guests[0]!)).toMatchObject([{ name: '</script><b>"x"', avatar }]);
});

test('deleting an account ends its tokens and events, frees its seats and unsigns its messages', async () => {
  const {
    host,
    event,
    guests: [leaver],
  } = await server.party(1);
  const own = await publishEvent(leaver!);
  const draft = await leaver!.api.createEvent({ title: 'Draft', ...liveTimes() });
  await host.api.join(own.joinCode!);
  const inOwn = await server.enter(host, own.id);
  const speaker = await server.enter(leaver!, event.id);
  await speaker.live.request(SEND_CHAT, { id: 'goodbye-1', channel: 'event', body: 'Bye' });
  const token = tokenOf(leaver!);

  await leaver!.api.deleteAccount();

  await until(() => inOwn.live.status.state === 'closed' && speaker.live.status.state === 'closed');
  expect(inOwn.live.status).toMatchObject({ reason: 'ended' });
  expect((await call(server, 'GET /me', { token })).status).toBe(401);
  expect(await host.api.event(own.id)).toMatchObject({
    status: 'ended',
    ownerId: null,
    organizerName: null,
  });
  expect((await host.api.event(event.id)).seatsTaken).toBe(0);
  expect((await host.api.messages(event.id)).items).toMatchObject([
    { body: 'Bye', senderId: null, senderName: null },
  ]);
  expect(
    await server.database.selectFrom('events').select('id').where('id', '=', draft.id).execute(),
  ).toEqual([]);
  expect((await signUp(server, 'Again', leaver!.email)).id).not.toBe(leaver!.id);
});
