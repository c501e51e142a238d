import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '~/protocol/auth';
import { DAY, HOUR } from '~/protocol/limits';
import { Refusal } from '~/server/refusal';
import type { Database } from '~/server/storage/tables';

const TOKEN_LIFETIME_MS = HOUR;
/** Counted from the last refresh. */
const SIGN_IN_LIFETIME_MS = 90 * DAY;

export interface Caller {
  userId: string;
  sessionId: string;
}

const newToken = (): string => randomBytes(32).toString('base64url');
const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');
const notSignedIn = (): Refusal => new Refusal('unauthorized', 'Sign in to go on');

async function issueToken(database: Database, sessionId: string): Promise<string> {
  const token = newToken();
  await database
    .insertInto('accessTokens')
    .values({ hash: hashOf(token), sessionId, expiresAt: Date.now() + TOKEN_LIFETIME_MS })
    .execute();
  return token;
}

export async function startSignIn(transaction: Database, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = newToken();
  await transaction
    .insertInto('sessions')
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
    .selectFrom('sessions')
    .select('id')
    .where('refreshHash', '=', hashOf(refreshToken))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirstOrThrow(notSignedIn);
  return id;
}

/** The refresh token stays the same, so that a reply lost on a bad network signs nobody out. */
export function renewSignIn(database: Database, sessionId: string): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('sessions')
      .set({ expiresAt: Date.now() + SIGN_IN_LIFETIME_MS })
      .where('id', '=', sessionId)
      .returning('id')
      .executeTakeFirstOrThrow(notSignedIn);
    return issueToken(transaction, sessionId);
  });
}

export function authenticate(database: Database, token: string): Promise<Caller> {
  return database
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .select(['userId', 'sessionId'])
    .where('hash', '=', hashOf(token))
    .where('accessTokens.expiresAt', '>', Date.now())
    .executeTakeFirstOrThrow(notSignedIn);
}

export async function endSignIn(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function forgetExpiredSignIns(database: Database): Promise<void> {
  for (const table of ['accessTokens', 'sessions'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<', Date.now()).execute();
  }
}
