import { SECOND } from '~/protocol/limits';

export const OUTAGE_RETRY_MS = 5 * SECOND;

/**
 * Calls `onOver` when a server that was away answers again, and returns how to stop watching. One
 * that answers at once was never away: only a reply was lost, and nothing has changed since.
 */
export function watchOutage(ask: () => Promise<unknown>, onOver: () => void): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const look = (wasAway: boolean): void =>
    void ask().then(
      () => {
        if (wasAway && !stopped) onOver();
      },
      () => {
        if (!stopped) timer = setTimeout(() => look(true), OUTAGE_RETRY_MS);
      },
    );
  look(false);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
