import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:postgres`. Without it, tests run on SQLite. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** The address of a new, empty database; undefined on SQLite. */
export async function scratchDatabase() {
  if (!POSTGRES_URL) return undefined;
  const name = `foyer_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, POSTGRES_URL).href;
}
