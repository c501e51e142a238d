import { IceUdpMuxListener } from 'node-datachannel';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** The voice process of a server that was just killed takes a moment to follow it. */
const BUSY_RETRIES = 15;
const RETRY_DELAY_MS = 100;

async function tryBinding(port: number, address: string | undefined): Promise<void> {
  const probe = createSocket(address && isIPv6(address) ? 'udp6' : 'udp4');
  try {
    await once(probe.bind(port, address), 'listening');
  } finally {
    await new Promise<void>((resolve) => probe.close(resolve));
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
  for (let retries = 0; ; retries++) {
    try {
      await tryBinding(port, address);
      break;
    } catch (cause) {
      const { code } = cause as NodeJS.ErrnoException;
      const busy = code === 'EADDRINUSE';
      if (!busy || retries === BUSY_RETRIES) {
        const problem = busy ? 'is already in use' : `cannot be opened (${code})`;
        throw new Error(`UDP port ${port}, for voice, ${problem}. Set VOICE_PORT to another.`, {
          cause,
        });
      }
      await sleep(RETRY_DELAY_MS);
    }
  }
  const listener = new IceUdpMuxListener(port, address);
  listener.onUnhandledStunRequest(() => {});
  return listener;
}
