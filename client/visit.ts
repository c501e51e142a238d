import { focusManager, onlineManager } from '@tanstack/react-query';
import * as z from 'zod';
import type { Api } from './api';
import { ChatLog } from './chat/chat-log';
import { LiveConnection, type LiveStatus } from './live-connection';
import { chatDraftSchema, EVENT_CHANNEL } from '~/protocol/chat';
import { SECOND } from '~/protocol/limits';
import { placeSchema, type Headcount, type Standing } from '~/protocol/socket';
import { readStored, writeStored } from './user-storage';
import { Store } from '~/src/hooks/store';
import type { WorldLink } from './world-link';

const SAVE_EVERY_MS = 3 * SECOND;

/** What a relaunch must not lose. */
const savedVisitSchema = z.object({
  place: placeSchema.optional(),
  draft: z.object({ text: z.string(), inZone: z.boolean() }),
  outbox: z.array(chatDraftSchema),
});
type SavedVisit = z.infer<typeof savedVisitSchema>;
const FIRST_VISIT: SavedVisit = { draft: { text: '', inZone: false }, outbox: [] };

export interface VisitState {
  status: LiveStatus;
  /** Null until the server has put the user in a room. */
  zoneId: string | null;
  instance: number;
  standing: Standing;
  headcount: Headcount;
}

const storedAs = (userId: string, eventId: string): string => `visit.${userId}.${eventId}`;

/** From Enter to the exit: joins the connection to the 3D page, the device and its storage. */
export class Visit {
  readonly live: LiveConnection;
  readonly chat: ChatLog;
  readonly draft: Store<SavedVisit['draft']>;
  readonly state = new Store<VisitState>({
    status: { state: 'connecting' },
    zoneId: null,
    instance: 0,
    standing: { muted: false, presenter: false, roomMuted: false },
    headcount: { total: 0, zones: {} },
  });

  private lastSaved = '';

  private constructor(
    private readonly api: Api,
    private readonly userId: string,
    eventId: string,
    saved: SavedVisit,
  ) {
    this.live = new LiveConnection(api, eventId, saved.place);
    this.chat = new ChatLog(api, this.live, userId, saved.outbox);
    this.draft = new Store(saved.draft);
    this.live.onStatus((status) => this.state.patch({ status }));
    this.live.socket
      .on('redirect', ({ zoneId, instance }) => this.state.patch({ zoneId, instance }))
      .on('muted', (standing) => this.state.patch({ standing }))
      .on('headcount', (headcount) => this.state.patch({ headcount }));
  }

  static async prepare(api: Api, userId: string, eventId: string): Promise<Visit> {
    const saved = await readStored(storedAs(userId, eventId), savedVisitSchema);
    return new Visit(api, userId, eventId, saved ?? FIRST_VISIT);
  }

  /** The channel that the draft is for. */
  get channel(): string {
    return (this.draft.get().inZone && this.state.get().zoneId) || EVENT_CHANNEL;
  }

  /** Connects, and returns the way to leave. */
  start(world: WorldLink): () => void {
    const { live } = this;
    live.socket
      .on('redirect', (data) => world.send({ type: 'redirect', data }))
      .on('roster', (data) => world.send({ type: 'roster', data }))
      .on('peers', (data) => world.send({ type: 'peers', data }))
      .on('claps', (data) => world.send({ type: 'claps', data }))
      .on('voice', (data) => world.send({ type: 'voice', data }));
    const timer = setInterval(this.save, SAVE_EVERY_MS);
    const stops = [
      world.on('pos', (report) => live.sendPosition(report)),
      world.on('voice', (request) => live.sendVoice(request)),
      world.on('ready', () => live.resync()),
      live.onStatus(({ state }) => state !== 'live' && world.send({ type: 'freeze', data: null })),
      onlineManager.subscribe((online) => (online ? live.retryNow() : live.networkLost())),
      focusManager.subscribe((focused) => (focused ? live.retryNow() : this.save())),
      this.draft.subscribe(this.save),
      this.chat.subscribe(this.save),
    ];
    live.open();
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
      live.close();
      this.save();
    };
  }

  private save = (): void => {
    const { status, place, eventId } = this.live;
    const reason = status.state === 'closed' ? status.reason : null;
    // After a sign-out nothing may stay behind, and a visit that replaced this one owns the record.
    if (reason === 'replaced' || !this.api.tokens.get()) return;
    const saved =
      reason === 'ended'
        ? null
        : { place, draft: this.draft.get(), outbox: this.chat.state.outbox };
    const text = JSON.stringify(saved);
    if (text !== this.lastSaved) writeStored(storedAs(this.userId, eventId), saved);
    this.lastSaved = text;
  };
}
