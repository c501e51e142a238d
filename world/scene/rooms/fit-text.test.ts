import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitText, LINE_HEIGHT } from './fit-text';

const BOX = { width: 860, height: 320 };
const measure = (text: string) =>
  [...text].reduce((width, letter) => width + (letter > '\u2e80' ? 1 : 0.55), 0);
const fit = (text: string) => fitText(text, BOX, 128, measure);

test('any title of up to 80 characters fits the screen whole', () => {
  const letter = fc.constantFrom(...'Wi -,张伟。محد', '👩‍💻', 'é');
  fc.assert(
    fc.property(fc.string({ unit: letter, minLength: 3, maxLength: 80, size: 'max' }), (title) => {
      const { size, lines } = fit(title);
      expect(lines.join('').replaceAll(' ', '')).toBe(title.replaceAll(' ', ''));
      expect(lines.length * size * LINE_HEIGHT).toBeLessThanOrEqual(BOX.height);
      for (const line of lines) expect(measure(line) * size).toBeLessThanOrEqual(BOX.width);
    }),
  );
});

test.each(['W'.repeat(80), '会'.repeat(80)])(
  'a title with no spaces stays readable: %s',
  (title) => {
    expect(fit(title).size).toBeGreaterThan(45);
  },
);

test('lines break between words, and punctuation stays with its word', () => {
  expect(fit('Q3 review: (almost) everything').lines).toEqual([
    'Q3 review:',
    '(almost)',
    'everything',
  ]);
  expect(
    fit('全球合作伙伴大会，新产品发布。').lines.filter((line) => /^[，。]/.test(line)),
  ).toEqual([]);
});
