import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import type { Logger } from 'pino';
import { SECOND } from '~/protocol/limits';
import type { Storage, Tables } from './tables';

const BUSY_TIMEOUT_MS = 5 * SECOND;

export const databasePath = (dataDir: string): string => join(dataDir, 'foyer.db');

/** SQLite can undo a half-made schema, but Kysely only uses that when told so. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrations();
  }
}

/** The operating system holds this lock, so it is gone with the process, however that ends. */
function lockFolder(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
    return lock;
  } catch (cause) {
    lock.close();
    if (!(cause instanceof Sqlite.SqliteError) || cause.code !== 'SQLITE_BUSY') throw cause;
    throw new Error('another Foyer server is using it', { cause });
  }
}

function openFile(dataDir: string): Sqlite.Database {
  // Private also in a folder that others can read. SQLite gives its log the same mode.
  appendFileSync(databasePath(dataDir), '', { mode: 0o600 });
  const sqlite = new Sqlite(databasePath(dataDir), { timeout: BUSY_TIMEOUT_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

/** False if a reader, such as a backup, is still using the log. It does not wait for them. */
function emptyLog(sqlite: Sqlite.Database): boolean {
  sqlite.pragma('busy_timeout = 0');
  try {
    return sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    sqlite.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

export function openSqlite(dataDir: string, log: Logger): Storage {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = lockFolder(dataDir);
  let sqlite: Sqlite.Database;
  try {
    sqlite = openFile(dataDir);
  } catch (error) {
    lock.close();
    throw error;
  }
  const database = new Kysely<Tables>({ dialect: new Dialect({ database: sqlite }) });
  let retry: NodeJS.Timeout | undefined;

  async function scrub(): Promise<void> {
    const done = await database
      // Through Kysely's one connection, so that no transaction is open.
      .connection()
      .execute(() => Promise.resolve(emptyLog(sqlite)))
      .catch((error: unknown) => log.error(error));
    clearTimeout(retry);
    if (!done) retry = setTimeout(() => void scrub(), BUSY_TIMEOUT_MS);
  }

  return {
    database,
    scrub,
    async compact() {
      await sql`vacuum`.execute(database);
    },
    async close() {
      clearTimeout(retry);
      await database.destroy();
      lock.close();
    },
  };
}
