import * as z from 'zod';
import { issue } from './issue';
import { tidyCode } from './text';

export const JOIN_CODE_LENGTH = 6;
/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: codes are read aloud and copied from slides. */
export const JOIN_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export const joinPath = (code: string): string => `/join/${code}`;

const CODE = /^[A-Z0-9]{6}$/;

const withoutPunctuation = (text: string): string => tidyCode(text).replace(/[\p{P}\p{S}]/gu, '');

/** Finds the code in whatever was typed or pasted: a code, a join link, or an invitation with one. */
export function readJoinCode(text: string): string {
  const afterPath = /\/join\/(.*)/i.exec(text)?.[1];
  if (afterPath === undefined) return withoutPunctuation(text);
  // A mail or chat program often takes what follows a link for a part of it.
  return withoutPunctuation(/^[a-z0-9]{6}(?![a-z0-9])/i.exec(afterPath)?.[0] ?? afterPath);
}

const BAD_JOIN_CODE = issue('fields.badJoinCode');

export const joinRequestSchema = z.object({
  code: z.string(BAD_JOIN_CODE).overwrite(readJoinCode).regex(CODE, BAD_JOIN_CODE),
});

/** `replaces` is the code as the sender knows it, so that a repeat changes nothing more. */
export const newJoinCodeSchema = z
  .object({ replaces: joinRequestSchema.shape.code.optional() })
  .nullish();
