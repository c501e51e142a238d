import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containDirection, inSentence } from './bidi';

const CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const unruly = fc.string({
  unit: fc.constantFrom(...'aم1 \u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069'),
});

test('contained text overrides nothing, closes what it opens, and loses no letter', () => {
  fc.assert(
    fc.property(unruly, fc.constantFrom('ltr', 'rtl'), (typed, direction) => {
      expect(containDirection(typed).replace(CONTROLS, '')).toBe(typed.replace(CONTROLS, ''));
      for (const text of [containDirection(typed), inSentence(typed, direction)]) {
        expect(text).not.toMatch(/[\u202a-\u202e]/);
        let depth = 0;
        for (const control of text.match(CONTROLS) ?? []) {
          depth += control === '\u2069' ? -1 : 1;
          expect(depth).toBeGreaterThanOrEqual(0);
        }
        expect(depth).toBe(0);
        expect(containDirection(text)).toBe(text);
      }
    }),
  );
});

test.each(['محمد الأحمد', 'می\u200cخواهم', 'שרה \u2066C++\u2069\u200f', '👩‍💻', 'أ\u061c1'])(
  '%j is left as it is',
  (text) => expect(containDirection(text)).toBe(text),
);

test('words are isolated wherever they could meet the other direction', () => {
  expect(inSentence('Ana 👩‍💻', 'ltr')).toBe('Ana 👩‍💻');
  expect(inSentence('שרה', 'ltr')).toBe('\u200e\u2068שרה\u2069');
  expect(inSentence('Ana', 'rtl')).toBe('\u200f\u2068Ana\u2069');
});
