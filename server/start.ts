import { once } from 'node:events';
import { createServer } from 'node:net';
import { pino, type Logger } from 'pino';
import { HOUR } from '~/protocol/limits';
import { SignInCodes } from './auth/codes';
import { createMailer } from './auth/mailer';
import { forgetExpiredSignIns } from './auth/sign-ins';
import { createHttpApp } from './http/app';
import { Gateway } from './realtime/gateway';
import type { Settings } from './settings';
import { openStorage } from './storage/database';
import type { Database } from './storage/tables';
import { startVoice } from './voice/service';

export interface Installation {
  /** The built web app and 3D page. */
  webRoot: string;
  voiceProcessPath: string;
  /** Writes a line for whoever runs the server. */
  print(line: string): void;
}

export interface RunningServer {
  database: Database;
  close(): Promise<void>;
}

/** Asked before the voice server starts, which by default would stumble over the same number first. */
async function requireFreePort({ HOST, PORT }: Settings): Promise<void> {
  const probe = createServer().listen(PORT, HOST);
  await once(probe, 'listening').catch((cause: NodeJS.ErrnoException) => {
    const reasons: Record<string, string> = {
      EADDRINUSE: `Port ${PORT} is in use. Stop what uses it, or set PORT to another number.`,
      EACCES: `Port ${PORT} needs more rights. Set PORT to a number above 1023.`,
    };
    const otherwise = `HOST ${HOST} is not an address of this machine (${cause.code}).`;
    throw new Error(reasons[cause.code ?? ''] ?? otherwise, { cause });
  });
  probe.close();
}

function forgetExpiredHourly(database: Database, codes: SignInCodes, log: Logger): NodeJS.Timeout {
  return setInterval(() => {
    Promise.all([codes.forgetExpired(), forgetExpiredSignIns(database)]).catch((error: unknown) =>
      log.error(error),
    );
  }, HOUR);
}

/** Starts every part. If one cannot start, it closes the others and rejects with one clear line. */
export async function startServer(
  settings: Settings,
  installation: Installation,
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
    const storage = await openStorage(settings.DATA_DIR);
    const { database } = storage;
    closers.push(() => storage.close());
    await requireFreePort(settings);

    const codes = await SignInCodes.open(database);
    const housekeeping = forgetExpiredHourly(database, codes, log);
    const mailer = createMailer(settings, installation.print, log);
    closers.push(
      () => clearInterval(housekeeping),
      () => mailer.close(),
    );

    const voice = await startVoice({
      processPath: installation.voiceProcessPath,
      host: settings.HOST,
      port: settings.VOICE_PORT,
      publicIp: settings.VOICE_PUBLIC_IP,
      iceServers: settings.ICE_SERVERS,
      log,
    });
    closers.push(() => voice.close());

    const gateway = new Gateway(database, voice, log);
    const app = await createHttpApp(
      { settings, database, codes, mailer, liveEvents: gateway.liveEvents },
      installation.webRoot,
      log,
    );
    gateway.attach(app.server);
    closers.push(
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
