import { setImmediate as nextLoop } from 'node:timers/promises';
import {
  type ChatDraft,
  type ChatMessage,
  EVENT_CHANNEL,
  type HistoryQuery,
  mayHide,
} from '~/protocol/chat';
import type { Page } from '~/protocol/paging';
import type { Role } from '~/protocol/permissions';
import { findZone, venueById } from '~/protocol/venue/catalog';
import type { Zone } from '~/protocol/venue/types';
import { type Access, type Asker, requireNotEnded, withEventLocked } from '~/server/core/access';
import { saveEvent } from '~/server/core/events';
import { findMembership } from '~/server/core/members';
import { fieldRefusal, refusal } from '~/server/core/refusal';
import { shownName } from '~/server/core/users';
import type { Database, EventRow, Flag } from '~/server/storage/tables';

const ERASED_AT_ONCE = 250;

interface MessageRow {
  eventId: string;
  id: string;
  seq: number;
  channel: string;
  senderId: string | null;
  body: string;
  sentAt: number;
  hidden: Flag;
}

declare module '~/server/storage/tables' {
  interface Tables {
    messages: MessageRow;
  }
}

export const toMessage = (
  row: MessageRow,
  senderName: string | null,
  senderRole: Role | null,
): ChatMessage => ({
  id: row.id,
  seq: row.seq,
  channel: row.channel,
  senderId: row.senderId,
  senderName,
  senderRole,
  body: row.body,
  sentAt: new Date(row.sentAt).toISOString(),
});

/** Null for the event's own channel. */
function zoneOfChannel(event: EventRow, channel: string): Zone | null {
  if (channel === EVENT_CHANNEL) return null;
  const zone = findZone(venueById(event.scenarioId), channel);
  if (zone) return zone;
  throw fieldRefusal('channel', {
    key: 'chat.fields.badChannel',
    values: { channel: EVENT_CHANNEL },
  });
}

/** Stores a message under the event's next number. A retry gets the stored one, and `isNew: false`. */
export function storeMessage(
  database: Database,
  sender: Asker & { zoneId: string },
  draft: ChatDraft,
): Promise<{ row: MessageRow; isNew: boolean }> {
  const { eventId, userId: senderId } = sender;
  return withEventLocked(database, sender, 'chat.send', async (transaction, { event }) => {
    const stored = await transaction
      .selectFrom('messages')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('id', '=', draft.id)
      .executeTakeFirst();
    if (stored?.senderId === senderId) return { row: stored, isNew: false };
    if (stored) throw refusal('conflict', 'chat.refusals.idTaken');
    requireNotEnded(event);
    const zone = zoneOfChannel(event, draft.channel);
    if (zone && zone.id !== sender.zoneId)
      throw refusal('forbidden', 'chat.refusals.notInRoom', { zone: { key: zone.name } });
    const row: MessageRow = {
      ...draft,
      eventId,
      senderId,
      seq: event.lastMessageSeq + 1,
      sentAt: Date.now(),
      hidden: 0,
    };
    await saveEvent(transaction, event, { lastMessageSeq: row.seq });
    await transaction.insertInto('messages').values(row).execute();
    return { row, isNew: true };
  });
}

/** Newest first. The cursor is a `seq`, and the page holds what came before it. */
export async function readHistory(
  database: Database,
  event: EventRow,
  { channel, cursor, limit }: HistoryQuery,
): Promise<Page<ChatMessage>> {
  zoneOfChannel(event, channel);
  const rows = await database
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'senderId')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.eventId', '=', 'messages.eventId').onRef('userId', '=', 'senderId'),
    )
    .selectAll('messages')
    .select(['displayName', 'role'])
    .where('messages.eventId', '=', event.id)
    .where('channel', '=', channel)
    .where('hidden', '=', 0)
    .where('seq', '<', Math.min(Number(cursor ?? Infinity), event.lastMessageSeq + 1))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows
    .slice(0, limit)
    .map((row) => toMessage(row, row.senderId === null ? null : shownName(row), row.role));
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null };
}

export async function hideMessage(
  database: Database,
  { event, member }: Access,
  messageId: string,
): Promise<void> {
  const { senderId } = await database
    .selectFrom('messages')
    .select('senderId')
    .where('eventId', '=', event.id)
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => refusal('not_found', 'chat.refusals.notFound'));
  const sender = senderId === null ? undefined : await findMembership(database, event.id, senderId);
  if (!mayHide(member, { senderId, senderRole: sender?.role ?? null }))
    throw refusal('conflict', 'refusals.outranked');
  await database
    .updateTable('messages')
    .set({ hidden: 1 })
    .where('eventId', '=', event.id)
    .where('id', '=', messageId)
    .execute();
}

export async function eraseMessages(database: Database, eventId: string): Promise<void> {
  const some = database
    .selectFrom('messages')
    .select('id')
    .where('eventId', '=', eventId)
    .limit(ERASED_AT_ONCE);
  const step = database
    .deleteFrom('messages')
    .where('eventId', '=', eventId)
    .where('id', 'in', some);
  while ((await step.executeTakeFirst()).numDeletedRows > 0) await nextLoop();
}
