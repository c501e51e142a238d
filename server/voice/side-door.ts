import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import type { Credentials, Endpoint } from './sdp';
import { repairTieBreaker } from './stun';

/** A browser makes one relay for each of its interfaces and each TURN address. */
const MAX_PATHS_PER_CLIENT = 8;

/** A lost datagram is no fault; the client's own timeouts notice a dead path. */
const ignore = (): void => {};

/**
 * A second port, for clients behind TURN over TCP or TLS. Chromium sends their ICE checks with a
 * tie-breaker of zero, which node-datachannel refuses (github.com/paullouisageneau/libjuice/issues/355).
 * This repairs the checks and passes everything on to the voice port. It ignores all other clients.
 */
export class SideDoor {
  readonly port: number;

  private readonly clients = new Map<string, { password: string; sources: string[] }>();
  /** By the client's address and port, the socket that stands for it towards the voice port. */
  private readonly paths = new Map<string, Socket>();

  constructor(
    private readonly socket: Socket,
    private readonly voicePort: Endpoint,
  ) {
    this.port = socket.address().port;
    socket.on('error', ignore).on('message', (bytes, from) => this.receive(bytes, from));
  }

  admit({ ufrag, password }: Credentials): void {
    this.clients.set(ufrag, { password, sources: [] });
  }

  dismiss({ ufrag }: Credentials): void {
    for (const source of this.clients.get(ufrag)?.sources ?? []) {
      this.paths.get(source)?.close();
      this.paths.delete(source);
    }
    this.clients.delete(ufrag);
  }

  private receive(bytes: Buffer, from: RemoteInfo): void {
    const source = `${from.address} ${from.port}`;
    const ufrag = repairTieBreaker(bytes, (name) => this.clients.get(name)?.password);
    const sources = ufrag === null ? undefined : this.clients.get(ufrag)?.sources;
    if (sources && sources.length < MAX_PATHS_PER_CLIENT && !this.paths.has(source) && from.port) {
      sources.push(source);
      this.paths.set(source, this.openPath(from));
    }
    this.paths.get(source)?.send(bytes, this.voicePort.port, this.voicePort.address);
  }

  private openPath(client: RemoteInfo): Socket {
    const { address, port } = this.voicePort;
    return createSocket(address.includes(':') ? 'udp6' : 'udp4')
      .on('error', ignore)
      .on('message', (bytes, from) => {
        if (from.port === port) this.socket.send(bytes, client.port, client.address);
      })
      .bind(0, address);
  }
}
