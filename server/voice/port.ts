import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { IceUdpMuxListener } from 'node-datachannel';

/** The voice process of a server that was just killed takes a moment to follow it. */
const BUSY_RETRIES = 15;
const RETRY_DELAY_MS = 100;

function explain(port: number, code: string | undefined): string {
  if (code === 'EADDRNOTAVAIL') return `HOST is not an address of this machine (${code}).`;
  const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
  return `UDP port ${port}, for voice, ${problem}. Set PORT, or VOICE_PORT alone, to another number.`;
}

/** With no address, it takes every IPv4 interface. Rejects with one clear line. */
export async function openPort(port: number, address: string | undefined): Promise<Socket> {
  for (let retries = 0; ; retries++) {
    const socket = createSocket(address && isIPv6(address) ? 'udp6' : 'udp4');
    try {
      await once(socket.bind(port, address), 'listening');
      return socket;
    } catch (cause) {
      socket.close();
      const { code } = cause as NodeJS.ErrnoException;
      if (code !== 'EADDRINUSE' || retries === BUSY_RETRIES) {
        throw new Error(explain(port, code), { cause });
      }
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/**
 * Takes the UDP port for as long as the result is kept; node-datachannel alone would let it go
 * with the last connection. It aborts on a port that it cannot bind, so Node tries first.
 */
export async function holdPort(
  port: number,
  address: string | undefined,
): Promise<IceUdpMuxListener> {
  await once((await openPort(port, address)).close(), 'close');
  const listener = new IceUdpMuxListener(port, address);
  listener.onUnhandledStunRequest(() => {});
  return listener;
}
