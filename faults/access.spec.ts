import { DEFAULT_AVATAR } from '~/protocol/avatar';
import type { ClientEvents } from '~/protocol/socket';
import { liveTimes, newMember, publishEvent, signUp } from '~/testing/people';
import { call, handshakeOf, rawSocket, tokenOf } from '~/testing/raw';
import { until } from '~/testing/visitor';
import { expect, listRoutes, test } from './fixtures';

const CALLERS = ['signedOut', 'stranger', 'otherOrganizer', 'removed', 'attendee'] as const;

// The status that each caller gets, in the order of CALLERS.
const EVERYONE = [200, 200, 200, 200, 200];
const OWN_ACCOUNT = (status: number) => [401, status, status, status, status];
const MEMBERS = (status: number) => [401, 404, 404, 403, status];
const ORGANIZER = MEMBERS(403);

/** In order: the last rows use up the caller's seat, session and account. */
const routeTable = (code: string): [route: string, statuses: number[], body?: object][] => [
  ['GET /health', EVERYONE],
  ['GET /scenarios', EVERYONE],
  ['GET /time-zones', EVERYONE],
  ['GET /openapi.json', EVERYONE],
  ['POST /auth/code', EVERYONE, { email: 'someone@example.com' }],
  ['POST /auth/verify', [400, 400, 400, 400, 400], { email: 'nobody@example.com', code: '123456' }],
  ['POST /auth/refresh', [401, 401, 401, 401, 401], { refreshToken: 'guess' }],
  ['GET /me', OWN_ACCOUNT(200)],
  ['PUT /me/profile', OWN_ACCOUNT(200), { displayName: 'Renamed' }],
  ['PUT /me/avatar', OWN_ACCOUNT(200), DEFAULT_AVATAR],
  ['GET /events', OWN_ACCOUNT(200)],
  ['POST /events', OWN_ACCOUNT(201), { title: 'My own', ...liveTimes() }],
  ['GET /events/{id}', MEMBERS(200)],
  ['GET /events/{id}/people', MEMBERS(200)],
  ['GET /events/{id}/people/{personId}', MEMBERS(200)],
  ['GET /events/{id}/messages', MEMBERS(200)],
  ['PATCH /events/{id}', ORGANIZER, { title: 'Taken over' }],
  ['DELETE /events/{id}', ORGANIZER],
  ['POST /events/{id}/publish', ORGANIZER],
  ['POST /events/{id}/end', ORGANIZER],
  ['PATCH /events/{id}/people/{personId}', ORGANIZER, { muted: true, presenter: true }],
  ['POST /events/{id}/people/{personId}/remove', ORGANIZER],
  ['POST /events/{id}/people/{personId}/readmit', ORGANIZER],
  ['PUT /events/{id}/room-mute', ORGANIZER, { muted: true }],
  ['POST /events/{id}/messages/{messageId}/hide', ORGANIZER],
  ['POST /events/{id}/leave', MEMBERS(204)],
  ['POST /join', [401, 200, 200, 403, 200], { code }],
  ['POST /auth/sign-out', OWN_ACCOUNT(204)],
  ['DELETE /me', [401, 401, 401, 401, 401]],
];

const socketTable = (personId: string): Record<keyof ClientEvents, unknown> => ({
  pos: [50, 50, 0, 0, 1],
  clap: null,
  'chat:send': { id: 'from-outside', channel: 'event', body: 'Let me in' },
  'zone:enter': { personId },
  resync: null,
  voice: { kind: 'offer', sdp: '' },
});

test('every route and socket event, as a stranger, an attendee, a removed member and another organizer', async ({
  server,
  enter,
}) => {
  const host = await signUp(server, 'Host');
  const event = await publishEvent(host, { title: 'Board meeting' });
  const member = await newMember(server, event);
  const users = {
    signedOut: undefined,
    stranger: await signUp(server),
    otherOrganizer: await signUp(server),
    removed: await newMember(server, event),
    attendee: await newMember(server, event),
  };
  const otherEvent = await publishEvent(users.otherOrganizer);
  await host.api.removePerson(event.id, users.removed.id);
  const inside = await enter(member, event.id);
  await inside.live.sendChat({ id: 'confidential', channel: 'event', body: 'Confidential' });
  const tokens = CALLERS.map((name) => users[name] && tokenOf(users[name]));
  const heardInside: string[] = [];
  inside.live.socket.onAny((...message) => heardInside.push(JSON.stringify(message)));

  await test.step('only members get a socket', async () => {
    const outcomes = tokens.map((token) =>
      rawSocket(server, handshakeOf(token ?? '', event.id)).then(
        (socket) => void socket.close(),
        ({ code }) => code,
      ),
    );
    expect(await Promise.all(outcomes)).toEqual([
      'unauthorized',
      'not_found',
      'not_found',
      'removed',
      undefined,
    ]);
  });

  await test.step("nothing sent in one's own event reaches another", async () => {
    const socket = await rawSocket(
      server,
      handshakeOf(tokenOf(users.otherOrganizer), otherEvent.id),
    );
    const heardOutside: unknown[] = [];
    socket.onAny((...message) => heardOutside.push(message));
    for (const [name, input] of Object.entries(socketTable(member.id))) socket.emit(name, input);
    expect(await socket.emitWithAck('zone:enter', { personId: member.id })).toMatchObject({
      error: { code: 'not_found' },
    });
    await inside.live.sendChat({ id: 'confidential-2', channel: 'event', body: 'Confidential' });
    await until(
      () =>
        heardInside.join().includes('confidential-2') &&
        JSON.stringify(heardOutside).includes('Let me in'),
    );
    socket.close();
    expect(JSON.stringify(heardOutside)).not.toMatch(new RegExp(`Confidential|${member.id}`));
    expect(heardInside.join()).not.toMatch(
      new RegExp(`Let me in|claps|${users.otherOrganizer.id}`),
    );
    for (const attempt of [
      users.otherOrganizer.api.hideMessage(otherEvent.id, 'confidential'),
      users.otherOrganizer.api.person(otherEvent.id, member.id),
      users.otherOrganizer.api.removePerson(otherEvent.id, member.id),
    ].map((reply) => reply.catch(({ code }) => code))) {
      expect(await attempt).toBe('not_found');
    }
  });

  const table = routeTable(event.joinCode!);
  expect(table.map(([route]) => route).sort()).toEqual((await listRoutes(server)).sort());
  for (const [template, statuses, body] of table) {
    const route = template
      .replace('{id}', event.id)
      .replace('{personId}', member.id)
      .replace('{messageId}', 'confidential');
    const replies = await Promise.all(tokens.map((token) => call(server, route, { token, body })));
    expect(
      replies.map(({ status }) => status),
      template,
    ).toEqual(statuses);
    for (const [index, { text }] of replies.entries()) {
      const caller = CALLERS[index]!;
      expect(text.replace(users[caller]?.email ?? '', ''), template).not.toMatch(
        /[\da-f]@example\.com/,
      );
      if (caller !== 'attendee' && template !== 'POST /join')
        expect(text, template).not.toMatch(/Board meeting|Confidential/);
    }
  }

  expect(heardInside.join()).not.toContain('@example.com');
  expect(await host.api.event(event.id)).toMatchObject({ title: 'Board meeting', status: 'live' });
  expect(await host.api.person(event.id, member.id)).toMatchObject({
    muted: false,
    presenter: false,
    removed: false,
  });
  expect((await host.api.messages(event.id)).items).toHaveLength(2);
});
