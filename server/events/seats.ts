import { Refusal } from '~/server/refusal';
import type { Database, MembershipRow } from '~/server/storage/tables';
import {
  findMembership,
  removedByHost,
  requireMember,
  requireNotEnded,
  withEventLocked,
} from './access';

/** The one place where a member's state changes, so that the count of seats follows. Needs the event's lock. */
export async function setMemberState(
  transaction: Database,
  member: MembershipRow,
  state: MembershipRow['state'],
): Promise<MembershipRow> {
  const seats = Number(state === 'joined') - Number(member.state === 'joined');
  const needsFreeSeat = seats > 0 && member.role !== 'organizer';
  await transaction
    .updateTable('events')
    .set((event) => ({ seatsTaken: event('seatsTaken', '+', seats) }))
    .where('id', '=', member.eventId)
    .$if(needsFreeSeat, (update) => update.whereRef('seatsTaken', '<', 'capacity'))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('event_full', 'Event full'));
  return transaction
    .insertInto('memberships')
    .values({ ...member, state })
    .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet({ state }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives the user a seat, unless they have one. */
export function takeSeat(database: Database, eventId: string, userId: string): Promise<void> {
  return withEventLocked(database, eventId, async (transaction) => {
    const newcomer: MembershipRow = {
      eventId,
      userId,
      role: 'attendee',
      state: 'left',
      presenter: 0,
      speech: 'default',
    };
    const member = (await findMembership(transaction, eventId, userId)) ?? newcomer;
    if (member.state === 'removed') throw removedByHost();
    if (member.state !== 'joined') await setMemberState(transaction, member, 'joined');
  });
}

/** Returns the event's id. */
export async function joinByCode(
  database: Database,
  code: string,
  userId: string,
): Promise<string> {
  const event = await database
    .selectFrom('events')
    .selectAll()
    .where('joinCode', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'Code not found'));
  requireNotEnded(event);
  await takeSeat(database, event.id, userId);
  return event.id;
}

export function leaveEvent(
  database: Database,
  eventId: string,
  userId: string,
): Promise<MembershipRow> {
  return withEventLocked(database, eventId, async (transaction) => {
    const { member } = await requireMember(transaction, eventId, userId);
    if (member.role === 'organizer')
      throw new Refusal('conflict', 'An organizer cannot leave their event, only end it');
    return setMemberState(transaction, member, 'left');
  });
}
