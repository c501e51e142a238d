import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

export function useKeepAwake(): void {
  useEffect(() => {
    if (!('wakeLock' in navigator)) return;
    // A browser refuses the lock on low battery, and takes it back whenever the tab is hidden.
    const request = (): Promise<WakeLockSentinel | null> =>
      navigator.wakeLock.request('screen').catch(() => null);
    let lock = request();
    const stop = focusManager.subscribe((focused) => {
      if (focused) lock = request();
    });
    return () => {
      stop();
      void lock.then((held) => held?.release());
    };
  }, []);
}
