import { createHmac, randomInt } from 'node:crypto';
import { LIMITS } from '~/protocol/limits';
import { tooMany } from '~/server/core/limiter';
import { fieldRefusal, Refusal } from '~/server/core/refusal';
import { secretNamed } from '~/server/storage/secrets';
import type { Database } from '~/server/storage/tables';

const MAX_FAILURES = 5;
/** Counted from the last wrong try. No shorter than a code's life, so no code gets a sixth. */
const FAILURE_MEMORY_MS = LIMITS.signInCodeLifetimeMs;

declare module '~/server/storage/tables' {
  interface Tables {
    signInCodes: {
      email: string;
      codeHash: string;
      expiresAt: number;
      failures: number;
      failedAt: number;
    };
  }
}

/** One-time sign-in codes. An address has one at a time, and its wrong tries outlast the code. */
export class SignInCodes {
  private constructor(
    private readonly database: Database,
    private readonly secret: string,
  ) {}

  static async open(database: Database): Promise<SignInCodes> {
    return new SignInCodes(database, await secretNamed(database, 'sign-in-codes'));
  }

  async issue(email: string): Promise<string> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      codeHash: this.hash(email, code),
      expiresAt: Date.now() + LIMITS.signInCodeLifetimeMs,
    };
    await this.database
      .insertInto('signInCodes')
      .values({ email, ...fresh, failures: 0, failedAt: 0 })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
      .execute();
    return code;
  }

  /** Uses the code up and runs `signIn` in one transaction, so that a failed write spends no code. */
  async redeem<Result>(
    email: string,
    code: string,
    signIn: (transaction: Database) => Promise<Result>,
  ): Promise<Result> {
    const now = Date.now();
    // A refusal is returned and not thrown, since a throw would roll back the count.
    const outcome = await this.database.transaction().execute(async (transaction) => {
      const ofAddress = transaction.updateTable('signInCodes').where('email', '=', email);
      const row = await ofAddress.set({ email }).returningAll().executeTakeFirst();
      const failures = row && now < row.failedAt + FAILURE_MEMORY_MS ? row.failures : 0;
      if (row && failures >= MAX_FAILURES)
        return tooMany('signIn.rates.wrongCodes', row.failedAt + FAILURE_MEMORY_MS - now);
      if (row && now < row.expiresAt) {
        if (row.codeHash === this.hash(email, code)) {
          await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
          return signIn(transaction);
        }
        await ofAddress.set({ failures: failures + 1, failedAt: now }).execute();
      }
      return fieldRefusal('code', { key: 'signIn.refusals.wrongCode' }, 'wrong_code');
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  async forgetExpired(): Promise<void> {
    await this.database
      .deleteFrom('signInCodes')
      .where('expiresAt', '<', Date.now() - FAILURE_MEMORY_MS)
      .execute();
  }

  private hash(email: string, code: string): string {
    return createHmac('sha256', this.secret).update(`${email} ${code}`).digest('base64url');
  }
}
