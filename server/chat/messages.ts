import {
  EVENT_CHANNEL,
  type ChatDraft,
  type ChatMessage,
  type HistoryQuery,
} from '~/protocol/chat';
import type { Page } from '~/protocol/paging';
import { findZone, venueById } from '~/protocol/venue/catalog';
import { shownName } from '~/server/account/accounts';
import { requireMember, requireNotEnded, withEventLocked } from '~/server/events/access';
import { saveEvent } from '~/server/events/lifecycle';
import { fieldRefusal, Refusal } from '~/server/refusal';
import type { Database, EventRow, MessageRow } from '~/server/storage/tables';

export const toMessage = (row: MessageRow, senderName: string | null): ChatMessage => ({
  id: row.id,
  seq: row.seq,
  channel: row.channel,
  senderId: row.senderId,
  senderName,
  body: row.body,
  sentAt: new Date(row.sentAt).toISOString(),
});

function requireChannel(event: EventRow, channel: string): void {
  if (channel !== EVENT_CHANNEL && !findZone(venueById(event.scenarioId), channel)) {
    throw fieldRefusal('channel', `The channel is "${EVENT_CHANNEL}" or a zone's id`);
  }
}

/** Stores a message under the event's next number. A retry gets the stored one, and `isNew: false`. */
export function storeMessage(
  database: Database,
  eventId: string,
  senderId: string,
  draft: ChatDraft,
): Promise<{ row: MessageRow; isNew: boolean }> {
  return withEventLocked(database, eventId, async (transaction) => {
    const { event } = await requireMember(transaction, eventId, senderId);
    const stored = await transaction
      .selectFrom('messages')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('id', '=', draft.id)
      .executeTakeFirst();
    if (stored?.senderId === senderId) return { row: stored, isNew: false };
    if (stored) throw new Refusal('conflict', "Someone else's message has that id");
    requireNotEnded(event);
    requireChannel(event, draft.channel);
    const row: MessageRow = {
      ...draft,
      eventId,
      senderId,
      seq: event.lastMessageSeq + 1,
      sentAt: Date.now(),
      hidden: 0,
    };
    await saveEvent(transaction, eventId, { lastMessageSeq: row.seq });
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
  requireChannel(event, channel);
  const rows = await database
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('displayName')
    .where('eventId', '=', event.id)
    .where('channel', '=', channel)
    .where('hidden', '=', 0)
    .where('seq', '<', Number(cursor ?? event.lastMessageSeq + 1))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows
    .slice(0, limit)
    .map((row) => toMessage(row, row.senderId === null ? null : shownName(row)));
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null };
}

export async function hideMessage(
  database: Database,
  eventId: string,
  messageId: string,
): Promise<void> {
  await database
    .updateTable('messages')
    .set({ hidden: 1 })
    .where('eventId', '=', eventId)
    .where('id', '=', messageId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'Message not found'));
}
