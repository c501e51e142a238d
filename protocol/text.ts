import * as z from 'zod';
import type { WordKey } from '~/locales';
import { containDirection } from './bidi';
import { issue } from './issue';

// Hangul's fillers, Braille's blank and the null notehead are letters or symbols that draw nothing.
const UNSEEN = /[\p{Cf}\u115f\u1160\u3164\uffa0\u2800\u{1d159}]/gu;
const SPACING = /[\s\p{Default_Ignorable_Code_Point}]/gu;
// One such character is a syllable or a word.
const DENSE = /[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}\p{Script=Katakana}]/gu;
// Controls and lone surrogates cannot be drawn, and the latter cannot be stored as typed.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;

/** Characters as people count them: an emoji outside the basic plane is one, not two. */
export const countCharacters = (text: string): number => Array.from(text).length;

/** Turns full-width letters and digits into plain ones, and drops spaces and invisible marks. */
export const compact = (text: string): string =>
  text.normalize('NFKC').replace(UNSEEN, '').replace(SPACING, '');

export const isBlank = (text: string): boolean => compact(text) === '';

/** How much the text says, for a minimum length. */
function weigh(text: string): number {
  const seen = text.replace(UNSEEN, '').trim();
  return countCharacters(seen) + (seen.match(DENSE)?.length ?? 0);
}

type Length = { min: number; max: number };

function boundedText(
  label: WordKey,
  { min, max }: Length,
  tidy: (text: string) => string,
): z.ZodString {
  const problem = (key: WordKey, count = 0): string => issue(key, { label: { key: label }, count });
  return z
    .string(problem('fields.notText'))
    .overwrite((text) => (isBlank(text) ? '' : tidy(text).trim()))
    .refine(
      (text) => weigh(text) >= min,
      problem(min > 1 ? 'fields.tooShort' : 'fields.empty', min),
    )
    .refine((text) => countCharacters(text) <= max, problem('fields.tooLong', max))
    .refine((text) => !UNPRINTABLE.test(text), problem('fields.unprintable'));
}

/** One line of a person's text, kept as typed apart from what would disturb the text around it. */
export const singleLine = (label: WordKey, length: Length): z.ZodString =>
  boundedText(label, length, (text) =>
    containDirection(text).replace(/[ \t\r\n\u2028\u2029]+/g, ' '),
  );

export const multiLine = (label: WordKey, length: Length): z.ZodString =>
  boundedText(label, length, (text) => text.replace(/\r\n?/g, '\n'));

const isDigit = (point: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(point));

/** The digits of any script as 0 to 9. Unicode keeps every script's ten in a row, from zero. */
const plainDigits = (text: string): string =>
  text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    const point = digit.codePointAt(0) ?? 0;
    let zero = point;
    while (isDigit(zero - 1)) zero--;
    return String((point - zero) % 10);
  });

/** A code as typed or pasted, without separators, in plain capitals and digits. */
export const tidyCode = (text: string): string =>
  plainDigits(compact(text))
    .replace(/[\p{Pd}.]/gu, '')
    .toUpperCase();

/** A count in any digits, with or without a mark between thousands. NaN for anything else. */
export function readWholeNumber(text: string): number {
  const plain = plainDigits(compact(text));
  return /^(\d+|[1-9]\d{0,2}([,.'’٬،]\d{3})+)$/.test(plain)
    ? Number(plain.replace(/\D/g, ''))
    : NaN;
}
