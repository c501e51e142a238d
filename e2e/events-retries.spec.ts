import type { EventView } from '~/protocol/event';
import { DAY, HOUR, MINUTE } from '~/protocol/limits';
import { liveTimes, signUp, type User } from '~/testing/people';
import { button, doubleTap, enterVenue, field, loseReply, words } from './support/pages';
import { expect, test } from './support/test';

const UNREACHABLE = /could not be reached/;

const minutesAdded = async (host: User, { id, endsAt }: EventView) =>
  (Date.parse((await host.api.event(id)).endsAt) - Date.parse(endsAt)) / MINUTE;

for (const by of ['mouse', 'finger'] as const) {
  test(`a double tap on Save by ${by} does not publish`, async ({ device, server }) => {
    const user = await signUp(server);
    const page = await device({ user, hasTouch: by === 'finger' });
    await page.goto('/create');
    await field(page, 'Title').fill('Stand-up');
    await doubleTap(button(page, 'Save'), by);
    await button(page, 'Edit').click();
    await expect(field(page, 'Title')).toHaveValue('Stand-up');
    expect((await user.api.events()).items).toMatchObject([{ status: 'draft' }]);
  });
}

test('a double tap does not answer the question that it raised', async ({ device, meeting }) => {
  const { event, host } = await meeting();
  const page = await device({ user: host });
  await page.goto(`/events/${event.id}`);
  await page.clock.install();
  await button(page, 'End event').scrollIntoViewIfNeeded();
  await page.clock.pauseAt(Date.now() + 5000);
  const { x, y } = (await button(page, 'End event').boundingBox())!;
  await page.mouse.click(x + 100, y + 20);
  // Where the answer lies depends on the screen, so it is put under the finger.
  await button(page, 'End for everyone').evaluate(
    (answer, at) => (answer.style.cssText += `position: fixed; inset: ${at}; width: 300px`),
    `${y}px auto auto ${x}px`,
  );
  await page.mouse.click(x + 100, y + 20);
  await page.clock.resume();
  await button(page, 'Cancel').click();
  expect((await host.api.event(event.id)).status).toBe('live');
});

test('"Add 15 min" adds 15 for a double tap, a lost reply and a plain tap', async ({
  device,
  meeting,
}) => {
  const { event, host } = await meeting();
  const page = await device({ user: host });
  await enterVenue(page, event.id);
  await button(page, 'Host controls').click();
  const add = button(page, 'Add 15 min');
  await doubleTap(add);
  await expect(add).not.toHaveAttribute('aria-busy', 'true');
  expect(await minutesAdded(host, event)).toBe(15);

  await loseReply(page, 'PATCH', `**/api/events/${event.id}`);
  await add.click();
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  await Promise.all([page.waitForResponse(`**/api/events/${event.id}`), add.click()]);
  await expect(add).not.toHaveAttribute('aria-busy', 'true');
  expect(await minutesAdded(host, event)).toBe(30);

  await add.click();
  await expect.poll(() => minutesAdded(host, event)).toBe(45);
});

test('Save and Delete, retried after lost replies, each happen once', async ({
  device,
  server,
}) => {
  const user = await signUp(server);
  const page = await device({ user });
  await page.goto('/create');
  await field(page, 'Title').fill('Stand-up');
  await loseReply(page, 'POST', '**/api/events');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  await field(page, 'Title').fill('Daily stand-up');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'Publish')).toBeVisible();
  expect((await user.api.events()).items).toMatchObject([{ title: 'Daily stand-up' }]);

  await loseReply(page, 'DELETE', '**/api/events/*');
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(words(page, 'No events yet')).toBeVisible();
});

test('"The end is in the past" goes once the date is fixed', async ({ device, server }) => {
  const user = await signUp(server);
  const { id } = await user.api.createEvent({
    title: 'Stand-up',
    startsAt: new Date(Date.now() - DAY).toISOString(),
    endsAt: new Date(Date.now() - DAY + HOUR).toISOString(),
  });
  const page = await device({ user });
  await page.goto(`/events/${id}`);
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText('The end is in the past');
  await button(page, 'Edit').click();
  await field(page, 'Starts').fill('2099-01-01T10:00');
  await button(page, 'Save').click();
  await expect(button(page, 'Publish')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  // In the form it stands under the end, and here it is the start that mends it.
  await user.api.updateEvent(id, liveTimes());
  await user.api.publishEvent(id);
  await page.goto(`/events/${id}/edit`);
  await field(page, 'Starts').fill('2001-01-01T10:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end is in the past');
  await field(page, 'Starts').fill('2099-01-01T10:00');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a network error goes when the device or the server is back', async ({ device, server }) => {
  const page = await device({ user: await signUp(server) });
  await page.goto('/');
  await expect(words(page, 'No events yet')).toBeVisible();
  await field(page, 'Join with code').fill('AAAAAA');
  await page.context().setOffline(true);
  await field(page, 'Join with code').press('Enter');
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();

  await page.route('**/api/**', (route) => route.abort());
  const looked = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/health'));
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  await looked;
  await page.unroute('**/api/**');
  await expect(page.getByRole('alert')).toBeHidden();
});
