import type { EventView, Role } from '~/protocol/event';
import { eventStatus, type EventStatus } from '~/protocol/event-rules';
import { joinPath } from '~/protocol/join-code';
import type { Page, PageQuery } from '~/protocol/paging';
import { shownName } from '~/server/account/accounts';
import { sliceByOffset } from '~/server/storage/paging';
import type { Database, EventRow } from '~/server/storage/tables';

const LIST_ORDER: EventStatus[] = ['live', 'published', 'draft', 'ended'];

const iso = (time: number): string => new Date(time).toISOString();

/** Events as one user is shown them. */
export class EventViews {
  constructor(
    private readonly database: Database,
    private readonly publicUrl: string,
  ) {}

  /** For an event that the user was found to be a member of. */
  async one(eventId: string, userId: string): Promise<EventView> {
    const [view] = await this.load([eventId], userId, Date.now());
    if (!view) throw new Error(`Event ${eventId} vanished while it was read`);
    return view;
  }

  /** Live events, then upcoming ones and drafts, soonest first, then past ones, latest first. */
  async page(userId: string, { cursor, limit }: PageQuery): Promise<Page<EventView>> {
    const now = Date.now();
    const schedules = await this.database
      .selectFrom('memberships')
      .innerJoin('events', 'events.id', 'memberships.eventId')
      .select(['id', 'startsAt', 'endsAt', 'publishedAt', 'endedAt'])
      .where('userId', '=', userId)
      .where('state', 'in', ['invited', 'joined'])
      .orderBy('id')
      .execute();
    // Ordered here and not in SQL, so that the status rule is written once.
    const ordered = schedules
      .map((event) => {
        const status = eventStatus(event, now);
        return {
          id: event.id,
          group: LIST_ORDER.indexOf(status),
          time: status === 'ended' ? -event.startsAt : event.startsAt,
        };
      })
      .sort((a, b) => a.group - b.group || a.time - b.time);
    const { items: ids, nextCursor } = sliceByOffset(
      ordered.map(({ id }) => id),
      { cursor, limit },
    );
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
      .where('events.id', 'in', ids)
      .where('userId', '=', userId)
      .execute();
    return rows
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
      .map((row) => this.toView(row, now));
  }

  private toView(
    row: EventRow & { role: Role; displayName: string | null },
    now: number,
  ): EventView {
    const { roomMuted, lastMessageSeq, createdAt, displayName, ...event } = row;
    return {
      ...event,
      organizerName: row.ownerId === null ? null : shownName(row),
      startsAt: iso(row.startsAt),
      endsAt: iso(row.endsAt),
      publishedAt: row.publishedAt === null ? null : iso(row.publishedAt),
      endedAt: row.endedAt === null ? null : iso(row.endedAt),
      visibility: 'code',
      status: eventStatus(row, now),
      joinUrl: row.joinCode === null ? null : this.publicUrl + joinPath(row.joinCode),
    };
  }
}
