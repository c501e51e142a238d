import { type Avatar, DEFAULT_AVATAR } from '~/protocol/avatar';
import { containDirection } from '~/protocol/bidi';
import { isBlank } from '~/protocol/text';
import type { Database, UserRow } from '~/server/storage/tables';
import { type Refusal, refusal } from './refusal';

/** Stands in for a name, which is the same in every language. */
const UNNAMED = 'Guest';

export const notSignedIn = (): Refusal => refusal('unauthorized', 'refusals.signIn');

/** 0.1.0 stored names that show as nothing, or turn the text around them. */
export const shownName = ({ displayName }: Pick<UserRow, 'displayName'>): string =>
  displayName === null || isBlank(displayName) ? UNNAMED : containDirection(displayName);

export const shownAvatar = (user: Pick<UserRow, 'avatar'>): Avatar =>
  user.avatar === null ? DEFAULT_AVATAR : (JSON.parse(user.avatar) as Avatar);

export const findUser = (database: Database, userId: string): Promise<UserRow | undefined> =>
  database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();

/** For a caller, whose account may have been deleted since their token was checked. */
export async function readUser(database: Database, userId: string): Promise<UserRow> {
  const user = await findUser(database, userId);
  if (!user) throw notSignedIn();
  return user;
}

/** Holds off the user's other locked changes until the transaction ends. Take it before an event's lock. */
export const lockUser = (transaction: Database, userId: string): Promise<UserRow> =>
  transaction
    .updateTable('users')
    .set((user) => ({ createdAt: user.ref('createdAt') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(notSignedIn);
