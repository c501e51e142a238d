import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Api } from '~/client/api';
import { DAY, PROTOCOL_VERSION } from '~/protocol/limits';
import { storage } from '~/src/hooks/device/storage';
import { userKey } from '~/client/user-storage';
import { watchDevice } from '~/src/hooks/device/watchDevice';
import { useStore } from '~/src/hooks/store';
import { Account } from '~/client/account/account';

interface AccountValue {
  account: Account;
  api: Api;
  signedIn: boolean;
}

const AccountContext = createContext<AccountValue | null>(null);

const persistOptions = {
  persister: createAsyncStoragePersister({ storage, key: userKey('cache'), throttleTime: 250 }),
  maxAge: 14 * DAY,
  buster: String(PROTOCOL_VERSION),
  dehydrateOptions: {
    // A query whose last fetch failed is kept too: its older data is what Home shows offline.
    shouldDehydrateQuery: (query: Query) =>
      query.meta?.keepOffline === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const [account] = useState(() => new Account());
  const state = useStore(account.state);
  useEffect(() => {
    watchDevice();
    void account.restore();
  }, [account]);

  return (
    <PersistQueryClientProvider client={account.queries} persistOptions={persistOptions}>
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
