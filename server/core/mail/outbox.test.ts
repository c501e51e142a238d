import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '~/protocol/limits';
import { readSettings } from '~/server/settings';
import { useServer } from '~/testing/in-process';
import { MailServer } from '~/testing/mail-server';
import { newEmail } from '~/testing/people';
import { until } from '~/testing/visitor';
import { type MailKind, Outbox } from './outbox';
import { CONNECTIONS, openSmtp } from './smtp';

const server = useServer();

test('urgent mail goes ahead of bulk mail that was queued before it, and each leaves once', async () => {
  const mail = await MailServer.start();
  const composed: string[] = [];
  const kind = (name: string, priority: number): MailKind<null> => ({
    name,
    priority,
    giveUpAfterMs: HOUR,
    compose: async () => {
      composed.push(name);
      return { subject: name, text: name };
    },
    onFailed: () => Promise.resolve(),
  });
  const [urgent, bulk] = [kind('urgent', 0), kind('bulk', 1)];
  const smtp = openSmtp(readSettings(mail.settings), pino());
  const outbox = new Outbox(server.database, smtp, [urgent, bulk], pino());
  onTestFinished(() => outbox.close().then(() => mail.stop()));

  let release = (): void => undefined;
  const held = new Promise<void>((resolve) => (release = resolve));
  mail.beforeTaking = () => held;
  for (let count = 0; count < 50; count++) await outbox.add(bulk, newEmail(), null, null);
  await until(() => composed.length === CONNECTIONS);
  await outbox.add(urgent, newEmail(), null, null);
  release();
  await until(() => mail.messages.length === 51);
  expect(composed.indexOf('urgent')).toBe(CONNECTIONS);
  expect(new Set(mail.messages.flatMap(({ to }) => to)).size).toBe(51);
});
