import { randomInt } from 'node:crypto';
import type { EventPatch } from '~/protocol/event';
import { endTimeProblem, eventStatus } from '~/protocol/event-rules';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '~/protocol/join-code';
import { type Asker, beforeTheEnd, requireAccess, withEventLocked } from '~/server/core/access';
import { EVENT_ERASING } from '~/server/core/changes';
import { saveEvent } from '~/server/core/events';
import type { Services } from '~/server/core/feature';
import { fieldRefusal, refusal } from '~/server/core/refusal';
import { type Database, type EventRow, flagIfGiven } from '~/server/storage/tables';

function requireEndInFuture(endsAt: number): void {
  if (endsAt <= Date.now()) throw fieldRefusal('endsAt', { key: 'fields.endInPast' });
}

export function updateEvent(
  database: Database,
  asker: Asker,
  patch: EventPatch,
): Promise<EventRow> {
  const { visibility, ...fields } = patch;
  return beforeTheEnd(database, asker, 'event.run', (transaction, { event }) => {
    const startsAt = patch.startsAt === undefined ? event.startsAt : Date.parse(patch.startsAt);
    const endsAt = patch.endsAt === undefined ? event.endsAt : Date.parse(patch.endsAt);
    const problem = endTimeProblem(startsAt, endsAt);
    if (problem) throw fieldRefusal('endsAt', problem);
    // Ending is for good, so a slip in the date must not do it.
    if (event.publishedAt !== null) requireEndInFuture(endsAt);
    if ((patch.capacity ?? event.capacity) < event.seatsTaken) {
      const values = { count: event.seatsTaken };
      throw fieldRefusal('capacity', { key: 'fields.capacityTaken', values });
    }
    const doorsClosed = flagIfGiven(patch.doorsClosed);
    return saveEvent(transaction, event, { ...fields, startsAt, endsAt, doorsClosed });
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
export function publishEvent(database: Database, asker: Asker): Promise<EventRow> {
  return beforeTheEnd(database, asker, 'event.run', async (transaction, { event }) => {
    if (event.publishedAt !== null) return event;
    requireEndInFuture(event.endsAt);
    const joinCode = await unusedJoinCode(transaction);
    return saveEvent(transaction, event, { publishedAt: Date.now(), joinCode });
  });
}

/** The old code and its link stop working. Members stay. */
export function changeJoinCode(
  database: Database,
  asker: Asker,
  replaces: string | undefined,
): Promise<EventRow> {
  return beforeTheEnd(database, asker, 'event.run', async (transaction, { event }) => {
    if (event.joinCode === null) throw refusal('conflict', 'refusals.draft');
    if (replaces !== undefined && replaces !== event.joinCode) return event;
    return saveEvent(transaction, event, { joinCode: await unusedJoinCode(transaction) });
  });
}

/** Ending twice is harmless, so that a retry after a lost reply succeeds. */
export function endEvent(database: Database, asker: Asker): Promise<EventRow> {
  return withEventLocked(database, asker, 'event.run', async (transaction, { event }) => {
    const status = eventStatus(event, Date.now());
    if (status === 'draft') throw refusal('conflict', 'refusals.draftNotBegun');
    return status === 'ended' ? event : saveEvent(transaction, event, { endedAt: Date.now() });
  });
}

function requireErasable(event: EventRow): void {
  const status = eventStatus(event, Date.now());
  if (status !== 'draft' && status !== 'ended') throw refusal('conflict', 'refusals.deleteRunning');
}

/** Deletes a draft or an ended event. The schema takes all that belongs to it. */
export async function eraseEvent({ database, bus, scrub }: Services, asker: Asker): Promise<void> {
  const { event } = await requireAccess(database, asker, 'event.delete');
  requireErasable(event);
  // A draft could still be published meanwhile, and has little in it anyway.
  if (event.publishedAt !== null) await bus.publish(EVENT_ERASING, { eventId: event.id });
  await withEventLocked(database, asker, 'event.delete', async (transaction, locked) => {
    requireErasable(locked.event);
    await transaction.deleteFrom('events').where('id', '=', event.id).execute();
  });
  await scrub();
}
