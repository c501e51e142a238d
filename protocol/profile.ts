import * as z from 'zod';
import { avatarSchema } from './avatar';
import { LIMITS } from './limits';
import { singleLine } from './text';

/** `title` and `company` keep their value when left out; null or empty text clears them. */
export const profileInputSchema = z.object({
  displayName: singleLine('fields.labels.name', LIMITS.displayName),
  title: singleLine('fields.labels.title', LIMITS.profileLine).nullish(),
  company: singleLine('fields.labels.company', LIMITS.profileLine).nullish(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** Whatever is left out keeps its value. */
export const mePatchSchema = profileInputSchema.extend({ avatar: avatarSchema }).partial();
export type MePatch = z.infer<typeof mePatchSchema>;

export const meSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Null, like `avatar`, until the Avatar Builder is saved. */
  displayName: z.string().nullable(),
  title: z.string().nullable(),
  company: z.string().nullable(),
  avatar: avatarSchema.nullable(),
  createdAt: z.string(),
});
export type Me = z.infer<typeof meSchema>;
