import {
  keepPreviousData,
  type RefetchOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { SECOND } from '~/protocol/limits';
import type { Person } from '~/protocol/people';
import type { Headcount } from '~/protocol/socket';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useAction } from '~/src/hooks/useAction';
import type { Moderation } from '~/src/types/events';
import type { Action } from '~/src/types/forms';
import { paging, uniqueItems } from './pages';

const REFRESH_GAP_MS = 2 * SECOND;
/** In a large event more people have the list open, and each fetch costs the server more. */
const REFRESH_GAP_PER_ATTENDEE_MS = 4;
const peopleKey = (eventId: string): string[] => ['people', eventId];

/** Refetches after `signal` changes, but no more often than the gap, however busy the event. */
function useRefetchOn(
  signal: unknown,
  refetch: (options: RefetchOptions) => unknown,
  gapMs: number,
): void {
  const last = useRef({ signal, at: Date.now() });
  useEffect(() => {
    if (signal === last.current.signal) return;
    const timer = setTimeout(
      () => {
        last.current = { signal, at: Date.now() };
        // A next page that is on its way must not be dropped for this.
        refetch({ cancelRefetch: false });
      },
      Math.max(0, last.current.at + gapMs - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [signal, refetch, gapMs]);
}

/** The headcount changes whenever people come, go or move. */
export function usePeople(
  eventId: string,
  search: string,
  headcount: Headcount,
): UseInfiniteQueryResult<Person[]> {
  const api = useApi();
  const people = useInfiniteQuery({
    queryKey: [...peopleKey(eventId), 'list', search],
    queryFn: ({ pageParam }) => api.people(eventId, { search, cursor: pageParam ?? undefined }),
    ...paging,
    select: uniqueItems<Person>,
    placeholderData: keepPreviousData,
    // A list that was scrolled far is not kept, since a refetch asks for all its pages again.
    gcTime: 0,
  });
  const hundreds = Math.ceil((people.data?.length ?? 0) / 100);
  const gapMs = Math.max(REFRESH_GAP_MS, headcount.total * REFRESH_GAP_PER_ATTENDEE_MS);
  useRefetchOn(headcount, people.refetch, gapMs * Math.max(1, hundreds * hundreds));
  return people;
}

export function usePerson(
  eventId: string,
  personId: string,
  listed: Person | undefined,
  headcount: Headcount,
): UseQueryResult<Person> {
  const api = useApi();
  const person = useQuery({
    queryKey: [...peopleKey(eventId), 'one', personId],
    queryFn: () => api.person(eventId, personId),
    placeholderData: listed,
    gcTime: 0,
  });
  useRefetchOn(headcount, person.refetch, REFRESH_GAP_MS);
  return person;
}

export function useModerate(eventId: string, personId: string): Action<Moderation> {
  const api = useApi();
  const queries = useQueryClient();
  const send = (change: Moderation): Promise<Person> => {
    if (change === 'remove') return api.removePerson(eventId, personId);
    if (change === 'readmit') return api.readmitPerson(eventId, personId);
    return api.updatePerson(eventId, personId, change);
  };
  return useAction(async (change: Moderation) => {
    queries.setQueryData([...peopleKey(eventId), 'one', personId], await send(change));
    void queries.invalidateQueries({ queryKey: [...peopleKey(eventId), 'list'] });
  });
}

export function useMuteRoom(eventId: string): Action<boolean> {
  const api = useApi();
  const queries = useQueryClient();
  return useAction(async (muted: boolean) => {
    await api.muteRoom(eventId, muted);
    void queries.invalidateQueries({ queryKey: peopleKey(eventId) });
  });
}
