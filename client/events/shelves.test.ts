import { expect, test } from 'vitest';
import { HOUR } from '~/protocol/limits';
import { skipTime, useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';
import { shelve } from './shelves';

const server = useServer();

test('Home orders events as the server pages them', async () => {
  const { api } = await signUp(server);
  const base = Date.now();
  const inHours = (hours: number) => new Date(base + hours * HOUR).toISOString();
  // Start and end in hours from now. Each is made a draft, a published and an ended event.
  for (const [start, end] of [
    [-1, 0.2],
    [-2, 0.3],
    [-1, 5],
    [-3, 4],
    [2, 3],
    [2, 3],
    [1, 9],
  ] as const) {
    const input = { title: 'Talk', startsAt: inHours(start), endsAt: inHours(end) };
    const publish = async () => api.publishEvent((await api.createEvent(input)).id);
    await api.createEvent(input);
    await publish();
    await api.endEvent((await publish()).id);
  }
  skipTime(HOUR / 2);
  const { items } = await api.events();
  const shelves = shelve(items.toReversed(), Date.now());
  expect(shelves.map(({ key }) => key)).toEqual(['live', 'published', 'draft', 'ended']);
  expect(shelves.flatMap(({ data }) => data)).toEqual(items);
});
