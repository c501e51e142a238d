import * as z from 'zod';
import { speechSchema } from './audibility';
import { avatarSchema } from './avatar';
import { notice } from './live';
import { pageQuerySchema } from './paging';
import { roleSchema } from './permissions';

/** Another member, as attendees see each other. It never holds an email address. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  title: z.string().nullable(),
  company: z.string().nullable(),
  avatar: avatarSchema,
  role: roleSchema,
  /** Only moderators are shown removed members. */
  removed: z.boolean(),
  presenter: z.boolean(),
  /** Whether the host keeps them from speaking, singly or with the room. */
  muted: z.boolean(),
  /** The host's word on this one person. This and `silenced` are for moderators only. */
  speech: speechSchema.optional(),
  silenced: z.boolean().optional(),
  /** Null while they are not in the venue. */
  zoneId: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
  search: z.string().max(200).default(''),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const personPatchSchema = z
  .object({ muted: z.boolean(), presenter: z.boolean(), silenced: z.boolean() })
  .partial();
export type PersonPatch = z.infer<typeof personPatchSchema>;

export const roomMuteSchema = z.object({ muted: z.boolean() });

/** Someone's tags in People may have changed. Coming, going and moving show in the headcount. */
export const PEOPLE_CHANGED = notice('people', z.null());
