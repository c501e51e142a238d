import { expect, test } from 'vitest';
import { EVENT_SUMMARY } from '~/protocol/socket';
import { useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';

const server = useServer();

test('a new join code ends the old one, keeps the members, and is safe to ask for twice', async () => {
  const { host, event, guests } = await server.party(1);
  const { live } = await server.enter(host, event.id);
  const told = new Promise((resolve) => live.on(EVENT_SUMMARY, resolve));
  const { joinCode, joinUrl } = await host.api.changeJoinCode(event.id, event.joinCode!);
  expect(joinCode).not.toBe(event.joinCode);
  expect(await told).toMatchObject({ joinCode, joinUrl });
  expect(await host.api.changeJoinCode(event.id, event.joinCode!)).toMatchObject({ joinCode });
  const late = await signUp(server);
  await expect(late.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'not_found' });
  await late.api.join(joinUrl!);
  await server.enter(guests[0]!, event.id);
});

test('closed doors keep newcomers out, while members come and go', async () => {
  const { host, event, guests } = await server.party(1);
  const late = await signUp(server);
  await host.api.updateEvent(event.id, { doorsClosed: true });
  expect(await host.api.updateEvent(event.id, { title: 'Renamed' })).toMatchObject({
    doorsClosed: true,
  });
  await expect(late.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'doors_closed' });
  await guests[0]!.api.join(event.joinCode!);
  await server.enter(guests[0]!, event.id);
  await host.api.updateEvent(event.id, { doorsClosed: false });
  expect(await late.api.join(event.joinCode!)).toMatchObject({ seatsTaken: 2 });
});

test('staff take a seat only if one is free, so a guest who leaves a full event frees theirs', async () => {
  const { host, event, guests } = await server.party(2, { capacity: 2 });
  const seats = async () => (await host.api.event(event.id)).seatsTaken;
  await server.enter(host, event.id);
  await host.api.join(event.joinCode!);
  expect(await seats()).toBe(2);
  await guests[0]!.api.leaveEvent(event.id);
  const next = await signUp(server);
  expect(await next.api.join(event.joinCode!)).toMatchObject({ seatsTaken: 2 });
  await next.api.deleteAccount();
  expect(await seats()).toBe(1);
  await server.enter(host, event.id);
  expect(await seats()).toBe(2);
});

test("one person's plus addresses share their wrong join codes", async () => {
  const first = await signUp(server);
  const second = await signUp(server, 'Second', first.email.replace('@', '+2@'));
  for (let tries = 0; tries < 20; tries++) await first.api.join('OOOOOO').catch(() => undefined);
  await expect(second.api.join('OOOOOO')).rejects.toMatchObject({ code: 'rate_limited' });
});
