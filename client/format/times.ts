import { t } from 'i18next';
import { DateTime, Duration } from 'luxon';
import { DAY, HOUR, SECOND } from '~/protocol/limits';

type Span = { startsAt: string; endsAt: string };

const local = (iso: string): DateTime => DateTime.fromISO(iso);

export const clockTime = (iso: string): string => local(iso).toLocaleString(DateTime.TIME_SIMPLE);

export function dayOf(iso: string): string {
  const time = local(iso);
  const year = time.hasSame(DateTime.now(), 'year') ? undefined : 'numeric';
  return time.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short', year });
}

export function ticketDate(iso: string): { month: string; day: string } {
  const time = local(iso);
  return { month: time.toLocaleString({ month: 'short' }), day: String(time.day) };
}

/** In the viewer's own zone. The end names its day only when that is another one. */
export function timeSpan({ startsAt, endsAt }: Span): string {
  const sameDay = local(startsAt).hasSame(local(endsAt), 'day');
  return `${clockTime(startsAt)} – ${sameDay ? '' : `${dayOf(endsAt)}, `}${clockTime(endsAt)}`;
}

export const zoneLabel = (timeZone: string): string => timeZone.replaceAll('_', ' ');

/** The start on the event's own clock, or null when the viewer's clock reads the same. */
export function startInEventZone(event: { startsAt: string; timeZone: string }): string | null {
  const there = local(event.startsAt).setZone(event.timeZone);
  if (!there.isValid || there.offset === local(event.startsAt).offset) return null;
  const time = there.toLocaleString(DateTime.TIME_SIMPLE);
  return t('event.startThere', { time, zone: zoneLabel(event.timeZone) });
}

export function countdown(ms: number): string {
  const left = Math.max(0, Math.ceil(ms / SECOND) * SECOND);
  if (left >= 2 * DAY) return t('common.days', { count: Math.floor(left / DAY) });
  return Duration.fromMillis(left).toFormat(left >= HOUR ? 'h:mm:ss' : 'm:ss');
}
