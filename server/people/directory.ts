import { sql } from 'kysely';
import { isMutedByHost } from '~/protocol/audibility';
import type { Page } from '~/protocol/paging';
import type { PeopleQuery, Person } from '~/protocol/people';
import { foldForSearch } from '~/protocol/text';
import { shownAvatar, shownName } from '~/server/account/accounts';
import type { Access } from '~/server/events/access';
import type { LiveEvents } from '~/server/realtime/live-events';
import { Refusal } from '~/server/refusal';
import { sliceByOffset } from '~/server/storage/paging';
import type { Database, MembershipRow } from '~/server/storage/tables';

export const personNotFound = (): Refusal =>
  new Refusal('not_found', 'That person is not in this event');

const statesShownTo = ({ role }: MembershipRow): MembershipRow['state'][] =>
  role === 'organizer' ? ['invited', 'joined', 'removed'] : ['invited', 'joined'];

/** An event's members, as another member sees them. */
export class Directory {
  constructor(
    private readonly database: Database,
    private readonly liveEvents: LiveEvents,
  ) {}

  async page(access: Access, query: PeopleQuery): Promise<Page<Person>> {
    const { event, member } = access;
    let matching = this.database
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select('userId')
      .where('eventId', '=', event.id)
      .where('state', 'in', statesShownTo(member))
      .orderBy('searchText')
      .orderBy('userId');
    for (const word of new Set(foldForSearch(query.search).split(' '))) {
      const pattern = `%${word.replace(/[%_!]/g, '!$&')}%`;
      if (word)
        matching = matching.where(
          sql<boolean>`${sql.ref('searchText')} like ${pattern} escape '!'`,
        );
    }
    const present: string[] = [];
    const absent: string[] = [];
    for (const { userId } of await matching.execute()) {
      (this.liveEvents.attendee(userId, event.id) ? present : absent).push(userId);
    }
    const { items: ids, nextCursor } = sliceByOffset(present.concat(absent), query);
    return { items: await this.load(access, ids), nextCursor };
  }

  async one(access: Access, userId: string): Promise<Person> {
    const [person] = await this.load(access, [userId]);
    if (!person) throw personNotFound();
    return person;
  }

  private async load({ event, member }: Access, ids: string[]): Promise<Person[]> {
    if (ids.length === 0) return [];
    const rows = await this.database
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select([
        'id',
        'displayName',
        'title',
        'company',
        'avatar',
        'role',
        'state',
        'presenter',
        'speech',
      ])
      .where('eventId', '=', event.id)
      .where('userId', 'in', ids)
      .where('state', 'in', statesShownTo(member))
      .execute();
    return rows
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
      .map((row) => {
        const attendee = this.liveEvents.attendee(row.id, event.id);
        return {
          id: row.id,
          displayName: shownName(row),
          title: row.title,
          company: row.company,
          avatar: shownAvatar(row),
          role: row.role,
          removed: row.state === 'removed',
          presenter: row.presenter === 1,
          muted: isMutedByHost(row, event.roomMuted === 1, attendee?.holdsStage ?? false),
          zoneId: attendee?.room.zone.id ?? null,
        };
      });
  }
}
