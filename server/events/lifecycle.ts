import { randomInt, randomUUID } from 'node:crypto';
import type * as z from 'zod';
import type { eventInputSchema, EventPatch } from '~/protocol/event';
import { endTimeProblem, eventStatus } from '~/protocol/event-rules';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '~/protocol/join-code';
import { fieldRefusal, Refusal } from '~/server/refusal';
import type { Database, EventRow } from '~/server/storage/tables';
import { asOrganizer, requireOrganizer, withEventLocked } from './access';

export const saveEvent = (
  transaction: Database,
  id: string,
  change: Partial<EventRow>,
): Promise<EventRow> =>
  transaction
    .updateTable('events')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

function requireEndInFuture(endsAt: number): void {
  if (endsAt <= Date.now()) throw fieldRefusal('endsAt', 'The end is in the past');
}

export function createEvent(
  database: Database,
  ownerId: string,
  input: z.output<typeof eventInputSchema>,
): Promise<EventRow> {
  const { visibility, ...fields } = input;
  return database.transaction().execute(async (transaction) => {
    const event = await transaction
      .insertInto('events')
      .values({
        ...fields,
        id: randomUUID(),
        ownerId,
        startsAt: Date.parse(input.startsAt),
        endsAt: Date.parse(input.endsAt),
        seatsTaken: 0,
        roomMuted: 0,
        lastMessageSeq: 0,
        createdAt: Date.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('memberships')
      .values({
        eventId: event.id,
        userId: ownerId,
        role: 'organizer',
        state: 'invited',
        presenter: 1,
        speech: 'default',
      })
      .execute();
    return event;
  });
}

export function updateEvent(
  database: Database,
  eventId: string,
  userId: string,
  patch: EventPatch,
): Promise<EventRow> {
  const { visibility, ...fields } = patch;
  return asOrganizer(database, eventId, userId, (transaction, event) => {
    const startsAt = patch.startsAt === undefined ? event.startsAt : Date.parse(patch.startsAt);
    const endsAt = patch.endsAt === undefined ? event.endsAt : Date.parse(patch.endsAt);
    const problem = endTimeProblem(startsAt, endsAt);
    if (problem) throw fieldRefusal('endsAt', problem);
    // Ending is for good, so a slip in the date must not do it.
    if (event.publishedAt !== null) requireEndInFuture(endsAt);
    // The organizer's seat may be one too many, which must not block other edits.
    if (
      patch.capacity !== undefined &&
      patch.capacity < Math.min(event.seatsTaken, event.capacity)
    ) {
      throw fieldRefusal('capacity', `${event.seatsTaken} people have joined already`);
    }
    return saveEvent(transaction, eventId, { ...fields, startsAt, endsAt });
  });
}

async function unusedJoinCode(database: Database): Promise<string> {
  const letter = (): string => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  const code = Array.from({ length: JOIN_CODE_LENGTH }, letter).join('');
  const used = await database
    .selectFrom('events')
    .select('id')
    .where('joinCode', '=', code)
    .executeTakeFirst();
  return used ? unusedJoinCode(database) : code;
}

/** Publishing twice keeps the first code. */
export function publishEvent(
  database: Database,
  eventId: string,
  userId: string,
): Promise<EventRow> {
  return asOrganizer(database, eventId, userId, async (transaction, event) => {
    if (event.publishedAt !== null) return event;
    requireEndInFuture(event.endsAt);
    return saveEvent(transaction, eventId, {
      publishedAt: Date.now(),
      joinCode: await unusedJoinCode(transaction),
    });
  });
}

/** Ending twice is harmless, so that a retry after a lost reply succeeds. */
export function endEvent(database: Database, eventId: string, userId: string): Promise<EventRow> {
  return withEventLocked(database, eventId, async (transaction) => {
    const event = await requireOrganizer(transaction, eventId, userId);
    const status = eventStatus(event, Date.now());
    if (status === 'draft')
      throw new Refusal('conflict', 'A draft has not begun; delete it instead');
    return status === 'ended' ? event : saveEvent(transaction, eventId, { endedAt: Date.now() });
  });
}

export function deleteDraft(database: Database, eventId: string, userId: string): Promise<void> {
  return asOrganizer(database, eventId, userId, async (transaction, event) => {
    if (event.publishedAt !== null)
      throw new Refusal('conflict', 'Only a draft can be deleted; end this event instead');
    await transaction.deleteFrom('events').where('id', '=', eventId).execute();
  });
}
