import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Account } from '~/client/account/account';
import type { Api } from '~/client/api';
import { storage } from '~/src/hooks/device/storage';
import { watchDevice } from '~/src/hooks/device/watchDevice';
import { createQueryCache, persistOptions } from '~/src/hooks/queries/cache';
import { fixedServer } from './fixedServer';
import { openTokenVault } from './tokenVault';

interface AccountValue {
  account: Account;
  api: Api;
  signedIn: boolean;
}

const AccountContext = createContext<AccountValue | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(createQueryCache);
  const [account] = useState(
    () => new Account({ storage, fixedServer, openTokenVault, forgetCache: () => queries.clear() }),
  );
  const state = useStore(account.state);
  useEffect(() => {
    watchDevice();
    void account.restore();
  }, [account]);

  return (
    <PersistQueryClientProvider client={queries} persistOptions={persistOptions}>
      {state && <AccountContext value={{ account, ...state }}>{children}</AccountContext>}
    </PersistQueryClientProvider>
  );
}

export function useAccount(): AccountValue {
  const value = use(AccountContext);
  if (!value) throw new Error('useAccount needs a AccountProvider above it');
  return value;
}

export const useApi = (): Api => useAccount().api;
