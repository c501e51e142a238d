import { once } from 'node:events';
import { Agent, createServer, request } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

/** An HTTP proxy to a loopback server, of the kind that offices have: it passes no WebSocket. */
export async function startFussyProxy(serverUrl: string, webSockets: 'refused' | 'left hanging') {
  const agent = new Agent({ keepAlive: true });
  const hanging: Socket[] = [];
  const proxy = createServer((near, answer) => {
    const { method, headers, url } = near;
    const far = request(serverUrl + url!, { method, headers, agent }, (reply) => {
      reply.pipe(answer.writeHead(reply.statusCode!, reply.headers));
    });
    near.pipe(far).on('error', () => answer.destroy());
  });
  proxy.on('upgrade', (_, socket: Socket) => {
    hanging.push(socket.on('error', () => undefined));
    if (webSockets === 'refused') socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close() {
      for (const socket of hanging) socket.destroy();
      agent.destroy();
      proxy.close().closeAllConnections();
    },
  };
}
