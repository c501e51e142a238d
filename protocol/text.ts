import * as z from 'zod';
import type { WordKey } from '~/locales';
import { issue } from './issue';

const INVISIBLE = /[\s\p{Cf}]/gu;
// Controls and lone surrogates cannot be drawn, and the latter cannot be stored as typed.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;

/** Characters as people count them: an emoji outside the basic plane is one, not two. */
export const countCharacters = (text: string): number => Array.from(text).length;

/** Turns full-width letters and digits into plain ones, and drops spaces and invisible marks. */
export const compact = (text: string): string => text.normalize('NFKC').replace(INVISIBLE, '');

type Length = { min: number; max: number };

function boundedText(
  label: WordKey,
  { min, max }: Length,
  tidy: (text: string) => string,
): z.ZodString {
  const problem = (key: WordKey, count = 0): string => issue(key, { label: { key: label }, count });
  const isLongEnough = (text: string): boolean =>
    min === 0 || (countCharacters(text) >= min && compact(text) !== '');
  return z
    .string(problem('fields.notText'))
    .overwrite(tidy)
    .refine(isLongEnough, problem(min > 1 ? 'fields.tooShort' : 'fields.empty', min))
    .refine((text) => countCharacters(text) <= max, problem('fields.tooLong', max))
    .refine((text) => !UNPRINTABLE.test(text), problem('fields.unprintable'));
}

/** One line of a person's text, kept as typed apart from stray white space. */
export const singleLine = (label: WordKey, length: Length): z.ZodString =>
  boundedText(label, length, (text) => text.replace(/[ \t\r\n]+/g, ' ').trim());

export const multiLine = (label: WordKey, length: Length): z.ZodString =>
  boundedText(label, length, (text) => text.replace(/\r\n?/g, '\n').trim());

// The zero of each script whose keyboards type digits of their own.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** A code as typed or pasted, without separators, in plain capitals and digits. */
export function tidyCode(text: string): string {
  return Array.from(
    compact(text)
      .replace(/[\p{Pd}.]/gu, '')
      .toUpperCase(),
    (character) => {
      const point = character.charCodeAt(0);
      const zero = ZEROS.find((start) => point >= start && point <= start + 9);
      return zero === undefined ? character : String(point - zero);
    },
  ).join('');
}
