import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';
import { POSTGRES_URL, scratchDatabase } from '~/testing/postgres';
import { freePort } from '~/testing/server-process';
import { until } from '~/testing/visitor';
import { openStorage } from './open';

const open = (DATABASE_URL?: string) => openStorage({ DATABASE_URL, DATA_DIR: '' }, pino());

test('a database that is not there stops the server with a line that has no password', async () => {
  const error = await open(`postgres://foyer:hunter2@127.0.0.1:${await freePort()}/foyer`).catch(
    String,
  );
  expect(error).toMatch(/DATABASE_URL cannot be used: .*ECONNREFUSED/);
  expect(error).not.toContain('hunter2');
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  const server = useServer();

  test('a second server is refused until the first has stopped', async () => {
    const url = await scratchDatabase();
    const first = await open(url);
    await expect(open(url)).rejects.toThrow('another Foyer server is using it');
    await first.close();
    await (await open(url)).close();
  });

  test('the server outlives the loss of its connections, and nobody leaves the venue', async () => {
    const { host, event } = await server.party(0);
    const { live } = await server.enter(host, event.id);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(server.database);
    await until(() => host.api.saveProfile({ displayName: 'Still here' }).catch(() => false));
    expect(live.status.state).toBe('live');
  });

  test('text that it cannot hold is refused clearly', async () => {
    await expect((await signUp(server)).api.event('\0')).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
