import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AskedCode } from '~/client/account/sign-in-flow';
import { SECOND } from '~/protocol/limits';
import { useAccount } from './AccountProvider';

/** The code that this device has asked for, followed for as long as its mail is queued. */
export function useAskedCode(): AskedCode | null {
  const { signIn } = useAccount().account;
  const asked = useStore(signIn.asked);
  const isQueued = asked?.stage === 'queued';
  useEffect(() => {
    if (!isQueued) return;
    const timer = setInterval(() => void signIn.checkMail(), 2 * SECOND);
    return () => clearInterval(timer);
  }, [signIn, isQueued]);
  return asked;
}
