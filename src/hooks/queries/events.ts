import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Api } from '~/client/api';
import { EVENT_LIST, EventCache, eventKey, listedIds } from '~/client/events/event-cache';
import { mayPass } from '~/client/failure';
import { OUTAGE_RETRY_MS } from '~/client/outage';
import { paging } from '~/client/pages';
import type { EventInput, EventPatch, EventView } from '~/protocol/event';
import { SECOND } from '~/protocol/limits';
import { useApi } from '~/src/hooks/account/AccountProvider';

const POLL_MS = 30 * SECOND;

// The server can come back without the device's network changing.
const pollInterval = ({ state: { error } }: { state: { error: Error | null } }): number =>
  error && mayPass(error) ? OUTAGE_RETRY_MS : POLL_MS;

function useEventCache(): EventCache {
  const queries = useQueryClient();
  return useMemo(() => new EventCache(queries), [queries]);
}

const eventQuery = (api: Api, cache: EventCache, id: string): UseQueryOptions<EventView> => ({
  queryKey: eventKey(id),
  queryFn: () => cache.loadOne(id, () => api.event(id)),
  staleTime: SECOND,
  refetchOnReconnect: 'always',
});

const loaded = (results: UseQueryResult<EventView>[]): EventView[] =>
  results.flatMap(({ data }) => data ?? []);

/** The user's events, in no order, and the query that lists them. */
export function useEvents(onScreen: boolean): {
  events: EventView[];
  list: UseInfiniteQueryResult<string[]>;
} {
  const api = useApi();
  const cache = useEventCache();
  const list = useInfiniteQuery({
    queryKey: EVENT_LIST,
    queryFn: ({ pageParam }) =>
      cache.loadPage(() => api.events({ cursor: pageParam ?? undefined })),
    ...paging,
    select: listedIds,
    enabled: onScreen,
    refetchInterval: pollInterval,
  });
  const { data: ids, isFetching } = list;
  const events = useQueries({
    queries: (ids ?? []).map((id) => ({ ...eventQuery(api, cache, id), enabled: false })),
    combine: loaded,
  });
  useEffect(() => {
    if (ids && !isFetching) cache.prune();
  }, [cache, ids, isFetching]);
  return { events, list };
}

export function useEvent(id: string, poll = false): UseQueryResult<EventView> {
  const options = eventQuery(useApi(), useEventCache(), id);
  return useQuery({ ...options, refetchInterval: poll && pollInterval });
}

export function patchCachedEvent(
  queries: QueryClient,
  id: string,
  patch: Partial<EventView>,
): void {
  queries.setQueryData<EventView>(eventKey(id), (event) => event && { ...event, ...patch });
}

interface EventCalls {
  create: (input: EventInput, creationKey: string) => Promise<EventView>;
  update: (id: string, patch: EventPatch) => Promise<EventView>;
  publish: (id: string) => Promise<EventView>;
  changeCode: (id: string, replaces: string) => Promise<EventView>;
  end: (id: string) => Promise<EventView>;
  join: (code: string) => Promise<EventView>;
  /** A draft, or an event that has ended. */
  erase: (id: string) => Promise<void>;
  leave: (id: string) => Promise<void>;
}

/** The calls that change events. Each leaves the cache up to date. */
export function useEventCalls(): EventCalls {
  const api = useApi();
  const cache = useEventCache();
  return {
    create: (input, creationKey) => api.createEvent(input, creationKey).then(cache.keep),
    update: (id, patch) => api.updateEvent(id, patch).then(cache.keep),
    publish: (id) => api.publishEvent(id).then(cache.keep),
    changeCode: (id, replaces) => api.changeJoinCode(id, replaces).then(cache.keep),
    end: (id) => api.endEvent(id).then(cache.keep),
    join: (code) => api.join(code).then(cache.keep),
    erase: (id) => cache.drop(id, api.deleteEvent),
    leave: (id) => cache.drop(id, api.leaveEvent),
  };
}
