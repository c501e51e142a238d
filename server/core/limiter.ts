import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Phrase, WordKey } from '~/locales';
import type { ErrorCode } from '~/protocol/errors';
import { MINUTE, type Rate, SECOND } from '~/protocol/limits';
import { Refusal, refusal } from './refusal';

/** Such as "in 3 minutes". */
export function waitPhrase(waitMs: number): Phrase {
  const [key, unit] =
    waitMs > MINUTE
      ? (['refusals.wait.minutes', MINUTE] as const)
      : (['refusals.wait.seconds', SECOND] as const);
  return { key, values: { count: Math.max(1, Math.ceil(waitMs / unit)) } };
}

export const tooMany = (what: WordKey, waitMs: number): Refusal =>
  refusal('rate_limited', 'refusals.tooMany', { what: { key: what }, wait: waitPhrase(waitMs) });

export class Limiter {
  private readonly counts: RateLimiterMemory;

  constructor(private readonly rate: Rate) {
    this.counts = new RateLimiterMemory({ points: rate.count, duration: rate.ms / SECOND });
  }

  /** Spends one. If none was left, it spends nothing and says how many milliseconds to wait. */
  async trySpend(key: string): Promise<number | null> {
    const { consumedPoints, msBeforeNext } = await this.counts.penalty(key);
    if (consumedPoints <= this.rate.count) return null;
    await this.counts.reward(key);
    return msBeforeNext;
  }

  async spend(key: string): Promise<void> {
    const waitMs = await this.trySpend(key);
    if (waitMs !== null) throw tooMany(this.rate.what, waitMs);
  }

  /** Counts an attempt only if it fails with `code`. It pays first, so that parallel guesses count. */
  async countFailures<Result>(
    key: string,
    code: ErrorCode,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.spend(key);
    let failed = false;
    try {
      return await attempt();
    } catch (error) {
      failed = error instanceof Refusal && error.body.code === code;
      throw error;
    } finally {
      if (!failed) await this.refund(key);
    }
  }

  async refund(key: string): Promise<void> {
    const { consumedPoints } = await this.counts.reward(key);
    // What was spent in an earlier period is no credit in this one.
    if (consumedPoints < 0) await this.reset(key);
  }

  async reset(key: string): Promise<void> {
    await this.counts.delete(key);
  }
}

/** One IPv6 customer has a whole /64, so that is what is counted. Leave room for 1,000 colleagues in one office. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
