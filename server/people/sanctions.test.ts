import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { SEND_CHAT } from '~/protocol/chat';
import { PEOPLE_CHANGED } from '~/protocol/people';
import { useServer } from '~/testing/in-process';
import { newEmail, publishEvent, signUp } from '~/testing/people';
import { until } from '~/testing/visitor';

const server = useServer();
const plus = (email: string, tag: string) => email.replace('@', `+${tag}@`);

test('a removal holds against the mailbox, through a new account or a plus address', async () => {
  const { host, event, guests } = await server.party(1);
  const { api, id, email } = guests[0]!;
  const twin = await signUp(server, 'Twin', plus(email, 'twin'));
  await twin.api.join(event.joinCode!);
  const twinIn = await server.enter(twin, event.id);
  await host.api.removePerson(event.id, id);
  await until(() => twinIn.live.status.state === 'closed');
  expect((await host.api.event(event.id)).seatsTaken).toBe(0);
  await api.deleteAccount();
  await twin.api.deleteAccount();

  const [again, third] = [
    await signUp(server, 'Back again', email),
    await signUp(server, 'Third', plus(email, '3')),
  ];
  for (const user of [again, third])
    await expect(user.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'removed' });
  const { rows } = await sql`select * from sanctions`.execute(server.database);
  expect(JSON.stringify(rows)).not.toContain(email.split('@')[0]);
  await again.api.join((await publishEvent(host)).joinCode!);

  const removed = (await host.api.people(event.id)).items.filter((person) => person.removed);
  expect(removed).toMatchObject([{ id: again.id }]);
  await host.api.readmitPerson(event.id, again.id);
  await server.enter(again, event.id);
});

test("removing the host's own test account leaves the host in", async () => {
  const host = await signUp(server, 'Host', newEmail());
  const event = await publishEvent(host);
  const tester = await signUp(server, 'Tester', plus(host.email, 'test'));
  await tester.api.join(event.joinCode!);
  await host.api.removePerson(event.id, tester.id);
  await host.api.join(event.joinCode!);
  expect((await server.enter(host, event.id)).standing).toMatchObject({ role: 'organizer' });
});

test('someone who is silenced cannot chat, also under a new account, until the host lets them', async () => {
  const { host, event, guests } = await server.party(2);
  const [rude, other] = guests;
  const rudeIn = await server.enter(rude!, event.id);
  const draft = { id: 'a-message', channel: 'event', body: 'Hello' };
  await host.api.updatePerson(event.id, rude!.id, { silenced: true, muted: true });
  await until(() => rudeIn.standing!.silenced);
  await expect(rudeIn.live.request(SEND_CHAT, draft)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await host.api.person(event.id, rude!.id)).toMatchObject({ silenced: true });
  expect(await other!.api.person(event.id, rude!.id)).not.toHaveProperty('silenced');

  await rude!.api.deleteAccount();
  const again = await signUp(server, 'Again', plus(rude!.email, '2'));
  await again.api.join(event.joinCode!);
  const againIn = await server.enter(again, event.id);
  expect(againIn.standing).toMatchObject({ silenced: true, muted: true });
  await host.api.updatePerson(event.id, again.id, { silenced: false });
  expect(await againIn.live.request(SEND_CHAT, draft)).toMatchObject({ seq: 1 });
});

test("one person's mute outlasts the room's, and everyone is told that People has changed", async () => {
  const { host, event, guests } = await server.party(2);
  const watcher = await server.enter(guests[1]!, event.id);
  let told = 0;
  watcher.live.on(PEOPLE_CHANGED, () => told++);
  await host.api.muteRoom(event.id, true);
  await until(() => told === 1);
  await host.api.updatePerson(event.id, guests[0]!.id, { muted: true });
  await until(() => told === 2);
  await host.api.muteRoom(event.id, false);
  const { items } = await host.api.people(event.id);
  expect(items.filter(({ muted }) => muted)).toMatchObject([
    { id: guests[0]!.id, speech: 'muted' },
  ]);
});
