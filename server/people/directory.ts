import { LRUCache } from 'lru-cache';
import { isMutedByHost } from '~/protocol/audibility';
import { HOUR } from '~/protocol/limits';
import type { Page } from '~/protocol/paging';
import type { PeopleQuery, Person } from '~/protocol/people';
import { can } from '~/protocol/permissions';
import type { Access } from '~/server/core/access';
import { MEMBER_CHANGED, USER_CHANGED } from '~/server/core/changes';
import type { Services } from '~/server/core/feature';
import { type Refusal, refusal } from '~/server/core/refusal';
import { shownAvatar, shownName } from '~/server/core/users';
import { foldedWords } from './fold';
import { type Entry, NameIndex } from './name-index';

export const personNotFound = (): Refusal => refusal('not_found', 'refusals.personNotFound');

function hasAll(text: string, words: string[]): boolean {
  for (const word of words) if (!text.includes(word)) return false;
  return true;
}

/** The first `count` who match: those present, then the others. */
function firstMatches(
  entries: Entry[],
  present: ReadonlyMap<string, unknown>,
  matches: (entry: Entry) => boolean,
  count: number,
): string[] {
  const here: string[] = [];
  const away: string[] = [];
  let unseen = present.size;
  for (const entry of entries) {
    if (unseen > 0 && present.has(entry.userId)) {
      unseen--;
      if (matches(entry)) here.push(entry.userId);
    } else if (away.length < count && matches(entry)) away.push(entry.userId);
    if (here.length >= count || (unseen === 0 && away.length >= count)) break;
  }
  return here.concat(away).slice(0, count);
}

/** An event's members, as another member sees them. */
export class Directory {
  private readonly indexes: LRUCache<string, NameIndex>;

  constructor(private readonly services: Services) {
    const { database, bus } = services;
    this.indexes = new LRUCache({
      max: 200,
      ttl: HOUR,
      ttlAutopurge: true,
      updateAgeOnGet: true,
      memoMethod: (eventId) => new NameIndex(database, eventId),
    });
    bus.subscribe(MEMBER_CHANGED, ({ eventId, userId }) =>
      this.indexes.peek(eventId)?.memberChanged(userId),
    );
    bus.subscribe(USER_CHANGED, ({ userId }) =>
      this.indexes.forEach((index) => index.userChanged(userId)),
    );
  }

  /** Reads an event's names ahead of the first request for them. */
  prepare(eventId: string): void {
    if (!this.indexes.has(eventId)) this.indexes.memo(eventId).catchUp();
  }

  async page(access: Access, { search, cursor, limit }: PeopleQuery): Promise<Page<Person>> {
    const words = [...new Set(foldedWords(search))];
    const seesRemoved = can(access.member, 'people.moderate');
    const start = Number(cursor ?? 0);
    const end = start + limit;
    const ids = firstMatches(
      await this.indexes.memo(access.event.id).read(),
      await this.services.presence.in(access.event.id),
      ({ text, removed }) => (seesRemoved || !removed) && hasAll(text, words),
      end + 1,
    );
    const items = await this.load(access, ids.slice(start, end));
    return { items, nextCursor: ids.length > end ? String(end) : null };
  }

  async one(access: Access, userId: string): Promise<Person> {
    const [person] = await this.load(access, [userId]);
    if (!person) throw personNotFound();
    return person;
  }

  private async load({ event, member }: Access, ids: string[]): Promise<Person[]> {
    if (ids.length === 0) return [];
    const moderates = can(member, 'people.moderate');
    const rows = await this.services.database
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'displayName', 'title', 'company', 'avatar'])
      .select(['role', 'state', 'presenter', 'speech', 'silenced'])
      .where('eventId', '=', event.id)
      .where('userId', 'in', ids)
      .where('state', 'in', moderates ? ['joined', 'removed'] : ['joined'])
      .execute();
    const present = await this.services.presence.in(event.id);
    const byId = new Map(rows.map((row) => [row.id, row]));
    return ids
      .flatMap((id) => byId.get(id) ?? [])
      .map((row) => ({
        id: row.id,
        displayName: shownName(row),
        title: row.title,
        company: row.company,
        avatar: shownAvatar(row),
        role: row.role,
        removed: row.state === 'removed',
        presenter: can(row, 'stage.present'),
        muted: isMutedByHost(row, event.roomMuted === 1, present.get(row.id)?.holdsStage ?? false),
        ...(moderates && { speech: row.speech, silenced: row.silenced === 1 }),
        zoneId: present.get(row.id)?.zoneId ?? null,
      }));
  }
}
