import type { Page, PageQuery } from '~/protocol/paging';

/** One page of a list whose order depends on the clock or on who is present. */
export function sliceByOffset<Item>(all: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
}
