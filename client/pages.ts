import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '~/protocol/paging';

export const paging = {
  // Null, since undefined would not come back from the stored cache as it went in.
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** A list can shift between two pages, which then share an item. */
export function uniqueItems<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function loadMore(list: UseInfiniteQueryResult<unknown>): void {
  if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
}
