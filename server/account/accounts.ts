import { randomUUID } from 'node:crypto';
import { DEFAULT_AVATAR, type Avatar } from '~/protocol/avatar';
import type { Me, ProfileInput } from '~/protocol/profile';
import { foldForSearch } from '~/protocol/text';
import type { Database, EventRow, UserRow } from '~/server/storage/tables';

const UNNAMED = 'Guest';

export const shownName = (user: Pick<UserRow, 'displayName'>): string =>
  user.displayName ?? UNNAMED;

export const shownAvatar = (user: Pick<UserRow, 'avatar'>): Avatar =>
  user.avatar === null ? DEFAULT_AVATAR : (JSON.parse(user.avatar) as Avatar);

export const toMe = (user: UserRow): Me => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  title: user.title,
  company: user.company,
  avatar: user.avatar === null ? null : shownAvatar(user),
  createdAt: new Date(user.createdAt).toISOString(),
});

export const searchTextOf = (user: Pick<UserRow, 'displayName' | 'title' | 'company'>): string =>
  foldForSearch([shownName(user), user.title, user.company].join(' '));

export async function findOrCreateUser(database: Database, email: string): Promise<string> {
  const blank = { displayName: null, title: null, company: null };
  const { id } = await database
    .insertInto('users')
    .values({ id: randomUUID(), email, searchText: searchTextOf(blank), createdAt: Date.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const readUser = (database: Database, userId: string): Promise<UserRow> =>
  database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

const updateUser = (
  database: Database,
  userId: string,
  change: Partial<UserRow>,
): Promise<UserRow> =>
  database
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();

export function saveProfile(
  database: Database,
  userId: string,
  input: ProfileInput,
): Promise<UserRow> {
  const emptyAsNull = (text: string | null | undefined): string | null | undefined =>
    text === '' ? null : text;
  return database.transaction().execute(async (transaction) => {
    const user = await updateUser(transaction, userId, {
      displayName: input.displayName,
      title: emptyAsNull(input.title),
      company: emptyAsNull(input.company),
    });
    return updateUser(transaction, userId, { searchText: searchTextOf(user) });
  });
}

export const saveAvatar = (database: Database, userId: string, avatar: Avatar): Promise<UserRow> =>
  updateUser(database, userId, { avatar: JSON.stringify(avatar) });

/**
 * Frees the user's seats, deletes their drafts and ends their events, which it returns. The schema
 * then takes their sessions and memberships, and leaves their messages without a sender.
 */
export function deleteAccount(database: Database, userId: string): Promise<EventRow[]> {
  const now = Date.now();
  return database.transaction().execute(async (transaction) => {
    const seats = transaction
      .selectFrom('memberships')
      .select('eventId')
      .where('userId', '=', userId)
      .where('state', '=', 'joined');
    await transaction
      .updateTable('events')
      .set((event) => ({ seatsTaken: event('seatsTaken', '-', 1) }))
      .where('id', 'in', seats)
      .execute();
    await transaction
      .deleteFrom('events')
      .where('ownerId', '=', userId)
      .where('publishedAt', 'is', null)
      .execute();
    const ended = await transaction
      .updateTable('events')
      .set({ endedAt: now })
      .where('ownerId', '=', userId)
      .where('endedAt', 'is', null)
      .where('endsAt', '>', now)
      .returningAll()
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return ended;
  });
}
