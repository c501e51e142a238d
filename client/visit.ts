import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { chatDraftSchema, EVENT_CHANNEL } from '~/protocol/chat';
import { CLAPS } from '~/protocol/claps';
import { SECOND } from '~/protocol/limits';
import {
  HEADCOUNT,
  type Headcount,
  PEERS,
  placeSchema,
  REDIRECT,
  RESYNC,
  ROSTER,
  STANDING,
  type Standing,
} from '~/protocol/socket';
import { SIGNAL_VOICE, VOICE_SIGNAL } from '~/protocol/voice';
import type { Api } from './api';
import { ChatLog } from './chat/chat-log';
import { LiveConnection, type LiveStatus } from './live-connection';
import type { UserStorage } from './user-storage';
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
  readonly draft: StoreApi<SavedVisit['draft']>;
  readonly state = createStore<VisitState>(() => ({
    status: { state: 'connecting' },
    zoneId: null,
    instance: 0,
    standing: {
      role: 'attendee',
      muted: false,
      presenter: false,
      silenced: false,
      roomMuted: false,
    },
    headcount: { total: 0, zones: {} },
  }));

  private lastSaved = '';

  private constructor(
    private readonly api: Api,
    private readonly storage: UserStorage,
    private readonly userId: string,
    eventId: string,
    saved: SavedVisit,
  ) {
    this.live = new LiveConnection(api, eventId, saved.place);
    this.chat = new ChatLog(api, this.live, userId, saved.outbox);
    this.draft = createStore(() => saved.draft);
    this.live.onStatus((status) => this.state.setState({ status }));
    this.live.on(REDIRECT, ({ zoneId, instance }) => this.state.setState({ zoneId, instance }));
    this.live.on(STANDING, (standing) => this.state.setState({ standing }));
    this.live.on(HEADCOUNT, (headcount) => this.state.setState({ headcount }));
  }

  static async prepare(
    api: Api,
    storage: UserStorage,
    userId: string,
    eventId: string,
  ): Promise<Visit> {
    const saved = await storage.read(storedAs(userId, eventId), savedVisitSchema);
    return new Visit(api, storage, userId, eventId, saved ?? FIRST_VISIT);
  }

  /** The channel that the draft is for. */
  get channel(): string {
    return (this.draft.getState().inZone && this.state.getState().zoneId) || EVENT_CHANNEL;
  }

  /** Connects, and returns the way to leave. */
  start(world: WorldLink): () => void {
    const { live } = this;
    live.on(REDIRECT, (data) => world.send({ type: 'redirect', data }));
    live.on(ROSTER, (data) => world.send({ type: 'roster', data }));
    live.on(PEERS, (data) => world.send({ type: 'peers', data }));
    live.on(CLAPS, (data) => world.send({ type: 'claps', data }));
    live.on(VOICE_SIGNAL, (data) => world.send({ type: 'voice', data }));
    const timer = setInterval(this.save, SAVE_EVERY_MS);
    const stops = [
      world.on('pos', (report) => live.sendPosition(report)),
      world.on('voice', (request) => void live.request(SIGNAL_VOICE, request)),
      world.on('ready', () => void live.request(RESYNC)),
      live.onStatus(({ state }) => state !== 'live' && world.send({ type: 'freeze', data: null })),
      this.draft.subscribe(this.save),
      this.chat.store.subscribe(this.save),
    ];
    live.open();
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
      live.close();
      this.save();
    };
  }

  save = (): void => {
    const { status, place, eventId } = this.live;
    const reason = status.state === 'closed' ? status.reason : null;
    // After a sign-out nothing may stay behind, and a visit that replaced this one owns the record.
    if (reason === 'replaced' || !this.api.tokens.get()) return;
    const saved =
      reason === 'ended'
        ? null
        : { place, draft: this.draft.getState(), outbox: this.chat.state.outbox };
    const text = JSON.stringify(saved);
    if (text !== this.lastSaved) this.storage.write(storedAs(this.userId, eventId), saved);
    this.lastSaved = text;
  };
}
