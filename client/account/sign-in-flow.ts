import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Api } from '~/client/api';
import { Failure, failureCode } from '~/client/failure';
import { randomId } from '~/client/random-id';
import type { UserStorage } from '~/client/user-storage';
import { codeRequestSchema, type LinkPreview } from '~/protocol/auth';
import { errorBodySchema } from '~/protocol/errors';
import { LIMITS } from '~/protocol/limits';
import { mailFaultSchema } from '~/protocol/mail';
import type { SignInLink } from '~/protocol/sign-in-link';

const REQUEST = 'codeRequest';
const ATTEMPT_KEY = 'attemptKey';

const requestSchema = z.object({
  email: z.string(),
  /** `unsent`: this request brings no mail, though an earlier one may have. */
  stage: z.enum(['email', 'console', 'queued', 'unsent']),
  mailId: z.string().optional(),
  /** What holds the mail up, or stopped it. */
  fault: mailFaultSchema.nullish(),
  /** The limit that refused it. */
  refusal: errorBodySchema.optional(),
  at: z.number(),
});
export type AskedCode = z.infer<typeof requestSchema>;

/** The steps from an address to tokens. They are stored: a phone may close the app while its user reads the mail. */
export class SignInFlow {
  readonly asked = createStore<AskedCode | null>(() => null);

  constructor(
    private readonly storage: UserStorage,
    /** The server may be chosen anew between two steps. */
    private readonly api: () => Api,
  ) {}

  async restore(): Promise<void> {
    const stored = await this.storage.read(REQUEST, requestSchema);
    if (!stored) return;
    if (stored.stage === 'queued' || Date.now() - stored.at < LIMITS.signInCodeLifetimeMs)
      this.asked.setState(stored, true);
  }

  /** Goes on to the code even when a limit refuses: whoever used it up has filled the mailbox with good ones. */
  async requestCode(email: string, joinCode?: string): Promise<void> {
    // A mistyped join link must not stand in the way of signing in.
    const leadsTo = codeRequestSchema.shape.joinCode.safeParse(joinCode).data;
    try {
      const { delivery, mailId } = await this.api().requestCode(email, leadsTo);
      this.remember({ email, stage: mailId ? 'queued' : delivery, mailId });
    } catch (error) {
      if (!(error instanceof Failure) || error.code !== 'rate_limited') throw error;
      this.remember({ email, stage: 'unsent', refusal: error.body });
    }
  }

  /** Finds out what became of a queued mail. While the server is away, it stays queued. */
  async checkMail(): Promise<void> {
    const asked = this.asked.getState();
    if (!asked?.mailId) return;
    const { email, mailId } = asked;
    const status = await this.api().mailStatus(mailId).catch(failureCode);
    if (this.asked.getState() !== asked) return;
    if (status === 'not_found') this.startOver();
    if (typeof status === 'string') return;
    const { state, fault } = status;
    if (state === 'queued') this.remember({ email, stage: 'queued', mailId, fault });
    else this.remember({ email, stage: state === 'sent' ? 'email' : 'unsent', fault });
  }

  startOver(): void {
    this.asked.setState(null, true);
    this.storage.write(REQUEST, null);
  }

  async verify(email: string, code: string): Promise<void> {
    await this.api().signIn(email, code, await this.attemptKey());
  }

  async previewLink({ secret }: SignInLink): Promise<LinkPreview> {
    return this.api().previewLink({ secret, attemptKey: await this.attemptKey() });
  }

  async followLink({ secret }: SignInLink): Promise<void> {
    await this.api().signInWithLink({ secret, attemptKey: await this.attemptKey() });
  }

  private remember(request: Omit<AskedCode, 'at'>): void {
    const asked = { ...request, at: Date.now() };
    this.asked.setState(asked, true);
    this.storage.write(REQUEST, asked);
  }

  /** The same until a sign-in clears the storage, so that a lost reply can be asked for again. */
  private async attemptKey(): Promise<string> {
    const key = (await this.storage.read(ATTEMPT_KEY, z.string())) ?? randomId();
    this.storage.write(ATTEMPT_KEY, key);
    return key;
  }
}
