import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Api } from '~/client/api';
import { DAY, PROTOCOL_VERSION } from '~/protocol/limits';
import { storage } from '~/src/hooks/device/storage';
import { userKey } from '~/src/hooks/device/userStorage';
import { watchDevice } from '~/src/hooks/device/watchDevice';
import { useStore } from '~/src/hooks/store';
import { Session } from './session';

interface SessionValue {
  session: Session;
  api: Api;
  signedIn: boolean;
}

const SessionContext = createContext<SessionValue | null>(null);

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

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session] = useState(() => new Session());
  const state = useStore(session.state);
  useEffect(() => {
    watchDevice();
    void session.restore();
  }, [session]);

  return (
    <PersistQueryClientProvider client={session.queries} persistOptions={persistOptions}>
      {state && <SessionContext value={{ session, ...state }}>{children}</SessionContext>}
    </PersistQueryClientProvider>
  );
}

export function useSession(): SessionValue {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession needs a SessionProvider above it');
  return value;
}

export const useApi = (): Api => useSession().api;
