import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { EventView } from '~/protocol/event';
import { DAY, HOUR, LIMITS } from '~/protocol/limits';
import { skipTime, useServer } from '~/testing/in-process';
import { liveTimes, publishEvent, signUp } from '~/testing/people';

const server = useServer();
const input = (title = 'Launch') => ({ title, ...liveTimes() });

test('a repeated creation makes one draft, with what was typed last', async () => {
  const [host, other] = [await signUp(server), await signUp(server)];
  const [{ id }] = (await Promise.all(
    [1, 2, 3].map(() => host.api.createEvent(input(), 'key')),
  )) as [EventView];
  await server.restart();
  await host.api.createEvent(input('Typed on'), 'key');
  expect((await host.api.events()).items).toMatchObject([{ id, title: 'Typed on' }]);
  expect((await other.api.createEvent(input(), 'key')).id).not.toBe(id);

  await host.api.publishEvent(id);
  expect(await host.api.createEvent(input('Too late'), 'key')).toMatchObject({
    id,
    title: 'Typed on',
  });
  expect((await host.api.createEvent(input(), 'another key')).id).not.toBe(id);
});

test('drafts and creations are capped, also when asked for at once', async () => {
  const { api } = await signUp(server);
  const create = async (count: number) => {
    const replies = await Promise.all(
      Array.from({ length: count }, () => api.createEvent(input()).catch((error) => error)),
    );
    return { made: replies.filter(({ id }) => id), refused: replies.filter(({ code }) => code) };
  };
  let total = 0;
  const first = await create(LIMITS.draftsPerUser + 5);
  expect(first.refused).toHaveLength(5);
  expect(first.refused[0]).toMatchObject({
    code: 'conflict',
    message: expect.stringContaining('200 drafts'),
  });
  let last = first;
  while ((total += last.made.length) < LIMITS.creationsPerUserAndDay) {
    for (const { id } of last.made) await api.publishEvent(id);
    last = await create(LIMITS.draftsPerUser);
  }
  expect([total, last.refused[0].code]).toEqual([LIMITS.creationsPerUserAndDay, 'rate_limited']);
  skipTime(DAY);
  expect((await create(1)).made).toHaveLength(1);
}, 120_000);

test("whatever happens to events, pages of any size hold each once, in the list's order", async () => {
  const plan = fc.record({
    start: fc.integer({ min: -2, max: 2 }),
    hours: fc.constantFrom(3, 4, 72),
    fate: fc.constantFrom('draft', 'published', 'published', 'ended', 'moved', 'left'),
  });
  const rank = ({ status, startsAt, endsAt, endedAt }: EventView) =>
    status === 'ended'
      ? [3, -Date.parse(endedAt ?? endsAt)]
      : [['live', 'published', 'draft'].indexOf(status), Date.parse(startsAt)];
  const host = await signUp(server);
  await fc.assert(
    fc.asyncProperty(
      fc.array(plan, { minLength: 4, maxLength: 12 }),
      fc.integer({ min: 1, max: 4 }),
      fc.nat(5),
      async (plans, limit, hoursLater) => {
        const user = await signUp(server);
        const now = Date.now();
        const at = (hours: number) => new Date(now + hours * HOUR).toISOString();
        const ids: string[] = [];
        for (const { start, hours, fate } of plans) {
          const times = { startsAt: at(start), endsAt: at(start + hours) };
          const event = await (fate === 'draft'
            ? user.api.createEvent({ title: 'Draft', ...times })
            : publishEvent(host, times));
          if (fate !== 'draft') await user.api.join(event.joinCode!);
          if (fate === 'ended') await host.api.endEvent(event.id);
          if (fate === 'moved')
            await host.api.updateEvent(event.id, { startsAt: at(9), endsAt: at(10) });
          if (fate === 'left') await user.api.leaveEvent(event.id);
          else ids.push(event.id);
        }
        skipTime((hoursLater + 0.5) * HOUR);
        const listed: EventView[] = [];
        let cursor: string | undefined;
        do {
          const page = await user.api.events({ limit, cursor });
          listed.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect(listed.map(({ id }) => id).sort()).toEqual(ids.sort());
        const ranks = listed.map(rank);
        expect(ranks).toEqual(ranks.toSorted((a, b) => a[0]! - b[0]! || a[1]! - b[1]!));
      },
    ),
    { numRuns: 15 },
  );
}, 120_000);
