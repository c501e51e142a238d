import { expect, test } from 'vitest';
import { isLoopback, readOrigin } from './server-address';

test.each([
  [' Events.Example.com ', 'https://events.example.com'],
  ['https://events.example.com:443/join/AC3K9X', 'https://events.example.com'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['[::1]:3000', 'http://[::1]:3000'],
  ['', null],
  ['ftp://example.com', null],
  ['ana@example.com', null],
  ['two words', null],
])('"%s" is the server %s', (typed, origin) => {
  expect(readOrigin(typed)).toBe(origin);
});

test('only a link to the server’s own machine is local', () => {
  expect(isLoopback('http://127.0.0.1:3000/join/AC3K9X')).toBe(true);
  expect(isLoopback('https://localhost.example.com/join/AC3K9X')).toBe(false);
});
