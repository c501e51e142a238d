import { randomUUID } from 'node:crypto';
import type { Tokens } from '~/protocol/auth';
import { LIMITS } from '~/protocol/limits';
import type { Database } from '~/server/storage/tables';
import { hashOf, startSignIn } from './sign-ins';
import type { Account } from './users';

declare module '~/server/storage/tables' {
  interface Tables {
    /** Lets the device that used a code or link use it again, since the reply may have been lost. */
    signInReceipts: { hash: string; signInId: string; expiresAt: number };
  }
}

/** Null for a caller who sent no key, and so cannot repeat. */
export type Receipt = string | null;

export const receiptFor = (attemptKey: string | undefined, credential: string): Receipt =>
  attemptKey === undefined ? null : hashOf(JSON.stringify([attemptKey, credential]));

/** The account that was signed in with this receipt, unless that sign-in has ended since. */
export async function findReceipt(
  database: Database,
  receipt: Receipt,
): Promise<Account | undefined> {
  if (receipt === null) return undefined;
  return database
    .selectFrom('signInReceipts')
    .innerJoin('signIns', 'signIns.id', 'signInId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'email'])
    .where('hash', '=', receipt)
    .where('signInReceipts.expiresAt', '>', Date.now())
    .executeTakeFirst();
}

export async function signInWithReceipt(
  transaction: Database,
  userId: string,
  receipt: Receipt,
): Promise<Tokens> {
  const signInId = randomUUID();
  const tokens = await startSignIn(transaction, userId, signInId);
  if (receipt !== null) {
    await transaction
      .insertInto('signInReceipts')
      .values({ hash: receipt, signInId, expiresAt: Date.now() + LIMITS.signInCodeLifetimeMs })
      .onConflict((conflict) => conflict.column('hash').doUpdateSet({ signInId }))
      .execute();
  }
  return tokens;
}
