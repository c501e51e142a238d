import mitt from 'mitt';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { errorBodySchema } from '~/protocol/errors';
import { PROTOCOL_VERSION, SECOND } from '~/protocol/limits';
import { BATCH, type LiveRequest, type Notice, type Reply, type Told } from '~/protocol/live';
import { unpackPose } from '~/protocol/motion';
import { RoomView } from '~/protocol/room-view';
import {
  DISMISSED,
  type ExitReason,
  type Handshake,
  type Place,
  POSITION,
  type PositionReport,
  REDIRECT,
} from '~/protocol/socket';
import { Failure, type FailureCode, failureCode, mayPass, networkFailure } from './failure';
import type { Http } from './http';
import { randomId } from './random-id';

const ANSWER_TIMEOUT_MS = 8 * SECOND;

/** 1, 2, 4, 8 and 16 seconds, then every 30. */
export const retryDelay = (failures: number): number => Math.min(2 ** failures, 30) * SECOND;

export type CloseReason = ExitReason | 'outdated_app' | 'closed';

export type Closed = { state: 'closed' } & (
  | { reason: CloseReason }
  /** A refusal with no screen of its own, which only the server's words explain. */
  | { reason: 'refused'; failure: Failure }
);

export type LiveStatus = { state: 'connecting' | 'live' | 'reconnecting' } | Closed;

const CLOSE_REASONS: Partial<Record<FailureCode, CloseReason>> = {
  removed: 'removed',
  event_ended: 'ended',
  not_open: 'not_open',
  replaced: 'replaced',
  not_found: 'left',
  outdated_app: 'outdated_app',
};

/** One visit to one event: it owns the socket, and brings it back after a drop. */
export class LiveConnection {
  /** Where the user was last. Store it, and pass it to a later visit to come back there. */
  place: Place | undefined;

  private readonly socket: Socket;
  private readonly notices = mitt<Record<string, unknown>>();
  private readonly statusStore = createStore<LiveStatus>(() => ({ state: 'connecting' }));
  private readonly visitId = randomId();
  private epoch = -1;
  private failures = 0;
  private refreshed = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly http: Http,
    readonly eventId: string,
    place?: Place,
  ) {
    this.place = place;
    this.socket = io(http.baseUrl, {
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      forceNew: true,
      autoConnect: false,
      // Socket.IO's own retries keep to other times, and stop at a refused handshake.
      reconnection: false,
      timeout: ANSWER_TIMEOUT_MS,
      auth: (answer) => answer(this.handshake()),
    });
    this.socket.onAny((name: string, data: unknown) => {
      const notices = name === BATCH ? (data as Told[]) : [[name, data] as const];
      for (const [eachName, eachData] of notices) this.notices.emit(eachName, eachData);
    });
    this.on(REDIRECT, (redirect) => {
      const { x, z, yaw } = new RoomView(redirect, 0).self.pose;
      this.place = { zoneId: redirect.zoneId, instance: redirect.instance, spot: { x, z, yaw } };
      this.epoch = redirect.epoch;
      this.failures = 0;
      this.refreshed = false;
      this.setStatus({ state: 'live' });
    });
    this.on(DISMISSED, (reason) => this.close(reason));
    this.socket.on('connect_error', (error) => void this.onRefusal(error));
    this.socket.on('disconnect', (reason) => {
      if (reason !== 'io client disconnect') this.retryLater();
    });
  }

  /** Call it once the listeners are in place. */
  open(): void {
    this.retryNow();
  }

  onStatus(listener: (status: LiveStatus) => void): () => void {
    return this.statusStore.subscribe(listener);
  }

  get status(): LiveStatus {
    return this.statusStore.getState();
  }

  /** Listens to one of the server's notices, and returns the way to stop. */
  on<Data>({ name }: Notice<Data>, listener: (data: Data) => void): () => void {
    const handler = listener as (data: unknown) => void;
    this.notices.on(name, handler);
    return () => this.notices.off(name, handler);
  }

  /**
   * Rejects with a Failure. A request that has no output never does: it is dropped while the
   * connection is away, and its refusal comes as the notice REFUSED.
   */
  async request<Input, Output>(
    { name, output }: LiveRequest<Input, Output>,
    ...input: undefined extends Input ? [] : [NoInfer<Input>]
  ): Promise<Output> {
    if (!output) {
      if (this.isLive) this.socket.emit(name, ...input);
      return undefined as Output;
    }
    if (!this.isLive) throw networkFailure(this.status);
    const reply = (await this.socket
      .timeout(ANSWER_TIMEOUT_MS)
      .emitWithAck(name, ...input)
      .catch((cause: unknown) => Promise.reject(networkFailure(cause)))) as Reply<Output>;
    if (!reply.ok) throw new Failure(reply.error);
    return reply.value;
  }

  /** For when the network or the app comes back. */
  retryNow(): void {
    if (this.status.state === 'closed' || this.status.state === 'live') return;
    clearTimeout(this.timer);
    this.socket.disconnect().connect();
  }

  /** For when the device knows that its network is gone, before the heartbeat does. */
  networkLost(): void {
    if (this.status.state !== 'live') return;
    this.socket.disconnect();
    this.retryLater();
  }

  close(reason: CloseReason = 'closed'): void {
    this.end({ state: 'closed', reason });
  }

  sendPosition(report: PositionReport): void {
    const [x, z, yaw, speed, epoch] = report;
    if (!this.isLive || !this.place || epoch !== this.epoch) return;
    const pose = unpackPose([x, z, yaw, speed]);
    this.place = { ...this.place, spot: { x: pose.x, z: pose.z, yaw: pose.yaw } };
    this.socket.emit(POSITION, report);
  }

  // Nothing is sent while away, since Socket.IO would deliver it late, on the next connection.
  private get isLive(): boolean {
    return this.status.state === 'live';
  }

  private end(status: Closed): void {
    clearTimeout(this.timer);
    this.setStatus(status);
    this.socket.disconnect();
  }

  private handshake(): Handshake {
    return {
      protocol: PROTOCOL_VERSION,
      token: this.http.tokens.get()?.token ?? '',
      eventId: this.eventId,
      visitId: this.visitId,
      reconnecting: this.epoch >= 0,
      place: this.place,
    };
  }

  private async onRefusal(error: Error & { data?: unknown }): Promise<void> {
    const body = errorBodySchema.safeParse(error.data).data;
    if (!body) return this.retryOtherwise(error);
    const failure = new Failure(body);
    const reason = CLOSE_REASONS[failure.code];
    if (reason) return this.close(reason);
    if (mayPass(failure)) return this.retryLater();
    if (failure.code !== 'unauthorized' || this.refreshed)
      return this.end({ state: 'closed', reason: 'refused', failure });
    try {
      await this.http.refresh();
      this.refreshed = true;
      this.retryNow();
    } catch (refusal) {
      if (failureCode(refusal) === 'unauthorized') this.close('signed_out');
      else this.retryLater();
    }
  }

  /** Socket.IO goes on to polling when a WebSocket is refused, but not when a proxy leaves it hanging. */
  private retryOtherwise({ message }: Error): void {
    if (message === 'timeout') this.socket.io.opts.transports?.reverse();
    this.retryLater();
  }

  private retryLater(): void {
    if (this.status.state === 'closed') return;
    this.refreshed = false;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retryNow(), retryDelay(this.failures++));
    this.setStatus({ state: 'reconnecting' });
  }

  private setStatus(status: LiveStatus): void {
    if (status.state === this.status.state || this.status.state === 'closed') return;
    this.statusStore.setState(status, true);
  }
}
