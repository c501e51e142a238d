test.each([
  ['https://Events.Example.com', 'https://events.example.com'],
  ['HTTPS://events.example.com:443/', 'https://events.example.com'],
  ['https://events.example.com:8443', 'https://events.example.com:8443'],
  ['', null],
])('a built-in serverUrl of "%s" is the server %s', (serverUrl, origin) => {
  jest.resetModules();
  jest.doMock('~/app.json', () => ({ serverUrl }));
  expect(require('./fixedServer').fixedServer).toBe(origin);
});
