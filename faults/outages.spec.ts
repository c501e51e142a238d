import { execFileSync, spawn } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { SEND_CHAT } from '~/protocol/chat';
import { ROOT } from '~/scripts/steps.js';
import { MailServer } from '~/testing/mail-server';
import { newEmail, publishEvent, signUp } from '~/testing/people';
import { call } from '~/testing/raw';
import { freePort, scratchFolder, ServerProcess } from '~/testing/server-process';
import { until } from '~/testing/visitor';
import { expect, test } from './fixtures';

test('a mail server that goes away gives a clear error, and its return needs no restart', async () => {
  const mail = await MailServer.start();
  const server = await ServerProcess.start(mail.settings);
  const byMail = { url: server.url, codes: mail.codes };
  try {
    const { email } = await signUp(byMail);
    expect(mail.messages).toMatchObject([{ to: [email] }]);
    await mail.stop();
    const waiting = newEmail();
    // More often than an address may ask, since mail that never left must not count against it.
    for (let tries = 0; tries < 7; tries++) {
      expect(await call(server, 'POST /auth/code', { body: { email: waiting } })).toMatchObject({
        status: 503,
        body: { code: 'mail_unavailable', message: expect.stringContaining('mail server') },
      });
    }
    await mail.listen();
    expect((await signUp(byMail, 'Patient', waiting)).id).toBeTruthy();
    expect(server.output.join('\n')).not.toMatch(/Sign-in (code|link)|#/);
  } finally {
    await Promise.all([server.stop(), mail.stop()]);
  }
});

test('a relay with a self-signed certificate is named in the log, and each documented remedy works', async () => {
  const folder = scratchFolder();
  const [key, cert] = [join(folder, 'relay.key'), join(folder, 'relay.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=relay.example'.split(' ');
  execFileSync('openssl', [...request, '-keyout', key, '-out', cert], { stdio: 'ignore' });
  const mail = await MailServer.start({
    disabledCommands: ['AUTH'],
    key: readFileSync(key),
    cert: readFileSync(cert),
  });
  const { SMTP_URL } = mail.settings;
  const askWith = async (settings: Record<string, string>) => {
    const server = await ServerProcess.start({ ...mail.settings, ...settings });
    const reply = await call(server, 'POST /auth/code', { body: { email: newEmail() } });
    await server.stop();
    return { ...reply, log: server.output.join('\n') };
  };
  try {
    const untrusted = await askWith({});
    expect(untrusted.body.message).toContain('Your address is not at fault');
    expect(untrusted.log).toMatch(/self-signed certificate.*NODE_EXTRA_CA_CERTS/);
    expect((await askWith({ NODE_EXTRA_CA_CERTS: cert })).log).toContain('tls.servername');
    expect(mail.messages).toEqual([]);
    const remedies: Record<string, string>[] = [
      { NODE_EXTRA_CA_CERTS: cert, SMTP_URL: `${SMTP_URL}?tls.servername=relay.example` },
      { SMTP_URL: `${SMTP_URL}?tls.rejectUnauthorized=false` },
    ];
    for (const remedy of remedies)
      expect((await askWith(remedy)).body).toEqual({ delivery: 'email' });
    expect(mail.messages).toHaveLength(2);
  } finally {
    await mail.stop();
    rmSync(folder, { recursive: true });
  }
});

test('mail that was queued at a crash leaves after the restart', async () => {
  const mail = await MailServer.start();
  mail.beforeTaking = () => sleep(500);
  const server = await ServerProcess.start(mail.settings);
  try {
    const emails = Array.from({ length: 60 }, newEmail);
    await Promise.all(emails.map((email) => call(server, 'POST /auth/code', { body: { email } })));
    await server.kill('SIGKILL');
    expect(mail.messages.length).toBeLessThan(60);
    await server.launch();
    for (const email of emails) {
      const body = { email, code: await mail.codes.take(email) };
      expect((await call(server, 'POST /auth/verify', { body })).status).toBe(200);
    }
  } finally {
    await Promise.all([server.stop(), mail.stop()]);
  }
});

test('a full disk refuses the write, damages nothing, and needs no restart once there is space', async ({
  enter,
}) => {
  test.skip(process.getuid?.() !== 0, 'Mounting a small disk needs root');
  const disk = scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=4m', 'tmpfs', disk]);
  const server = await ServerProcess.start({ DATA_DIR: join(disk, 'data') });
  try {
    const [host, guest] = [await signUp(server), await signUp(server)];
    const event = await publishEvent(host);
    const visitor = await enter(host, event.id);
    const say = (body: string) =>
      visitor.live.request(SEND_CHAT, { id: `message-${body}`, channel: 'event', body });
    await say('before');

    expect(() => writeFileSync(join(disk, 'filler'), Buffer.alloc(5_000_000))).toThrow('ENOSPC');
    const refusal = {
      code: 'storage_unavailable',
      message: expect.stringContaining('disk is full'),
    };
    await expect(say('during')).rejects.toMatchObject(refusal);
    await expect(guest.api.join(event.joinCode!)).rejects.toMatchObject(refusal);
    await visitor.goTo({ zoneId: 'lounge' });
    expect((await host.api.event(event.id)).seatsTaken).toBe(1);

    rmSync(join(disk, 'filler'));
    await say('after');
    expect((await guest.api.join(event.joinCode!)).seatsTaken).toBe(2);
    expect((await guest.api.messages(event.id)).items).toMatchObject([
      { body: 'after', seq: 2 },
      { body: 'before', seq: 1 },
    ]);
    await server.kill('SIGKILL');
    const database = new Sqlite(join(server.dataDir, 'foyer.db'));
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
    database.close();
  } finally {
    await server.stop();
    execFileSync('umount', ['--lazy', disk]);
    rmSync(disk, { recursive: true });
  }
});

test('SIGTERM closes cleanly, and people come back when the server does', async ({
  server,
  enter,
}) => {
  const host = await signUp(server);
  const visitor = await enter(host, (await publishEvent(host)).id);
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(existsSync(join(server.dataDir, 'foyer.db-wal'))).toBe(false);
  await until(() => visitor.live.status.state === 'reconnecting');
  await server.launch();
  await until(() => visitor.live.status.state === 'live');
});

test('SIGTERM to `npm start` stops the server too', async () => {
  const [PORT, DATA_DIR] = [String(await freePort()), scratchFolder()];
  const npm = spawn('npm', ['start'], { cwd: ROOT, env: { ...process.env, PORT, DATA_DIR } });
  const isUp = () =>
    fetch(`http://127.0.0.1:${PORT}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await until(isUp, 60_000);
  npm.kill('SIGTERM');
  await until(async () => !(await isUp()) && !existsSync(join(DATA_DIR, 'foyer.db-wal')));
  rmSync(DATA_DIR, { recursive: true });
});

test('a second server on the same data or port, or a bad setting, gets one clear line', async ({
  server,
}) => {
  const refusal = (settings: Record<string, string>) =>
    ServerProcess.start(settings).then(
      (started) => started.stop(),
      (error: Error) => error.message,
    );
  const port = String(server.port);
  expect(await refusal({ DATA_DIR: server.dataDir })).toMatch(
    /^foyer: DATA_DIR .* another Foyer server is using it$/,
  );
  expect(await refusal({ PORT: port })).toMatch(new RegExp(`^foyer: Port ${port} is in use.*$`));
  expect(await refusal({ VOICE_PORT: port })).toMatch(
    new RegExp(`^foyer: UDP port ${port}.* in use.*$`),
  );
  expect(await refusal({ PORT: 'many' })).toBe('foyer: PORT must be a number from 1 to 65535');
  expect((await call(server, 'GET /health')).status).toBe(200);
});
