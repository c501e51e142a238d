import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { LIMITS, MINUTE, SECOND } from '~/protocol/limits';
import { Refusal } from './refusal';

/** How many, in how long. The limits by network leave room for 1,000 colleagues in one office. */
export const RATES = {
  codesPerAddress: { count: 5, ms: 10 * MINUTE, what: 'codes were asked for this address' },
  codesPerNetwork: { count: 2000, ms: 5 * MINUTE, what: 'codes were asked for from this network' },
  wrongCodesPerNetwork: { count: 1000, ms: 5 * MINUTE, what: 'wrong codes came from this network' },
  wrongJoinsPerUser: { count: 20, ms: 5 * MINUTE, what: 'wrong join codes' },
  wrongJoinsPerNetwork: {
    count: 2000,
    ms: 5 * MINUTE,
    what: 'wrong join codes came from this network',
  },
  refreshesPerSignIn: { count: 60, ms: MINUTE, what: 'token refreshes' },
  requestsPerUser: { count: 6000, ms: MINUTE, what: 'requests' },
  peoplePagesPerUser: { count: 300, ms: 10 * SECOND, what: 'searches' },
  entriesPerUser: { count: 60, ms: MINUTE, what: 'connections' },
  messagesPerUser: { count: 30, ms: 10 * SECOND, what: 'messages' },
  clapsPerUser: { count: 1, ms: LIMITS.clapIntervalMs, what: 'claps' },
  jumpsPerUser: { count: 30, ms: 10 * SECOND, what: 'jumps' },
  voiceSignalsPerUser: { count: 20, ms: 10 * SECOND, what: 'voice requests' },
} as const;

export function tooMany(what: string, waitMs: number): Refusal {
  const unit = waitMs > MINUTE ? 'minute' : 'second';
  const amount = Math.max(1, Math.ceil(waitMs / (unit === 'minute' ? MINUTE : SECOND)));
  return new Refusal(
    'rate_limited',
    `Too many ${what}. Try again ${new Intl.RelativeTimeFormat('en').format(amount, unit)}`,
  );
}

export class Limiter {
  private readonly counts: RateLimiterMemory;

  constructor(private readonly rate: (typeof RATES)[keyof typeof RATES]) {
    this.counts = new RateLimiterMemory({ points: rate.count, duration: rate.ms / SECOND });
  }

  async spend(key: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.counts.penalty(key);
    if (consumedPoints > this.rate.count) throw tooMany(this.rate.what, msBeforeNext);
  }

  /** Counts an attempt only if it fails with `code`. It pays first, so that parallel guesses count. */
  async countFailures<Result>(
    key: string,
    code: Refusal['code'],
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.spend(key);
    let failed = false;
    try {
      return await attempt();
    } catch (error) {
      failed = error instanceof Refusal && error.code === code;
      throw error;
    } finally {
      if (!failed) await this.refund(key);
    }
  }

  async refund(key: string): Promise<void> {
    await this.counts.reward(key);
  }
}

/** One IPv6 customer has a whole /64, so that is what is counted. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
