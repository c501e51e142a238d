import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '~/protocol/auth';
import { DAY, HOUR } from '~/protocol/limits';
import type { Identity } from '~/server/core/identity';
import { notSignedIn } from '~/server/core/users';
import type { Database } from '~/server/storage/tables';

const TOKEN_LIFETIME_MS = HOUR;
/** Counted from the last refresh. */
const SIGN_IN_LIFETIME_MS = 90 * DAY;

declare module '~/server/storage/tables' {
  interface Tables {
    signIns: { id: string; userId: string; refreshHash: string; expiresAt: number };
    accessTokens: { hash: string; signInId: string; expiresAt: number };
  }
}

const newToken = (): string => randomBytes(32).toString('base64url');
export const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

async function issueToken(database: Database, signInId: string): Promise<string> {
  const token = newToken();
  await database
    .insertInto('accessTokens')
    .values({ hash: hashOf(token), signInId, expiresAt: Date.now() + TOKEN_LIFETIME_MS })
    .execute();
  return token;
}

export async function startSignIn(
  transaction: Database,
  userId: string,
  id: string = randomUUID(),
): Promise<Tokens> {
  const refreshToken = newToken();
  await transaction
    .insertInto('signIns')
    .values({
      id,
      userId,
      refreshHash: hashOf(refreshToken),
      expiresAt: Date.now() + SIGN_IN_LIFETIME_MS,
    })
    .execute();
  return { token: await issueToken(transaction, id), refreshToken };
}

export async function findSignIn(database: Database, refreshToken: string): Promise<string> {
  const { id } = await database
    .selectFrom('signIns')
    .select('id')
    .where('refreshHash', '=', hashOf(refreshToken))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirstOrThrow(notSignedIn);
  return id;
}

/** The refresh token stays the same, so that a reply lost on a bad network signs nobody out. */
export function renewSignIn(database: Database, signInId: string): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('signIns')
      .set({ expiresAt: Date.now() + SIGN_IN_LIFETIME_MS })
      .where('id', '=', signInId)
      .returning('id')
      .executeTakeFirstOrThrow(notSignedIn);
    return issueToken(transaction, signInId);
  });
}

export const embeddedIdentity = (database: Database): Identity => ({
  authenticate: (token) =>
    database
      .selectFrom('accessTokens')
      .innerJoin('signIns', 'signIns.id', 'signInId')
      .select(['userId', 'signInId'])
      .where('hash', '=', hashOf(token))
      .where('accessTokens.expiresAt', '>', Date.now())
      .executeTakeFirstOrThrow(notSignedIn),
  isSignedIn: async ({ signInId }) =>
    (await database.selectFrom('signIns').select('id').where('id', '=', signInId).execute())
      .length > 0,
});

export async function endSignIn(database: Database, signInId: string): Promise<void> {
  await database.deleteFrom('signIns').where('id', '=', signInId).execute();
}

export async function endAllSignIns(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('signIns').where('userId', '=', userId).execute();
}

export async function forgetExpiredSignIns(database: Database): Promise<void> {
  for (const table of ['accessTokens', 'signInReceipts', 'signIns'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<', Date.now()).execute();
  }
}
