import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { failureCode } from '~/client/failure';
import type { EventView } from '~/protocol/event';
import type { Page } from '~/protocol/paging';

export const EVENT_LIST = ['eventIds'];
export const EVERY_EVENT = ['event'];
export const eventKey = (id: string): string[] => [...EVERY_EVENT, id];

type List = InfiniteData<Page<string>>;

export const listedIds = (list: List | undefined): string[] => [
  ...new Set(list?.pages.flatMap((page) => page.items)),
];

/** The event was erased, or the user is no longer in it. */
export const isGone = (error: unknown): boolean =>
  ['not_found', 'removed'].includes(failureCode(error));

/** Each event is held once, under its own key. The list holds only ids, so no two screens can differ. */
export class EventCache {
  constructor(private readonly queries: QueryClient) {}

  async loadPage(fetch: () => Promise<Page<EventView>>): Promise<Page<string>> {
    const askedAt = Date.now();
    const { items, nextCursor } = await fetch();
    for (const event of items) {
      if (this.heardSince(event.id, askedAt)) continue;
      this.queries.setQueryData(eventKey(event.id), event, { updatedAt: askedAt });
    }
    return { items: items.map(({ id }) => id), nextCursor };
  }

  async loadOne(id: string, fetch: () => Promise<EventView>): Promise<EventView> {
    const askedAt = Date.now();
    try {
      const event = await fetch();
      // It may have been left or erased from here meanwhile.
      if (this.queries.getQueryState(eventKey(id))) await this.setListed(id, true);
      return this.heardSince(id, askedAt) ?? event;
    } catch (error) {
      if (isGone(error)) await this.setListed(id, false);
      throw error;
    }
  }

  /** For the reply to a change. */
  keep = async (event: EventView): Promise<EventView> => {
    this.queries.setQueryData(eventKey(event.id), event);
    await this.setListed(event.id, true);
    return event;
  };

  /** Leaves or erases an event. One that is gone already is done with, as after a lost reply. */
  async drop(id: string, call: (id: string) => Promise<void>): Promise<void> {
    try {
      await call(id);
    } catch (error) {
      if (!isGone(error)) throw error;
    }
    await this.setListed(id, false);
    this.queries.removeQueries({ queryKey: eventKey(id) });
  }

  /** Forgets the events that the list no longer has and no screen shows. */
  prune(): void {
    const listed = new Set<unknown>(this.listed());
    this.queries.removeQueries({
      queryKey: EVERY_EVENT,
      predicate: (query) => !listed.has(query.queryKey[1]) && query.getObserversCount() === 0,
    });
  }

  private listed(): string[] {
    return listedIds(this.queries.getQueryData<List>(EVENT_LIST));
  }

  /** What was learnt while a request was under way is newer than its reply. */
  private heardSince(id: string, askedAt: number): EventView | undefined {
    const { data, dataUpdatedAt = 0 } = this.queries.getQueryState<EventView>(eventKey(id)) ?? {};
    // A time in the future was stored before the device's clock was put back.
    return dataUpdatedAt > askedAt && dataUpdatedAt <= Date.now() ? data : undefined;
  }

  private async setListed(id: string, listed: boolean): Promise<void> {
    if (this.listed().includes(id) === listed) return;
    // A list that is on its way was made before this change.
    await this.queries.cancelQueries({ queryKey: EVENT_LIST });
    const none: List = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
    this.queries.setQueryData<List>(EVENT_LIST, ({ pages, pageParams } = none) => ({
      pageParams,
      pages: pages.map(({ items, nextCursor }, number) => ({
        items: [...(listed && number === 0 ? [id] : []), ...items.filter((other) => other !== id)],
        nextCursor,
      })),
    }));
    void this.queries.invalidateQueries({ queryKey: EVENT_LIST });
  }
}
