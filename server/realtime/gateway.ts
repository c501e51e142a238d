import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap } from 'socket.io';
import { LIMITS, SECOND } from '~/protocol/limits';
import type { ServerEvents } from '~/protocol/socket';
import { explain } from '~/server/refusal';
import type { Database } from '~/server/storage/tables';
import type { VoiceService } from '~/server/voice/types';
import { Admission, type Ticket } from './admission';
import { ConnectionGuard } from './connection-guard';
import { Handlers } from './handlers';
import { LiveEvents } from './live-events';

/** Joins Socket.IO to the venues. */
export class Gateway {
  readonly liveEvents: LiveEvents;
  private sweeper: NodeJS.Timeout | undefined;
  private readonly io = new Server<
    DefaultEventsMap,
    ServerEvents,
    DefaultEventsMap,
    { ticket?: Ticket }
  >({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.requestBytes,
    connectTimeout: 10 * SECOND,
    // Their sum is how long either side takes to notice a silent drop.
    pingInterval: 5 * SECOND,
    pingTimeout: 4 * SECOND,
  });

  constructor(database: Database, voice: VoiceService, log: Logger) {
    const liveEvents = (this.liveEvents = new LiveEvents((group) => this.io.to(group), voice));
    const admission = new Admission(database, liveEvents);
    const handlers = new Handlers(database, liveEvents, voice, log);

    this.io.use((socket, next) => {
      admission.check(socket.handshake.auth).then(
        (ticket) => {
          socket.data.ticket = ticket;
          next();
        },
        (error: unknown) => {
          const data = explain(error, log);
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });

    this.io.on('connection', (socket) => {
      const { event, handshake, ...visit } = socket.data.ticket as Ticket;
      socket.data = {};
      const sender = liveEvents.enter(
        event,
        { ...visit, line: socket, visitId: handshake.visitId },
        handshake,
      );
      handlers.listen(socket, sender);
      socket.on('disconnect', () => liveEvents.leave(sender.attendee));
    });
  }

  attach(httpServer: HttpServer): void {
    this.io.attach(httpServer);
    const guard = new ConnectionGuard(this.io);
    this.sweeper = setInterval(() => {
      guard.sweep();
      this.liveEvents.sweep();
    }, SECOND);
  }

  /** Drops the connections without dismissing anyone, so that clients come back by themselves. */
  close(): void {
    clearInterval(this.sweeper);
    this.io.engine.close();
  }
}
