import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteAdapter, SqliteDialect } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

export const databasePath = (dataDir: string): string => join(dataDir, 'foyer.db');

export interface Storage {
  database: Database;
  close(): Promise<void>;
}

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

async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (String(error).includes('previously executed migration')) {
    throw new Error('it was written by a later version of Foyer', { cause: error });
  }
  if (error) throw error;
}

export async function openStorage(dataDir: string): Promise<Storage> {
  let lock: Sqlite.Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    lock = lockFolder(dataDir);
    // Private also in a folder that others can read. SQLite gives its log the same mode.
    appendFileSync(databasePath(dataDir), '', { mode: 0o600 });
    const sqlite = new Sqlite(databasePath(dataDir));
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    const database = new Kysely<Tables>({ dialect: new Dialect({ database: sqlite }) });
    await migrate(database);
    return {
      database,
      async close() {
        await database.destroy();
        lock?.close();
      },
    };
  } catch (cause) {
    lock?.close();
    throw new Error(`DATA_DIR ${dataDir} cannot be used: ${(cause as Error).message}`, { cause });
  }
}
