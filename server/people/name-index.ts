import { shownName } from '~/server/core/users';
import type { Database } from '~/server/storage/tables';
import { foldedWords } from './fold';

/** Past this many changes, the index catches up at once, so that no reader waits for many. */
const MAX_STALE = 200;

export interface Entry {
  userId: string;
  /** Name, title and company, folded. */
  text: string;
  removed: boolean;
}

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
const byName = (a: Entry, b: Entry): number =>
  compare(a.text, b.text) || compare(a.userId, b.userId);

/** One event's members in order of name. It is read once, and after that only where it has changed. */
export class NameIndex {
  private entries: Promise<Entry[]> = Promise.resolve([]);
  private readonly members = new Set<string>();
  private stale: Set<string> | 'all' = 'all';
  private readingAll = false;

  constructor(
    private readonly database: Database,
    private readonly eventId: string,
  ) {}

  memberChanged(userId: string): void {
    this.members.add(userId);
    if (this.stale !== 'all' && this.stale.add(userId).size === MAX_STALE) this.catchUp();
  }

  userChanged(userId: string): void {
    if (this.readingAll || this.members.has(userId)) this.memberChanged(userId);
  }

  /** If it fails, the next read starts over. */
  catchUp(): void {
    this.read().catch(() => undefined);
  }

  /** One read at a time, so that an older one cannot finish last. */
  read(): Promise<Entry[]> {
    this.entries = this.entries.then(
      (entries) => this.refresh(entries),
      () => {
        this.stale = 'all';
        return this.refresh([]);
      },
    );
    return this.entries;
  }

  private async refresh(entries: Entry[]): Promise<Entry[]> {
    const { stale } = this;
    if (stale !== 'all' && stale.size === 0) return entries;
    this.stale = new Set();
    this.readingAll = stale === 'all';
    const rows = await this.database
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'displayName', 'title', 'company', 'state'])
      .where('eventId', '=', this.eventId)
      .where('state', 'in', ['joined', 'removed'])
      .$if(stale !== 'all', (query) => query.where('userId', 'in', [...stale]))
      .execute();
    this.readingAll = false;
    const kept = stale === 'all' ? [] : entries.filter(({ userId }) => !stale.has(userId));
    for (const { userId, state, ...user } of rows) {
      const text = foldedWords([shownName(user), user.title, user.company].join(' ')).join(' ');
      kept.push({ userId, text, removed: state === 'removed' });
      this.members.add(userId);
    }
    return kept.sort(byName);
  }
}
