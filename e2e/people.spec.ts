import { inSentence } from '~/protocol/bidi';
import { CLAPS } from '~/protocol/claps';
import { distance } from '~/protocol/venue/floor';
import { newMember } from '~/testing/people';
import {
  button,
  enterVenue,
  field,
  namesInRoom,
  roomOf,
  scrollUntil,
  words,
} from './support/pages';
import { expect, test } from './support/test';

const ODD_NAMES = ['张伟', 'Sofía', 'محمد', '</script><b>"x"', '{{name}} $t(people.you)'];

test('names are shown as typed', async ({ device, server, meeting, visit }) => {
  const { event, host } = await meeting({ title: '<i>R&D</i> "day"' });
  const page = await device({ user: host });
  await enterVenue(page, event.id);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  await button(page, 'People').click();
  for (const name of ODD_NAMES) await visit(await newMember(server, event, name), event);
  for (const name of ODD_NAMES) {
    await expect(words(page, name)).toBeVisible();
    await expect(button(page, `Go to ${inSentence(name, 'ltr')}`)).toBeVisible();
  }
  expect(await namesInRoom(page)).toEqual(['Hana', ...ODD_NAMES].sort());
});

test('with no WebGL, Map, People and Go to still move the user', async ({
  device,
  server,
  meeting,
  visit,
}) => {
  const { event, guest } = await meeting();
  const user = await newMember(server, event);
  await user.api.saveProfile({ displayName: 'Sofía', title: 'Designer', company: 'Northwind' });
  const sofia = await visit(user, event);
  await sofia.goTo({ zoneId: 'meeting' });
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await expect(words(page, 'No 3D view on this device')).toBeVisible();

  await button(page, 'Map').click();
  await expect(button(page, /^Main hall.*You are here/)).toBeDisabled();
  await expect(button(page, /^Meeting room\s*1 person/)).toBeVisible();
  await button(page, /^Lounge\s*Nobody here/).click();
  await expect(page.getByTestId('whereabouts')).toHaveText('Lounge · 1 person');

  await button(page, 'People').click();
  await field(page, 'Search people').fill('nobody by this name');
  await expect(words(page, 'Nobody found')).toBeVisible();
  await field(page, 'Search people').fill('sofia');
  await button(page, /^Sofía\s*Designer · Northwind\s*Meeting room/).click();
  await expect(button(page, 'Make presenter')).toBeHidden();
  await button(page, 'Back').click();
  await expect(field(page, 'Search people')).toHaveValue('sofia');
  await button(page, 'Go to Sofía').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => roomOf(page)).toMatchObject({ zoneId: 'meeting', controlsEnabled: true });
  expect(distance((await roomOf(page)).self, sofia.room.self.pose)).toBeLessThan(2.5);
});

test('a clap reaches others, and hammering the button sends no more', async ({
  device,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  let heard = 0;
  (await visit(host, event)).live.on(CLAPS, ({ total }) => (heard += total));
  const page = await device({ user: guest });
  let sent = 0;
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => (sent += Number(payload.includes('"clap"')))),
  );
  await enterVenue(page, event.id);
  await button(page, 'Clap').evaluate(async (clap: HTMLElement) => {
    for (let tap = 0; tap < 5; tap++) await Promise.resolve(clap.click());
  });
  await expect.poll(() => heard).toBe(1);
  expect(sent).toBe(1);
});

test('by keyboard, a panel opens without touching the microphone, and gives the focus back', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'People').press('Enter');
  const panel = page.getByRole('dialog', { name: 'People' });
  await expect(panel.locator(':focus')).not.toHaveRole('button');
  await page.keyboard.press('Tab');
  await expect(panel.getByRole('button', { name: 'Unmute' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'People')).toBeFocused();
});

test('People pages in as it scrolls, and each search starts at the top', async ({
  device,
  server,
  meeting,
}) => {
  const { event, guest } = await meeting();
  for (let number = 10; number < 70; number++) await newMember(server, event, `Member ${number}`);
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'People').click();
  await expect(words(page, 'Member 10')).toBeVisible();
  await scrollUntil(words(page, 'Member 69'), 600);
  await field(page, 'Search people').fill('member');
  await expect(words(page, 'Member 10')).toBeInViewport();
});

test('an open People list follows the host’s mute', async ({ device, meeting }) => {
  const { event, host, guest } = await meeting();
  await host.api.updatePerson(event.id, guest.id, { muted: true });
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'People').click();
  const tag = page.getByTestId('people').getByText('Muted');
  await expect(tag).toBeVisible();
  await host.api.updatePerson(event.id, guest.id, { muted: false });
  await expect(tag).toBeHidden();
  await host.api.muteRoom(event.id, true);
  await expect(tag).toBeVisible();
});

test('with the microphone denied, Unmute says how to allow it', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest, permissions: [] });
  const world = await enterVenue(page, event.id);
  await button(page, 'Unmute').click();
  // Once this is refused, so is the page's own attempt, which may have found no device either.
  await world.evaluate(() => navigator.mediaDevices.getUserMedia({ audio: true }).catch(String));
  await expect(page.getByRole('dialog', { name: 'Your microphone' })).toContainText(
    'site settings',
  );
  await page.context().grantPermissions(['microphone']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a refused clap is explained for a moment', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  // As when a stalled network delivers two claps at once.
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const far = socket.connectToServer();
    socket.onMessage((message) => {
      far.send(message);
      if (message.includes('"clap"')) far.send(message);
    });
  });
  await enterVenue(page, event.id);
  await button(page, 'Clap').click();
  await expect(words(page, /^Too many claps/)).toBeVisible();
  await expect(words(page, /^Too many claps/)).toBeHidden({ timeout: 15_000 });
});
