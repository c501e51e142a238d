import { t } from 'i18next';
import { DateTime, Duration } from 'luxon';
import { DAY, HOUR, SECOND } from '~/protocol/limits';
import { inZone, zoneLabel } from './time-zones';

type Span = { startsAt: string; endsAt: string };

const local = (iso: string): DateTime => DateTime.fromISO(iso);

export const clockTime = (iso: string): string => local(iso).toLocaleString(DateTime.TIME_SIMPLE);

/** In the viewer's calendar and digits, which `time.day` and `time.year` are not. */
function partOf(time: DateTime, part: 'day' | 'year'): string {
  const parts = time.toLocaleParts({ [part]: 'numeric' });
  return (
    parts.find(({ type }) => type === part)?.value ?? time.toLocaleString({ [part]: 'numeric' })
  );
}

const isThisYear = (time: DateTime): boolean =>
  partOf(time, 'year') === partOf(DateTime.now(), 'year');

function dayName(time: DateTime): string {
  const year = isThisYear(time) ? undefined : 'numeric';
  return time.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short', year });
}

export const dayOf = (iso: string): string => dayName(local(iso));

/** `year` is null for the present one. */
export function ticketDate(iso: string): { month: string; day: string; year: string | null } {
  const time = local(iso);
  return {
    month: time.toLocaleString({ month: 'short' }),
    day: partOf(time, 'day'),
    year: isThisYear(time) ? null : partOf(time, 'year'),
  };
}

/** In the viewer's own zone. The end names its day only when that is another one. */
export function timeSpan({ startsAt, endsAt }: Span): string {
  const sameDay = local(startsAt).hasSame(local(endsAt), 'day');
  return `${clockTime(startsAt)} – ${sameDay ? '' : `${dayOf(endsAt)}, `}${clockTime(endsAt)}`;
}

/** The start on the event's own clock, or null when the viewer's clock reads the same. */
export function startInEventZone(event: { startsAt: string; timeZone: string }): string | null {
  const here = local(event.startsAt);
  const there = inZone(here.toMillis(), event.timeZone);
  if (!there.isValid || there.offset === here.offset) return null;
  const words = {
    time: there.toLocaleString(DateTime.TIME_SIMPLE),
    zone: zoneLabel(event.timeZone),
  };
  return there.toISODate() === here.toISODate()
    ? t('event.startThere', words)
    : t('event.startThereOn', { ...words, day: dayName(there) });
}

export function countdown(ms: number): string {
  const left = Math.max(0, Math.ceil(ms / SECOND) * SECOND);
  if (left >= 2 * DAY) return t('common.days', { count: Math.floor(left / DAY) });
  return Duration.fromMillis(left).toFormat(left >= HOUR ? 'h:mm:ss' : 'm:ss');
}
