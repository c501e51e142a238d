import type { LinkRequest, Tokens, VerifyRequest } from '~/protocol/auth';
import { MINUTE } from '~/protocol/limits';
import { Limiter, tooMany } from '~/server/core/limiter';
import { fieldRefusal, Refusal, refusal } from '~/server/core/refusal';
import { readUser } from '~/server/core/users';
import type { Database } from '~/server/storage/tables';
import type { Allowances } from './allowances';
import { isLive, lockedForMs, type SignInCodes } from './codes';
import { findLink, forgetLinks } from './links';
import { findReceipt, type Receipt, receiptFor, signInWithReceipt } from './receipts';
import { endAllSignIns } from './sign-ins';
import { findOrCreateUser } from './users';

const wrongCode = (): Refusal =>
  fieldRefusal('code', { key: 'signIn.refusals.wrongCode' }, 'wrong_code');
const deadLink = (): Refusal => refusal('wrong_code', 'signIn.refusals.deadLink');

/** Trades a code or a link for tokens, in one transaction, so that a failed write spends neither. */
export class Door {
  private readonly guesses = new Limiter({
    count: 1000,
    ms: 5 * MINUTE,
    what: 'signIn.rates.wrongCodesPerNetwork',
  });

  constructor(
    private readonly database: Database,
    private readonly codes: SignInCodes,
    private readonly allowances: Allowances,
  ) {}

  async withCode({ email, code, attemptKey }: VerifyRequest, network: string): Promise<Tokens> {
    const receipt = receiptFor(attemptKey, `${email} ${code}`);
    // A refusal that is thrown rolls everything back. One that is returned keeps its count.
    const outcome = await this.database.transaction().execute(async (transaction) => {
      const row = await this.codes.lock(transaction, email);
      const earlier = await findReceipt(transaction, receipt);
      if (earlier) return signInWithReceipt(transaction, earlier.id, receipt);
      const waitMs = lockedForMs(row);
      if (waitMs > 0) throw tooMany('signIn.rates.wrongCodes', waitMs);
      // With no code to hit, a try is no guess, and is not held against the network.
      if (!isLive(row)) throw wrongCode();
      await this.guesses.spend(network);
      if (!(await this.codes.check(transaction, row, email, code))) return wrongCode();
      await this.guesses.refund(network);
      return this.admit(transaction, email, receipt);
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  /** A link cannot be guessed, so no limit applies, and nobody can use one up for another. */
  withLink(request: LinkRequest): Promise<Tokens> {
    const receipt = receiptFor(request.attemptKey, request.secret);
    return this.database.transaction().execute(async (transaction) => {
      const email = await this.addressOfLink(request, transaction);
      await this.codes.lock(transaction, email);
      const earlier = await findReceipt(transaction, receipt);
      if (earlier) return signInWithReceipt(transaction, earlier.id, receipt);
      // It may have been used while we waited for the lock.
      if (!(await findLink(transaction, request.secret))) throw deadLink();
      return this.admit(transaction, email, receipt);
    });
  }

  /** Whose account a link opens. It spends nothing. */
  async addressOfLink(
    { secret, attemptKey }: LinkRequest,
    database = this.database,
  ): Promise<string> {
    const email =
      (await findLink(database, secret)) ??
      (await findReceipt(database, receiptFor(attemptKey, secret)))?.email;
    if (!email) throw deadLink();
    return email;
  }

  /** Ends every sign-in, and whatever is in the mailbox that would start another. */
  signOutEverywhere(userId: string): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      await this.spendAll(transaction, userId);
      await endAllSignIns(transaction, userId);
    });
  }

  private async admit(transaction: Database, email: string, receipt: Receipt): Promise<Tokens> {
    const userId = await findOrCreateUser(transaction, email);
    await this.spendAll(transaction, userId);
    return signInWithReceipt(transaction, userId, receipt);
  }

  private async spendAll(transaction: Database, userId: string): Promise<void> {
    const { email } = await readUser(transaction, userId);
    await this.codes.forget(transaction, email);
    await forgetLinks(transaction, this.codes.addressHash(email));
    // The mail that a stranger caused is of no use now, so it must not stand in the way of more.
    await this.allowances.renew(email);
  }
}
