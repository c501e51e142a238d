import { useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

/** A flag that lowers itself a while after it was last raised. */
export function useFlash(durationMs: number): [raised: boolean, raise: () => void] {
  const [raised, setRaised] = useState(false);
  const lowerLater = useDebouncedCallback(() => setRaised(false), durationMs);
  const raise = useCallback(() => {
    setRaised(true);
    lowerLater();
  }, [lowerLater]);
  return [raised, raise];
}
