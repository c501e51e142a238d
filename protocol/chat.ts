import * as z from 'zod';
import { LIMITS } from './limits';
import { pageQuerySchema } from './paging';
import { multiLine } from './text';

/** The channel that everyone in the event reads. Every other channel is a zone's id. */
export const EVENT_CHANNEL = 'event';

const channel = z.string().max(40);

export const chatDraftSchema = z.object({
  /** Made by the sender, so that a retry is recognised. */
  id: z.string().regex(/^[\w-]{8,64}$/, 'A message id has 8 to 64 letters, digits or dashes'),
  channel,
  body: multiLine('The message', LIMITS.chatBody),
});
export type ChatDraft = z.infer<typeof chatDraftSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  /** The message's place in its event's one order. */
  seq: z.number(),
  channel: z.string(),
  /** Null, like `senderName`, once the sender's account is deleted. */
  senderId: z.string().nullable(),
  senderName: z.string().nullable(),
  body: z.string(),
  sentAt: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  channel: channel.default(EVENT_CHANNEL),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
