import { once } from 'node:events';
import { createServer } from 'node:net';
import { pino } from 'pino';
import { SECOND } from '~/protocol/limits';
import { embeddedIdentity } from './auth/sign-ins';
import { MemoryBus } from './core/bus';
import type { Feature, FeatureParts, Installation, Services } from './core/feature';
import { MemoryPresence } from './core/presence';
import { FEATURES } from './features';
import { createHttpApp } from './http/app';
import { Gateway } from './realtime/gateway';
import type { Settings } from './settings';
import { openStorage } from './storage/open';
import type { Database } from './storage/tables';

export interface RunningServer {
  database: Database;
  close(): Promise<void>;
}

/** Asked before the voice server starts, which by default would stumble over the same number first. */
async function requireFreePort({ HOST, PORT }: Settings): Promise<void> {
  const probe = createServer().listen(PORT, HOST);
  await once(probe, 'listening').catch((cause: unknown) => {
    const { code = '' } = cause as NodeJS.ErrnoException;
    const reasons: Record<string, string> = {
      EADDRINUSE: `Port ${PORT} is in use. Stop what uses it, or set PORT to another number.`,
      EACCES: `Port ${PORT} needs more rights. Set PORT to a number above 1023.`,
    };
    const otherwise = `HOST ${HOST} is not an address of this machine (${code}).`;
    throw new Error(reasons[code] ?? otherwise, { cause });
  });
  probe.close();
}

/** Starts every part. If one cannot start, it closes the others and rejects with one clear line. */
export async function startServer(
  settings: Settings,
  installation: Installation,
  features: readonly Feature[] = FEATURES,
): Promise<RunningServer> {
  const log = pino(
    { level: 'warn', base: null, timestamp: pino.stdTimeFunctions.isoTime },
    process.stderr,
  );
  const closers: (() => unknown)[] = [];
  const close = async (): Promise<void> => {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  };
  try {
    const storage = await openStorage(settings, log);
    const { database, scrub } = storage;
    closers.push(storage.close);
    await storage.finishScrubbing(true);
    await requireFreePort(settings);

    const identity = embeddedIdentity(database);
    const [bus, presence] = [new MemoryBus(), new MemoryPresence()];
    const services: Services = { settings, installation, database, scrub, log, bus, presence };
    const parts: FeatureParts[] = [];
    for (const feature of features) {
      const part = await feature(services);
      parts.push(part);
      if (part.stop) closers.push(part.stop);
    }

    const routes = parts.flatMap((part) => part.routes ?? []);
    const app = await createHttpApp(services, identity, routes);
    const gateway = new Gateway(app.server, services, identity, parts);
    const scrubbing = setInterval(() => void storage.finishScrubbing(gateway.isEmpty), 5 * SECOND);
    closers.push(
      () => clearInterval(scrubbing),
      () => app.close(),
      () => gateway.close(),
    );

    // A deep queue, for when everyone reconnects in the same second.
    await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
    return { database, close };
  } catch (error) {
    await close();
    throw error;
  }
}
