import fc from 'fast-check';
import { expect, test } from 'vitest';
import { piecesOf } from './links';

const linksIn = (body: string) =>
  piecesOf(body).flatMap(({ text, isLink }) => (isLink ? text : []));

test.each([
  ['(see https://example.com/a).', ['https://example.com/a']],
  [
    'https://example.com/A_(b), or HTTP://example.org?x=1!',
    ['https://example.com/A_(b)', 'HTTP://example.org?x=1'],
  ],
  ['见https://example.com/a。谢谢', ['https://example.com/a']],
  ['«https://example.com/a»', ['https://example.com/a']],
  ['https://example.com/a\u2067gpj.exe', ['https://example.com/a']],
  ['javascript:alert(1) ftp://example.com file:///a foyer://join/A a@example.com notes.md', []],
])('the links in %j', (body, links) => {
  expect(linksIn(body)).toEqual(links);
});

test('a message is shown whole but for direction overrides, and only the web is linked', () => {
  const word = fc.oneof(
    fc.webUrl(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(' ', ')', '。', '\u202e', '\u{e0067}', '😀', 'İ', 'mailto:', '\n'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const body = words.join('');
      const shown = piecesOf(body).map(({ text }) => text);
      expect(shown.join('')).toBe(body.replace(/[\u202d\u202e]/g, ''));
      for (const link of linksIn(body)) expect(link).toMatch(/^https?:\/\/\S+$/i);
    }),
  );
});
