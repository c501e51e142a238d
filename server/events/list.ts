import { type SelectQueryBuilder, sql } from 'kysely';
import { LIMITS } from '~/protocol/limits';
import { cursorOf, type Page, type PageQuery, pageQuerySchema } from '~/protocol/paging';
import type { Database, ListingRow, Tables } from '~/server/storage/tables';

type Listings = SelectQueryBuilder<Tables, 'listings', ListingRow>;

interface Shelf {
  select: (listings: Listings, now: number) => Listings;
  order: ('endsAt' | 'startsAt' | 'eventId')[];
  direction: 'asc' | 'desc';
}

/** Live and upcoming events, drafts, past events. Each is one run of an index, so no page sorts. */
const SHELVES: Shelf[] = [
  {
    select: (listings, now) =>
      listings
        // The sum keeps the planner on the index that has this order.
        .where(sql<number>`"endsAt" + 0`, '>', now)
        .where('endsAt', 'is not', null)
        .where('startsAt', '>=', now - LIMITS.eventDurationMs),
    order: ['startsAt', 'eventId'],
    direction: 'asc',
  },
  {
    select: (listings) => listings.where('endsAt', 'is', null),
    order: ['startsAt', 'eventId'],
    direction: 'asc',
  },
  {
    select: (listings, now) => listings.where('endsAt', '<=', now),
    order: ['endsAt', 'startsAt', 'eventId'],
    direction: 'desc',
  },
];

/** A cursor is the shelf's number, then the last row's end, start and id. */
export const listQuerySchema = pageQuerySchema.extend({
  cursor: cursorOf(/^[0-2](_-?\d{1,15}){2}_[\da-f-]{36}$/),
});

function after(listings: Listings, { order, direction }: Shelf, cursor: string): Listings {
  const [, endsAt, startsAt, eventId] = cursor.split('_');
  const last = { endsAt: Number(endsAt), startsAt: Number(startsAt), eventId };
  const columns = sql.join(order.map((column) => sql.ref(column)));
  const values = sql.join(order.map((column) => last[column]));
  return listings.where(sql`(${columns})`, direction === 'asc' ? '>' : '<', sql`(${values})`);
}

/** The ids of one page of a user's events. */
export async function listEventIds(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
  now: number,
): Promise<Page<string>> {
  const first = Number(cursor?.[0] ?? 0);
  const found: (ListingRow & { shelf: number })[] = [];
  for (const [number, shelf] of SHELVES.entries()) {
    if (number < first || found.length > limit) continue;
    let query: Listings = database.selectFrom('listings').selectAll().where('userId', '=', userId);
    // Of two bounds on one column SQLite seeks by the first, and the cursor's is the tighter.
    if (cursor && number === first) query = after(query, shelf, cursor);
    query = shelf.select(query, now);
    for (const column of shelf.order) query = query.orderBy(column, shelf.direction);
    const rows = await query.limit(limit + 1 - found.length).execute();
    found.push(...rows.map((row) => ({ ...row, shelf: number })));
  }
  const last = found.length > limit && found[limit - 1];
  return {
    items: found.slice(0, limit).map(({ eventId }) => eventId),
    nextCursor: last ? [last.shelf, last.endsAt ?? 0, last.startsAt, last.eventId].join('_') : null,
  };
}
