import * as z from 'zod';
import { EVENT_CHANNEL } from '~/protocol/chat';

/** The two tabs of chat: everyone, and the zone that the user is in. */
export type Audience = 'event' | 'zone';

export const audienceOf = (channel: string): Audience =>
  channel === EVENT_CHANNEL ? 'event' : 'zone';

const draftSchema = z.object({ channel: z.string(), text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

/** The open tab, and what is typed under each. A draft carries the channel that it was begun for. */
export const draftsSchema = z.object({
  open: z.enum(['event', 'zone']),
  event: draftSchema.optional(),
  zone: draftSchema.optional(),
});
export type Drafts = z.infer<typeof draftsSchema>;

/** The draft under the tab that now shows `channel`. It is for another zone if its writer has moved. */
export function draftAt(drafts: Drafts, channel: string): Draft {
  const draft = drafts[audienceOf(channel)];
  return draft?.text.trim() ? draft : { channel, text: draft?.text ?? '' };
}

export const withDraft = (drafts: Drafts, draft: Draft): Drafts => ({
  ...drafts,
  [audienceOf(draft.channel)]: draft,
});
