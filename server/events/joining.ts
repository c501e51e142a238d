import { can } from '~/protocol/permissions';
import {
  type Access,
  type Asker,
  lockEvent,
  removedByHost,
  requireNotEnded,
  withEventLocked,
} from '~/server/core/access';
import { findMembership, newcomer, saveMember, seatMember } from '~/server/core/members';
import { type Refusal, refusal } from '~/server/core/refusal';
import { findSanction, membersAt } from '~/server/core/sanctions';
import { lockUser } from '~/server/core/users';
import type { MailboxHasher } from '~/server/storage/mailbox';
import type { Database, EventRow, MembershipRow } from '~/server/storage/tables';

const codeNotFound = (): Refusal => refusal('not_found', 'refusals.codeNotFound');

/** For someone who is not a member now. The result is `removed` if their mailbox was. */
async function admit(
  transaction: Database,
  event: EventRow,
  member: MembershipRow,
): Promise<MembershipRow> {
  if (can(member, 'event.staff')) return seatMember(transaction, event, member);
  const sanction = await findSanction(transaction, member);
  if (sanction?.removed) {
    // The host needs one row to readmit, also when the account that they removed is gone.
    const others = await membersAt(transaction, member);
    if (others.some(({ state }) => state === 'removed')) throw removedByHost();
    return saveMember(transaction, event, member, { state: 'removed' });
  }
  if (event.doorsClosed) throw refusal('doors_closed', 'refusals.doorsClosed');
  return seatMember(transaction, event, {
    ...member,
    ...(sanction?.muted && { speech: 'muted' }),
    ...(sanction?.silenced && { silenced: 1 }),
  });
}

/** Returns the membership as it is stored now, which may be a removed one. */
export function joinByCode(
  database: Database,
  mailboxIn: MailboxHasher,
  code: string,
  userId: string,
): Promise<MembershipRow> {
  return database.transaction().execute(async (transaction) => {
    const { id: eventId } = await transaction
      .selectFrom('events')
      .select('id')
      .where('joinCode', '=', code)
      .executeTakeFirstOrThrow(codeNotFound);
    const { email } = await lockUser(transaction, userId);
    const event = await lockEvent(transaction, eventId);
    if (event?.joinCode !== code) throw codeNotFound();
    requireNotEnded(event);
    const member =
      (await findMembership(transaction, eventId, userId)) ??
      newcomer({ eventId, userId, mailbox: mailboxIn(eventId, email) }, 'attendee');
    if (member.state === 'removed' || member.hasSeat) return member;
    return (member.state === 'joined' ? seatMember : admit)(transaction, event, member);
  });
}

/** Staff have no seat until they first come in. */
export async function seatOnEntry(database: Database, { event, member }: Access): Promise<void> {
  if (member.hasSeat || event.seatsTaken >= event.capacity) return;
  await withEventLocked(database, member, 'event.attend', (transaction, locked) =>
    seatMember(transaction, locked.event, locked.member),
  );
}

export function leaveEvent(database: Database, asker: Asker): Promise<MembershipRow> {
  return withEventLocked(database, asker, 'event.attend', (transaction, { event, member }) => {
    if (!can(member, 'event.leave')) throw refusal('conflict', 'refusals.ownerStays');
    return saveMember(transaction, event, member, { state: 'left' });
  });
}
