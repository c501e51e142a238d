import { HOUR, MINUTE, SECOND } from '~/protocol/limits';
import { liveTimes, signUp } from '~/testing/people';
import { button, field, openLobby, pressEnter, scrollUntil, words } from './support/pages';
import { expect, test } from './support/test';

test('on a device in Tokyo, 10:00 in Berlin is stored as 08:00Z', async ({ device, server }) => {
  const user = await signUp(server);
  const page = await device({ user, timezoneId: 'Asia/Tokyo' });
  await page.goto('/create');
  await expect(button(page, 'Time zone: Asia/Tokyo')).toBeVisible();
  await field(page, 'Title').fill('Summer time begins');
  await button(page, /^Time zone/).click();
  await field(page, 'Search by city or country').fill('munich');
  await button(page, /^Europe\/Berlin/).click();
  await field(page, 'Starts').fill('2027-03-28T02:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Clocks in Europe/Berlin skip this time');

  await field(page, 'Starts').fill('2027-03-28T10:00');
  await expect(field(page, 'Ends')).toHaveValue('2027-03-28T11:00');
  await button(page, 'Save').click();
  await expect(words(page, '17:00 – 18:00 your time')).toBeVisible();
  await expect(words(page, 'Starts at 10:00 in Europe/Berlin')).toBeVisible();
  expect((await user.api.events()).items).toMatchObject([
    { startsAt: '2027-03-28T08:00:00.000Z', timeZone: 'Europe/Berlin' },
  ]);
  await button(page, 'Edit').click();
  await expect(field(page, 'Starts')).toHaveValue('2027-03-28T10:00');
});

test('with the defaults, a host goes from Create to the venue', async ({ device, server }) => {
  const page = await device({ user: await signUp(server) });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await button(page, 'Create event').click();
  await field(page, 'Title').fill('Stand-up');
  await field(page, 'Title').press('Enter');
  await button(page, 'Publish').click();
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/join/${await page.getByTestId('join-code').textContent()}`,
  );
  await button(page, 'Go to the lobby').click();
  await pressEnter(page);
  await button(page, 'Leave the venue').click();
  await expect(button(page, 'Go to the lobby')).toBeVisible();
});

test('a host edits and ends an event and deletes a draft', async ({ device, meeting }) => {
  const { event, host } = await meeting();
  await host.api.createEvent({ title: 'Scrap paper', ...liveTimes() });
  const page = await device({ user: host });
  await page.goto(`/events/${event.id}/edit`);
  await field(page, 'Title').fill('Town hall');
  await field(page, 'Capacity').fill('lots');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Capacity is a whole number');
  await field(page, 'Capacity').fill('250');
  await button(page, 'Save').click();
  await expect(words(page, '1 of 250 seats taken')).toBeVisible();
  expect(await host.api.event(event.id)).toMatchObject({
    title: 'Town hall',
    startsAt: event.startsAt,
    endsAt: event.endsAt,
  });

  await button(page, 'End event').click();
  await button(page, 'End for everyone').click();
  await expect(words(page, 'Ended')).toBeVisible();
  await button(page, 'Back').click();
  await expect(words(page, 'Past')).toBeVisible();
  await button(page, /Scrap paper/).click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(button(page, /Town hall/)).toBeVisible();
  await expect(button(page, /Scrap paper/)).toBeHidden();
});

test('an attendee leaves, and joins again by a pasted link', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await page.goto(`/events/${event.id}`);
  await button(page, 'Leave event').click();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Leave').click();
  await expect(words(page, 'No events yet')).toBeVisible();

  await field(page, 'Join with code').fill('ab0 k1z');
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Code not found');
  await field(page, 'Join with code').fill(`See you there: ${event.joinUrl}?from=mail`);
  await button(page, 'Join').click();
  await expect(button(page, 'Enter')).toBeEnabled();
});

test('a long list of events pages in as it scrolls', async ({ device, server }) => {
  const user = await signUp(server);
  for (let number = 1; number <= 60; number++) {
    const startsAt = Date.now() + number * HOUR;
    await user.api.createEvent({
      title: `Workshop ${number}`,
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(startsAt + HOUR).toISOString(),
    });
  }
  const last = (await user.api.events({ limit: 60 })).items.at(-1)!;
  const page = await device({ user });
  await page.goto('/');
  await scrollUntil(words(page, last.title), 600);
});

test('the lobby counts down by the server’s clock, then opens', async ({ device, meeting }) => {
  const startingIn = (ms: number) => ({ startsAt: new Date(Date.now() + ms).toISOString() });
  const { event, host, guest } = await meeting(startingIn(40 * MINUTE));
  const page = await device({ user: guest });
  await page.clock.setSystemTime(Date.now() + HOUR);
  await openLobby(page, event.id);
  await expect(page.getByRole('timer')).toHaveText(/^Doors open in (10:00|9:\d\d)$/);
  await expect(button(page, 'Enter')).toBeDisabled();

  await host.api.updateEvent(event.id, startingIn(30 * MINUTE + 3 * SECOND));
  await page.reload();
  await pressEnter(page);
});

test('offline, Home shows the saved list read-only', async ({ device, meeting }) => {
  const { event, host } = await meeting();
  const page = await device({ user: host });
  const expectReadOnly = async () => {
    await expect(words(page, 'You’re offline')).toBeVisible();
    await expect(words(page, event.title)).toBeVisible();
    await expect(button(page, 'Create event')).toBeDisabled();
    await expect(button(page, 'Join')).toBeDisabled();
  };
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(event.id);
  await page.context().setOffline(true);
  await expectReadOnly();
  await button(page, new RegExp(event.title)).click();
  await expect(button(page, 'End event')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'End event')).toBeEnabled();

  // Twice, since a failed fetch must not wipe what was saved.
  await page.route('**/api/**', (route) => route.abort());
  for (let launch = 0; launch < 2; launch++) {
    await page.goto('/');
    await expectReadOnly();
  }
  await page.unroute('**/api/**');
  await expect(button(page, 'Create event')).toBeEnabled();
});

test('the browser’s Back button asks before it drops a half-made event', async ({
  device,
  server,
}) => {
  const page = await device({ user: await signUp(server) });
  await page.goto('/');
  await button(page, 'Create event').click();
  await field(page, 'Title').fill('Half made');
  await page.evaluate(() => history.back());
  await button(page, 'Cancel').click();
  await expect(field(page, 'Title')).toHaveValue('Half made');
  await expect(page).toHaveURL('/create');
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(words(page, 'No events yet')).toBeVisible();
  await expect(page).toHaveURL('/');
});
