import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { EVENT_LIST, EVERY_EVENT, isGone } from '~/client/events/event-cache';
import { failureCode } from '~/client/failure';
import { userKey } from '~/client/user-storage';
import { DAY } from '~/protocol/limits';
import { storage } from '~/src/hooks/device/storage';

/** Raise it when anything that is kept offline changes its shape: an older copy is then dropped. */
const STORED_SHAPE = '2';

export function createQueryCache(): QueryClient {
  // Calls are made even offline, so that they fail with a message and do not wait unseen.
  const queries = new QueryClient({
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
  // By key, since these are also written before any screen has asked for them.
  for (const key of [EVENT_LIST, EVERY_EVENT]) {
    queries.setQueryDefaults(key, { meta: { keepOffline: true } });
  }
  return queries;
}

/** The next launch asks again, however soon it comes, and finds out for itself what fails. */
const OUTDATED = {
  isInvalidated: true,
  status: 'success',
  error: null,
  fetchFailureReason: null,
} as const;

function serialize({ clientState, ...client }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, ...OUTDATED },
  }));
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage,
    key: userKey('cache'),
    throttleTime: 250,
    serialize,
  }),
  maxAge: 14 * DAY,
  buster: STORED_SHAPE,
  dehydrateOptions: {
    // A query whose last fetch failed is kept too: its older data is what Home shows offline.
    shouldDehydrateQuery: ({ meta, state }: Query) =>
      meta?.keepOffline === true && state.data !== undefined && !isGone(state.error),
    shouldDehydrateMutation: () => false,
  },
};
