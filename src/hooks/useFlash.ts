import { useEffect, useState } from 'react';

/** A flag that lowers itself a while after it is raised. */
export function useFlash(durationMs: number): [raised: boolean, raise: () => void] {
  const [raised, setRaised] = useState(false);
  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => setRaised(false), durationMs);
    return () => clearTimeout(timer);
  }, [raised, durationMs]);
  return [raised, () => setRaised(true)];
}
