import type { Database, MembershipRow, SanctionRow } from '~/server/storage/tables';

type Mailbox = Pick<SanctionRow, 'eventId' | 'mailbox'>;

export const findSanction = (
  database: Database,
  { eventId, mailbox }: Mailbox,
): Promise<SanctionRow | undefined> =>
  database
    .selectFrom('sanctions')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('mailbox', '=', mailbox)
    .executeTakeFirst();

/** Holds the host's word against the mailbox, so that a new account does not undo it. */
export async function saveSanction(
  transaction: Database,
  { eventId, mailbox }: Mailbox,
  change: Partial<SanctionRow>,
): Promise<void> {
  await transaction
    .insertInto('sanctions')
    .values({ eventId, mailbox, removed: 0, muted: 0, silenced: 0, ...change })
    .onConflict((conflict) => conflict.columns(['eventId', 'mailbox']).doUpdateSet(change))
    .execute();
}

/** Every account of one mailbox that is or was in the event. */
export const membersAt = (
  database: Database,
  { eventId, mailbox }: Mailbox,
): Promise<MembershipRow[]> =>
  database
    .selectFrom('memberships')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('mailbox', '=', mailbox)
    .execute();
