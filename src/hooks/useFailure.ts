import { NavigationContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { use, useCallback, useEffect, useState } from 'react';
import { failureCode } from '~/client/failure';
import { watchOutage } from '~/client/outage';
import { useApi } from './account/AccountProvider';

interface HeldFailure<Detail> {
  failure: (Detail & { error: unknown }) | null;
  fail: (failure: Detail & { error: unknown }) => void;
  clear: () => void;
}

/** Holds a failure until the user leaves the screen, or the connection that it lacked is back. */
export function useFailure<Detail = unknown>(): HeldFailure<Detail> {
  const api = useApi();
  const screen = use(NavigationContext);
  const [failure, fail] = useState<HeldFailure<Detail>['failure']>(null);
  const clear = useCallback(() => fail(null), []);

  useEffect(() => screen?.addListener('blur', clear), [screen, clear]);
  useEffect(() => {
    if (!failure || failureCode(failure.error) !== 'network') return;
    const stops = [
      onlineManager.subscribe((online) => online && clear()),
      watchOutage(api.health, clear),
    ];
    return () => stops.forEach((stop) => stop());
  }, [api, failure, clear]);

  return { failure, fail, clear };
}
