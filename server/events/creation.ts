import type * as z from 'zod';
import type { eventInputSchema } from '~/protocol/event';
import { DAY, LIMITS } from '~/protocol/limits';
import { type Asker, lockEvent } from '~/server/core/access';
import { saveEvent } from '~/server/core/events';
import { newcomer, saveMember } from '~/server/core/members';
import { refusal } from '~/server/core/refusal';
import { lockUser } from '~/server/core/users';
import type { MailboxHasher } from '~/server/storage/mailbox';
import type { Database } from '~/server/storage/tables';

async function requireRoomForOneMore(transaction: Database, ownerId: string): Promise<void> {
  const { draftsPerUser, creationsPerUserAndDay } = LIMITS;
  const lastDraft = await transaction
    .selectFrom('listings')
    .select('eventId')
    .where('userId', '=', ownerId)
    .where('endsAt', 'is', null)
    .limit(1)
    .offset(draftsPerUser - 1)
    .executeTakeFirst();
  if (lastDraft) throw refusal('conflict', 'refusals.tooManyDrafts', { count: draftsPerUser });
  const lastOfToday = await transaction
    .selectFrom('events')
    .select('createdAt')
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', Date.now() - DAY)
    .limit(1)
    .offset(creationsPerUserAndDay - 1)
    .executeTakeFirst();
  if (lastOfToday)
    throw refusal('rate_limited', 'refusals.tooManyCreations', { count: creationsPerUserAndDay });
}

/** A repeat makes no second draft. It saves its values into the first, since the user may have typed on. */
export function createEvent(
  database: Database,
  mailboxIn: MailboxHasher,
  { eventId, userId }: Asker,
  { visibility, ...input }: z.output<typeof eventInputSchema>,
): Promise<void> {
  const fields = {
    ...input,
    startsAt: Date.parse(input.startsAt),
    endsAt: Date.parse(input.endsAt),
  };
  return database.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const earlier = await lockEvent(transaction, eventId);
    if (earlier?.publishedAt === null) await saveEvent(transaction, earlier, fields);
    if (earlier) return;
    await requireRoomForOneMore(transaction, userId);
    const event = await transaction
      .insertInto('events')
      .values({
        ...fields,
        id: eventId,
        ownerId: userId,
        seatsTaken: 0,
        doorsClosed: 0,
        roomMuted: 0,
        lastMessageSeq: 0,
        createdAt: Date.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const owner = newcomer({ eventId, userId, mailbox: mailboxIn(eventId, email) }, 'organizer');
    await saveMember(transaction, event, owner, { state: 'joined' });
  });
}
