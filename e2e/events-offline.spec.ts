import type { Page } from '@playwright/test';
import { liveTimes, publishEvent, signUp } from '~/testing/people';
import { button, words } from './support/pages';
import { expect, test } from './support/test';

const CACHE = 'foyer.user.cache';
const stored = (page: Page) => page.evaluate((key) => localStorage.getItem(key) ?? '', CACHE);
const withoutList = (page: Page) => page.route(/\/api\/events\?/, (route) => route.abort());

async function relaunchOffline(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(words(page, 'You’re offline')).toBeVisible();
}

test('an event joined by a link is on Home offline', async ({ device, server }) => {
  const event = await publishEvent(await signUp(server));
  const page = await device({ user: await signUp(server) });
  await withoutList(page);
  await page.goto(`/join/${event.joinCode}`);
  await expect(button(page, 'Enter')).toBeVisible();
  await expect.poll(() => stored(page)).toContain(`"items":["${event.id}"]`);
  await relaunchOffline(page);
  await button(page, new RegExp(event.title)).click();
  await expect(page.getByTestId('join-code')).toHaveText(event.joinCode!);
});

test('Home follows what was published, ended, left and deleted, with no new list', async ({
  device,
  meeting,
}) => {
  const { event: left, guest: user } = await meeting({ title: 'To leave' });
  await publishEvent(user, { title: 'To end' });
  await user.api.createEvent({ title: 'To delete', ...liveTimes() });
  await user.api.createEvent({ title: 'To publish', ...liveTimes() });
  const page = await device({ user });
  await page.goto('/');
  await expect(words(page, 'Drafts')).toBeVisible();
  await withoutList(page);
  const pressAll = async (...names: (string | RegExp)[]) => {
    for (const name of names) await button(page, name).click();
  };
  await pressAll(/To publish/, 'Publish');
  await expect(button(page, 'End event')).toBeVisible();
  await pressAll('Back', /To end/, 'End event', 'End for everyone');
  await expect(words(page, 'Ended')).toBeVisible();
  await pressAll('Back', /To delete/, 'Delete draft', 'Delete');
  await pressAll(/To leave/, 'Leave event', 'Leave');

  const list = words(page, /^(Live now|Drafts|Past|To \w+)$/);
  const expected = ['Live now', 'To publish', 'Past', 'To end'];
  await expect(list).toHaveText(expected);
  await expect.poll(() => stored(page)).not.toContain(left.id);
  await relaunchOffline(page);
  await expect(list).toHaveText(expected);
});

test('the event page is never older than Home, nor Home than it', async ({ device, meeting }) => {
  const { event, host, guest } = await meeting();
  const page = await device({ user: guest });
  await page.goto(`/events/${event.id}`);
  await expect(words(page, event.title)).toBeVisible();
  await host.api.updateEvent(event.id, { title: 'Second title' });
  await button(page, 'Back').click();
  await expect(button(page, /Second title/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /Second title/).click();
  await expect(page.getByRole('heading', { name: 'Second title' })).toBeVisible();

  await host.api.updateEvent(event.id, { title: 'Third title' });
  await withoutList(page);
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Third title' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Third title/)).toBeVisible();
});

test('a relaunch asks again, however fresh the stored event is', async ({ device, meeting }) => {
  const { event, host, guest } = await meeting();
  const page = await device({ user: guest });
  await page.goto(`/events/${event.id}`);
  await expect.poll(() => stored(page)).toContain(event.title);
  await host.api.updateEvent(event.id, { title: 'Second title' });
  await page.clock.setFixedTime(JSON.parse(await stored(page)).timestamp);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Second title' })).toBeVisible();
});

test('the app starts over a cache that 0.1.0 stored', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const { doorsClosed, ...old } = { ...event, title: 'As 0.1.0 knew it' };
  const data = { pages: [{ items: [old], nextCursor: null }], pageParams: [null] };
  const state = { data, dataUpdatedAt: Date.now(), status: 'success', fetchStatus: 'idle' };
  const queries = [
    { queryKey: ['events'], queryHash: '["events"]', state, meta: { keepOffline: true } },
  ];
  const cache = { buster: '1', timestamp: Date.now(), clientState: { mutations: [], queries } };
  const page = await device({ user: guest });
  await page.goto('/api/health');
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [
    CACHE,
    JSON.stringify(cache),
  ] as const);
  await page.goto('/');
  await expect(button(page, new RegExp(event.title))).toBeVisible();
  await expect.poll(() => stored(page)).toContain(event.title);
  expect(await stored(page)).not.toContain(old.title);
});
