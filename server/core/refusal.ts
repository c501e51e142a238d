import type { Logger } from 'pino';
import type * as z from 'zod';
import { type Phrase, say, type WordKey } from '~/locales';
import type { ErrorBody, ErrorCode } from '~/protocol/errors';
import { phraseOfIssue } from '~/protocol/issue';

/** A "no" that is meant for the caller to read. Any other error is ours, and stays in the log. */
export class Refusal extends Error {
  constructor(readonly body: ErrorBody & { code: ErrorCode }) {
    super(body.message);
  }
}

export const refusal = (code: ErrorCode, key: WordKey, values?: Phrase['values']): Refusal =>
  new Refusal({ code, message: say({ key, values }), key, values });

export function fieldRefusal(
  field: string,
  phrase: Phrase,
  code: ErrorCode = 'invalid_input',
): Refusal {
  const message = say(phrase);
  return new Refusal({
    code,
    message,
    ...phrase,
    fields: { [field]: message },
    fieldKeys: { [field]: phrase },
  });
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const texts = new Map<string, string>();
  const phrases = new Map<string, Phrase>();
  for (const { path, message } of result.error.issues) {
    const field = path.join('.');
    if (texts.has(field)) continue;
    const phrase = phraseOfIssue(message);
    texts.set(field, phrase ? say(phrase) : message);
    if (phrase) phrases.set(field, phrase);
  }
  const message = [...texts]
    .map(([field, text]) => (field ? `${field}: ${text}` : text))
    .join('; ');
  const ofWhole = phrases.get('');
  texts.delete('');
  phrases.delete('');
  throw new Refusal({
    code: 'invalid_input',
    message,
    ...ofWhole,
    ...(texts.size > 0 && {
      fields: Object.fromEntries(texts),
      fieldKeys: Object.fromEntries(phrases),
    }),
  });
}

/** By the `code` of an error from SQLite, PostgreSQL or the connection to it. */
const STORAGE_FAULTS: [RegExp, ErrorCode, WordKey][] = [
  [/^(SQLITE_(FULL|IOERR)|53100$|58030$)/, 'storage_unavailable', 'refusals.diskFull'],
  [/^(ECONNREFUSED|57P0\d)$/, 'storage_unavailable', 'refusals.databaseAway'],
  [/^22021$/, 'invalid_input', 'refusals.nulCharacter'],
];

/** What to tell the caller about any error, over REST or the socket. */
export function explain(error: unknown, log: Pick<Logger, 'error'>): Refusal['body'] {
  if (error instanceof Refusal) return error.body;
  const cause = String((error as { code?: string }).code);
  const [, code = 'internal', key = 'refusals.internal'] =
    STORAGE_FAULTS.find(([pattern]) => pattern.test(cause)) ?? [];
  if (code !== 'invalid_input') log.error(error);
  return refusal(code, key).body;
}
