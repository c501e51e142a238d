import { randomBytes } from 'node:crypto';
import type { Database } from './tables';

/** This server's random key of that name, made on first use. */
export async function secretNamed(database: Database, name: string): Promise<string> {
  const stored = await database
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  if (stored) return stored.value;
  await database
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return secretNamed(database, name);
}
