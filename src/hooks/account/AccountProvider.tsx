import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Account, type AccountState } from '~/client/account/account';
import type { Api } from '~/client/api';
import { askForLocalNetwork } from '~/src/hooks/device/localNetworkPermission';
import { storage } from '~/src/hooks/device/storage';
import { watchDevice } from '~/src/hooks/device/watchDevice';
import { createQueryCache, persistOptions } from '~/src/hooks/queries/cache';
import { fixedServer } from './fixedServer';
import { openTokenVault, secretStorage } from './tokenVault';
import { useFinishSignOuts } from './useFinishSignOuts';

interface AccountValue extends AccountState {
  account: Account;
  signedIn: boolean;
}

const AccountContext = createContext<AccountValue | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(createQueryCache);
  const [account] = useState(
    () =>
      new Account({
        storage,
        secretStorage,
        fixedServer,
        openTokenVault,
        askForLocalNetwork,
        forgetCache: () => queries.clear(),
      }),
  );
  const state = useStore(account.state);
  useEffect(() => {
    watchDevice();
    void account.restore();
  }, [account]);
  useFinishSignOuts(account.signOuts);

  return (
    <PersistQueryClientProvider client={queries} persistOptions={persistOptions}>
      {state && (
        <AccountContext value={{ account, ...state, signedIn: state.signInNumber !== null }}>
          {children}
        </AccountContext>
      )}
    </PersistQueryClientProvider>
  );
}

export function useAccount(): AccountValue {
  const value = use(AccountContext);
  if (!value) throw new Error('useAccount needs an AccountProvider above it');
  return value;
}

export const useApi = (): Api => useAccount().api;
