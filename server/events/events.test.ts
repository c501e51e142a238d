import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '~/protocol/limits';
import { EVENT_SUMMARY } from '~/protocol/socket';
import { skipTime, useServer } from '~/testing/in-process';
import { liveTimes, publishEvent, signUp } from '~/testing/people';
import { call, tokenOf } from '~/testing/raw';
import { until } from '~/testing/visitor';

const server = useServer();
const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();
const times = (start: number, end: number) => ({ startsAt: fromNow(start), endsAt: fromNow(end) });

test.each([
  ['an end before the start', times(2 * HOUR, HOUR), 'endsAt'],
  ['more than 72 hours', times(HOUR, 74 * HOUR), 'endsAt'],
  ['a short title', { title: 'Hi' }, 'title'],
  ['an unknown zone', { timeZone: 'Mars/Olympus' }, 'timeZone'],
  ['a capacity of one', { capacity: 1 }, 'capacity'],
  ['an invite-only event', { visibility: 'invite' }, 'visibility'],
])('%s is a field error, on creating and on editing', async (_, change, field) => {
  const host = await signUp(server);
  const valid = { title: 'Launch', ...liveTimes() };
  const draft = await host.api.createEvent(valid);
  for (const route of ['POST /events', `PATCH /events/${draft.id}`]) {
    const { status, body } = await call(server, route, {
      token: tokenOf(host),
      body: { ...valid, ...change },
    });
    expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'invalid_input', [field]]);
  }
  expect((await host.api.events()).items).toEqual([draft]);
});

test('an event goes from draft to ended by the clock, and then stays ended', async () => {
  const [host, guest] = [await signUp(server), await signUp(server)];
  const draft = await host.api.createEvent({
    title: 'Launch',
    capacity: 7,
    ...times(HOUR, 2 * HOUR),
  });
  expect(draft).toMatchObject({ status: 'draft', joinCode: null });
  const event = await host.api.publishEvent(draft.id);
  expect(event).toMatchObject({
    status: 'published',
    joinCode: expect.stringMatching(/^[A-Z0-9]{6}$/),
  });
  expect((await host.api.publishEvent(draft.id)).joinCode).toBe(event.joinCode);
  expect(await host.api.updateEvent(event.id, { title: 'Renamed' })).toEqual({
    ...event,
    title: 'Renamed',
  });
  await expect(host.api.deleteEvent(event.id)).rejects.toMatchObject({ code: 'conflict' });
  await guest.api.join(event.joinUrl!);
  await expect(server.enter(guest, event.id)).rejects.toThrow('not_open');

  skipTime(61 * MINUTE);
  const visitor = await server.enter(guest, event.id);
  expect((await guest.api.event(event.id)).status).toBe('live');
  await expect(host.api.updateEvent(event.id, { endsAt: fromNow(-1000) })).rejects.toMatchObject({
    fields: { endsAt: 'The end is in the past' },
  });

  skipTime(HOUR);
  await until(() => visitor.live.status.state === 'closed');
  expect(visitor.live.status).toMatchObject({ reason: 'ended' });
  await expect(host.api.updateEvent(event.id, { endsAt: fromNow(HOUR) })).rejects.toMatchObject({
    code: 'event_ended',
  });
  await expect(guest.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'event_ended' });
});

test('extending an event tells everyone, and keeps them in past the old end', async () => {
  const { host, event, guests } = await server.party(1, times(-MINUTE, 4 * MINUTE));
  const visitor = await server.enter(guests[0]!, event.id);
  const told = new Promise((resolve) => visitor.live.on(EVENT_SUMMARY, resolve));
  const { endsAt } = await host.api.updateEvent(event.id, { endsAt: fromNow(30 * MINUTE) });
  expect(await told).toMatchObject({ endsAt });
  skipTime(10 * MINUTE);
  await visitor.goTo({ zoneId: 'lounge' });
  await until(() => visitor.headcount?.zones.lounge === 1);
  await host.api.endEvent(event.id);
  await until(() => visitor.live.status.state === 'closed');
});

test('of fifty people racing for the last seat, exactly one gets it', async () => {
  const { host, event } = await server.party(1, { capacity: 2 });
  const racers = await Promise.all(Array.from({ length: 50 }, () => signUp(server)));
  const replies = await Promise.all(
    racers.map((racer) =>
      call(server, 'POST /join', { token: tokenOf(racer), body: { code: event.joinCode } }),
    ),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(
    replies.filter(({ status, body }) => status === 403 && body.message === 'Event full'),
  ).toHaveLength(49);
  expect((await host.api.event(event.id)).seatsTaken).toBe(2);
});

test('joining twice takes one seat, leaving frees it, and the organizer is never refused', async () => {
  const {
    host,
    event,
    guests: [first],
  } = await server.party(2, { capacity: 2 });
  expect((await first!.api.join(event.joinCode!.toLowerCase())).seatsTaken).toBe(2);
  await first!.api.leaveEvent(event.id);
  expect((await first!.api.events()).items).toEqual([]);
  await Promise.all([first!.api.join(event.joinCode!), first!.api.join(event.joinCode!)]);
  await server.enter(host, event.id);
  expect(
    await host.api.updateEvent(event.id, { capacity: 2, title: 'Still editable' }),
  ).toMatchObject({ seatsTaken: 2 });
});

test('guessing join codes is stopped, and right ones do not count', async () => {
  const {
    event,
    guests: [guest],
  } = await server.party(1);
  for (let tries = 0; tries < 20; tries++) {
    await guest!.api.join(event.joinCode!);
    await expect(guest!.api.join('OOOOOO')).rejects.toMatchObject({
      code: 'not_found',
      message: 'Code not found',
    });
  }
  await expect(guest!.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the list puts live events first and past ones last, across pages', async () => {
  const host = await signUp(server);
  await host.api.endEvent((await publishEvent(host, { title: 'past' })).id);
  await host.api.createEvent({ title: 'draft', ...liveTimes() });
  await publishEvent(host, { title: 'later', ...times(5 * HOUR, 6 * HOUR) });
  await publishEvent(host, { title: 'soon', ...times(HOUR, 2 * HOUR) });
  await publishEvent(host, { title: 'live' });
  const first = await host.api.events({ limit: 3 });
  const second = await host.api.events({ limit: 3, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    'live',
    'soon',
    'later',
    'draft',
    'past',
  ]);
  expect(second.nextCursor).toBeNull();
});
