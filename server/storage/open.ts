import { Migrator } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '~/server/settings';
import { MIGRATIONS } from './migrations';
import { openSqlite } from './sqlite';
import type { Storage } from './tables';

async function migrate({ database, scrub }: Storage): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error, results } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error instanceof Error && error.message.includes('previously executed migration')) {
    throw new Error('it was written by a later version of Foyer', { cause: error });
  }
  if (error) throw error as Error;
  // For what an earlier release deleted, and what the migration did.
  if (results?.length) await scrub();
}

/** PostgreSQL if DATABASE_URL is set, and otherwise SQLite in DATA_DIR. */
export async function openStorage(
  { DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Logger,
): Promise<Storage> {
  let storage: Storage | undefined;
  try {
    storage = DATABASE_URL
      ? await (await import('./postgres')).openPostgres(DATABASE_URL, log)
      : openSqlite(DATA_DIR, log);
    await migrate(storage);
    return storage;
  } catch (cause) {
    await storage?.close();
    // The address is not repeated, since it may hold a password.
    const setting = DATABASE_URL ? 'DATABASE_URL' : `DATA_DIR ${DATA_DIR}`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`${setting} cannot be used: ${message || String(code)}`, { cause });
  }
}
