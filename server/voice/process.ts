import { lookup } from 'node:dns/promises';
import { isIPv6 } from 'node:net';
import { performance } from 'node:perf_hooks';
import { SECOND } from '~/protocol/limits';
import { Forwarder } from './forwarder';
import type { Command, ProcessSettings, Report } from './ipc';
import { StreamLimit } from './load';
import { LOOPBACK, planNetwork } from './network';
import { holdPort, openPort } from './port';
import { SideDoor } from './side-door';

const TICK_MS = 100;

/** An orderly exit would wait on native threads, while a new server waits for the port. */
const die = (): void => void process.kill(process.pid, 'SIGKILL');
const report = (message: Report): void => void process.send?.(message, (error) => error && die());

async function serve(settings: ProcessSettings): Promise<void> {
  const { host, port, publicIp, usesTurn, maxStreams } = settings;
  const { address } = await lookup(host).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`HOST ${host} is not an address of this machine (${cause.code}).`, { cause });
  });
  const network = planNetwork(address, publicIp);
  const heldPort = await holdPort(port, network.bindAddress);
  // This also keeps it from being collected.
  process.on('exit', () => heldPort.stop());

  const voicePort = { address: network.bindAddress ?? LOOPBACK, port };
  const sideAddress = network.bindAddress ?? (isIPv6(publicIp ?? '') ? '::' : undefined);
  const sideDoor = usesTurn ? new SideDoor(await openPort(port + 1, sideAddress), voicePort) : null;
  const forwarder = new Forwarder(network, port, sideDoor, report, maxStreams);
  const { router } = forwarder;
  process.on('message', (commands: Command[]) => {
    for (const command of commands) forwarder.obey(command);
  });
  setInterval(() => forwarder.tick(performance.now()), TICK_MS);

  const limit = new StreamLimit(maxStreams);
  let usage = performance.eventLoopUtilization();
  setInterval(() => {
    const { utilization } = performance.eventLoopUtilization(usage);
    usage = performance.eventLoopUtilization();
    router.setLimit(limit.next(router.streams, utilization));
    report({
      type: 'heartbeat',
      streams: router.streams,
      leftOut: Object.fromEntries(router.leftOut),
    });
  }, SECOND);
  report({ type: 'ready' });
}

process.on('disconnect', die);
// Ctrl-C reaches the whole process group; the server then ends this process in its own time.
process.on('SIGINT', () => {});
process.on('uncaughtException', (error) => {
  console.error(error);
  die();
});
serve(JSON.parse(process.argv[2] ?? '') as ProcessSettings).catch((error: Error) => {
  process.send?.({ type: 'failed', message: error.message } satisfies Report, die);
});
