import { io, type Socket } from 'socket.io-client';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import { BATCH, type Told } from '~/protocol/live';
import type { User } from './people';

export const tokenOf = (user: User) => user.api.tokens.get()!.token;

/** A REST call with nothing added or retried. */
export async function call(
  server: { url: string },
  route: string,
  {
    token,
    body,
    headers,
  }: { token?: string; body?: unknown; headers?: Record<string, string> } = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, text, body: text ? JSON.parse(text) : undefined };
}

export const handshakeOf = (token: string, eventId: string) => ({
  protocol: PROTOCOL_VERSION,
  token,
  eventId,
  visitId: 'raw',
  reconnecting: false,
});

/** A socket that sends whatever it is told. Resolves in the venue, or rejects with the refusal. */
export function rawSocket(server: { url: string }, auth: object): Promise<Socket> {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth,
  });
  return new Promise((resolve, reject) => {
    // Listeners then need not care which notices came in one write.
    socket.on(BATCH, (notices: Told[]) => {
      for (const [name, data] of notices)
        for (const listener of [...socket.listeners(name)]) listener.call(socket, data);
    });
    socket.once('redirect', () => resolve(socket));
    socket.once('disconnect', () => reject({ code: 'disconnected' }));
    socket.once('connect_error', (error: any) => {
      socket.close();
      reject(error.data ?? error);
    });
  });
}

/** Every call that the server says it has, as `METHOD /path/{parameter}`. */
export async function listRoutes(server: { url: string }) {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/^\/api/, '')}`),
  );
}
