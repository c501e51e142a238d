import type { Logger } from 'pino';
import type * as z from 'zod';
import type { ErrorBody, ErrorCode } from '~/protocol/errors';

/** A "no" that is meant for the caller to read. Any other error is ours, and stays in the log. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const fieldRefusal = (field: string, message: string): Refusal =>
  new Refusal('invalid_input', message, { [field]: message });

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues) {
    const field = path.join('.');
    if (!fields.has(field)) fields.set(field, message);
  }
  const message = [...fields]
    .map(([field, text]) => (field ? `${field}: ${text}` : text))
    .join('; ');
  fields.delete('');
  throw new Refusal(
    'invalid_input',
    message,
    fields.size > 0 ? Object.fromEntries(fields) : undefined,
  );
}

/** What to tell the caller about any error, over REST or the socket. */
export function explain(error: unknown, log: Pick<Logger, 'error'>): ErrorBody {
  if (error instanceof Refusal)
    return { code: error.code, message: error.message, fields: error.fields };
  log.error(error);
  const { code } = error as { code?: unknown };
  return /^SQLITE_(FULL|IOERR)/.test(String(code))
    ? {
        code: 'storage_unavailable',
        message: "The server's disk is full or failing, so nothing was saved",
      }
    : { code: 'internal', message: 'Something went wrong on the server' };
}
