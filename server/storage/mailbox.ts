import { createHmac } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { secretNamed } from './secrets';
import type { Database } from './tables';

/** Where an address's mail lands: the same for ana+1@ and ana+2@, and for both spellings of a domain. */
export function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.split('@');
  return `${name.replace(/(?!^)\+.*/, '')}@${domainToASCII(domain) || domain}`;
}

export type MailboxHasher = (eventId: string, email: string) => string;

/** Recognises a mailbox within one event, without keeping its address. The result is stored, so it must never change. */
export async function mailboxHasher(database: Database): Promise<MailboxHasher> {
  const secret = await secretNamed(database, 'mailboxes');
  return (eventId, email) =>
    createHmac('sha256', secret)
      .update(`${eventId} ${mailboxOf(email)}`)
      .digest('base64url');
}
