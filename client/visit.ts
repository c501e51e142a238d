import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EventView } from '~/protocol/event';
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
import { LiveConnection, type LiveStatus } from './live-connection';
import type { UserStorage } from './user-storage';
import type { WorldLink } from './world-link';

const SAVE_EVERY_MS = 3 * SECOND;

/** Each name is read with its own schema, so that one unreadable value costs no other. */
const recordSchema = z.record(z.string(), z.unknown());

export interface VisitState {
  status: LiveStatus;
  /** Null until the server has put the user in a room. */
  zoneId: string | null;
  instance: number;
  standing: Standing;
  headcount: Headcount;
}

/** What a feature keeps for a whole visit. It is made before the connection opens, so it misses no notice. */
export type VisitPart<Value = unknown> = (visit: Visit) => Value;

export interface VisitSetup {
  api: Api;
  storage: UserStorage;
  world: WorldLink;
  userId: string;
  event: Pick<EventView, 'id' | 'role'>;
  parts: readonly VisitPart[];
}

const storedAs = ({ userId, event }: VisitSetup): string => `visit.${userId}.${event.id}`;

/** From Enter to the exit: joins the connection to the 3D page, the device and its storage. */
export class Visit {
  readonly api: Api;
  readonly world: WorldLink;
  readonly userId: string;
  readonly live: LiveConnection;
  readonly state: StoreApi<VisitState>;

  private readonly parts = new Map<VisitPart, unknown>();
  private readonly kept = new Map<string, () => unknown>();
  private lastSaved = '';
  private running = false;

  private constructor(
    private readonly setup: VisitSetup,
    private readonly record: z.infer<typeof recordSchema>,
  ) {
    const { api, world, userId, event, parts } = setup;
    this.api = api;
    this.world = world;
    this.userId = userId;
    this.live = new LiveConnection(api, event.id, this.recall('place', placeSchema));
    this.keep('place', () => this.live.place);
    this.state = createStore<VisitState>(() => ({
      status: this.live.status,
      zoneId: null,
      instance: 0,
      standing: {
        role: event.role,
        muted: false,
        presenter: false,
        silenced: false,
        roomMuted: false,
      },
      headcount: { total: 0, zones: {} },
    }));
    this.live.onStatus((status) => this.state.setState({ status }));
    this.live.on(REDIRECT, ({ zoneId, instance }) => this.state.setState({ zoneId, instance }));
    this.live.on(STANDING, (standing) => this.state.setState({ standing }));
    this.live.on(HEADCOUNT, (headcount) => this.state.setState({ headcount }));
    for (const part of parts) this.parts.set(part, part(this));
  }

  static async prepare(setup: VisitSetup): Promise<Visit> {
    return new Visit(setup, (await setup.storage.read(storedAs(setup), recordSchema)) ?? {});
  }

  /** What the part made when this visit began. */
  get<Value>(part: VisitPart<Value>): Value {
    if (!this.parts.has(part)) throw new Error(`This visit has no part "${part.name}"`);
    return this.parts.get(part) as Value;
  }

  /** What the last visit to this event kept under the name. */
  recall<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
    return schema.safeParse(this.record[name]).data;
  }

  /** Keeps a value over a relaunch. It is saved every few seconds, and by each call of `save`. */
  keep(name: string, read: () => unknown): void {
    if (this.kept.has(name)) throw new Error(`Two parts of a visit keep "${name}"`);
    this.kept.set(name, read);
  }

  /** Connects, and returns the way to leave. */
  start(): () => void {
    const { live, world } = this;
    const timer = setInterval(this.save, SAVE_EVERY_MS);
    const stops = [
      live.on(REDIRECT, (data) => world.send({ type: 'redirect', data })),
      live.on(ROSTER, (data) => world.send({ type: 'roster', data })),
      live.on(PEERS, (data) => world.send({ type: 'peers', data })),
      live.on(VOICE_SIGNAL, (data) => world.send({ type: 'voice', data })),
      live.onStatus(({ state }) => state !== 'live' && world.send({ type: 'freeze', data: null })),
      world.on('pos', (report) => live.sendPosition(report)),
      world.on('voice', (request) => void live.request(SIGNAL_VOICE, request)),
      world.on('ready', () => void live.request(RESYNC)),
    ];
    this.running = true;
    live.open();
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
      live.close();
      this.save();
      this.running = false;
    };
  }

  save = (): void => {
    const { status } = this.live;
    const reason = status.state === 'closed' ? status.reason : null;
    // After a sign-out nothing may stay behind, and a visit that follows this one owns the record.
    if (!this.running || reason === 'replaced' || !this.api.tokens.get()) return;
    const values = Array.from(this.kept, ([name, read]) => [name, read()] as const);
    const record = reason === 'ended' ? null : Object.fromEntries(values);
    const text = JSON.stringify(record);
    if (text !== this.lastSaved) this.setup.storage.write(storedAs(this.setup), record);
    this.lastSaved = text;
  };
}
