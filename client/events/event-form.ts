import { t } from 'i18next';
import type { DateTime } from 'luxon';
import * as z from 'zod';
import { inZone, zoneLabel, zoneOnDevice } from '~/client/format/time-zones';
import { fromWallTime, toWallTime } from '~/client/format/wall-time';
import {
  type EventInput,
  eventInputSchema,
  type EventPatch,
  type EventView,
} from '~/protocol/event';
import { LIMITS, MINUTE } from '~/protocol/limits';
import { readWholeNumber } from '~/protocol/text';

/** The event form as typed. Its times are a wall clock's in `timeZone`, as in 2027-03-28T10:00. */
export interface EventFormValues {
  title: string;
  type: string;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  capacity: string;
}

const QUARTER_HOUR = 15 * MINUTE;
type TimeField = 'startsAt' | 'endsAt';
export type EventFormOutput = z.output<typeof eventInputSchema>;

export function newEventValues(now: number, timeZone: string): EventFormValues {
  const nextQuarter = (Math.floor(now / QUARTER_HOUR) + 1) * QUARTER_HOUR;
  const start = inZone(nextQuarter, timeZone);
  return {
    title: '',
    type: 'meeting',
    startsAt: toWallTime(start),
    endsAt: toWallTime(start.plus({ hours: 1 })),
    timeZone,
    capacity: String(LIMITS.capacity.default),
  };
}

export function eventValues(event: EventView): EventFormValues {
  const { title, type } = event;
  const timeZone = zoneOnDevice(event.timeZone) ?? 'UTC';
  const wall = (iso: string): string => toWallTime(inZone(Date.parse(iso), timeZone));
  return {
    title,
    type,
    startsAt: wall(event.startsAt),
    endsAt: wall(event.endsAt),
    timeZone,
    capacity: String(event.capacity),
  };
}

/** The end that keeps the event's length when its start moves; null if a time is unfinished. */
export function movedEnd(before: Record<TimeField, string>, startsAt: string): string | null {
  const read = (wall: string): DateTime => fromWallTime(wall, 'utc');
  const times = [before.startsAt, before.endsAt, startsAt].map(read);
  if (!times.every((time) => time.isValid)) return null;
  return toWallTime(read(startsAt).plus(read(before.endsAt).diff(read(before.startsAt))));
}

/** Turns what was typed into the API's input, and checks that with the API's own schema. */
export function eventFormSchema(event?: EventView): z.ZodType<EventFormOutput, EventFormValues> {
  const saved = event && eventValues(event);
  return z
    .custom<EventFormValues>()
    .transform((values, context): EventInput => {
      const zoneHere = zoneOnDevice(values.timeZone);
      if (!zoneHere) {
        const message = t('eventForm.unknownZone');
        context.addIssue({ code: 'custom', path: ['timeZone'], message });
        return z.NEVER;
      }
      const instant = (field: TimeField): string => {
        // An untouched time keeps its seconds, and its side of an hour that autumn repeats.
        if (event && saved?.[field] === values[field] && saved.timeZone === values.timeZone) {
          return event[field];
        }
        const iso = fromWallTime(values[field], values.timeZone).toUTC().toISO();
        if (iso) return iso;
        const message = fromWallTime(values[field], 'utc').isValid
          ? t('eventForm.skippedTime', { zone: zoneLabel(values.timeZone) })
          : t('eventForm.missingTime');
        context.addIssue({ code: 'custom', path: [field], message });
        return '';
      };
      return {
        ...values,
        type: values.type as EventInput['type'],
        timeZone: zoneHere,
        startsAt: instant('startsAt'),
        endsAt: instant('endsAt'),
        capacity: readWholeNumber(values.capacity),
      };
    })
    .pipe(eventInputSchema);
}

/** Only what the user changed, so that a save does not undo a change made on another device. */
export function changedFields(input: EventFormOutput, event: EventView): EventPatch {
  const opened = eventValues(event);
  // The form shows a zone that this device lacks as another, and that is no change.
  const before = { ...event, timeZone: opened.timeZone };
  const names = Object.keys(opened) as (keyof EventFormValues)[];
  const changed = names.filter((name) => input[name] !== before[name]);
  return Object.fromEntries(changed.map((name) => [name, input[name]]));
}

/** The poster for what is typed so far. A time that is unfinished shows as it started. */
export function posterPreview(
  values: EventFormValues,
  start: EventFormValues,
): Pick<EventView, 'title' | 'type' | 'timeZone' | TimeField> {
  const instant = (field: TimeField): string =>
    fromWallTime(values[field], values.timeZone).toISO() ?? start[field];
  return {
    title: values.title.trim() || t('eventForm.untitled'),
    type: values.type as EventView['type'],
    timeZone: values.timeZone,
    startsAt: instant('startsAt'),
    endsAt: instant('endsAt'),
  };
}
