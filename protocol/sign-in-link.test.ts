import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSignInLink, signInUrl } from './sign-in-link';

const link = fc.record({
  secret: fc.stringMatching(/^[0-9a-f]{40}$/),
  joinCode: fc.option(fc.stringMatching(/^[A-Z0-9]{6}$/), { nil: undefined }),
});

test('a link is read back however it was quoted, broken or wrapped', () => {
  fc.assert(
    fc.property(link, (made) => {
      const url = signInUrl('https://events.example.com', made);
      for (const pasted of [
        url,
        ` <${url}>.`,
        `${url.slice(0, 50)}\r\n${url.slice(50)}`,
        `https://filter.example/?url=${encodeURIComponent(url)}&data=1`,
      ])
        expect(readSignInLink(pasted)).toEqual(made);
      expect(readSignInLink(url.slice(0, 60))).toBeNull();
    }),
  );
});
