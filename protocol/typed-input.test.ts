import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema, verifyRequestSchema } from './auth';
import { chatDraftSchema } from './chat';
import { eventFields } from './event';
import { JOIN_CODE_ALPHABET, joinRequestSchema } from './join-code';
import { profileInputSchema } from './profile';
import { readWholeNumber } from './text';

test.each([
  ' Ana@Example.COM ',
  'ana@example.com\n',
  '\u200eana@example.com',
  'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('%j is ana@example.com', (typed) => {
  expect(emailSchema.parse(typed)).toBe('ana@example.com');
});

test.each([
  'ana',
  'ana@example',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'Ana <a@example.com>',
])('%j is not an address', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});

test.each(['012 345', '012-345', ' 012345\n', '０１２３４５', '٠١٢٣٤٥', '۰۱۲۳۴۵'])(
  '%j is the code 012345',
  (code) => {
    expect(verifyRequestSchema.parse({ email: 'a@example.com', code }).code).toBe('012345');
  },
);

test.each([
  'ab3 k9z',
  'AB3–K9Z',
  'ａｂ３ｋ９ｚ',
  'https://events.example.com/join/AB3K9Z',
  ' http://localhost:3000/join/ab3k9z/?utm_source=mail#top',
  'Join us at https://example.com/join/AB3K9Z.',
  'https://example.com/join/AB3K9Z)',
  '/join/AB3K9Z).See you',
  '/join/AB3K9Z。お待ちしています',
  '/join/AB3K9Z%3E',
  '/join/ab3-k9z>',
  '/join/ＡＢ３Ｋ９Ｚ）',
  '(AB3K9Z)',
  '“ab3k9z”,',
  '*AB٣K٩Z*',
  'foyer://join/AB3K9Z?server=https%3A%2F%2Fexample.com',
])('%j is the join code AB3K9Z', (code) => {
  expect(joinRequestSchema.parse({ code }).code).toBe('AB3K9Z');
});

test.each(['/join/AB3K9', '/join/AB3K9ZX', '/join/', '/join/)', 'AB3K9é'])(
  '%j holds no join code',
  (code) => {
    expect(joinRequestSchema.safeParse({ code }).success).toBe(false);
  },
);

test('new join codes have no look-alike characters', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});

test.each([
  '张伟',
  '林',
  '𠮷',
  '김',
  'שָׂרָה\u200f',
  '⠁⠀⠃',
  '❤️',
  '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f} Isla',
  'Sofía',
  'Sofi\u0301a',
  'محمد',
  'می\u200cخواهم',
  '山田\u3000太郎',
  '</script><b>"x"',
  '👩‍💻'.repeat(13),
])('the name %s stays as typed', (displayName) => {
  expect(profileInputSchema.parse({ displayName }).displayName).toBe(displayName);
});

test.each(['', 'A', '   ', '\u200b\u200b', 'a\0b', 'a\ud800', 'x'.repeat(41)])(
  'the name %j is refused',
  (displayName) => {
    expect(profileInputSchema.safeParse({ displayName }).success).toBe(false);
  },
);

const BLANKS = [...'\u3164\u2800\uffa0\u115f\u1160\u034f\u17b4\ufe0f\u180e\u2060\u3000\u{1d159}'];

test('what only looks like text is no name, no message and no company', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...BLANKS), minLength: 2 }), (blank) => {
      expect(profileInputSchema.safeParse({ displayName: blank }).success).toBe(false);
      const draft = { id: 'abcdefgh', channel: 'event', body: blank };
      expect(chatDraftSchema.safeParse(draft).success).toBe(false);
      expect(profileInputSchema.parse({ displayName: 'Ana', company: blank }).company).toBeFalsy();
    }),
  );
});

test.each([
  ['年会', true],
  ['회의', true],
  ['Q会', true],
  ['会', false],
  ['AB', false],
  ['A \u3164\u2800', false],
  ['会'.repeat(80), true],
])('the title %j is long enough: %s', (title, accepted) => {
  expect(eventFields.title.safeParse(title).success).toBe(accepted);
});

test.each([
  ['Ana\u202egpj.exe', 'Anagpj.exe'],
  ['\u202a Ana \u202c', 'Ana'],
  ['Ana \u2067 Lee', 'Ana Lee'],
  ['Ana\u2029Lee', 'Ana Lee'],
])('the name %j is stored as %j', (displayName, stored) => {
  expect(profileInputSchema.parse({ displayName }).displayName).toBe(stored);
});

test('a number is read in the digits of every script', () => {
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
    const typed = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });
    if (/^\p{Nd}+$/u.test(typed)) expect(readWholeNumber(typed), numberingSystem).toBe(1234567890);
  }
});

test.each([' 1500 ', '1,500', '1.500', '1 500', '1\u202f500', '1’500', '۱٬۵۰۰', '１，５００'])(
  '%j is 1500',
  (typed) => expect(readWholeNumber(typed)).toBe(1500),
);

test.each(['', '2.5', '1,50', '0.500', '1e2', '0x10', '-5', '12 people'])(
  '%j is no whole number',
  (typed) => expect(readWholeNumber(typed)).toBeNaN(),
);

test('a message has up to 1,000 characters, emoji counting once', () => {
  const accepts = (body: string) =>
    chatDraftSchema.safeParse({ id: 'abcdefgh', channel: 'event', body }).success;
  expect([accepts('🎉'.repeat(1000)), accepts('x'.repeat(1001)), accepts(' \n ')]).toEqual([
    true,
    false,
    false,
  ]);
});

test('tidying text twice changes nothing, so the form and the server agree', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (displayName) => {
      const once = profileInputSchema.safeParse({ displayName });
      if (once.success) expect(profileInputSchema.parse(once.data)).toEqual(once.data);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  '2027-03-28T08:00:00Z',
  '2027-03-28T10:00+02:00',
  ' 2027-03-28 10:00:00+02:00',
  '2027-03-28t08:00:00.000z',
])('%j is 08:00 UTC', (typed) => {
  expect(new Date(eventFields.startsAt.parse(typed)).toISOString()).toBe(
    '2027-03-28T08:00:00.000Z',
  );
});

test.each(['2027-03-28T10:00:00', '03/04/2027', '2027-02-30T10:00:00Z'])(
  'the unclear time %j is refused',
  (typed) => {
    expect(eventFields.startsAt.safeParse(typed).error?.issues[0]?.message).toMatch(
      /fields.badTime/,
    );
  },
);

test.each([
  [' europe/berlin ', 'Europe/Berlin'],
  ['utc', 'UTC'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['europe/KYIV', 'Europe/Kyiv'],
  ['asia/calcutta', 'Asia/Calcutta'],
])('the zone %j is %s', (typed, name) => {
  expect(eventFields.timeZone.parse(typed)).toBe(name);
});
