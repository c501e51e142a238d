import type { Server as HttpServer } from 'node:http';
import { type DefaultEventsMap as Events, Server } from 'socket.io';
import { LIMITS, SECOND } from '~/protocol/limits';
import type { Services } from '~/server/core/feature';
import type { Identity } from '~/server/core/identity';
import { explain } from '~/server/core/refusal';
import { Admission, type Ticket } from './admission';
import { ConnectionGuard } from './connection-guard';
import { Follower } from './follower';
import { Handlers } from './handlers';
import { LiveEvents } from './live-events';
import type { LiveParts } from './parts';

/** Joins Socket.IO and the features to the live events. */
export class Gateway {
  private readonly sweeper: NodeJS.Timeout;
  private readonly io = new Server<Events, Events, Events, { ticket?: Ticket }>({
    // Polling is for those behind a proxy that refuses WebSockets, so there is nothing to upgrade to.
    transports: ['websocket', 'polling'],
    allowUpgrades: false,
    serveClient: false,
    maxHttpBufferSize: LIMITS.requestBytes,
    connectTimeout: 10 * SECOND,
    // Their sum is how long either side takes to notice a silent drop.
    pingInterval: 5 * SECOND,
    pingTimeout: 4 * SECOND,
  });

  constructor(
    httpServer: HttpServer,
    { settings, database, bus, presence, log }: Services,
    identity: Identity,
    features: readonly LiveParts[],
  ) {
    const hooks = features.flatMap((feature) => feature.hooks ?? []);
    const liveEvents = new LiveEvents({
      publicUrl: settings.PUBLIC_URL,
      groups: (group) => this.io.to(group),
      presence,
      hooks,
    });
    const follower = new Follower(database, identity, liveEvents, bus);
    const admission = new Admission(database, identity, liveEvents, hooks);
    const requests = features.flatMap((feature) => feature.requests ?? []);
    const handlers = new Handlers(requests, log);

    for (const { topic, run } of features.flatMap((feature) => feature.reactions ?? [])) {
      bus.subscribe(topic, (change) => {
        const liveEvent = liveEvents.byEvent.get(change.eventId);
        if (liveEvent) run(liveEvent, change as never);
      });
    }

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
      const { event, handshake, ...ticket } = socket.data.ticket as Ticket;
      socket.data = {};
      const visit = { ...ticket, line: socket, visitId: handshake.visitId };
      const attendee = liveEvents.enter(event, visit, handshake);
      handlers.listen(socket, attendee);
      socket.on('disconnect', () => liveEvents.leave(attendee));
      follower.afterEntry(attendee).catch((error: unknown) => {
        log.error(error);
        // As a drop, so that the client tries again.
        socket.conn.close();
      });
    });

    this.io.attach(httpServer);
    const guard = new ConnectionGuard(this.io);
    this.sweeper = setInterval(() => {
      guard.sweep();
      liveEvents.sweep();
    }, SECOND);
  }

  get isEmpty(): boolean {
    return this.io.engine.clientsCount === 0;
  }

  /** Drops the connections without dismissing anyone, so that clients come back by themselves. */
  close(): void {
    clearInterval(this.sweeper);
    this.io.engine.close();
  }
}
