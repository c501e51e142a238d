import type { EventView } from '~/protocol/event';
import { eventStatus } from '~/protocol/event-rules';
import type { Page, PageQuery } from '~/protocol/paging';
import type { Role } from '~/protocol/permissions';
import { type Asker, eventNotFound } from '~/server/core/access';
import { summaryOf } from '~/server/core/events';
import { shownName } from '~/server/core/users';
import type { Database, EventRow } from '~/server/storage/tables';
import { listEventIds } from './list';

const iso = (time: number): string => new Date(time).toISOString();

/** Events as one user is shown them. */
export class EventViews {
  constructor(
    private readonly database: Database,
    private readonly publicUrl: string,
  ) {}

  /** For an event that the user was found to be a member of. */
  async one({ eventId, userId }: Asker): Promise<EventView> {
    const [view] = await this.load([eventId], userId, Date.now());
    if (!view) throw eventNotFound();
    return view;
  }

  /** Live events, then upcoming ones and drafts, soonest first, then past ones, latest first. */
  async page(userId: string, query: PageQuery): Promise<Page<EventView>> {
    const now = Date.now();
    const { items: ids, nextCursor } = await listEventIds(this.database, userId, query, now);
    return { items: await this.load(ids, userId, now), nextCursor };
  }

  private async load(ids: string[], userId: string, now: number): Promise<EventView[]> {
    if (ids.length === 0) return [];
    const rows = await this.database
      .selectFrom('events')
      .innerJoin('memberships', 'memberships.eventId', 'events.id')
      .leftJoin('users', 'users.id', 'events.ownerId')
      .selectAll('events')
      .select(['role', 'displayName'])
      .where('eventId', 'in', ids)
      .where('userId', '=', userId)
      .execute();
    const byId = new Map(rows.map((row) => [row.id, row]));
    return ids.flatMap((id) => byId.get(id) ?? []).map((row) => this.toView(row, now));
  }

  private toView(
    row: EventRow & { role: Role; displayName: string | null },
    now: number,
  ): EventView {
    const { roomMuted, lastMessageSeq, createdAt, displayName, ...event } = row;
    return {
      ...event,
      organizerName: row.ownerId === null ? null : shownName(row),
      ...summaryOf(row, this.publicUrl),
      publishedAt: row.publishedAt === null ? null : iso(row.publishedAt),
      endedAt: row.endedAt === null ? null : iso(row.endedAt),
      visibility: 'code',
      status: eventStatus(row, now),
    };
  }
}
