import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import type { Logger } from 'pino';
import { Scrubber } from './scrubber';
import type { Storage, Tables } from './tables';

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
  const sqlite = new Sqlite(databasePath(dataDir));
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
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
  const scrubber = new Scrubber(sqlite);
  // Through Kysely's one connection, so that no transaction is open. What fails is tried again later.
  const alone = (work: () => void): Promise<void> =>
    database
      .connection()
      .execute(async () => work())
      .catch((error: unknown) => log.error(error));

  return {
    database,
    scrub: () => alone(() => scrubber.afterDeletion()),
    finishScrubbing: (venuesAreEmpty) => alone(() => scrubber.catchUp(venuesAreEmpty)),
    async close() {
      await database.destroy();
      lock.close();
    },
  };
}
