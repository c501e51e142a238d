import { io, type Socket } from 'socket.io-client';
import type { ChatDraft, ChatMessage } from '~/protocol/chat';
import { errorBodySchema, type ErrorCode } from '~/protocol/errors';
import { PROTOCOL_VERSION, SECOND } from '~/protocol/limits';
import { unpackPose } from '~/protocol/motion';
import { RoomView } from '~/protocol/room-view';
import type {
  ClientEvents,
  Destination,
  ExitReason,
  Handshake,
  Place,
  PositionReport,
  Reply,
  ServerEvents,
} from '~/protocol/socket';
import type { VoiceRequest } from '~/protocol/voice';
import { Failure, failureCode, networkFailure } from './failure';
import type { Http } from './http';
import { randomId } from './random-id';

const ANSWER_TIMEOUT_MS = 8 * SECOND;

/** 1, 2, 4, 8 and 16 seconds, then every 30. */
export const retryDelay = (failures: number): number => Math.min(2 ** failures, 30) * SECOND;

export type CloseReason = ExitReason | 'outdated_app' | 'closed';

export type LiveStatus =
  { state: 'connecting' | 'live' | 'reconnecting' } | { state: 'closed'; reason: CloseReason };

/** Refusals that no retry will change. */
const FINAL_REFUSALS: Partial<Record<ErrorCode, CloseReason>> = {
  removed: 'removed',
  event_ended: 'ended',
  not_open: 'not_open',
  replaced: 'replaced',
  not_found: 'left',
  outdated_app: 'outdated_app',
};

/** One visit to one event: it owns the socket, and brings it back after a drop. */
export class LiveConnection {
  /** For listening to the server's events. Send through the methods below. */
  readonly socket: Socket<ServerEvents, ClientEvents>;
  status: LiveStatus = { state: 'connecting' };
  /** Where the user was last. Store it, and pass it to a later visit to come back there. */
  place: Place | undefined;

  private readonly listeners = new Set<(status: LiveStatus) => void>();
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
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      // Socket.IO's own retries keep to other times, and stop at a refused handshake.
      reconnection: false,
      timeout: ANSWER_TIMEOUT_MS,
      auth: (answer) => answer(this.handshake()),
    });
    this.socket.on('redirect', (redirect) => {
      const { x, z, yaw } = new RoomView(redirect, 0).self.pose;
      this.place = { zoneId: redirect.zoneId, instance: redirect.instance, spot: { x, z, yaw } };
      this.epoch = redirect.epoch;
      this.failures = 0;
      this.refreshed = false;
      this.setStatus({ state: 'live' });
    });
    this.socket.on('removed', (reason) => this.close(reason));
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
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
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
    if (this.status.state === 'closed') return;
    clearTimeout(this.timer);
    this.setStatus({ state: 'closed', reason });
    this.socket.disconnect();
  }

  sendPosition(report: PositionReport): void {
    const [x, z, yaw, speed, epoch] = report;
    if (!this.isLive || !this.place || epoch !== this.epoch) return;
    const pose = unpackPose([x, z, yaw, speed]);
    this.place = { ...this.place, spot: { x: pose.x, z: pose.z, yaw: pose.yaw } };
    this.socket.emit('pos', report);
  }

  clap(): void {
    if (this.isLive) this.socket.emit('clap');
  }

  resync(): void {
    if (this.isLive) this.socket.emit('resync');
  }

  sendVoice(request: VoiceRequest): void {
    if (this.isLive) this.socket.emit('voice', request);
  }

  /** Jumps to a zone, a person's side or the stage. A redirect follows. */
  async goTo(destination: Destination): Promise<void> {
    await this.ask<null>(() =>
      this.socket.timeout(ANSWER_TIMEOUT_MS).emitWithAck('zone:enter', destination),
    );
  }

  /** Resolves once the message is stored. Sending the same draft again is safe. */
  sendChat(draft: ChatDraft): Promise<ChatMessage> {
    return this.ask(() => this.socket.timeout(ANSWER_TIMEOUT_MS).emitWithAck('chat:send', draft));
  }

  // Nothing is sent while away, since Socket.IO would deliver it late, on the next connection.
  private get isLive(): boolean {
    return this.status.state === 'live';
  }

  private async ask<Value>(send: () => Promise<Reply<Value>>): Promise<Value> {
    if (!this.isLive) throw networkFailure(this.status);
    const reply = await send().catch((cause: unknown) => {
      throw networkFailure(cause);
    });
    if (!reply.ok) throw new Failure(reply.error);
    return reply.value;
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
    const code = errorBodySchema.safeParse(error.data).data?.code;
    const final = code && FINAL_REFUSALS[code];
    if (final) return this.close(final);
    if (code !== 'unauthorized' || this.refreshed) return this.retryLater();
    try {
      await this.http.refresh();
      this.refreshed = true;
      this.retryNow();
    } catch (refusal) {
      if (failureCode(refusal) === 'unauthorized') this.close('signed_out');
      else this.retryLater();
    }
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
    this.status = status;
    for (const listener of this.listeners) listener(status);
  }
}
