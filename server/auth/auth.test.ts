import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '~/protocol/limits';
import { readSignInLink } from '~/protocol/sign-in-link';
import { skipTime, useServer } from '~/testing/in-process';
import { newEmail, publishEvent, signUp } from '~/testing/people';
import { call, tokenOf } from '~/testing/raw';
import { everythingStored, inParallel, signInCalls, wrong } from '~/testing/sign-in';
import { until } from '~/testing/visitor';

const server = useServer();
const { ask, verify, codeFor, linkFor } = signInCalls(server);

test('a code and a link are in no table and no reply, and a code works once', async () => {
  const email = newEmail();
  const reply = await ask(email);
  const code = await server.codes.take(email);
  expect(reply.body).toEqual({ delivery: 'console' });
  const { secret } = readSignInLink(await server.codes.takeLink(email))!;
  expect(await everythingStored(server)).not.toMatch(new RegExp(`"${code}"|${secret}`));
  const tries = await Promise.all([verify(email, code), verify(email, code), verify(email, code)]);
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('known and unknown addresses get the same reply, and spelling makes no second account', async () => {
  const ana = await signUp(server, 'Ana', 'ana@example.com');
  expect(await ask(' Ana@Example.COM ')).toEqual(await ask(newEmail()));
  const { body } = await verify('ANA@example.com', await server.codes.take('ana@example.com'));
  expect((await call(server, 'GET /me', body)).body).toMatchObject({
    id: ana.id,
    email: 'ana@example.com',
  });
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const codes = [await codeFor(early), await codeFor(late)];
  skipTime(9 * MINUTE);
  expect((await verify(early, codes[0]!)).status).toBe(200);
  skipTime(MINUTE + 1000);
  expect((await verify(late, codes[1]!)).body.code).toBe('wrong_code');
});

test('five wrong tries lock an address; a new code or a restart does not reset them, and time does', async () => {
  const email = newEmail();
  let code = await codeFor(email);
  for (let tries = 0; tries < 3; tries++)
    expect((await verify(email, wrong(code))).status).toBe(400);
  code = await codeFor(email);
  const burst = await Promise.all(Array.from({ length: 10 }, () => verify(email, wrong(code))));
  expect(burst.filter(({ status }) => status === 400)).toHaveLength(2);
  await server.restart();
  expect((await verify(email, await codeFor(email))).body).toMatchObject({
    code: 'rate_limited',
    message: 'Too many wrong codes. Try again in 10 minutes',
  });
  skipTime(10 * MINUTE + 1000);
  expect((await verify(email, await codeFor(email))).status).toBe(200);
});

test('a mailbox gets five codes in ten minutes, whatever follows its plus sign', async () => {
  const statuses = [];
  for (let index = 0; index < 6; index++)
    statuses.push((await ask(`flood+${index}@example.com`)).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('an expired token is refreshed once, and an expired sign-in signs the user out', async () => {
  const user = await signUp(server);
  const old = tokenOf(user);
  skipTime(HOUR + MINUTE);
  expect((await call(server, 'GET /me', { token: old })).status).toBe(401);
  expect(await Promise.all([user.api.me(), user.api.me()])).toMatchObject([
    { id: user.id },
    { id: user.id },
  ]);
  skipTime(91 * DAY);
  await expect(user.api.me()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(user.api.tokens.get()).toBeNull();
});

test("signing out ends that device's tokens and socket, and no other's", async () => {
  const { host, event } = await server.party(0);
  const otherDevice = await signUp(server, 'Host', host.email);
  const visitor = await server.enter(host, event.id);
  const { token, refreshToken } = host.api.tokens.get()!;
  await host.api.signOut();
  await until(() => visitor.live.status.state === 'closed');
  expect(visitor.live.status).toMatchObject({ reason: 'signed_out' });
  expect((await call(server, 'GET /me', { token })).status).toBe(401);
  expect((await call(server, 'POST /auth/refresh', { body: { refreshToken } })).status).toBe(401);
  expect((await otherDevice.api.me()).id).toBe(host.id);
});

test('signing out everywhere ends every token and visit, and what is still in the mailbox', async () => {
  const { host, event, guests } = await server.party(1);
  const laptop = await signUp(server, 'Host', host.email);
  const visitor = await server.enter(laptop, event.id);
  const code = await codeFor(host.email);
  await host.api.signOutEverywhere();
  await until(() => visitor.live.status.state === 'closed');
  expect(visitor.live.status).toMatchObject({ reason: 'signed_out' });
  await expect(laptop.api.me()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(host.api.tokens.get()).toBeNull();
  expect((await verify(host.email, code)).status).toBe(400);
  expect((await guests[0]!.api.me()).id).toBe(guests[0]!.id);
});

test('only the device that used a code or link can use it again, until it signs out', async () => {
  const [attemptKey, otherKey] = [randomUUID(), randomUUID()];
  const [byCode, byLink] = [newEmail(), newEmail()];
  for (const [route, body] of [
    ['POST /auth/verify', { email: byCode, code: await codeFor(byCode) }],
    ['POST /auth/link', { secret: await linkFor(byLink) }],
  ] as const) {
    const send = (key?: string) => call(server, route, { body: { ...body, attemptKey: key } });
    const taps = await Promise.all([send(attemptKey), send(attemptKey)]);
    expect(taps.map(({ status }) => status)).toEqual([200, 200]);
    expect([(await send(otherKey)).status, (await send()).status]).toEqual([400, 400]);
    const { token } = (await send(attemptKey)).body;
    expect((await call(server, 'POST /auth/sign-out', { token })).status).toBe(204);
    expect((await send(attemptKey)).status).toBe(400);
  }
});

test('no table keeps an address once its link has expired or its account is deleted', async () => {
  const [stranger, user] = [newEmail(), await signUp(server)];
  await verify(stranger, wrong(await codeFor(stranger)));
  await ask(user.email);
  await user.api.deleteAccount();
  expect(await everythingStored(server)).not.toContain(user.email);
  expect(await everythingStored(server)).toContain(stranger);
  skipTime(10 * MINUTE + 1000);
  await server.restart();
  expect(await everythingStored(server)).not.toContain(stranger);
});

test(
  '1,000 colleagues behind one address sign in and join; a flood from it is stopped, and locks no account out',
  { timeout: 180_000 },
  async () => {
    await server.restart();
    const host = await signUp(server);
    const event = await publishEvent(host, { capacity: 1000 });
    await inParallel(1000, async () => {
      const email = newEmail();
      const { body } = await verify(email, await codeFor(email));
      await call(server, 'POST /join', { token: body.token, body: { code: event.joinCode } });
    });
    expect((await host.api.event(event.id)).seatsTaken).toBe(1000);
    await inParallel(1000, () => ask(newEmail()));
    expect((await ask(newEmail(), { 'x-forwarded-for': '127.0.0.77' })).status).toBe(429);

    const sameWait = ({ body }: { body: object }) => JSON.stringify(body).replace(/\d+/g, '');
    expect(sameWait(await ask(host.email))).toBe(sameWait(await ask(newEmail())));
    expect((await verify(host.email, await server.codes.take(host.email))).status).toBe(200);
  },
);
