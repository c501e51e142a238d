import * as z from 'zod';
import type { Phrase } from '~/locales';

/** Every reason for which the server refuses something, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  unauthorized: 401,
  forbidden: 403,
  event_full: 403,
  doors_closed: 403,
  removed: 403,
  not_found: 404,
  event_ended: 409,
  not_open: 409,
  conflict: 409,
  replaced: 409,
  too_large: 413,
  unsupported_media_type: 415,
  outdated_app: 426,
  rate_limited: 429,
  internal: 500,
  busy: 503,
  mail_unavailable: 503,
  storage_unavailable: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

const phraseSchema: z.ZodType<Phrase<string>> = z
  .object({ key: z.string(), values: z.lazy(() => valuesSchema) })
  .meta({ id: 'Phrase' });
const valuesSchema = z
  .record(z.string(), z.union([z.string(), z.number(), phraseSchema]))
  .optional();

export const errorBodySchema = z.object({
  /** An ErrorCode, or one that only a later server knows. */
  code: z.string().describe(`One of ${Object.keys(ERROR_STATUS).join(', ')}; more may be added`),
  message: z.string(),
  /** What is wrong with each field of a form, by field name. */
  fields: z.record(z.string(), z.string()).optional(),
  /** `message` and `fields` again, for the app to say in its user's language. */
  key: z.string().optional(),
  values: valuesSchema,
  fieldKeys: z.record(z.string(), phraseSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
