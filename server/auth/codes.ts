import { createHmac, randomBytes } from 'node:crypto';
import { LIMITS } from '~/protocol/limits';
import { asciiAddress } from '~/server/storage/address';
import { secretNamed } from '~/server/storage/secrets';
import type { Database } from '~/server/storage/tables';

const MAX_FAILURES = 5;
/** Counted from the last wrong try. */
const FAILURE_MEMORY_MS = LIMITS.signInCodeLifetimeMs;

export interface CodeRow {
  addressHash: string;
  /** The digits follow from this, the address and the server's key. */
  seed: string;
  expiresAt: number;
  failures: number;
  failedAt: number;
}

declare module '~/server/storage/tables' {
  interface Tables {
    signInCodes: CodeRow;
  }
}

export const isLive = (row: CodeRow | undefined): row is CodeRow =>
  row !== undefined && Date.now() < row.expiresAt;

/** Wrong tries count for ten minutes, and for as long as the code lives, so that no code gets a sixth. */
function standingFailures(row: CodeRow): number {
  const isRecent = Date.now() < row.failedAt + FAILURE_MEMORY_MS;
  return isRecent || (row.failures < MAX_FAILURES && isLive(row)) ? row.failures : 0;
}

/** How long the address must wait before a code is looked at again. */
export const lockedForMs = (row: CodeRow): number =>
  row.failures < MAX_FAILURES ? 0 : Math.max(0, row.failedAt + FAILURE_MEMORY_MS - Date.now());

/**
 * One-time sign-in codes. An address has one at a time, and asking again repeats it: so every
 * mail's code is good, while a guess still has one chance in a million.
 */
export class SignInCodes {
  private constructor(private readonly secret: string) {}

  static async open(database: Database): Promise<SignInCodes> {
    return new SignInCodes(await secretNamed(database, 'sign-in-codes'));
  }

  /** Stands for the address in our tables. */
  addressHash(email: string): string {
    return this.hash(`address ${asciiAddress(email)}`).toString('base64url');
  }

  find(database: Database, email: string): Promise<CodeRow | undefined> {
    return database
      .selectFrom('signInCodes')
      .selectAll()
      .where('addressHash', '=', this.addressHash(email))
      .executeTakeFirst();
  }

  /** Holds off all else that concerns the address until the transaction ends. */
  lock(transaction: Database, email: string): Promise<CodeRow> {
    const addressHash = this.addressHash(email);
    return transaction
      .insertInto('signInCodes')
      .values({ addressHash, seed: '', expiresAt: 0, failures: 0, failedAt: 0 })
      .onConflict((conflict) => conflict.column('addressHash').doUpdateSet({ addressHash }))
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** The address's code, good for ten minutes from now. */
  async issue(transaction: Database, email: string): Promise<string> {
    const row = await this.lock(transaction, email);
    const seed = isLive(row) ? row.seed : randomBytes(16).toString('base64url');
    const expiresAt = Date.now() + LIMITS.signInCodeLifetimeMs;
    await this.save(transaction, row, { seed, expiresAt, failures: standingFailures(row) });
    return this.digits(email, seed);
  }

  /** Whether it is the live code of the locked row. A wrong one is counted. */
  async check(transaction: Database, row: CodeRow, email: string, code: string): Promise<boolean> {
    if (code === this.digits(email, row.seed)) return true;
    const failures = standingFailures(row) + 1;
    const expiresAt = failures < MAX_FAILURES ? row.expiresAt : 0;
    await this.save(transaction, row, { failures, failedAt: Date.now(), expiresAt });
    return false;
  }

  async forget(database: Database, email: string): Promise<void> {
    await database
      .deleteFrom('signInCodes')
      .where('addressHash', '=', this.addressHash(email))
      .execute();
  }

  async forgetExpired(database: Database): Promise<void> {
    await database
      .deleteFrom('signInCodes')
      .where('expiresAt', '<', Date.now())
      .where('failedAt', '<', Date.now() - FAILURE_MEMORY_MS)
      .execute();
  }

  private async save(transaction: Database, row: CodeRow, change: Partial<CodeRow>): Promise<void> {
    await transaction
      .updateTable('signInCodes')
      .set(change)
      .where('addressHash', '=', row.addressHash)
      .execute();
  }

  private digits(email: string, seed: string): string {
    const number = this.hash(`code ${asciiAddress(email)} ${seed}`).readUIntBE(0, 6);
    return String(number % 1_000_000).padStart(6, '0');
  }

  private hash(text: string): Buffer {
    return createHmac('sha256', this.secret).update(text).digest();
  }
}
