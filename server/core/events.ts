import { containDirection } from '~/protocol/bidi';
import { joinPath } from '~/protocol/join-code';
import type { EventSummary } from '~/protocol/socket';
import type { Database, EventRow, ListingRow } from '~/server/storage/tables';

export const findEvent = (database: Database, eventId: string): Promise<EventRow | undefined> =>
  database.selectFrom('events').selectAll().where('id', '=', eventId).executeTakeFirst();

/** What members are shown of an event, over REST and in the venue alike. */
export const summaryOf = (event: EventRow, publicUrl: string): EventSummary => ({
  title: containDirection(event.title),
  startsAt: new Date(event.startsAt).toISOString(),
  endsAt: new Date(event.endsAt).toISOString(),
  doorsClosed: event.doorsClosed === 1,
  joinCode: event.joinCode,
  joinUrl: event.joinCode === null ? null : publicUrl + joinPath(event.joinCode),
});

export const listedTimes = (event: EventRow): Pick<ListingRow, 'startsAt' | 'endsAt'> => ({
  startsAt: event.startsAt,
  endsAt: event.publishedAt === null ? null : (event.endedAt ?? event.endsAt),
});

/** The one place where an event changes, so that its members' lists follow. Needs the event's lock. */
export async function saveEvent(
  transaction: Database,
  event: EventRow,
  change: Partial<EventRow>,
): Promise<EventRow> {
  const saved = await transaction
    .updateTable('events')
    .set(change)
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const [before, after] = [listedTimes(event), listedTimes(saved)];
  if (before.startsAt !== after.startsAt || before.endsAt !== after.endsAt) {
    await transaction.updateTable('listings').set(after).where('eventId', '=', event.id).execute();
  }
  return saved;
}
