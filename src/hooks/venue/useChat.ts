import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type Channel, EMPTY_CHANNEL, type Outgoing } from '~/client/chat/chat-log';
import { issueText } from '~/client/format/failure-text';
import type { Visit } from '~/client/visit';
import { chatDraftSchema, EVENT_CHANNEL } from '~/protocol/chat';

export function useUnread(visit: Visit, channel: string | null): number {
  return useStore(visit.chat.store, ({ channels }) => channels[channel ?? '']?.unread ?? 0);
}

interface Chat {
  inZone: boolean;
  setInZone: (inZone: boolean) => void;
  channel: Channel;
  outbox: Outgoing[];
  loadOlder: () => void;
}

/** The open channel. Its messages count as read for as long as this is mounted. */
export function useChat(visit: Visit): Chat {
  const { chat, draft } = visit;
  const { channels, outbox } = useStore(chat.store);
  const inZone = useStore(draft, (state) => state.inZone);
  const name = useStore(visit.state, () => visit.channel);

  useEffect(() => {
    chat.view(name);
    return () => chat.view(null);
  }, [chat, name]);

  return {
    inZone,
    setInZone: (next) => draft.setState({ inZone: next }),
    channel: channels[name] ?? EMPTY_CHANNEL,
    // What failed in a zone stays in sight after the user has moved to another.
    outbox: outbox.filter(({ channel }) => (channel !== EVENT_CHANNEL) === inZone),
    loadOlder: () => void chat.loadOlder(name),
  };
}

interface Draft {
  text: string;
  setText: (text: string) => void;
  /** Why the text cannot be sent, unless it is just empty. */
  problem: string | null;
  send: (() => void) | null;
}

export function useDraft(visit: Visit): Draft {
  const { text } = useStore(visit.draft);
  const body = chatDraftSchema.shape.body.safeParse(text);
  const setText = (next: string): void => visit.draft.setState({ text: next });
  return {
    text,
    setText,
    problem: (text.trim() && issueText(body.error?.issues[0]?.message ?? '')) || null,
    send: body.success
      ? () => {
          visit.chat.send(visit.channel, body.data);
          setText('');
        }
      : null,
  };
}
