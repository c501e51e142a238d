import { eventStatus } from '~/protocol/event-rules';
import { Refusal } from '~/server/refusal';
import type { Database, EventRow, MembershipRow } from '~/server/storage/tables';

export interface Access {
  event: EventRow;
  member: MembershipRow;
}

export const eventEnded = (): Refusal => new Refusal('event_ended', 'This event has ended');
export const removedByHost = (): Refusal =>
  new Refusal('removed', 'The host removed you from this event');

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

/** The one gate to an event, for REST and the socket. To a stranger, the event does not exist. */
export async function requireMember(
  database: Database,
  eventId: string,
  userId: string,
): Promise<Access> {
  const member = await findMembership(database, eventId, userId);
  if (!member || member.state === 'left') throw new Refusal('not_found', 'Event not found');
  if (member.state === 'removed') throw removedByHost();
  const event = await database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
  return { event, member };
}

export async function requireOrganizer(
  database: Database,
  eventId: string,
  userId: string,
): Promise<EventRow> {
  const { event, member } = await requireMember(database, eventId, userId);
  if (member.role !== 'organizer') throw new Refusal('forbidden', 'Only the organizer can do that');
  return event;
}

export function requireNotEnded(event: EventRow): void {
  if (eventStatus(event, Date.now()) === 'ended') throw eventEnded();
}

/** Runs a change to an event or its members while no other writer can make one. */
export function withEventLocked<Result>(
  database: Database,
  eventId: string,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // An update that changes nothing is the one row lock that SQLite and PostgreSQL share.
    await transaction
      .updateTable('events')
      .set((event) => ({ capacity: event.ref('capacity') }))
      .where('id', '=', eventId)
      .execute();
    return change(transaction);
  });
}

/** A locked change that only the organizer may make, and only until the event ends. */
export function asOrganizer<Result>(
  database: Database,
  eventId: string,
  userId: string,
  change: (transaction: Database, event: EventRow) => Promise<Result>,
): Promise<Result> {
  return withEventLocked(database, eventId, async (transaction) => {
    const event = await requireOrganizer(transaction, eventId, userId);
    requireNotEnded(event);
    return change(transaction, event);
  });
}
