import { useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { MINUTE } from '~/protocol/limits';
import { useApi } from '~/src/hooks/account/AccountProvider';

/** The server's time, ticking, since a device's own clock may be wrong. */
export function useNow(tickMs: number): number {
  const api = useApi();
  const { data: offset = 0 } = useQuery({
    queryKey: ['clock'],
    // It errs on the late side, so that Enter never lights up before the doors open.
    queryFn: async () => Date.parse((await api.health()).time) - Date.now(),
    staleTime: 10 * MINUTE,
  });
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return Date.now() + offset;
}
