import { can, type Role } from '~/protocol/permissions';
import { type Database, type EventRow, flag, type MembershipRow } from '~/server/storage/tables';
import { listedTimes } from './events';
import { refusal } from './refusal';

export const findMembership = (
  database: Database,
  eventId: string,
  userId: string,
): Promise<MembershipRow | undefined> =>
  database
    .selectFrom('memberships')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .executeTakeFirst();

/** Someone who is not stored yet. Pass it to `saveMember`. */
export const newcomer = (
  who: Pick<MembershipRow, 'eventId' | 'userId' | 'mailbox'>,
  role: Role,
): MembershipRow => ({
  ...who,
  role,
  state: 'left',
  hasSeat: 0,
  presenter: 0,
  speech: 'default',
  silenced: 0,
});

/** The one place where a member changes, so that the count of seats and their list follow. Needs the event's lock. */
export async function saveMember(
  transaction: Database,
  event: EventRow,
  before: MembershipRow,
  change: Partial<MembershipRow>,
): Promise<MembershipRow> {
  const member = { ...before, ...change };
  const { eventId, userId } = member;
  if (member.state !== 'joined') member.hasSeat = 0;
  if (member.hasSeat !== before.hasSeat) {
    await transaction
      .updateTable('events')
      .set((row) => ({ seatsTaken: row('seatsTaken', '+', member.hasSeat - before.hasSeat) }))
      .where('id', '=', eventId)
      .execute();
  }
  await transaction
    .insertInto('memberships')
    .values(member)
    .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet(member))
    .execute();
  if (member.state === 'joined' && before.state !== 'joined') {
    const listing = { eventId, userId, ...listedTimes(event) };
    await transaction.insertInto('listings').values(listing).execute();
  } else if (member.state !== 'joined' && before.state === 'joined') {
    await transaction
      .deleteFrom('listings')
      .where('eventId', '=', eventId)
      .where('userId', '=', userId)
      .execute();
  }
  return member;
}

/** Lets someone in, with a seat. Staff take one only if one is free, and come in either way. */
export function seatMember(
  transaction: Database,
  event: EventRow,
  member: MembershipRow,
): Promise<MembershipRow> {
  const hasSeat = flag(member.hasSeat === 1 || event.seatsTaken < event.capacity);
  if (!hasSeat && !can(member, 'event.staff')) throw refusal('event_full', 'refusals.eventFull');
  return saveMember(transaction, event, member, { state: 'joined', hasSeat });
}
