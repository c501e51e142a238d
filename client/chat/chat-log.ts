import { createStore } from 'zustand/vanilla';
import type { Api } from '~/client/api';
import { type Failure, networkFailure } from '~/client/failure';
import type { LiveConnection } from '~/client/live-connection';
import { randomId } from '~/client/random-id';
import {
  CHAT_HIDDEN,
  CHAT_MESSAGES,
  type ChatDraft,
  type ChatMessage,
  EVENT_CHANNEL,
  SEND_CHAT,
} from '~/protocol/chat';
import { SECOND } from '~/protocol/limits';
import { REDIRECT } from '~/protocol/socket';

const CATCH_UP_RETRY_MS = 3 * SECOND;
/** How much of a channel stays in memory while nobody reads it. The rest is paged in again. */
const KEPT_UNSEEN = 200;
/** A badge shows "99+" from here on, so counting further back would only cost the server pages. */
const UNREAD_COUNTED = 100;

export interface Channel {
  /** Newest first, with no gaps. */
  messages: readonly ChatMessage[];
  hasOlder: boolean;
  history: 'loading' | 'ready' | 'failed';
  /** Exact below UNREAD_COUNTED. */
  unread: number;
}

/** A message of the user's that the server has not stored yet. With no failure, it is being sent. */
export interface Outgoing extends ChatDraft {
  failure: Failure | null;
}

export interface ChatState {
  channels: Readonly<Record<string, Channel>>;
  /** Oldest first. */
  outbox: readonly Outgoing[];
}

/** What one ChatLog hands to a later one, so that a relaunch loses nothing. */
export interface ChatMemory {
  outbox: readonly Outgoing[];
  /** By channel, the `seq` of the last message that is no longer news. */
  readUpTo: Readonly<Record<string, number>>;
}

export const EMPTY_CHANNEL: Channel = {
  messages: [],
  hasOlder: false,
  history: 'loading',
  unread: 0,
};

/** The chat of one visit: each message once and in the server's order, across drops and retries. */
export class ChatLog {
  readonly store = createStore<ChatState>(() => ({ channels: {}, outbox: [] }));

  private readonly hidden = new Set<string>();
  private readonly readUpTo: Map<string, number>;
  private readonly catchUps = new Map<string, number>();
  private zoneId: string | null = null;
  private viewing: string | null = null;
  private seesNewest = true;

  constructor(
    private readonly api: Api,
    private readonly live: LiveConnection,
    private readonly selfId: string,
    { outbox, readUpTo }: ChatMemory = { outbox: [], readUpTo: {} },
  ) {
    this.readUpTo = new Map(Object.entries(readUpTo));
    this.setOutbox(
      outbox.map((draft) => ({ ...draft, failure: draft.failure ?? networkFailure(null) })),
    );
    live.on(CHAT_MESSAGES, (messages) => this.receive(messages));
    live.on(CHAT_HIDDEN, (ids) => ids.forEach((id) => this.hide(id)));
    live.on(REDIRECT, ({ zoneId }) => this.onArrival(zoneId));
    live.onStatus(({ state }) => {
      if (state !== 'live') this.zoneId = null;
    });
  }

  get state(): ChatState {
    return this.store.getState();
  }

  get memory(): ChatMemory {
    return { outbox: this.state.outbox, readUpTo: Object.fromEntries(this.readUpTo) };
  }

  send(channel: string, body: string): void {
    const draft = { id: randomId(), channel, body, failure: null };
    this.setOutbox([...this.state.outbox, draft]);
    this.retry(draft.id);
  }

  retry(id: string): void {
    const outgoing = this.state.outbox.find((draft) => draft.id === id);
    if (!outgoing) return;
    const mark = (failure: Failure | null): void =>
      this.setOutbox(
        this.state.outbox.map((draft) => (draft.id === id ? { ...draft, failure } : draft)),
      );
    mark(null);
    this.live
      .request(SEND_CHAT, { id, channel: outgoing.channel, body: outgoing.body })
      .then((message) => this.receive([message]), mark);
  }

  discard(id: string): void {
    this.setOutbox(this.state.outbox.filter((draft) => draft.id !== id));
  }

  /** Names the channel on screen, or null. Its messages count as read while the newest is in sight. */
  view(channel: string | null, seesNewest = true): void {
    this.viewing = channel;
    this.seesNewest = seesNewest;
    if (channel !== null) this.update(channel, []);
  }

  /** Also the way to try again after `history` has failed. */
  async loadOlder(name: string): Promise<void> {
    const { messages, hasOlder, history } = this.channel(name);
    if (history === 'loading' || (history === 'ready' && !hasOlder)) return;
    const oldest = messages.at(-1);
    if (!oldest || !hasOlder) return this.catchUp(name);
    this.update(name, [], { history: 'loading' });
    try {
      const page = await this.api.messages(this.live.eventId, {
        channel: name,
        cursor: String(oldest.seq),
      });
      // If the list was cut or replaced meanwhile, this page would leave a gap.
      if (this.channel(name).messages.at(-1) !== oldest)
        return this.update(name, [], { history: 'ready' });
      this.update(name, page.items, { history: 'ready', hasOlder: page.nextCursor !== null });
      this.reachUnread(name);
    } catch {
      this.update(name, [], { history: 'failed' });
      this.later(() => this.reachUnread(name));
    }
  }

  /** Pages back to the last message that was read, so that the count is whole. */
  private reachUnread(name: string): void {
    if (this.missesUnread(name)) void this.loadOlder(name);
  }

  private missesUnread(name: string): boolean {
    const { messages, hasOlder, unread } = this.channel(name);
    const oldest = messages.at(-1)?.seq ?? Infinity;
    const isEnough = unread >= UNREAD_COUNTED || messages.length >= KEPT_UNSEEN;
    return hasOlder && !isEnough && oldest > (this.readUpTo.get(name) ?? Infinity);
  }

  private channel(name: string): Channel {
    return this.state.channels[name] ?? EMPTY_CHANNEL;
  }

  private onArrival(zoneId: string): void {
    if (this.zoneId === null) {
      void this.catchUp(EVENT_CHANNEL);
      for (const { id, failure } of this.state.outbox)
        if (failure?.code === 'network') this.retry(id);
    }
    if (this.zoneId !== zoneId) void this.catchUp(zoneId);
    this.zoneId = zoneId;
  }

  /** Replaces what was known with the newest page, since the old list may have gaps or hidden messages. */
  private async catchUp(name: string): Promise<void> {
    const attempt = (this.catchUps.get(name) ?? 0) + 1;
    this.catchUps.set(name, attempt);
    const isLatest = (): boolean => this.catchUps.get(name) === attempt;
    const stale = new Set(this.channel(name).messages);
    this.update(name, [], { history: 'loading' });
    try {
      const page = await this.api.messages(this.live.eventId, { channel: name });
      if (!isLatest()) return;
      // What was said before the user first came is history, not news.
      if (!this.readUpTo.has(name)) this.readUpTo.set(name, page.items[0]?.seq ?? 0);
      const messages = this.channel(name).messages.filter((message) => !stale.has(message));
      this.update(name, page.items, {
        messages,
        history: 'ready',
        hasOlder: page.nextCursor !== null,
      });
      this.reachUnread(name);
    } catch {
      if (!isLatest()) return;
      this.update(name, [], { history: 'failed', hasOlder: false });
      this.later(() => isLatest() && this.catchUp(name));
    }
  }

  /** A reconnect catches up by itself, so nothing is tried again while away. */
  private later(tryAgain: () => unknown): void {
    setTimeout(() => this.live.status.state === 'live' && tryAgain(), CATCH_UP_RETRY_MS);
  }

  private receive(messages: readonly ChatMessage[]): void {
    for (const { channel, seq } of messages)
      if (!this.readUpTo.has(channel)) this.readUpTo.set(channel, seq - 1);
    for (const name of new Set(messages.map((message) => message.channel))) {
      this.update(
        name,
        messages.filter((message) => message.channel === name),
      );
    }
  }

  private hide(id: string): void {
    this.hidden.add(id);
    for (const name of Object.keys(this.state.channels)) {
      this.update(name, []);
      this.reachUnread(name);
    }
  }

  private update(name: string, added: readonly ChatMessage[], change: Partial<Channel> = {}): void {
    const channel = { ...this.channel(name), ...change };
    const byId = new Map([...added, ...channel.messages].map((message) => [message.id, message]));
    const messages = [...byId.values()]
      .filter(({ id }) => !this.hidden.has(id))
      .sort((a, b) => b.seq - a.seq);
    if (this.viewing === name && this.seesNewest && messages[0])
      this.readUpTo.set(name, Math.max(messages[0].seq, this.readUpTo.get(name) ?? 0));
    if (this.viewing !== name && messages.length > KEPT_UNSEEN) {
      messages.length = KEPT_UNSEEN;
      channel.hasOlder = true;
    }
    const readUpTo = this.readUpTo.get(name) ?? Infinity;
    const unread = messages.filter(
      ({ seq, senderId }) => seq > readUpTo && senderId !== this.selfId,
    ).length;
    const { channels, outbox } = this.state;
    const delivered = outbox.some(({ id }) => byId.has(id));
    this.store.setState({
      channels: { ...channels, [name]: { ...channel, messages, unread } },
      outbox: delivered ? outbox.filter(({ id }) => !byId.has(id)) : outbox,
    });
  }

  private setOutbox(outbox: readonly Outgoing[]): void {
    this.store.setState({ outbox });
  }
}
