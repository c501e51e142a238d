import * as z from 'zod';
import { endTimeProblem, EVENT_STATUSES, type Schedule } from './event-rules';
import { issue } from './issue';
import { LIMITS } from './limits';
import { roleSchema } from './permissions';
import { singleLine } from './text';
import { properZoneName } from './time-zones';
import { DEFAULT_VENUE, VENUES } from './venue/catalog';

export const EVENT_TYPES = [
  'meeting',
  'presentation',
  'webinar',
  'networking',
  'conference',
  'career_fair',
  'trade_show',
  'showroom',
  'training',
  'team_building',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

// A time without an offset could mean the event's zone or the sender's, so it is refused.
const instant = z
  .string(issue('fields.missingTime'))
  .trim()
  .toUpperCase()
  .overwrite((text) =>
    text.replace(/^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?=[Z+-])/, '$1T$2:00').replace(' ', 'T'),
  )
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: issue('fields.badTime'),
    }),
  );

const BAD_CAPACITY = issue('fields.badCapacity', LIMITS.capacity);

export const eventFields = {
  title: singleLine('fields.labels.title', LIMITS.eventTitle),
  type: z.enum(EVENT_TYPES),
  scenarioId: z.enum(VENUES.map((venue) => venue.id)),
  startsAt: instant,
  endsAt: instant,
  timeZone: z.string().trim().max(64).overwrite(properZoneName).min(1, issue('fields.badTimeZone')),
  capacity: z
    .int(BAD_CAPACITY)
    .min(LIMITS.capacity.min, BAD_CAPACITY)
    .max(LIMITS.capacity.max, BAD_CAPACITY),
  visibility: z.literal('code', issue('fields.badVisibility')),
};

export const eventInputSchema = z
  .object({
    ...eventFields,
    type: eventFields.type.default('meeting'),
    scenarioId: eventFields.scenarioId.default(DEFAULT_VENUE.id),
    timeZone: eventFields.timeZone.default('UTC'),
    capacity: eventFields.capacity.default(LIMITS.capacity.default),
    visibility: eventFields.visibility.default('code'),
  })
  .superRefine(({ startsAt, endsAt }, context) => {
    const problem = endTimeProblem(Date.parse(startsAt), Date.parse(endsAt));
    if (problem)
      context.addIssue({
        code: 'custom',
        path: ['endsAt'],
        message: issue(problem.key, problem.values),
      });
  });
export type EventInput = z.input<typeof eventInputSchema>;

export const eventPatchSchema = z.object({ ...eventFields, doorsClosed: z.boolean() }).partial();
export type EventPatch = z.infer<typeof eventPatchSchema>;

export const eventSchema = z.object({
  id: z.string(),
  /** Null, like `organizerName`, once the organizer's account is deleted. */
  ownerId: z.string().nullable(),
  organizerName: z.string().nullable(),
  title: z.string(),
  type: z.enum(EVENT_TYPES),
  scenarioId: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  publishedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  timeZone: z.string(),
  capacity: z.number(),
  seatsTaken: z.number(),
  visibility: z.literal('code'),
  status: z.enum(EVENT_STATUSES),
  joinCode: z.string().nullable(),
  joinUrl: z.string().nullable(),
  /** Nobody new can join. Members still come and go. */
  doorsClosed: z.boolean(),
  /** The caller's role. */
  role: roleSchema,
});
export type EventView = z.infer<typeof eventSchema>;

/** Lets a client apply the status rules to an event that it fetched a while ago. */
export const scheduleOf = (event: EventView): Schedule => ({
  startsAt: Date.parse(event.startsAt),
  endsAt: Date.parse(event.endsAt),
  publishedAt: event.publishedAt === null ? null : Date.parse(event.publishedAt),
  endedAt: event.endedAt === null ? null : Date.parse(event.endedAt),
});
