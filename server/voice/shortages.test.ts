import { expect, it } from 'vitest';
import { Shortages } from './shortages';

// One character for each second: `x` where streams are left out, and `!` where the host is warned.
it.each([
  ['a moment of crosstalk is no shortage', 'x..x..x.x.', '..........'],
  ['one begins in its second second', '.xxxx', '..!!!'],
  ['it outlasts pauses', 'xx.........x.........x', '.!!!!!!!!!!!!!!!!!!!!!'],
  ['it ends after ten good seconds', 'xx...........x.', '.!!!!!!!!!!....'],
])('%s', (_, leftOut, warned) => {
  const shortages = new Shortages();
  const seen = Array.from(leftOut, (second) => {
    shortages.note(second === 'x' ? ['event', 'other'] : ['other']);
    return shortages.has('event') ? '!' : '.';
  });
  expect(seen.join('')).toBe(warned);
});
