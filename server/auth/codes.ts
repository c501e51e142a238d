import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { LIMITS } from '~/protocol/limits';
import { tooMany } from '~/server/limiter';
import { Refusal } from '~/server/refusal';
import type { Database } from '~/server/storage/tables';

const MAX_FAILURES = 5;
/** Counted from the last wrong try. No shorter than a code's life, so no code gets a sixth. */
const FAILURE_MEMORY_MS = LIMITS.signInCodeLifetimeMs;
const WRONG_CODE = 'That code is wrong or has expired';

/** One-time sign-in codes. An address has one at a time, and its wrong tries outlast the code. */
export class SignInCodes {
  private constructor(
    private readonly database: Database,
    private readonly secret: string,
  ) {}

  static async open(database: Database): Promise<SignInCodes> {
    const name = 'sign-in-codes';
    await database
      .insertInto('secrets')
      .values({ name, value: randomBytes(32).toString('base64url') })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { value } = await database
      .selectFrom('secrets')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    return new SignInCodes(database, value);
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
        return tooMany('wrong codes', row.failedAt + FAILURE_MEMORY_MS - now);
      if (row && now < row.expiresAt) {
        if (row.codeHash === this.hash(email, code)) {
          await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
          return signIn(transaction);
        }
        await ofAddress.set({ failures: failures + 1, failedAt: now }).execute();
      }
      return new Refusal('wrong_code', WRONG_CODE, { code: WRONG_CODE });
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
