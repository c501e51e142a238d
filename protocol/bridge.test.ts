import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ZodError } from 'zod';
import { damaged, nested } from '~/testing/bad-input';
import { DEFAULT_AVATAR } from './avatar';
import { fromWorldSchema, readBridgeMessage, toWorldSchema } from './bridge';

const peer = {
  index: 0,
  id: 'id',
  name: '</script><b>"x"\u2028',
  avatar: DEFAULT_AVATAR,
  presenter: false,
};

test.each([
  [toWorldSchema, { type: 'roster', data: { left: [1], joined: [peer] } }],
  [toWorldSchema, { type: 'preview', data: DEFAULT_AVATAR }],
  [toWorldSchema, { type: 'insets', data: { top: 1, right: 2, bottom: 3, left: 4 } }],
  [fromWorldSchema, { type: 'pos', data: [1, 2, 3, 4, 5] }],
  [
    fromWorldSchema,
    { type: 'voiceState', data: { microphone: 'on', link: 'idle', soundBlocked: false } },
  ],
] as const)(
  'bridge message %# crosses whole, and a damaged one is refused with its cause',
  (schema: any, message) => {
    expect(readBridgeMessage(schema, JSON.stringify(message))).toEqual(message);
    const text = fc.oneof(
      damaged(message).map((value) => JSON.stringify(value)),
      fc.anything(),
    );
    fc.assert(
      fc.property(text, (input) => {
        let read;
        try {
          read = readBridgeMessage(schema, input);
        } catch (error) {
          expect(error instanceof ZodError || error instanceof SyntaxError).toBe(true);
          return;
        }
        // What is let through must be what the schema makes of the text, with nothing skipped.
        expect(schema.safeParse(JSON.parse(input as string)).data).toEqual(read);
      }),
      { numRuns: 500 },
    );
    expect(() => readBridgeMessage(schema, nested(100_000))).toThrow(ZodError);
    expect(() =>
      readBridgeMessage(schema, JSON.stringify({ ...message, padding: 'x'.repeat(300_000) })),
    ).toThrow(/too_big/);
  },
);

test.each([
  [
    'a name that is a number',
    { type: 'roster', data: { left: [], joined: [{ ...peer, name: 7 }] } },
    ['data', 'joined', 0, 'name'],
  ],
  [
    'an unknown outfit',
    { type: 'preview', data: { ...DEFAULT_AVATAR, outfit: 'cape' } },
    ['data', 'outfit'],
  ],
  ['a missing inset', { type: 'insets', data: { top: 1, right: 2, bottom: 3 } }, ['data', 'left']],
  ["the other direction's message", { type: 'tap', data: 'id' }, ['type']],
])('%s is refused, and the cause says where', (_, message, path) => {
  expect(() => readBridgeMessage(toWorldSchema, JSON.stringify(message))).toThrow(
    expect.objectContaining({ issues: [expect.objectContaining({ path })] }),
  );
});

test('only text crosses, and a field that the schema does not know is left behind', () => {
  const message = { type: 'controls', data: true };
  expect(() => readBridgeMessage(toWorldSchema, message)).toThrow(ZodError);
  const padded = JSON.stringify({ ...message, extra: 1 });
  expect(readBridgeMessage(toWorldSchema, padded)).toEqual(message);
});
