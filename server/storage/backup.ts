import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { databasePath } from './sqlite';

/** Copies one consistent moment of the database into a new file, while a server runs or not. */
export function backUp(dataDir: string, target: string): void {
  const source = databasePath(dataDir);
  if (!existsSync(source))
    throw new Error(`There is no database at ${source}. Set DATA_DIR as for the server.`);
  if (existsSync(target)) throw new Error(`${target} exists already. Name a new file.`);
  // Under another name until it is whole, and private, since it holds everyone's address.
  const partial = `${target}.${process.pid}.partial`;
  writeFileSync(partial, '', { mode: 0o600, flag: 'wx' });
  const sqlite = new Sqlite(source, { fileMustExist: true });
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.prepare('VACUUM INTO ?').run(partial);
    renameSync(partial, target);
  } finally {
    sqlite.close();
    rmSync(partial, { force: true });
  }
}
