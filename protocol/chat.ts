import * as z from 'zod';
import { issue } from './issue';
import { LIMITS, SECOND } from './limits';
import { liveRequest, notice } from './live';
import { pageQuerySchema } from './paging';
import { can, type Role, roleSchema } from './permissions';
import { multiLine } from './text';

/** The channel that everyone in the event reads. Every other channel is a zone's id. */
export const EVENT_CHANNEL = 'event';

const channel = z.string().max(40);

export const chatDraftSchema = z.object({
  /** Made by the sender, so that a retry is recognised. */
  id: z.string().regex(/^[\w-]{8,64}$/, issue('chat.fields.badId')),
  channel,
  body: multiLine('chat.fields.body', LIMITS.chatBody),
});
export type ChatDraft = z.infer<typeof chatDraftSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  /** The message's place in its event's one order. */
  seq: z.number(),
  channel: z.string(),
  /** Null, like the name and role, once the sender's account is deleted. */
  senderId: z.string().nullable(),
  senderName: z.string().nullable(),
  senderRole: roleSchema.nullable(),
  body: z.string(),
  sentAt: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** A moderator may hide their own messages, those of lower roles, and those of deleted accounts. */
export function mayHide(
  member: { userId: string; role: Role },
  { senderId, senderRole }: Pick<ChatMessage, 'senderId' | 'senderRole'>,
): boolean {
  const sender = senderRole && senderId !== member.userId ? { role: senderRole } : undefined;
  return can(member, 'chat.moderate', sender);
}

export const historyQuerySchema = pageQuerySchema.extend({
  channel: channel.default(EVENT_CHANNEL),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** Answered once the message is stored. Sending the same draft again is safe. */
export const SEND_CHAT = liveRequest({
  name: 'chat:send',
  input: chatDraftSchema,
  output: chatMessageSchema,
  rate: { count: 30, ms: 10 * SECOND, what: 'chat.refusals.rate' },
  permission: 'chat.send',
});

export const CHAT_MESSAGES = notice('chat:msg', z.array(chatMessageSchema));
/** The ids of messages that a moderator has hidden. */
export const CHAT_HIDDEN = notice('chat:hidden', z.array(z.string()));
