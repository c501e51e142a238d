import { type EventView, scheduleOf } from '~/protocol/event';
import { type EventStatus, eventStatus } from '~/protocol/event-rules';

const SHELVES = ['live', 'published', 'draft', 'ended'] as const;

const start = (event: EventView): number => Date.parse(event.startsAt);
const end = (event: EventView): number => Date.parse(event.endedAt ?? event.endsAt);

const soonestFirst = (a: EventView, b: EventView): number =>
  start(a) - start(b) || (a.id < b.id ? -1 : 1);
const latestFirst = (a: EventView, b: EventView): number => end(b) - end(a) || soonestFirst(b, a);

/** Home's sections, in the server's order, so that a further page only ever adds to the bottom. */
export const shelve = (
  events: readonly EventView[],
  now: number,
): { key: EventStatus; data: EventView[] }[] =>
  SHELVES.map((key) => ({
    key,
    data: events
      .filter((event) => eventStatus(scheduleOf(event), now) === key)
      .sort(key === 'ended' ? latestFirst : soonestFirst),
  })).filter(({ data }) => data.length > 0);
