import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '~/protocol/limits';
import { skipTime, useServer } from '~/testing/in-process';
import { newEmail, signUp } from '~/testing/people';
import { call } from '~/testing/raw';
import { inParallel, signInCalls, wrong } from '~/testing/sign-in';

const server = useServer();
const { ask, verify, follow, codeFor, linkFor } = signInCalls(server);
const preview = (secret: string) => call(server, 'POST /auth/link/preview', { body: { secret } });

test('a link survives being looked at, works once, and takes its code with it', async () => {
  const email = newEmail();
  const secret = await linkFor(email);
  const code = await server.codes.take(email);
  expect((await fetch(`${server.url}/sign-in#${secret}`)).status).toBe(200);
  expect((await preview(secret)).body).toEqual({ email });
  const taps = await Promise.all([follow(secret), follow(secret), follow(secret)]);
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  const { body } = taps.find(({ status }) => status === 200)!;
  expect((await call(server, 'GET /me', body)).body.email).toBe(email);
  expect([(await preview(secret)).status, (await verify(email, code)).status]).toEqual([400, 400]);
});

test('a link lasts ten minutes, whatever is asked for after it', async () => {
  const email = newEmail();
  const secret = await linkFor(email);
  skipTime(9 * MINUTE);
  await ask(email);
  expect((await preview(secret)).status).toBe(200);
  skipTime(MINUTE + 1000);
  expect((await follow(secret)).body.code).toBe('wrong_code');
});

test("a stranger who uses up an address's tries and mails leaves its owner a link, and then more mail", async () => {
  const email = newEmail();
  const secret = await linkFor(email);
  const code = await server.codes.take(email);
  for (let count = 0; count < 6; count++)
    await Promise.all([verify(email, wrong(code)), ask(email)]);
  expect([(await verify(email, code)).status, (await ask(email)).status]).toEqual([429, 429]);
  expect((await follow(secret)).status).toBe(200);
  expect((await verify(email, await codeFor(email))).status).toBe(200);
});

test('codes asked for made-up plus addresses block neither the plain one nor one with an account', async () => {
  await signUp(server, 'Work', 'name+work@example.com');
  for (let index = 0; index < 5; index++) await ask(`name+${index}@example.com`);
  expect((await ask('name+5@example.com')).status).toBe(429);
  for (const email of ['name@example.com', 'name+work@example.com'])
    expect((await verify(email, await codeFor(email))).status).toBe(200);
  expect((await ask('name+6@example.com')).status).toBe(429);
});

test('however asking, guessing and waiting alternate, a guess has one target and a code five guesses', async () => {
  const steps = fc.array(fc.constantFrom('ask', 'ask', 'guess', 'guess', 'guess', 4, 9), {
    minLength: 25,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const email = newEmail();
      const guessedAt: number[] = [];
      let sent = { code: '', at: 0, guesses: 0 };
      for (const step of script) {
        const isLive = Date.now() < sent.at + 10 * MINUTE && sent.guesses < 5;
        if (typeof step === 'number') skipTime(step * MINUTE + 5000);
        if (step === 'ask' && (await ask(email)).status === 200) {
          const code = await server.codes.take(email);
          if (code !== sent.code && isLive)
            expect((await verify(email, sent.code)).status).not.toBe(200);
          sent = { code, at: Date.now(), guesses: code === sent.code ? sent.guesses : 0 };
        }
        if (step === 'guess' && (await verify(email, wrong(sent.code))).status === 400 && isLive) {
          guessedAt.push(Date.now());
          if (++sent.guesses === 5) expect((await verify(email, sent.code)).status).toBe(429);
        }
        expect(guessedAt.filter((at) => at > Date.now() - 10 * MINUTE).length).toBeLessThan(6);
      }
    }),
    { numRuns: 15 },
  );
}, 90_000);

test('a code that is kept alive by asking again still dies at its fifth wrong try', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  for (let tries = 0; tries < 4; tries++) await verify(email, wrong(code));
  for (let round = 0; round < 2; round++) {
    skipTime(6 * MINUTE);
    expect(await codeFor(email)).toBe(code);
  }
  await verify(email, wrong(code));
  skipTime(6 * MINUTE);
  const next = await codeFor(email);
  skipTime(5 * MINUTE);
  expect((await verify(email, code)).status).toBe(400);
  expect((await verify(email, next)).status).toBe(200);
});

test('tries at an address that asked for nothing cost a network nothing; 1,000 real guesses leave it the link', async () => {
  await server.restart();
  await inParallel(1100, () => verify('nobody@example.com', '123456'));
  const email = newEmail();
  expect((await verify(email, await codeFor(email))).status).toBe(200);

  await inParallel(200, async () => {
    const target = newEmail();
    const guess = wrong(await codeFor(target));
    for (let tries = 0; tries < 5; tries++) expect((await verify(target, guess)).status).toBe(400);
  });
  const secret = await linkFor(email);
  expect((await verify(email, await server.codes.take(email))).status).toBe(429);
  expect((await follow(secret)).status).toBe(200);
}, 180_000);
