import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Failure } from '~/client/failure';
import type { EventView } from '~/protocol/event';
import { DAY } from '~/protocol/limits';
import type { Page } from '~/protocol/paging';
import { EVENT_LIST, EventCache, eventKey, listedIds } from './event-cache';

let queries: QueryClient;
let cache: EventCache;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
  queries = new QueryClient();
  cache = new EventCache(queries);
});
afterEach(() => vi.useRealTimers());

const event = (id: string, title: string) => ({ id, title }) as EventView;
const shown = () =>
  listedIds(queries.getQueryData<InfiniteData<Page<string>>>(EVENT_LIST)).map(
    (id) => queries.getQueryData<EventView>(eventKey(id))?.title,
  );

/** The reply is made first, and arrives after `meanwhile`. */
const late =
  <Reply>(reply: Reply, meanwhile: () => Promise<unknown> = async () => {}) =>
  async () => {
    vi.setSystemTime(Date.now() + 10);
    await meanwhile();
    return reply;
  };

const list = (items: EventView[], meanwhile?: () => Promise<unknown>) =>
  queries.prefetchInfiniteQuery({
    queryKey: EVENT_LIST,
    initialPageParam: null,
    queryFn: () => cache.loadPage(late({ items, nextCursor: null }, meanwhile)),
  });

test('a slow list undoes no edit, join or departure made meanwhile', async () => {
  const before = [event('a', 'Old'), event('b', 'Left')];
  await list(before);
  await list(before, () => cache.keep(event('a', 'New')));
  expect(shown()).toEqual(['New', 'Left']);
  await list([event('a', 'New'), event('b', 'Left')], async () => {
    await cache.keep(event('c', 'Joined'));
    await cache.drop('b', async () => {});
  });
  await vi.waitFor(() => expect(shown()).toEqual(['Joined', 'New']));
});

test('a slow read of one event undoes no edit', async () => {
  const read = late(event('a', 'Old'), () => cache.keep(event('a', 'New')));
  expect(await cache.loadOne('a', read)).toEqual(event('a', 'New'));
});

test('a clock that was put back does not keep an old copy', async () => {
  await cache.keep(event('a', 'Old'));
  vi.setSystemTime(Date.now() - DAY);
  await list([event('a', 'New')]);
  expect(shown()).toEqual(['New']);
});

test('an event that the server refuses or no longer lists is forgotten', async () => {
  await list([event('a', 'Removed from'), event('b', 'Erased'), event('c', 'Kept')]);
  const refusal = new Failure({ code: 'removed', message: '' });
  await expect(cache.loadOne('a', () => Promise.reject(refusal))).rejects.toBe(refusal);
  expect(shown()).toEqual(['Erased', 'Kept']);
  await list([event('c', 'Kept')]);
  cache.prune();
  expect(queries.getQueriesData({ queryKey: ['event'] })).toEqual([
    [eventKey('c'), event('c', 'Kept')],
  ]);
});
