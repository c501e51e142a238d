import { eventStatus } from '~/protocol/event-rules';
import { can, type Member, type Permission } from '~/protocol/permissions';
import type { Database, EventRow, MembershipRow } from '~/server/storage/tables';
import { findEvent } from './events';
import { findMembership } from './members';
import { type Refusal, refusal } from './refusal';

/** Who asks, about which event. */
export interface Asker {
  eventId: string;
  userId: string;
}

export interface Access {
  event: EventRow;
  member: MembershipRow;
}

export const askerOf = (request: {
  caller: { userId: string };
  params: { id: string };
}): Asker => ({
  eventId: request.params.id,
  userId: request.caller.userId,
});

export const eventNotFound = (): Refusal => refusal('not_found', 'refusals.eventNotFound');
export const eventEnded = (): Refusal => refusal('event_ended', 'refusals.eventEnded');
export const removedByHost = (): Refusal => refusal('removed', 'refusals.removed');

export function requirePermission(member: Member, permission: Permission): void {
  if (can(member, permission)) return;
  const isHostsWord = can({ role: member.role }, permission);
  throw refusal('forbidden', isHostsWord ? 'refusals.withheld' : 'refusals.forbidden');
}

/** The one gate to an event, for REST and the socket. To a stranger, the event does not exist. */
export async function requireAccess(
  database: Database,
  { eventId, userId }: Asker,
  permission: Permission,
): Promise<Access> {
  const member = await findMembership(database, eventId, userId);
  if (member?.state === 'removed') throw removedByHost();
  const event = member?.state === 'joined' && (await findEvent(database, eventId));
  if (!event) throw eventNotFound();
  requirePermission(member, permission);
  return { event, member };
}

export function requireNotEnded(event: EventRow): void {
  if (eventStatus(event, Date.now()) === 'ended') throw eventEnded();
}

/** Holds off other changes to the event and its members until the transaction ends. */
export const lockEvent = (transaction: Database, eventId: string): Promise<EventRow | undefined> =>
  // An update that changes nothing is the one row lock that SQLite and PostgreSQL share.
  transaction
    .updateTable('events')
    .set((event) => ({ capacity: event.ref('capacity') }))
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirst();

type Change<Result> = (transaction: Database, access: Access) => Promise<Result>;

/** Runs a change that needs a permission, while no other writer can change the event. */
export function withEventLocked<Result>(
  database: Database,
  asker: Asker,
  permission: Permission,
  change: Change<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockEvent(transaction, asker.eventId);
    return change(transaction, await requireAccess(transaction, asker, permission));
  });
}

/** The same, but only until the event ends. */
export function beforeTheEnd<Result>(
  database: Database,
  asker: Asker,
  permission: Permission,
  change: Change<Result>,
): Promise<Result> {
  return withEventLocked(database, asker, permission, (transaction, access) => {
    requireNotEnded(access.event);
    return change(transaction, access);
  });
}
