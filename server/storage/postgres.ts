import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '~/protocol/limits';
import type { Storage, Tables } from './tables';

/** "Foyer" in ASCII. */
const SERVER_LOCK = 0x466f796572;

/** Live events are in one server's memory, so a second server would split them. The lock ends with its connection. */
async function lockDatabase(connectionString: string, log: Logger): Promise<pg.Client> {
  const lock = new pg.Client({ connectionString, connectionTimeoutMillis: 10 * SECOND });
  lock.on('error', (error) => log.error(`The lock on the database was lost: ${error.message}`));
  await lock.connect();
  const { rows } = await lock.query<{ held: boolean }>('select pg_try_advisory_lock($1) as held', [
    SERVER_LOCK,
  ]);
  if (rows[0]?.held) return lock;
  await lock.end();
  throw new Error('another Foyer server is using it');
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Storage> {
  const lock = await lockDatabase(connectionString, log);
  // pg gives a bigint as text. Ours are times and counts, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // With no listener, a connection that breaks would end the process. Its query fails anyway.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.error(`A database connection was lost: ${error.message}`));
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    database,
    // PostgreSQL clears its files in its own time, by autovacuum and by reusing its log.
    scrub: () => Promise.resolve(),
    finishScrubbing: () => Promise.resolve(),
    async close() {
      await database.destroy();
      await lock.end();
    },
  };
}
