import { LIMITS } from '~/protocol/limits';
import { Limiter } from '~/server/core/limiter';
import { asciiAddress } from '~/server/storage/address';
import { mailboxOf } from '~/server/storage/mailbox';

// No longer than a link lasts, so whoever is refused has a live one in their mailbox.
const FIVE_MAILS = { count: 5, ms: LIMITS.signInCodeLifetimeMs };

export interface Recipient {
  email: string;
  /** The address as its account spells it, if it has one. */
  accountEmail?: string;
}

/**
 * How much sign-in mail a mailbox gets. An address has an allowance of its own, which nothing asked for
 * another can use up. Only those that anyone can make up, with a plus sign and no account, share one.
 */
export class Allowances {
  private readonly own = new Limiter({ ...FIVE_MAILS, what: 'signIn.rates.codesPerAddress' });
  private readonly shared = new Limiter({ ...FIVE_MAILS, what: 'signIn.rates.codesPerMailbox' });

  spend(recipient: Recipient): Promise<void> {
    const [limiter, key] = this.of(recipient);
    return limiter.spend(key);
  }

  refund(recipient: Recipient): Promise<void> {
    const [limiter, key] = this.of(recipient);
    return limiter.refund(key);
  }

  /** For an address whose owner has just proved it theirs. */
  renew(accountEmail: string): Promise<void> {
    return this.own.reset(accountEmail);
  }

  private of({ email, accountEmail }: Recipient): [Limiter, string] {
    if (accountEmail) return [this.own, accountEmail];
    const [address, mailbox] = [asciiAddress(email), mailboxOf(email)];
    return address === mailbox ? [this.own, address] : [this.shared, mailbox];
  }
}
