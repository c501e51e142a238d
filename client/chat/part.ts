import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Failure } from '~/client/failure';
import type { Visit, VisitPart } from '~/client/visit';
import { EVENT_CHANNEL } from '~/protocol/chat';
import { errorBodySchema } from '~/protocol/errors';
import { ChatLog } from './chat-log';
import { audienceOf, type Drafts, draftsSchema, withDraft } from './drafts';

export interface Chat {
  log: ChatLog;
  drafts: StoreApi<Drafts>;
}

// The body is any text: what the server would refuse still belongs to its writer.
const outboxSchema = z.array(
  z
    .object({
      id: z.string(),
      channel: z.string(),
      body: z.string(),
      refusal: errorBodySchema.optional(),
    })
    .transform(({ refusal, ...draft }) => ({
      ...draft,
      failure: refusal ? new Failure(refusal) : null,
    })),
);
const readUpToSchema = z.record(z.string(), z.number());
/** Release 0.1.0 kept one draft, for everyone or for the zone of the saved place. */
const singleDraftSchema = z.object({ text: z.string(), inZone: z.boolean() });

function recallDrafts(visit: Visit): Drafts {
  const drafts = visit.recall('chatDrafts', draftsSchema);
  const single = visit.recall('draft', singleDraftSchema);
  if (drafts || !single) return drafts ?? { open: 'event' };
  const channel = (single.inZone && visit.live.place?.zoneId) || EVENT_CHANNEL;
  return withDraft({ open: audienceOf(channel) }, { channel, text: single.text });
}

export const chatPart: VisitPart<Chat> = (visit) => {
  const drafts = createStore(() => recallDrafts(visit));
  const log = new ChatLog(visit.api, visit.live, visit.userId, {
    outbox: visit.recall('outbox', outboxSchema) ?? [],
    readUpTo: visit.recall('chatRead', readUpToSchema) ?? {},
  });
  visit.keep('chatDrafts', drafts.getState);
  visit.keep('chatRead', () => log.memory.readUpTo);
  visit.keep('outbox', () =>
    log.memory.outbox.map(({ failure, ...draft }) => ({ ...draft, refusal: failure?.body })),
  );
  drafts.subscribe(visit.save);
  log.store.subscribe(visit.save);
  return { log, drafts };
};
