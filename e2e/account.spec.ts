import { newEmail, newMember, signUp } from '~/testing/people';
import { button, field, signInThroughForm, words } from './support/pages';
import { expect, test } from './support/test';

test('a join link survives sign-in, a reload and the Avatar Builder', async ({
  device,
  server,
  meeting,
}) => {
  const { event } = await meeting();
  const email = newEmail();
  const page = await device();
  await page.goto(`/join/${event.joinCode!.toLowerCase()}`);
  await expect(words(page, 'You’re invited')).toBeVisible();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByText('is in the server’s console')).toBeVisible();

  await page.reload();
  const code = await server.codes.take(email);
  await field(page, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'Six-digit code').fill(code);
  await button(page, 'Sign in').click();
  await field(page, 'Your name').fill('Ana');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  await expect(page).toHaveURL(`/events/${event.id}/venue`);
  await page.reload();
  await expect(button(page, 'Enter')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(words(page, 'Live now')).toBeVisible();
});

test('a 401 gets one refresh, and a refused refresh signs out', async ({ device, meeting }) => {
  const { guest } = await meeting();
  const page = await device({ user: guest });
  const refreshes: number[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/auth/refresh')) refreshes.push(response.status());
  });
  const spoil = (change: object) =>
    page.evaluate((change) => {
      const tokens = JSON.parse(localStorage.getItem('foyer.tokens')!);
      localStorage.setItem('foyer.tokens', JSON.stringify({ ...tokens, ...change }));
    }, change);
  await page.goto('/icon.svg');

  await spoil({ token: 'expired' });
  await page.goto('/');
  await expect(words(page, 'Live now')).toBeVisible();
  expect(refreshes).toEqual([200]);

  await spoil({ token: 'expired', refreshToken: 'revoked' });
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(refreshes).toEqual([200, 401]);
});

test('the profile is saved, and unsaved changes are not lost without a question', async ({
  device,
  server,
}) => {
  const user = await signUp(server, 'Ana');
  const page = await device({ user });
  await page.goto('/profile');
  await field(page, 'Your name').fill('A');
  await field(page, 'Company').fill('Northwind');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Your name needs at least 2 characters');

  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await field(page, 'Your name').fill('Ana Silva');
  await button(page, 'Save').click();
  await expect(words(page, 'Profile saved')).toBeVisible();
  expect(await user.api.me()).toMatchObject({ displayName: 'Ana Silva', company: 'Northwind' });

  await field(page, 'Job title').fill('Never saved');
  await button(page, 'Edit avatar').click();
  await page.getByRole('radio', { name: 'Slim' }).click();
  await field(page, 'Your name').fill('Ana S.');
  await button(page, 'Save').click();
  await expect(field(page, 'Company')).toHaveValue('Northwind');
  await expect(field(page, 'Your name')).toHaveValue('Ana S.');
  expect((await user.api.me()).avatar).toMatchObject({ body: 'slim' });

  await expect(field(page, 'Job title')).toHaveValue('Never saved');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(words(page, 'No events yet')).toBeVisible();
});

test('signing out leaves nothing for the next user, in any tab', async ({
  device,
  server,
  meeting,
}) => {
  const { event, guest } = await meeting({ title: 'Secret merger' });
  const page = await device({ user: guest });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/');
  await expect.poll(stored).toContain(event.title);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(words(otherTab, event.title)).toBeVisible();

  await button(page, 'Profile').click();
  await field(page, 'Company').fill('Half typed');
  await button(page, 'Sign out').click();
  await expect(button(otherTab, 'Send code')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Secret merger|Gus|refreshToken/);
  await expect(guest.api.me()).rejects.toMatchObject({ code: 'unauthorized' });

  await signInThroughForm(page, server.codes, (await signUp(server, 'Next')).email);
  await expect(words(page, 'No events yet')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('deleting the account asks first, and ends its events', async ({
  device,
  server,
  meeting,
}) => {
  const { event, host } = await meeting();
  const guest = await newMember(server, event);
  const page = await device({ user: host });
  await page.goto('/profile');
  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  expect((await guest.api.event(event.id)).status).toBe('live');

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await guest.api.event(event.id)).toMatchObject({ status: 'ended', organizerName: null });
});
