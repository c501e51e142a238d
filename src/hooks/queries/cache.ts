import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import { failureCode } from '~/client/failure';
import { userKey } from '~/client/user-storage';
import { DAY, PROTOCOL_VERSION } from '~/protocol/limits';
import { storage } from '~/src/hooks/device/storage';

// Calls are made even offline, so that they fail with a message and do not wait unseen.
export const createQueryCache = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && failureCode(error) === 'network',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export const persistOptions = {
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
