import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import type { Role } from '~/protocol/permissions';
import type { Feature } from '~/server/core/feature';
import { readSettings } from '~/server/settings';
import { type RunningServer, startServer } from '~/server/start';
import { CodeInbox } from './code-inbox';
import { newMember, publishEvent, signUp, type User } from './people';
import { scratchDatabase } from './postgres';
import { freePort, scratchFolder } from './server-process';
import { Visitor } from './visitor';

const built = (path: string) => fileURLToPath(new URL(`../dist/${path}`, import.meta.url));

/** The real server inside the test's process, where the test can move its clock and read its tables. */
export function useServer(environment: Record<string, string> = {}, features?: Feature[]) {
  let running: RunningServer;
  let port: number;
  let DATABASE_URL: string | undefined;
  const visitors: Visitor[] = [];
  const start = async () => {
    const settings = readSettings({
      PORT: String(port),
      DATA_DIR: server.dataDir,
      DATABASE_URL,
      ...environment,
    });
    running = await startServer(
      settings,
      {
        webRoot: built('web'),
        voiceProcessPath: built('server/voice.js'),
        print: (line) => server.codes.read(line),
      },
      features,
    );
  };
  const server = {
    url: '',
    dataDir: scratchFolder(),
    codes: new CodeInbox(),
    get database() {
      return running.database;
    },
    /** No route gives out roles yet. It takes effect at the next call or entry. */
    async giveRole(event: { id: string }, user: User, role: Role) {
      await running.database
        .updateTable('memberships')
        .set({ role })
        .where('eventId', '=', event.id)
        .where('userId', '=', user.id)
        .execute();
    },
    async restart() {
      await running.close();
      await start();
    },
    /** A published, live event with its host and that many members. */
    async party(count: number, input: Parameters<typeof publishEvent>[1] = {}) {
      const host = await signUp(server, 'Host');
      const event = await publishEvent(host, input);
      const guests: User[] = [];
      for (let index = 0; index < count; index++)
        guests.push(await newMember(server, event, `Guest ${index}`));
      return { host, event, guests };
    },
    /** Enters the venue, and leaves it when the test ends. */
    enter(...args: ConstructorParameters<typeof Visitor>) {
      const visitor = new Visitor(...args);
      visitors.push(visitor);
      return visitor.open();
    },
  };
  beforeAll(async () => {
    port = await freePort();
    DATABASE_URL = await scratchDatabase();
    server.url = `http://127.0.0.1:${port}`;
    await start();
  });
  afterEach(() => {
    for (const visitor of visitors.splice(0)) visitor.leave();
    vi.useRealTimers();
  });
  afterAll(async () => {
    await running.close();
    rmSync(server.dataDir, { recursive: true });
  });
  return server;
}

/** Moves the wall clock on. Timers keep running in real time. */
export function skipTime(ms: number) {
  const now = Date.now() + ms;
  vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true });
  vi.setSystemTime(now);
}
