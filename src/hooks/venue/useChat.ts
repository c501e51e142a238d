import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type Channel, EMPTY_CHANNEL, type Outgoing } from '~/client/chat/chat-log';
import { audienceOf, type Draft, draftAt, withDraft } from '~/client/chat/drafts';
import { type Chat, chatPart } from '~/client/chat/part';
import { issueText } from '~/client/format/failure-text';
import type { Visit } from '~/client/visit';
import { chatDraftSchema } from '~/protocol/chat';
import type { EventView } from '~/protocol/event';
import { findZone, venueById } from '~/protocol/venue/catalog';

/** The user's zone. Until the first connection, the one that the server is going to put them in. */
export function useZoneChannel(event: EventView, visit: Visit): string {
  const zoneId = useStore(visit.state, (state) => state.zoneId) ?? visit.live.place?.zoneId;
  const venue = venueById(event.scenarioId);
  return (findZone(venue, zoneId ?? '') ?? venue.zones[0]).id;
}

export function useUnread(visit: Visit, channel: string): number {
  return useStore(visit.get(chatPart).log.store, ({ channels }) => channels[channel]?.unread ?? 0);
}

const setDraft = ({ drafts }: Chat, draft: Draft): void =>
  drafts.setState((state) => withDraft(state, draft));

interface OpenChannel {
  channel: Channel;
  outbox: Outgoing[];
  /** Puts an unsent message back in the composer. Null while that holds other text. */
  takeBack: ((outgoing: Outgoing) => void) | null;
}

/** The channel on screen. Its messages count as read while the newest is in sight. */
export function useChannel(chat: Chat, name: string, seesNewest: boolean): OpenChannel {
  const { log, drafts } = chat;
  const { channels, outbox } = useStore(log.store);
  const isWriting = useStore(drafts, (state) => draftAt(state, name).text.trim() !== '');

  useEffect(() => {
    log.view(name, seesNewest);
    return () => log.view(null);
  }, [log, name, seesNewest]);

  const takeBack = ({ id, channel, body }: Outgoing): void => {
    setDraft(chat, { channel, text: body });
    log.discard(id);
  };
  return {
    channel: channels[name] ?? EMPTY_CHANNEL,
    // What failed in a zone stays in sight after the user has moved to another.
    outbox: outbox.filter(({ channel }) => audienceOf(channel) === audienceOf(name)),
    takeBack: isWriting ? null : takeBack,
  };
}

interface Writing {
  draft: Draft;
  setText: (text: string) => void;
  /** Makes the draft one for the channel on screen. */
  readdress: () => void;
  /** Why the text cannot be sent, unless it is just empty. */
  problem: string | null;
  send: (() => void) | null;
}

export function useDraft(chat: Chat, channel: string): Writing {
  const draft = draftAt(useStore(chat.drafts), channel);
  const body = chatDraftSchema.shape.body.safeParse(draft.text);
  const setText = (text: string): void => setDraft(chat, { ...draft, text });
  const send = (): void => {
    // Read anew, since a second tap can come before the emptied draft is drawn.
    if (!body.success || !draftAt(chat.drafts.getState(), channel).text) return;
    chat.log.send(draft.channel, body.data);
    setText('');
  };
  return {
    draft,
    setText,
    readdress: () => setDraft(chat, { ...draft, channel }),
    problem: (draft.text.trim() && issueText(body.error?.issues[0]?.message ?? '')) || null,
    send: body.success && draft.channel === channel ? send : null,
  };
}
