import { signUp } from '~/testing/people';
import { audit } from './support/audit';
import { button, words } from './support/pages';
import { expect, test } from './support/test';

test('the host changes the code, after a question', async ({ device, meeting, server }) => {
  const { event, host } = await meeting();
  const page = await device({ user: host });
  await page.goto(`/events/${event.id}`);
  await button(page, 'Change code').click();
  await button(page, 'Cancel').click();
  expect((await host.api.event(event.id)).joinCode).toBe(event.joinCode);

  await button(page, 'Change code').click();
  await button(page, 'Get a new code').click();
  await expect(page.getByTestId('join-code')).not.toHaveText(event.joinCode!);
  const { api } = await signUp(server);
  await expect(api.join(event.joinCode!)).rejects.toMatchObject({ code: 'not_found' });
  const shown = (await page.getByTestId('join-code').textContent())!;
  expect(await api.join(shown)).toMatchObject({ id: event.id });
});

test('closed doors stop a newcomer until they open', async ({ device, meeting, server }) => {
  const { event, host, guest } = await meeting();
  const page = await device({ user: host });
  await page.goto(`/events/${event.id}`);
  const doors = page.getByRole('switch', { name: /Close the doors/ });
  await doors.click();
  await expect(doors).toBeChecked();
  await audit(page, 'doors-closed');

  const member = await device({ user: guest });
  await member.goto(`/events/${event.id}`);
  await expect(words(member, 'The host has closed the doors to new guests')).toBeVisible();
  await expect(member.getByRole('switch')).toBeHidden();
  await expect(button(member, 'Change code')).toBeHidden();

  const newcomer = await device({ user: await signUp(server) });
  await newcomer.goto(`/join/${event.joinCode}`);
  await expect(words(newcomer, 'The host has closed the doors to new guests')).toBeVisible();
  await doors.click();
  await expect(doors).not.toBeChecked();
  await button(newcomer, 'Try again').click();
  await expect(button(newcomer, 'Enter')).toBeVisible();
});

test('the owner erases an ended event, and a guest cannot', async ({ device, meeting }) => {
  const { event, host, guest } = await meeting();
  await host.api.endEvent(event.id);
  const member = await device({ user: guest });
  await member.goto(`/events/${event.id}`);
  await expect(button(member, 'Remove from my events')).toBeVisible();
  await expect(button(member, 'Erase event')).toBeHidden();

  const page = await device({ user: host });
  await page.goto(`/events/${event.id}`);
  await button(page, 'Erase event').click();
  await expect(page.getByRole('dialog')).toContainText('its guest list and all of its chat');
  await audit(page, 'erase-question');
  await button(page, 'Erase for everyone').click();
  await expect(words(page, 'No events yet')).toBeVisible();
  expect((await guest.api.events()).items).toEqual([]);

  await member.reload();
  await expect(words(member, 'Event not found')).toBeVisible();
  await expect(words(member, event.title)).toBeHidden();
});

test('the form is not offered by its address to someone who cannot save it', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await page.goto(`/events/${event.id}/edit`);
  await expect(words(page, 'You cannot edit this event')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
});
