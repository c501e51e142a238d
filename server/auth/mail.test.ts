import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SMTPServerOptions } from 'smtp-server';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '~/protocol/limits';
import { skipTime, useServer } from '~/testing/in-process';
import { MailServer, smtpReply } from '~/testing/mail-server';
import { newEmail, signUp } from '~/testing/people';
import { call } from '~/testing/raw';
import { everythingStored, signInCalls } from '~/testing/sign-in';
import { until } from '~/testing/visitor';

const mail = await MailServer.start();
await mail.stop();
const server = useServer({ ...mail.settings, PUBLIC_URL: 'https://events.example.com' });
const { ask, verify, follow, codeFor, linkFor } = signInCalls(server, () => mail.codes);
const statusOf = async (mailId: string) => (await call(server, `GET /auth/mail/${mailId}`)).body;
const mailsTo = (email: string) => mail.messages.filter(({ to }) => to.includes(email));
const askMany = (count: number) =>
  Promise.all(Array.from({ length: count }, () => ask(newEmail())));
let log: string[];

beforeEach(async () => {
  log = [];
  vi.spyOn(process.stderr, 'write').mockImplementation((line) => log.push(String(line)) > 0);
  mail.messages.length = 0;
  mail.beforeTaking = () => undefined;
  await mail.listen();
});
afterEach(async () => {
  await server.database.deleteFrom('mail').execute();
  await server.restart();
  await mail.stop();
  vi.restoreAllMocks();
});

async function relisten(options: SMTPServerOptions) {
  await mail.stop();
  await mail.listen(options);
}

/** Fills every connection, and asks for `email` behind them. Its mail stays queued until `release`. */
async function queueBehindOthers(email: string) {
  const held: (() => void)[] = [];
  mail.beforeTaking = () => new Promise<void>((resolve) => held.push(resolve));
  const rows = () =>
    server.database.selectFrom('mail').select('id').where('state', '=', 'queued').execute();
  // Those still waiting when a test restarts the server are cut off.
  const others = askMany(12).catch(() => undefined);
  await until(async () => held.length === 10 && (await rows()).length === 12);
  const asked = ask(email);
  await until(async () => (await rows()).length === 13);
  held.shift()!();
  const { mailId } = (await asked).body;
  const release = async () => {
    mail.beforeTaking = () => undefined;
    for (const resolve of held) resolve();
    await others;
  };
  return { mailId: mailId as string, release };
}

test('300 guests who ask twice of a server that takes a second a message are answered ahead of the queue, and all get in', async () => {
  mail.beforeTaking = () => sleep(1000);
  const emails = Array.from({ length: 300 }, newEmail);
  for (let round = 0; round < 2; round++) {
    const replies = await Promise.all(emails.map((email) => ask(email)));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  }
  const sentEarly = mail.messages.length;
  expect(sentEarly).toBeLessThan(200);
  mail.beforeTaking = () => undefined;
  const queued = server.database.selectFrom('mail').select('id').where('state', '=', 'queued');
  await until(async () => (await queued.execute()).length === 0, 60_000);
  expect(mail.messages.length).toBeLessThanOrEqual(300 + sentEarly);
  for (const email of emails) {
    const [, firstCode] = /^Subject: (\d{6})/m.exec(mailsTo(email)[0]!.raw)!;
    expect((await verify(email, firstCode!)).status).toBe(200);
  }
}, 120_000);

test('the mail has a code, and a link whose secret and event are in the fragment', async () => {
  const email = newEmail();
  const reply = await call(server, 'POST /auth/code', { body: { email, joinCode: 'ac3k9x' } });
  expect(reply.body).toEqual({ delivery: 'email' });
  expect(await mail.codes.takeLink(email)).toMatch(
    /^https:\/\/events\.example\.com\/sign-in#[\da-f]{40}-AC3K9X$/,
  );
  expect(mailsTo(email)[0]!.raw).toContain(`is ${await mail.codes.take(email)}.`);
});

test('a resend, failed or not, leaves the earlier code and link good', async () => {
  const [byCode, byLink] = [newEmail(), newEmail()];
  const [code, secret] = [await codeFor(byCode), await linkFor(byLink)];
  for (const email of [byCode, byLink]) expect((await ask(email)).status).toBe(200);
  await mail.stop();
  for (const email of [byCode, byLink]) expect((await ask(email)).status).toBe(503);
  expect([(await verify(byCode, code)).status, (await follow(secret)).status]).toEqual([200, 200]);
});

test('requests merge in the queue, where no time is taken from the code', async () => {
  const email = newEmail();
  const { mailId, release } = await queueBehindOthers(email);
  expect(await statusOf(mailId)).toEqual({ state: 'queued', fault: null });
  const repeats = await Promise.all(Array.from({ length: 8 }, () => ask(email)));
  expect(new Set(repeats.map(({ body }) => body.mailId))).toEqual(new Set([mailId]));
  skipTime(8 * MINUTE);
  await release();
  await until(async () => (await statusOf(mailId)).state === 'sent');
  expect(mailsTo(email)).toHaveLength(1);
  skipTime(9 * MINUTE);
  expect((await verify(email, await mail.codes.take(email))).status).toBe(200);
});

test('queued mail says that an outage holds it up, outlasts a failed resend, and leaves afterwards', async () => {
  const email = newEmail();
  const { mailId } = await queueBehindOthers(email);
  await mail.stop();
  await until(async () => (await statusOf(mailId)).fault !== null);
  expect((await ask(email)).status).toBe(503);
  expect(await statusOf(mailId)).toEqual({ state: 'queued', fault: 'unreachable' });
  mail.beforeTaking = () => undefined;
  await mail.listen();
  expect((await verify(email, await mail.codes.take(email))).status).toBe(200);
});

test('queued mail that never leaves says so, and its address is forgotten', async () => {
  const email = newEmail();
  const { mailId } = await queueBehindOthers(email);
  await mail.stop();
  skipTime(31 * MINUTE);
  await server.restart();
  expect((await statusOf(mailId)).state).toBe('failed');
  skipTime(11 * MINUTE);
  await server.restart();
  expect(await everythingStored(server)).not.toContain(email);
});

test('deleting an account takes its queued mail', async () => {
  const user = await signUp({ url: server.url, codes: mail.codes });
  await server.restart();
  const { release } = await queueBehindOthers(user.email);
  await user.api.deleteAccount();
  await release();
  expect(await everythingStored(server)).not.toContain(user.email);
});

test('a mail server that allows three connections still delivers to everyone', async () => {
  await relisten({ maxClients: 3 });
  mail.beforeTaking = () => sleep(300);
  expect(new Set((await askMany(40)).map(({ status }) => status))).toEqual(new Set([200]));
  await until(() => mail.messages.length === 40, 50_000);
}, 60_000);

test('a mail server that never answers gives a whole crowd its error, and nothing is sent later', async () => {
  await mail.stop();
  const silent = createServer((socket) => socket.resume().on('error', () => undefined));
  await once(silent.listen(mail.port, '127.0.0.1'), 'listening');
  onTestFinished(() => void silent.close());
  const replies = await askMany(50);
  expect(new Set(replies.map(({ body }) => body.key))).toEqual(
    new Set(['mail.faults.unreachable']),
  );
  const states = await server.database.selectFrom('mail').select('state').distinct().execute();
  expect(states).toEqual([{ state: 'failed' }]);
});

const refusing = (code: number, text: string) => (_what: unknown, _from: unknown, done: any) =>
  done(smtpReply(code, text));

test.each<[string, SMTPServerOptions, RegExp, RegExp]>([
  [
    'an unknown user',
    { onRcptTo: refusing(550, '5.1.1 <relay@example.com> User unknown') },
    /refused this address/,
    /refused the recipient/,
  ],
  [
    'greylisting',
    { onRcptTo: refusing(450, '4.2.0 Greylisted') },
    /for this address right now/,
    /put off/,
  ],
  [
    'relaying',
    { onRcptTo: refusing(554, '5.7.1 Relay access denied') },
    /refused the message/,
    /will not relay/,
  ],
  ['the sender', { onMailFrom: refusing(553, 'Not yours') }, /not at fault/, /MAIL_FROM/],
  ['a missing login', { disabledCommands: ['STARTTLS'] }, /not at fault/, /login in SMTP_URL/],
  ['overload', { onMailFrom: refusing(421, 'Busy') }, /not taking mail right now/, /try later/],
  [
    'an untrusted certificate',
    { disabledCommands: ['AUTH'] },
    /not at fault/,
    /NODE_EXTRA_CA_CERTS/,
  ],
])('over %s, the guest and the log are told the cause', async (_name, options, told, logged) => {
  await relisten(options);
  const { status, body } = await ask('relay@example.com');
  expect([status, body.code]).toEqual([503, 'mail_unavailable']);
  expect(body.message).toMatch(told);
  expect(log.join()).toMatch(logged);
  expect(log.join()).not.toContain('relay@example.com');
});
