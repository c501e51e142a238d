import { copyFileSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import { pino } from 'pino';
import { beforeAll, describe, expect, test } from 'vitest';
import { Api } from '~/client/api';
import { memoryTokenStore } from '~/client/http';
import { SEND_CHAT } from '~/protocol/chat';
import { skipTime, useServer } from '~/testing/in-process';
import { scratchFolder } from '~/testing/server-process';
import { openStorage } from './open';
import { databasePath } from './sqlite';

const openFolder = (DATA_DIR: string) => openStorage({ DATA_DIR }, pino());

// Each release adds a database that it wrote, and what it answered from it. They never change.
const FIXTURES = new URL('fixtures/', import.meta.url);
const releases = readdirSync(FIXTURES)
  .filter((name) => name.endsWith('.db'))
  .map((name) => name.slice(0, -3));

describe.each(releases)('a database written by %s', (release) => {
  const recorded = JSON.parse(readFileSync(new URL(`${release}.json`, FIXTURES), 'utf8'));
  beforeAll(() => copyFileSync(new URL(`${release}.db`, FIXTURES), databasePath(server.dataDir)));
  const server = useServer({ DATABASE_URL: '', PUBLIC_URL: 'https://events.example.com' });

  test('opens whole, keeps its users signed in, and takes new writes', async () => {
    skipTime(Date.parse(recorded.madeAt) + 60_000 - Date.now());
    const api = new Api(server.url, memoryTokenStore(recorded.tokens));
    await api.refresh();
    for (const [path, reply] of Object.entries<object>(recorded.replies)) {
      expect(await api.signedIn('GET', path), path).toMatchObject(reply);
    }
    const visitor = await server.enter({ api, id: '', email: '', name: '' }, recorded.liveEventId);
    expect(visitor.standing).toMatchObject({ roomMuted: true });
    expect(
      await visitor.live.request(SEND_CHAT, {
        id: 'after-upgrade',
        channel: 'event',
        body: 'Still here',
      }),
    ).toMatchObject({ seq: 6 });
  });
});

test('a new database is readable by its owner alone', async ({ onTestFinished }) => {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const storage = await openFolder(folder);
  expect(
    ['', '-wal'].map((suffix) => statSync(databasePath(folder) + suffix).mode & 0o077),
  ).toEqual([0, 0]);
  await storage.close();
});

test('a database from a later release is refused', async ({ onTestFinished }) => {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const storage = await openFolder(folder);
  await sql`insert into kysely_migration values ('999-future', '2999-01-01')`.execute(
    storage.database,
  );
  await storage.close();
  await expect(openFolder(folder)).rejects.toThrow('written by a later version of Foyer');
});
