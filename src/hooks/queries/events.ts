import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { EventInput, EventPatch, EventView } from '~/protocol/event';
import { SECOND } from '~/protocol/limits';
import type { Page } from '~/protocol/paging';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { paging, uniqueItems } from './pages';

const LIST = ['events'];
const eventKey = (id: string): string[] => ['event', id];
const POLL_MS = 30 * SECOND;

export function useEvents(onScreen: boolean): UseInfiniteQueryResult<EventView[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST,
    queryFn: ({ pageParam }) => api.events({ cursor: pageParam ?? undefined }),
    ...paging,
    select: uniqueItems<EventView>,
    enabled: onScreen,
    // The server can come back without the device's network changing.
    refetchInterval: (query) => (query.state.error ? 5 * SECOND : POLL_MS),
    meta: { keepOffline: true },
  });
}

function listedEvent(queries: QueryClient, id: string): EventView | undefined {
  const list = queries.getQueryData<InfiniteData<Page<EventView>>>(LIST);
  return list && uniqueItems(list).find((event) => event.id === id);
}

export function useEvent(id: string, poll = false): UseQueryResult<EventView> {
  const api = useApi();
  const queries = useQueryClient();
  return useQuery({
    queryKey: eventKey(id),
    queryFn: () => api.event(id),
    initialData: () => listedEvent(queries, id),
    initialDataUpdatedAt: 0,
    staleTime: SECOND,
    refetchInterval: poll && POLL_MS,
  });
}

export function patchCachedEvent(
  queries: QueryClient,
  id: string,
  patch: Partial<EventView>,
): void {
  queries.setQueryData<EventView>(eventKey(id), (event) => event && { ...event, ...patch });
}

interface EventCalls {
  create: (input: EventInput) => Promise<EventView>;
  update: (id: string, patch: EventPatch) => Promise<EventView>;
  publish: (id: string) => Promise<EventView>;
  end: (id: string) => Promise<EventView>;
  join: (code: string) => Promise<EventView>;
  deleteDraft: (id: string) => Promise<void>;
  leave: (id: string) => Promise<void>;
}

/** The calls that change events. Each leaves the cache up to date. */
export function useEventCalls(): EventCalls {
  const api = useApi();
  const queries = useQueryClient();
  const refreshList = (): void => void queries.invalidateQueries({ queryKey: LIST });
  const keep = (event: EventView): EventView => {
    queries.setQueryData(eventKey(event.id), event);
    refreshList();
    return event;
  };
  return {
    create: (input) => api.createEvent(input).then(keep),
    update: (id, patch) => api.updateEvent(id, patch).then(keep),
    publish: (id) => api.publishEvent(id).then(keep),
    end: (id) => api.endEvent(id).then(keep),
    join: (code) => api.join(code).then(keep),
    deleteDraft: (id) => api.deleteEvent(id).then(refreshList),
    leave: (id) => api.leaveEvent(id).then(refreshList),
  };
}

export function useTimeZones(): string[] | undefined {
  const api = useApi();
  return useQuery({ queryKey: ['timeZones'], queryFn: api.timeZones, staleTime: Infinity }).data;
}
