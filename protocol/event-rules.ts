import type { Phrase } from '~/locales';
import { HOUR, LIMITS } from './limits';

export const EVENT_STATUSES = ['draft', 'published', 'live', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** An event's stored times, in milliseconds since 1970. */
export interface Schedule {
  startsAt: number;
  endsAt: number;
  publishedAt: number | null;
  /** Set when the event was ended early. */
  endedAt: number | null;
}

export function eventStatus(schedule: Schedule, now: number): EventStatus {
  if (schedule.publishedAt === null) return 'draft';
  if (schedule.endedAt !== null || now >= schedule.endsAt) return 'ended';
  return now >= schedule.startsAt ? 'live' : 'published';
}

export type ShownStatus = EventStatus | 'cancelled';

/** To people, an event that was ended before its start is cancelled. The API calls it ended. */
export const shownStatus = (schedule: Schedule, now: number): ShownStatus =>
  schedule.endedAt !== null && schedule.endedAt < schedule.startsAt
    ? 'cancelled'
    : eventStatus(schedule, now);

export const doorsOpenAt = (startsAt: number): number => startsAt - LIMITS.doorsOpenBeforeMs;

export function doorsState(schedule: Schedule, now: number): 'not_open' | 'open' | 'ended' {
  const status = eventStatus(schedule, now);
  if (status === 'ended') return 'ended';
  return status === 'draft' || now < doorsOpenAt(schedule.startsAt) ? 'not_open' : 'open';
}

/** What is wrong with the end time, if anything. */
export function endTimeProblem(startsAt: number, endsAt: number): Phrase | null {
  if (endsAt <= startsAt) return { key: 'fields.endBeforeStart' };
  if (endsAt - startsAt > LIMITS.eventDurationMs) {
    return { key: 'fields.tooManyHours', values: { count: LIMITS.eventDurationMs / HOUR } };
  }
  return null;
}
