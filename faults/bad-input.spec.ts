import fc from 'fast-check';
import { DEFAULT_AVATAR } from '~/protocol/avatar';
import { ERROR_STATUS, errorBodySchema, type ErrorCode } from '~/protocol/errors';
import { LIMITS } from '~/protocol/limits';
import { damaged, nested, oddValue, SEED } from '~/testing/bad-input';
import { liveTimes, newMember, publishEvent, signUp } from '~/testing/people';
import { call, handshakeOf, listRoutes, rawSocket, tokenOf } from '~/testing/raw';
import { until } from '~/testing/visitor';
import { expect, test } from './fixtures';

const EVENT = {
  title: 'Launch',
  type: 'meeting',
  scenarioId: 'playhouse',
  timeZone: 'UTC',
  capacity: 10,
  visibility: 'code',
  ...liveTimes(),
};

const attemptKey = 'a-key-for-one-attempt';

const VALID_BODIES: Record<string, object> = {
  'POST /auth/code': { email: 'ana@example.com', joinCode: 'AB3K9Z' },
  'POST /auth/verify': { email: 'ana@example.com', code: '123456', attemptKey },
  'POST /auth/link': { secret: 'ab'.repeat(20), attemptKey },
  'POST /auth/link/preview': { secret: 'ab'.repeat(20), attemptKey },
  'POST /auth/refresh': { refreshToken: 'token' },
  'PATCH /me': { displayName: 'Ana', title: 'CTO', avatar: DEFAULT_AVATAR },
  'PUT /me/profile': { displayName: 'Ana', title: 'CTO', company: 'Acme' },
  'PUT /me/avatar': DEFAULT_AVATAR,
  'POST /events': EVENT,
  'PATCH /events/{id}': EVENT,
  'POST /join': { code: 'AB3K9Z' },
  'PATCH /events/{id}/people/{personId}': { muted: true, presenter: true, silenced: true },
  'POST /events/{id}/join-code': { replaces: 'AB3K9Z' },
  'PUT /events/{id}/room-mute': { muted: true },
};

function expectClearRefusal(body: unknown) {
  const { code, message } = errorBodySchema.parse(body) as { code: ErrorCode; message: string };
  expect(ERROR_STATUS[code], message).toBeLessThan(500);
  expect(message.length).toBeGreaterThan(5);
  return code;
}

test.afterEach(async ({ server }) => {
  expect((await call(server, 'GET /health')).status).toBe(200);
  expect(server.output.filter((line) => line.includes('"level":50'))).toEqual([]);
});

test('every route refuses malformed, oversized and deeply nested input clearly', async ({
  server,
}) => {
  const part = (valid: string) =>
    fc.oneof(
      { arbitrary: fc.constant(valid), weight: 6 },
      fc.string({ minLength: 1 }).map((text) => `x${encodeURIComponent(text)}`),
      fc.constantFrom('%', '%00', '%ff', 'x'.repeat(500)),
    );
  const query = fc
    .array(
      fc.tuple(
        fc.constantFrom('cursor', 'limit', 'search', 'channel'),
        fc.oneof(fc.string({ unit: 'binary' }), fc.integer().map(String)),
      ),
      { maxLength: 2 },
    )
    .map((pairs) => new URLSearchParams(pairs).toString());

  for (const template of await listRoutes(server)) {
    const host = await signUp(server);
    const event = await publishEvent(host);
    const guest = await newMember(server, event);
    const token = tokenOf(host);
    const routeWith = (id: string, other: string) =>
      template.replace('{id}', id).replace(/\{\w+\}/, other);
    const hasBody = !template.startsWith('GET');
    const body = fc.oneof(
      {
        arbitrary: damaged(VALID_BODIES[template]).map((value) => JSON.stringify(value)),
        weight: 5,
      },
      fc.string(),
      fc.constant('{"__proto__":{"admin":true}}'),
    );

    if (hasBody) {
      const send = (text: string, headers = {}) =>
        call(server, routeWith(event.id, guest.id), { token, body: text, headers });
      expect(
        (await send(JSON.stringify('x'.repeat(LIMITS.requestBytes)))).body.code,
        template,
      ).toBe('too_large');
      expect((await send('a=1', { 'content-type': 'text/csv' })).body.code, template).toBe(
        'unsupported_media_type',
      );
      expect((await send('{"cut": ')).body.code, template).toBe('invalid_input');
      if (VALID_BODIES[template])
        expect((await send(nested(16_000))).body.code, template).toBe('invalid_input');
    }
    await fc.assert(
      fc.asyncProperty(
        part(event.id),
        part(guest.id),
        query,
        body,
        async (id, other, search, text) => {
          const reply = await call(server, `${routeWith(id, other)}?${search}`, {
            token,
            body: hasBody ? text : undefined,
          });
          if (reply.status >= 300)
            expect(reply.status).toBe(ERROR_STATUS[expectClearRefusal(reply.body)]);
        },
      ),
      { seed: SEED, numRuns: VALID_BODIES[template] ? 200 : 50 },
    );
  }
});

test('the handshake refuses malformed input clearly', async ({ server }) => {
  const event = await publishEvent(await signUp(server));
  const place = { zoneId: 'lounge', instance: 0, spot: { x: 1, z: 1, yaw: 0 } };
  const shape = { ...handshakeOf('valid', event.id), reconnecting: true, place };
  await fc.assert(
    fc.asyncProperty(damaged(shape), async (auth: any) => {
      const token = auth?.token === 'valid' ? tokenOf(await newMember(server, event)) : undefined;
      const outcome = await rawSocket(server, { ...auth, ...(token && { token }) }).then(
        (socket) => void socket.close(),
        (refusal) => refusal,
      );
      if (outcome) expectClearRefusal(outcome);
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test('every socket event refuses malformed, oversized and deeply nested input', async ({
  server,
  enter,
}) => {
  const host = await signUp(server);
  const event = await publishEvent(host);
  const watcher = await enter(host, event.id);
  const valid = {
    pos: [1, 1, 0, 0, 1],
    clap: null,
    'chat:send': { id: 'a-message', channel: 'event', body: 'Hello' },
    'zone:enter': { zoneId: 'lounge' },
    resync: null,
    voice: { kind: 'offer', sdp: 'v=0' },
  };
  const connect = async () =>
    rawSocket(server, handshakeOf(tokenOf(await newMember(server, event)), event.id));

  for (const [name, input] of Object.entries(valid)) {
    // Few enough from each member to stay under the rate limits, which would hide the other refusals.
    for (let batch = 0; batch < 6; batch++) {
      const socket = await connect();
      const refusals: unknown[] = [];
      socket.on('refused', (refusal) => refusals.push(refusal));
      for (const odd of fc.sample(fc.oneof(damaged(input), damaged(input), oddValue), {
        seed: SEED + batch,
        numRuns: 15,
      }))
        socket.emit(name, odd);
      socket.emit(name, Buffer.from([1, 2, 3]));
      socket.io.engine.write(`2["${name}",${nested(15_000)}]`);
      expect(await socket.emitWithAck('chat:send', null)).toMatchObject({
        error: { code: 'invalid_input' },
      });
      if (input !== null) await until(() => refusals.length >= 2);
      refusals.forEach(expectClearRefusal);
      socket.emit(name, 'x'.repeat(LIMITS.requestBytes));
      await until(() => !socket.connected);
    }
  }
  for (const packet of [
    '2',
    '2{',
    '2[]',
    '2[{"toString":1}]',
    '2["error",1]',
    '2["disconnect"]',
    '3999[]',
    '51-["pos",{"_placeholder":true,"num":9}]',
    '0',
    '0/other,',
    '9',
  ]) {
    const socket = await connect();
    socket.io.engine.write(packet);
    socket.io.engine.write('2["clap"]');
    socket.close();
  }
  await until(() => watcher.room.peers.size === 1);
  expect([watcher.live.status.state, watcher.room.epoch]).toEqual(['live', 1]);
});
