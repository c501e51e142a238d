import { newEmail, newMember, signUp } from '~/testing/people';
import { button, enterVenue, field, signInThroughForm, words } from './support/pages';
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

test('saving leaves alone what another device changed meanwhile', async ({ device, server }) => {
  const user = await signUp(server, 'Ana');
  const page = await device({ user });
  await page.goto('/profile');
  await field(page, 'Job title').fill('CTO');
  await user.api.updateMe({ displayName: 'Ana Silva', company: 'Northwind' });
  await button(page, 'Save').click();
  await expect(field(page, 'Company')).toHaveValue('Northwind');
  expect(await user.api.me()).toMatchObject({
    displayName: 'Ana Silva',
    title: 'CTO',
    company: 'Northwind',
  });

  const saves: unknown[] = [];
  page.on('request', (request) => request.method() !== 'GET' && saves.push(request.postDataJSON()));
  await field(page, 'Job title').fill('CEO');
  await button(page, 'Edit avatar').click();
  await button(page, 'Shuffle').click();
  await user.api.updateMe({ displayName: 'Ana S.' });
  await button(page, 'Save').click();
  await expect(field(page, 'Company')).toBeVisible();
  await expect(field(page, 'Your name')).toHaveValue('Ana S.');
  await button(page, 'Save').click();
  const { avatar } = await user.api.me();
  await expect.poll(() => saves).toEqual([{ avatar }, { title: 'CEO' }]);
});

test('signing out offline is finished when the network returns', async ({ device, server }) => {
  const user = await signUp(server);
  const page = await device({ user });
  await page.goto('/profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect((await user.api.me()).id).toBe(user.id);
  await page.context().setOffline(false);
  await expect.poll(() => user.api.me().catch(({ code }) => code)).toBe('unauthorized');
});

test('signing out everywhere takes another device out of the venue', async ({
  device,
  server,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const phone = await device({ user: await signUp(server, 'Gus', guest.email) });
  await enterVenue(phone, event.id);
  const page = await device({ user: guest });
  await page.goto('/profile');
  await button(page, 'Sign out everywhere').click();
  await button(page, 'Sign out all devices').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(words(phone, 'You were signed out')).toBeVisible();
  await button(phone, 'Back to Home').click();
  await expect(button(phone, 'Send code')).toBeVisible();
});
