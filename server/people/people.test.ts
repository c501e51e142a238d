import { expect, test } from 'vitest';
import { isOnStage } from '~/protocol/venue/floor';
import { useServer } from '~/testing/in-process';
import { newMember } from '~/testing/people';
import { until } from '~/testing/visitor';

const server = useServer();

test('People lists those present first, and finds names however they are typed', async () => {
  const { host, event } = await server.party(0);
  const [sofia, , zed] = [
    await newMember(server, event, 'Sofía'),
    await newMember(server, event, '张伟'),
    await newMember(server, event, 'Zed'),
  ];
  await sofia.api.saveProfile({ displayName: 'Sofía', title: 'CTO', company: '100% Müller' });
  await server.enter(zed, event.id, { zoneId: 'lounge' });
  const find = async (search: string) =>
    (await host.api.people(event.id, { search })).items.map((person) => person.displayName);
  expect(await find('')).toEqual(['Zed', 'Host', 'Sofía', '张伟']);
  expect([
    await find(' SOFIA '),
    await find('muller cto'),
    await find('%'),
    await find('伟'),
    await find('_'),
  ]).toEqual([['Sofía'], ['Sofía'], ['Sofía'], ['张伟'], []]);
  expect(await sofia.api.person(event.id, zed.id)).toMatchObject({ zoneId: 'lounge' });
});

test('a flood of People searches is refused', async () => {
  const { host, event } = await server.party(0);
  const replies = await Promise.allSettled(
    Array.from({ length: 310 }, () => host.api.people(event.id)),
  );
  expect(replies.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(10).fill({ reason: { code: 'rate_limited' } }),
  );
});

test('a room mute reaches latecomers, spares the stage, and lets the host make exceptions', async () => {
  const {
    host,
    event,
    guests: [early, late],
  } = await server.party(2);
  const [hostIn, earlyIn] = await Promise.all([
    server.enter(host, event.id),
    server.enter(early!, event.id),
  ]);
  await host.api.muteRoom(event.id, true);
  await until(() => earlyIn.standing!.muted);
  const lateIn = await server.enter(late!, event.id);
  expect([hostIn.standing!.muted, lateIn.standing!.muted]).toEqual([false, true]);

  await host.api.updatePerson(event.id, early!.id, { presenter: true });
  await until(
    () => isOnStage(earlyIn.room.zone, earlyIn.room.self.pose) && !earlyIn.standing!.muted,
  );
  earlyIn.moveTo(0, 0);
  await until(() => earlyIn.standing!.muted);

  await host.api.updatePerson(event.id, late!.id, { muted: false });
  await until(() => !lateIn.standing!.muted);
  await host.api.muteRoom(event.id, true);
  await until(() => lateIn.standing!.muted);
});

test('making a muted person a presenter lifts their mute, and a presenter can be muted', async () => {
  const { host, event, guests } = await server.party(1);
  const change = (patch: object) => host.api.updatePerson(event.id, guests[0]!.id, patch);
  await change({ muted: true });
  expect(await change({ presenter: true })).toMatchObject({ presenter: true, muted: false });
  await change({ muted: true });
  expect(await change({ presenter: true })).toMatchObject({ presenter: true, muted: true });
});

test('mutes, presenters and removals hold across leaving and a restart', async () => {
  const {
    host,
    event,
    guests: [muted, presenter, removed],
  } = await server.party(3);
  const removedIn = await server.enter(removed!, event.id);
  await host.api.updatePerson(event.id, muted!.id, { muted: true });
  await host.api.updatePerson(event.id, presenter!.id, { presenter: true });
  await host.api.removePerson(event.id, removed!.id);
  await until(() => removedIn.live.status.state === 'closed');
  expect(removedIn.live.status).toMatchObject({ reason: 'removed' });
  await muted!.api.leaveEvent(event.id);
  await muted!.api.join(event.joinCode!);
  await server.restart();

  expect((await server.enter(muted!, event.id)).standing).toMatchObject({ muted: true });
  expect((await server.enter(presenter!, event.id)).standing).toMatchObject({ presenter: true });
  await expect(server.enter(removed!, event.id)).rejects.toThrow('removed');
  await expect(removed!.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'removed' });
  await expect(muted!.api.person(event.id, removed!.id)).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await host.api.event(event.id)).seatsTaken).toBe(2);

  expect(await host.api.readmitPerson(event.id, removed!.id)).toMatchObject({ removed: false });
  expect((await server.enter(removed!, event.id)).room.zone.id).toBe('hall');
  expect((await host.api.event(event.id)).seatsTaken).toBe(3);
});
