import { expect, test } from 'vitest';
import { networkOf } from './core/limiter';
import { readSettings } from './settings';

test('defaults listen on this computer only, and follow PORT', () => {
  expect(readSettings({ PORT: ' 4000 ', SMTP_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://localhost:4000',
    VOICE_PORT: 4000,
    VOICE_STREAMS: 1600,
    ICE_SERVERS: [],
  });
  expect(readSettings({ PUBLIC_URL: 'HTTPS://Events.Example.com/' }).PUBLIC_URL).toBe(
    'https://events.example.com',
  );
});

test.each([
  ['PORT', 'abc'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'https://example.com/events'],
  ['SMTP_URL', 'user:hunter2@mail'],
  ['TRUST_PROXY', 'true'],
  ['VOICE_PUBLIC_IP', 'example.com'],
  ['ICE_SERVERS', '{'],
  ['ICE_SERVERS', '[{"urls":"turn:example.com"}]'],
  ['ICE_SERVERS', '[{"urls":"turn:example.com","credential":"hunter2"}]'],
  ['ICE_SERVERS', '[{"urls":7}]'],
  ['TURN_SECRET', 'hunter2'],
  ['TURN_SECRET', 'hunter2-with-no-server-to-use-it'],
  ['VOICE_STREAMS', '0'],
  ['VOICE_STREAMS', 'many'],
])('a bad %s gets one line that names it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} (?!.*hunter2).+$`));
});

test('a TURN server with a fixed credential needs no secret', () => {
  const servers = [{ urls: 'turn:example.com', username: 'foyer', credential: 'word' }];
  expect(readSettings({ ICE_SERVERS: JSON.stringify(servers) }).ICE_SERVERS).toEqual(servers);
});

test('mail needs a sender', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow('MAIL_FROM is needed');
});

test('an IPv6 network counts as one, and an IPv4 address in IPv6 dress as itself', () => {
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:db8::ffff:2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8::1'));
  expect(networkOf('::ffff:127.0.0.9')).toBe('127.0.0.9');
});
