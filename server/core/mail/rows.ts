import { randomUUID } from 'node:crypto';
import { HOUR } from '~/protocol/limits';
import type { MailFault, MailStatus } from '~/protocol/mail';
import { asciiAddress } from '~/server/storage/address';
import type { Database } from '~/server/storage/tables';

/** How long after its deadline a row still says what became of its mail. */
const STATUS_KEPT_MS = HOUR;

export interface MailRow extends MailStatus {
  id: string;
  kind: string;
  /** The lowest leaves first. */
  priority: number;
  /** These three may hold an address, so they are null once the mail is sent or given up. */
  recipient: string | null;
  data: string | null;
  mergeKey: string | null;
  attempts: number;
  dueAt: number;
  /** When it is given up. */
  expiresAt: number;
}

export type QueuedMail = MailRow & { recipient: string; data: string };

declare module '~/server/storage/tables' {
  interface Tables {
    mail: MailRow;
  }
}

type NewMail = Pick<
  QueuedMail,
  'kind' | 'priority' | 'recipient' | 'data' | 'mergeKey' | 'expiresAt'
>;

/** `isNew` is false if a mail with its `mergeKey` was queued already. */
export async function addMail(
  database: Database,
  mail: NewMail,
): Promise<{ id: string; isNew: boolean }> {
  const newId = randomUUID();
  const recipient = asciiAddress(mail.recipient);
  const { id } = await database
    .insertInto('mail')
    .values({ ...mail, id: newId, recipient, state: 'queued', attempts: 0, dueAt: Date.now() })
    .onConflict((conflict) => conflict.column('mergeKey').doUpdateSet({ recipient }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isNew: id === newId };
}

/** The id of the queued mail with this key. If it was waiting for a retry, it is due now. */
export async function hurryMail(database: Database, mergeKey: string): Promise<string | undefined> {
  const now = Date.now();
  const mail = await database
    .selectFrom('mail')
    .select(['id', 'dueAt'])
    .where('mergeKey', '=', mergeKey)
    .executeTakeFirst();
  if (mail && mail.dueAt > now)
    await database.updateTable('mail').set({ dueAt: now }).where('id', '=', mail.id).execute();
  return mail?.id;
}

export const dueMail = (database: Database, limit: number): Promise<QueuedMail[]> =>
  database
    .selectFrom('mail')
    .selectAll()
    .where('state', '=', 'queued')
    .where('dueAt', '<=', Date.now())
    .orderBy('priority')
    .orderBy('dueAt')
    .limit(limit)
    .$castTo<QueuedMail>()
    .execute();

export async function postponeMail(
  database: Database,
  id: string,
  change: { fault: MailFault; attempts: number; dueAt: number },
): Promise<void> {
  await database.updateTable('mail').set(change).where('id', '=', id).execute();
}

export async function finishMail(
  database: Database,
  id: string,
  status: MailStatus,
): Promise<void> {
  await database
    .updateTable('mail')
    .set({ ...status, recipient: null, data: null, mergeKey: null })
    .where('id', '=', id)
    .execute();
}

export const readMail = (database: Database, id: string): Promise<MailRow | undefined> =>
  database.selectFrom('mail').selectAll().where('id', '=', id).executeTakeFirst();

export const overdueMail = (database: Database): Promise<QueuedMail[]> =>
  database
    .selectFrom('mail')
    .selectAll()
    .where('state', '=', 'queued')
    .where('expiresAt', '<', Date.now())
    .$castTo<QueuedMail>()
    .execute();

export async function forgetOldMail(database: Database): Promise<void> {
  await database
    .deleteFrom('mail')
    .where('expiresAt', '<', Date.now() - STATUS_KEPT_MS)
    .execute();
}

export async function forgetMailTo(database: Database, email: string): Promise<void> {
  await database.deleteFrom('mail').where('recipient', '=', asciiAddress(email)).execute();
}
