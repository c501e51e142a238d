import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { WordKey } from '~/locales';
import type { ErrorCode } from '~/protocol/errors';
import { MINUTE, type Rate, SECOND } from '~/protocol/limits';
import { Refusal, refusal } from './refusal';

export function tooMany(what: WordKey, waitMs: number): Refusal {
  const [key, unit] =
    waitMs > MINUTE
      ? (['refusals.wait.minutes', MINUTE] as const)
      : (['refusals.wait.seconds', SECOND] as const);
  const wait = { key, values: { count: Math.max(1, Math.ceil(waitMs / unit)) } };
  return refusal('rate_limited', 'refusals.tooMany', { what: { key: what }, wait });
}

export class Limiter {
  private readonly counts: RateLimiterMemory;

  constructor(private readonly rate: Rate) {
    this.counts = new RateLimiterMemory({ points: rate.count, duration: rate.ms / SECOND });
  }

  async spend(key: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.counts.penalty(key);
    if (consumedPoints > this.rate.count) throw tooMany(this.rate.what, msBeforeNext);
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
    await this.counts.reward(key);
  }
}

/** One IPv6 customer has a whole /64, so that is what is counted. Leave room for 1,000 colleagues in one office. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
