import { say } from '~/locales';
import { type CodeReply, type CodeRequest, emailSchema } from '~/protocol/auth';
import { LIMITS, MINUTE } from '~/protocol/limits';
import { signInUrl } from '~/protocol/sign-in-link';
import type { Services } from '~/server/core/feature';
import { Limiter, waitPhrase } from '~/server/core/limiter';
import { type MailKind, Outbox, type Posted } from '~/server/core/mail/outbox';
import { openSmtp } from '~/server/core/mail/smtp';
import { fieldRefusal, Refusal, refusal } from '~/server/core/refusal';
import type { Allowances, Recipient } from './allowances';
import { isLive, type SignInCodes } from './codes';
import { issueLink } from './links';
import { findAccount } from './users';

type Order = CodeRequest & Recipient;

/** Gets a code and a link to whoever asks: by mail, or on the console where there is no mail server. */
export class Sender {
  readonly outbox: Outbox | null;
  private readonly requests = new Limiter({
    count: 2000,
    ms: 5 * MINUTE,
    what: 'signIn.rates.codesPerNetwork',
  });
  private readonly kind: MailKind<Order> = {
    name: 'sign-in',
    priority: 0,
    giveUpAfterMs: 30 * MINUTE,
    compose: async (order) => {
      const values = {
        ...(await this.issue(order)),
        server: this.services.settings.PUBLIC_URL,
        minutes: LIMITS.signInCodeLifetimeMs / MINUTE,
      };
      return {
        subject: say({ key: 'mail.signIn.subject', values }),
        text: say({ key: 'mail.signIn.text', values }),
      };
    },
    onFailed: (order) => this.allowances.refund(order),
  };

  constructor(
    private readonly services: Services,
    private readonly codes: SignInCodes,
    private readonly allowances: Allowances,
  ) {
    const { database, settings, log } = services;
    this.outbox = settings.SMTP_URL
      ? new Outbox(database, openSmtp(settings, log), [this.kind], log)
      : null;
  }

  async request(request: CodeRequest, network: string): Promise<CodeReply> {
    const account = await findAccount(this.services.database, request.email);
    const order = { ...request, accountEmail: account?.email };
    const waitMs = await this.requests.trySpend(network);
    if (waitMs !== null) {
      // The reply is the same for every address, or it would tell which have an account.
      if (account) await this.sendIfNoneIsLive(order);
      throw refusal('rate_limited', 'signIn.refusals.busyNetwork', { wait: waitPhrase(waitMs) });
    }
    if (!account && !emailSchema.safeParse(order.email).success)
      throw fieldRefusal('email', { key: 'signIn.fields.badEmail' });

    const mail = await this.send(order);
    if (!mail || !this.outbox) return { delivery: 'console' };
    const { state, fault } = await this.outbox.firstNews(mail);
    if (state === 'failed') throw refusal('mail_unavailable', `mail.faults.${fault ?? 'busy'}`);
    return { delivery: 'email', ...(state === 'queued' && { mailId: mail.id }) };
  }

  /** So that a stranger on their network cannot keep a user from getting a code. */
  private async sendIfNoneIsLive(order: Order): Promise<void> {
    if (isLive(await this.codes.find(this.services.database, order.email))) return;
    await this.send(order).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }

  /** Null if it went to the console. Only what makes a new mail counts against the address. */
  private async send(order: Order): Promise<Posted | null> {
    const mergeKey = `${this.kind.name} ${order.email}`;
    const waiting = await this.outbox?.merge(mergeKey);
    if (waiting) return waiting;
    await this.allowances.spend(order);
    try {
      if (!this.outbox) return await this.print(order);
      const mail = await this.outbox.add(this.kind, order.email, order, mergeKey);
      if (!mail.isNew) await this.allowances.refund(order);
      return mail;
    } catch (error) {
      await this.allowances.refund(order);
      throw error;
    }
  }

  private async print(order: Order): Promise<null> {
    const { code, link } = await this.issue(order);
    const { print } = this.services.installation;
    print(`Sign-in code for ${order.email}: ${code}`);
    print(`Sign-in link for ${order.email}: ${link}`);
    return null;
  }

  private issue({ email, joinCode }: Order): Promise<{ code: string; link: string }> {
    const { database, settings } = this.services;
    return database.transaction().execute(async (transaction) => {
      const code = await this.codes.issue(transaction, email);
      const secret = await issueLink(transaction, email, this.codes.addressHash(email));
      return { code, link: signInUrl(settings.PUBLIC_URL, { secret, joinCode }) };
    });
  }
}
