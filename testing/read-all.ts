import type { Page } from '~/protocol/paging';

/** Follows `nextCursor` to the end of a list. */
export async function readAll<Item>(
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<Page<Item>>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: 200 });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
