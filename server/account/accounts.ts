import type { Avatar } from '~/protocol/avatar';
import type { Me, MePatch } from '~/protocol/profile';
import { lockEvent } from '~/server/core/access';
import { saveEvent } from '~/server/core/events';
import { forgetMailTo } from '~/server/core/mail/rows';
import { lockUser, notSignedIn, shownAvatar } from '~/server/core/users';
import type { Database, UserRow } from '~/server/storage/tables';

export const toMe = (user: UserRow): Me => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  title: user.title,
  company: user.company,
  avatar: user.avatar === null ? null : shownAvatar(user),
  createdAt: new Date(user.createdAt).toISOString(),
});

const emptyAsNull = (text: string | null | undefined): string | null | undefined =>
  text === '' ? null : text;

/** Writes only what is given, all of it or none. */
export function saveProfile(database: Database, userId: string, patch: MePatch): Promise<UserRow> {
  return database
    .updateTable('users')
    .set((user) => ({
      // Named always, since an update must set something.
      displayName: patch.displayName ?? user.ref('displayName'),
      title: emptyAsNull(patch.title),
      company: emptyAsNull(patch.company),
      avatar: patch.avatar && JSON.stringify(patch.avatar),
    }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(notSignedIn);
}

export const saveAvatar = (database: Database, userId: string, avatar: Avatar): Promise<UserRow> =>
  saveProfile(database, userId, { avatar });

/**
 * Frees the user's seats, deletes their drafts and ends their events, whose ids it returns. The schema
 * then takes their sign-ins, links and memberships, and leaves their messages without a sender.
 */
export function deleteAccount(database: Database, userId: string): Promise<string[]> {
  const now = Date.now();
  return database.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    await forgetMailTo(transaction, email);
    const seats = transaction
      .selectFrom('memberships')
      .select('eventId')
      .where('userId', '=', userId)
      .where('hasSeat', '=', 1);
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
    const running = await transaction
      .selectFrom('events')
      .select('id')
      .where('ownerId', '=', userId)
      .where('endedAt', 'is', null)
      .where('endsAt', '>', now)
      .execute();
    for (const { id } of running) {
      const event = await lockEvent(transaction, id);
      if (event?.endedAt === null) await saveEvent(transaction, event, { endedAt: now });
    }
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return running.map(({ id }) => id);
  });
}
