import { randomBytes } from 'node:crypto';
import { LIMITS } from '~/protocol/limits';
import { LINK_SECRET_BYTES } from '~/protocol/sign-in-link';
import type { Database } from '~/server/storage/tables';
import { hashOf } from './sign-ins';
import { findAccount } from './users';

declare module '~/server/storage/tables' {
  interface Tables {
    signInLinks: {
      hash: string;
      addressHash: string;
      email: string;
      /** So that the link goes with its account. Null before the first sign-in. */
      userId: string | null;
      expiresAt: number;
    };
  }
}

/** Returns the link's secret, of which only a hash is kept. */
export async function issueLink(
  database: Database,
  email: string,
  addressHash: string,
): Promise<string> {
  const secret = randomBytes(LINK_SECRET_BYTES).toString('hex');
  const account = await findAccount(database, email);
  await database
    .insertInto('signInLinks')
    .values({
      hash: hashOf(secret),
      addressHash,
      email: account?.email ?? email,
      userId: account?.id ?? null,
      expiresAt: Date.now() + LIMITS.signInCodeLifetimeMs,
    })
    .execute();
  return secret;
}

/** The address that a live link is for. */
export async function findLink(database: Database, secret: string): Promise<string | undefined> {
  const link = await database
    .selectFrom('signInLinks')
    .select('email')
    .where('hash', '=', hashOf(secret))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();
  return link?.email;
}

export async function forgetLinks(database: Database, addressHash: string): Promise<void> {
  await database.deleteFrom('signInLinks').where('addressHash', '=', addressHash).execute();
}

/** Whether there were any. */
export async function forgetExpiredLinks(database: Database): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInLinks')
    .where('expiresAt', '<', Date.now())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
