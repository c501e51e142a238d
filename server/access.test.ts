import { describe, expect, test } from 'vitest';
import { DEFAULT_AVATAR } from '~/protocol/avatar';
import { SEND_CHAT } from '~/protocol/chat';
import { type Role, ROLES } from '~/protocol/permissions';
import { useServer } from '~/testing/in-process';
import { liveTimes, newMember, publishEvent, signUp, type User } from '~/testing/people';
import { call, handshakeOf, listRoutes, rawSocket, tokenOf } from '~/testing/raw';
import { until } from '~/testing/visitor';

const server = useServer();

const OUTSIDERS = ['signedOut', 'stranger', 'otherOrganizer', 'removed'] as const;
type Caller = (typeof OUTSIDERS)[number] | Role;
type Statuses = (caller: Caller) => number;

const isMember = (caller: Caller) => (ROLES as readonly string[]).includes(caller);
const anyone = (status: number) => () => status;
const signedIn = (status: number) => (caller: Caller) => (caller === 'signedOut' ? 401 : status);
const only = (roles: readonly Caller[]) => (status: number) => (caller: Caller) => {
  if (roles.includes(caller)) return status;
  if (caller === 'signedOut') return 401;
  return isMember(caller) || caller === 'removed' ? 403 : 404;
};
const members = only(ROLES);
const moderators = only(['organizer', 'co_organizer', 'moderator']);
const hosts = only(['organizer', 'co_organizer']);
const owner = only(['organizer']);

/** Every route, with the status that each caller gets. Each call has an event and a caller of its own. */
const ROUTES: [route: string, statuses: Statuses, body?: object][] = [
  ['GET /health', anyone(200)],
  ['GET /scenarios', anyone(200)],
  ['GET /time-zones', anyone(200)],
  ['GET /openapi.json', anyone(200)],
  ['POST /auth/code', anyone(200), { email: '{email}' }],
  ['POST /auth/verify', anyone(400), { email: 'nobody@example.com', code: '123456' }],
  ['GET /auth/mail/{mailId}', anyone(404)],
  ['POST /auth/link', anyone(400), { secret: 'guess' }],
  ['POST /auth/link/preview', anyone(400), { secret: 'guess' }],
  ['POST /auth/refresh', anyone(401), { refreshToken: 'guess' }],
  ['POST /auth/sign-out', signedIn(204)],
  ['POST /auth/sign-out-everywhere', signedIn(204)],
  ['GET /me', signedIn(200)],
  ['PATCH /me', signedIn(200), { company: 'Acme', avatar: DEFAULT_AVATAR }],
  ['PUT /me/profile', signedIn(200), { displayName: 'Renamed' }],
  ['PUT /me/avatar', signedIn(200), DEFAULT_AVATAR],
  ['DELETE /me', signedIn(204)],
  ['GET /events', signedIn(200)],
  ['POST /events', signedIn(201), { title: 'My own', ...liveTimes() }],
  [
    'POST /join',
    (caller) => (caller === 'removed' ? 403 : signedIn(200)(caller)),
    { code: '{code}' },
  ],
  ['GET /events/{id}', members(200)],
  ['GET /events/{id}/people', members(200)],
  ['GET /events/{id}/people/{personId}', members(200)],
  ['GET /events/{id}/messages', members(200)],
  ['POST /events/{id}/leave', (caller) => members(caller === 'organizer' ? 409 : 204)(caller)],
  ['PATCH /events/{id}', hosts(200), { title: 'Taken over', doorsClosed: true }],
  ['POST /events/{id}/publish', hosts(200)],
  ['POST /events/{id}/join-code', hosts(200)],
  ['POST /events/{id}/end', hosts(200)],
  // The event is live, so even its owner is told to end it first.
  ['DELETE /events/{id}', owner(409)],
  ['PATCH /events/{id}/people/{personId}', moderators(200), { muted: true, silenced: true }],
  ['POST /events/{id}/people/{personId}/remove', moderators(200)],
  ['POST /events/{id}/people/{personId}/readmit', moderators(200)],
  ['PUT /events/{id}/room-mute', moderators(204), { muted: true }],
  ['POST /events/{id}/messages/{messageId}/hide', moderators(204)],
];

const SOCKET_EVENTS = (personId: string) => ({
  pos: [50, 50, 0, 0, 1],
  clap: null,
  'chat:send': { id: 'from-outside', channel: 'event', body: 'Let me in' },
  'zone:enter': { personId },
  resync: null,
  voice: { kind: 'offer', sdp: '' },
});

async function boardMeeting(caller: Caller) {
  const { host, event, guests } = await server.party(1, { title: 'Board meeting' });
  const member = guests[0]!;
  const inside = await server.enter(member, event.id);
  await inside.live.request(SEND_CHAT, {
    id: 'confidential',
    channel: 'event',
    body: 'Confidential',
  });
  let user: User | undefined;
  if (caller === 'organizer') user = host;
  else if (caller === 'removed' || isMember(caller)) user = await newMember(server, event);
  else if (caller !== 'signedOut') user = await signUp(server);
  if (caller === 'removed') await host.api.removePerson(event.id, user!.id);
  else if (caller === 'otherOrganizer') await publishEvent(user!);
  else if (isMember(caller)) await server.giveRole(event, user!, caller as Role);
  return { host, event, member, inside, user, token: user && tokenOf(user) };
}

test('the table has every route', async () => {
  expect(ROUTES.map(([route]) => route).sort()).toEqual((await listRoutes(server)).sort());
});

describe.each([...OUTSIDERS, ...ROLES])('%s', (caller) => {
  test('gets what the table says, and a refusal changes and shows nothing', async () => {
    for (const [template, statuses, body] of ROUTES) {
      const { host, event, member, inside, user, token } = await boardMeeting(caller);
      const fill = (text: string) =>
        text
          .replace('{id}', event.id)
          .replace('{personId}', member.id)
          .replace('{messageId}', 'confidential')
          .replace('{code}', event.joinCode!)
          .replace('{email}', `other-${member.email}`);
      const look = () =>
        Promise.all(
          [host.api.event, host.api.people, host.api.messages].map((read) => read(event.id)),
        );
      const before = await look();
      const reply = await call(server, fill(template), {
        token,
        body: body && fill(JSON.stringify(body)),
      });
      expect(reply.status, template).toBe(statuses(caller));
      expect(reply.text.replace(user?.email ?? '', ''), template).not.toMatch(
        /[\da-f]@example\.com/,
      );
      if (reply.status >= 400) expect(await look(), template).toEqual(before);
      if (!isMember(caller) && template !== 'POST /join')
        expect(reply.text, template).not.toMatch(/Board meeting|Confidential/);
      inside.leave();
    }
  }, 120_000);

  test('gets a socket only as a member', async () => {
    const { event, token } = await boardMeeting(caller);
    const outcome = await rawSocket(server, handshakeOf(token ?? '', event.id)).then(
      (socket) => void socket.close(),
      ({ code }) => code,
    );
    const refusals: Record<string, string> = {
      signedOut: 'unauthorized',
      stranger: 'not_found',
      otherOrganizer: 'not_found',
      removed: 'removed',
    };
    expect(outcome).toBe(refusals[caller]);
  });
});

test('host controls reach only those of a lower role', async () => {
  const { host, event, guests } = await server.party(3);
  const [coOrganizer, moderator, other] = guests as [User, User, User];
  await server.giveRole(event, coOrganizer, 'co_organizer');
  for (const user of [moderator, other]) await server.giveRole(event, user, 'moderator');
  const mute = (actor: User, target: User) =>
    actor.api.updatePerson(event.id, target.id, { muted: true }).catch(({ code }) => code);
  for (const target of [host, coOrganizer, moderator, other])
    expect(await mute(moderator, target)).toBe('conflict');
  expect(await mute(coOrganizer, host)).toBe('conflict');
  expect(await mute(coOrganizer, moderator)).toMatchObject({ muted: true });
  expect(await mute(host, coOrganizer)).toMatchObject({ muted: true });
});

test("nothing sent in one's own event reaches another, and no socket carries an address", async () => {
  const { host, event, guests } = await server.party(1);
  const other = await server.party(0);
  const listen = async (user: User, eventId: string) => {
    const socket = await rawSocket(server, handshakeOf(tokenOf(user), eventId));
    const heard: unknown[] = [];
    socket.onAny((...message) => heard.push(message));
    return { socket, heard: () => JSON.stringify(heard) };
  };
  const member = guests[0]!;
  const [inside, outside] = [
    await listen(member, event.id),
    await listen(other.host, other.event.id),
  ];
  await server.enter(host, event.id);
  for (const [name, input] of Object.entries(SOCKET_EVENTS(member.id)))
    outside.socket.emit(name, input);
  expect(await outside.socket.emitWithAck('zone:enter', { personId: member.id })).toMatchObject({
    error: { code: 'not_found' },
  });
  inside.socket.emit('chat:send', { id: 'confidential', channel: 'event', body: 'Confidential' });
  await until(
    () => inside.heard().includes('Confidential') && outside.heard().includes('Let me in'),
  );
  for (const { socket } of [inside, outside]) socket.close();
  expect(outside.heard()).not.toMatch(new RegExp(`Confidential|${member.id}`));
  expect(inside.heard()).toContain(host.id);
  expect(inside.heard()).not.toMatch(new RegExp(`Let me in|claps|${other.host.id}|@example.com`));
  for (const attempt of [
    () => other.host.api.hideMessage(other.event.id, 'confidential'),
    () => other.host.api.person(other.event.id, member.id),
    () => other.host.api.removePerson(other.event.id, member.id),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
  }
});
