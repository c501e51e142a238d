import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP relay to a loopback port that can go silent, as a network does in a lift. */
export class FlakyLink {
  url = '';
  private readonly sockets = new Set<Socket>();
  private readonly relay;

  private constructor(port: number) {
    this.relay = createServer((near) => {
      const far = connect(port, '127.0.0.1');
      for (const [from, to] of [
        [near, far],
        [far, near],
      ] as const) {
        this.sockets.add(from);
        from.on('error', () => undefined).pipe(to);
      }
    });
  }

  static async to(serverUrl: string) {
    const link = new FlakyLink(Number(new URL(serverUrl).port));
    await once(link.relay.listen(0, '127.0.0.1'), 'listening');
    link.url = `http://127.0.0.1:${(link.relay.address() as AddressInfo).port}`;
    return link;
  }

  /** The open connections pass nothing more, and neither end is told. New ones work. */
  goSilent() {
    for (const socket of this.sockets) socket.unpipe().pause();
  }

  close() {
    for (const socket of this.sockets) socket.destroy();
    this.relay.close();
  }
}
