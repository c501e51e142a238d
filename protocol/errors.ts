import * as z from 'zod';

/** Every reason for which the server refuses something, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  unauthorized: 401,
  forbidden: 403,
  event_full: 403,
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
  mail_unavailable: 503,
  storage_unavailable: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** What is wrong with each field of a form, by field name. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
