import fc from 'fast-check';

export const SEED = 20270105;

export const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

/** Any JSON value, leaning towards those that break things. */
export const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom<unknown>(
    '',
    ' ',
    '\0',
    '\ud800',
    "'; drop table users; --",
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    '%',
    '9999-12-31T23:59:59Z',
    '0000-01-01T00:00:00+23:59',
    -1,
    0.5,
    2 ** 53,
    1e308,
    null,
    JSON.parse(nested(500)),
    { toString: 1 },
    { length: 1e9 },
  ),
);

/** A valid input with one of its parts, or all of it, swapped for an odd value. */
export function damaged(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null || Object.keys(valid).length === 0)
    return oddValue;
  const parts = Object.entries(valid).map(([key, value]) =>
    damaged(value).map((odd) => Object.assign(structuredClone(valid), { [key]: odd })),
  );
  return fc.oneof(oddValue, ...parts);
}
