import { DEFAULT_AVATAR, SKIN_TONES } from '~/protocol/avatar';
import { newEmail, newMember, publishEvent, signUp } from '~/testing/people';
import {
  button,
  enterVenue,
  field,
  namesInRoom,
  pressEnter,
  roomOf,
  signInThroughForm,
  words,
  worldFrame,
} from './support/pages';
import { expect, test } from './support/test';
import { namesOnTags, untilSomeoneWears } from './world-support/scene';

test('acceptance 1: a fresh account sees an empty Home', async ({ device, server }) => {
  const page = await device();
  await page.goto('/');
  await signInThroughForm(page, server.codes, ' Ana.Silva@Example.COM ');
  await expect(field(page, 'Your name')).toHaveValue('Ana Silva');
  await button(page, 'Save').click();

  await expect(words(page, 'No events yet')).toBeVisible();
  await expect(field(page, 'Join with code')).toBeVisible();
  await expect(button(page, 'Create event')).toBeEnabled();
});

test('acceptance 2: the saved avatar appears in the venue after a relaunch', async ({
  device,
  server,
  meeting,
}) => {
  const { event } = await meeting();
  const first = await device();
  await first.goto('/');
  await signInThroughForm(first, server.codes, newEmail());
  await field(first, 'Your name').fill('Sofía');
  const choices = {
    Body: ['Broad', `Skin tone ${SKIN_TONES.length}`],
    Hair: ['Bun', 'Red'],
    Outfit: ['Sweater', 'Teal', 'Gold'],
  };
  for (const [tab, options] of Object.entries(choices)) {
    await first.getByRole('tab', { name: tab }).click();
    for (const name of options) await first.getByRole('radio', { name, exact: true }).click();
  }
  await button(first, 'Save').click();
  await expect(words(first, 'No events yet')).toBeVisible();

  const page = await device({ webgl: true, storageState: await first.context().storageState() });
  await first.close();
  await page.goto('/');
  await field(page, 'Join with code').fill(event.joinCode!);
  await button(page, 'Join').click();
  const world = await pressEnter(page);
  expect((await roomOf(page)).peers).toMatchObject([
    {
      name: 'Sofía',
      avatar: {
        body: 'broad',
        skinTone: 9,
        hair: 'bun',
        hairColor: 3,
        outfit: 'sweater',
        colors: { primary: '#1F6F68', secondary: '#F2C572' },
      },
    },
  ]);
  await untilSomeoneWears(world, '#1F6F68');
});

test('acceptance 3: bad times are refused, and publishing shows a code', async ({
  device,
  server,
}) => {
  const user = await signUp(server, 'Hana');
  const page = await device({ user });
  await page.goto('/');
  await button(page, 'Create event').click();
  await field(page, 'Title').fill('Spring launch');
  await field(page, 'Starts').fill('2099-05-04T10:00');
  await field(page, 'Ends').fill('2099-05-04T09:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start');
  await field(page, 'Ends').fill('2099-05-07T10:01');
  await expect(page.getByRole('alert')).toHaveText('An event lasts at most 72 hours');

  await field(page, 'Ends').fill('2099-05-04T11:00');
  await button(page, 'Save').click();
  await expect(words(page, 'Draft')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(words(page, 'Published')).toBeVisible();
  const [saved] = (await user.api.events()).items;
  expect(saved).toMatchObject({ title: 'Spring launch', status: 'published' });
  expect(saved!.joinCode).toMatch(/^[A-Z0-9]{6}$/);
  await expect(page.getByTestId('join-code')).toHaveText(saved!.joinCode!);
  await expect(page.getByText('This link works on this computer only')).toBeVisible();

  await button(page, 'Back').click();
  await expect(words(page, 'Upcoming')).toBeVisible();
  await expect(button(page, /Spring launch/)).toBeVisible();
});

test('acceptance 4: a second user joins in lowercase, and both see each other', async ({
  device,
  server,
}) => {
  const host = await signUp(server, 'Hana');
  const guest = await signUp(server, 'Gus');
  const clothes = new Map([
    [host, '#1040E0'],
    [guest, '#10B0B0'],
  ]);
  for (const [user, primary] of clothes)
    await user.api.saveAvatar({ ...DEFAULT_AVATAR, colors: { ...DEFAULT_AVATAR.colors, primary } });
  const event = await publishEvent(host);
  const small = { webgl: true, viewport: { width: 360, height: 640 } };
  const guestPage = await device({ ...small, user: guest });
  await guestPage.goto('/');
  await field(guestPage, 'Join with code').fill(event.joinCode!.toLowerCase());
  await button(guestPage, 'Join').click();
  await expect(guestPage.getByRole('heading', { name: event.title })).toBeVisible();
  await pressEnter(guestPage);

  const hostPage = await device({ ...small, user: host });
  await enterVenue(hostPage, event.id);
  for (const [page, other] of [
    [hostPage, 'Gus'],
    [guestPage, 'Hana'],
  ] as const) {
    await expect.poll(() => namesInRoom(page)).toEqual(['Gus', 'Hana']);
    await expect(page.getByTestId('whereabouts')).toHaveText('Main hall · 2 people');
    const world = await worldFrame(page);
    for (const color of clothes.values()) await untilSomeoneWears(world, color);
    await expect.poll(() => namesOnTags(world)).toEqual([other]);
  }
});

test('acceptance 12: the third person at an event for two sees "Event full"', async ({
  device,
  server,
  meeting,
}) => {
  const { event } = await meeting({ capacity: 2 });
  await newMember(server, event);
  const page = await device({ user: await signUp(server) });
  await page.goto('/');
  await field(page, 'Join with code').fill(event.joinCode!);
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Event full');
});

test('the screen stays awake in the venue, and only there', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  // Headless Chromium has no screen to keep awake, so the locks are only counted.
  await page.addInitScript(() => {
    const counts = Object.assign(window, { locks: 0 });
    navigator.wakeLock.request = async () => {
      counts.locks++;
      return { release: async () => void counts.locks-- } as WakeLockSentinel;
    };
  });
  const locks = () => page.evaluate(() => (window as any).locks);
  await enterVenue(page, event.id);
  expect(await locks()).toBe(1);
  await button(page, 'Leave the venue').click();
  await expect.poll(locks).toBe(0);
});
