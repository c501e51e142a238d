import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useStore } from 'zustand';
import { paging, uniqueItems } from '~/client/pages';
import type { Visit } from '~/client/visit';
import { SECOND } from '~/protocol/limits';
import { PEOPLE_CHANGED, type Person } from '~/protocol/people';
import { HEADCOUNT } from '~/protocol/socket';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useAction } from '~/src/hooks/useAction';
import type { Moderation } from '~/src/types/events';
import type { Action } from '~/src/types/forms';

const REFRESH_GAP_MS = 1.5 * SECOND;
/** In a large event more people have the list open, and each fetch costs the server more. */
const REFRESH_GAP_PER_ATTENDEE_MS = 4;
const peopleKey = (eventId: string): string[] => ['people', eventId];

/** Refetches after people come, go, move or are moderated, but only once in each gap. */
function useRefetchOnChange(
  { live, state }: Visit,
  query: Pick<UseQueryResult, 'isFetching'> & { refetch: () => unknown },
  pagesCost = 1,
): void {
  const attending = useStore(state, ({ headcount }) => headcount.total);
  // Everyone hears of a change in the same tick, so each waits for a time of their own.
  const [share] = useState(() => 0.5 + Math.random());
  const gapMs = Math.max(REFRESH_GAP_MS, attending * REFRESH_GAP_PER_ATTENDEE_MS);
  const refetchSoon: () => void = useThrottledCallback(
    // A fetch that is on its way may be older than the change, and may be a next page.
    () => void (query.isFetching ? refetchSoon() : query.refetch()),
    gapMs * pagesCost * share,
    { leading: false },
  );
  useEffect(() => {
    const stops = [live.on(HEADCOUNT, refetchSoon), live.on(PEOPLE_CHANGED, refetchSoon)];
    return () => stops.forEach((stop) => stop());
  }, [live, refetchSoon]);
}

export function usePeople(visit: Visit, search: string): UseInfiniteQueryResult<Person[]> {
  const {
    api,
    live: { eventId },
  } = visit;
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
  useRefetchOnChange(visit, people, Math.max(1, hundreds * hundreds));
  return people;
}

export function usePerson(
  visit: Visit,
  personId: string,
  listed: Person | undefined,
): UseQueryResult<Person> {
  const {
    api,
    live: { eventId },
  } = visit;
  const person = useQuery({
    queryKey: [...peopleKey(eventId), 'one', personId],
    queryFn: () => api.person(eventId, personId),
    placeholderData: listed,
    gcTime: 0,
  });
  useRefetchOnChange(visit, person);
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
