import { LIMITS, MINUTE, SECOND } from '~/protocol/limits';
import { useNow } from '~/src/hooks/queries/clock';

/** The minutes until the end, once it is close enough to warn of; null before that. */
export function useMinutesLeft(endsAt: string): number | null {
  const left = Date.parse(endsAt) - useNow(SECOND);
  return left > LIMITS.endWarningMs ? null : Math.max(1, Math.ceil(left / MINUTE));
}
