import type { Server, Socket } from 'socket.io';

type Connection = Socket['conn'];

/** A walker sends ten a second; this leaves room for a burst after a stall. */
const MAX_MESSAGES_PER_SWEEP = 200;
const BYTES_THAT_COUNT_AS_A_MESSAGE = 1024;
const MAX_BLOCKED_SWEEPS = 5;

interface Watch {
  cutOff: () => void;
  load: number;
  blockedSweeps: number;
}

/**
 * Cuts off a client that floods the server, or stops reading what it is sent. One that is merely
 * slow reconnects, and gets the whole room again in place of the backlog.
 */
export class ConnectionGuard {
  private readonly watched = new Map<Connection, Watch>();

  constructor(io: Server) {
    io.engine.on('connection', (connection: Connection) => {
      // A poller has no TCP connection of its own: behind a proxy, others' requests share it.
      const tcp = connection.transport.name === 'websocket' ? connection.request.socket : null;
      const cutOff = (): void => void (tcp ? tcp.destroy() : connection.close(true));
      const watch = { cutOff, load: 0, blockedSweeps: 0 };
      // Between two polls it cannot be written to, however well it keeps up.
      if (!tcp) connection.on('flush', () => (watch.blockedSweeps = 0));
      this.watched.set(connection, watch);
      connection.on('packet', ({ data }: { data?: string | Buffer }) => {
        watch.load += 1 + (data?.length ?? 0) / BYTES_THAT_COUNT_AS_A_MESSAGE;
        if (watch.load > MAX_MESSAGES_PER_SWEEP) watch.cutOff();
      });
      connection.once('close', () => {
        this.watched.delete(connection);
        // Or it could go on sending, unwatched, while the server waits for its goodbye.
        tcp?.destroySoon();
      });
    });
  }

  /** Call it once a second. */
  sweep(): void {
    for (const [connection, watch] of this.watched) {
      watch.load = 0;
      watch.blockedSweeps = connection.transport.writable ? 0 : watch.blockedSweeps + 1;
      if (watch.blockedSweeps > MAX_BLOCKED_SWEEPS) watch.cutOff();
    }
  }
}
