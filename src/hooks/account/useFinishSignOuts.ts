import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { SignOuts } from '~/client/account/sign-outs';
import { SECOND } from '~/protocol/limits';

/** The timer is for a server that comes back while the device's own network never changed. */
export function useFinishSignOuts(signOuts: SignOuts): void {
  useEffect(() => {
    const finish = (): void => void signOuts.finish();
    const timer = setInterval(finish, 30 * SECOND);
    const subscriptions = [onlineManager.subscribe(finish), focusManager.subscribe(finish)];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [signOuts]);
}
