import { randomUUID } from 'node:crypto';
import type { Database } from '~/server/storage/tables';

export async function findOrCreateUser(database: Database, email: string): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: Date.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
