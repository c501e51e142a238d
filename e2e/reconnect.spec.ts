import { randomId } from '~/client/random-id';
import { SEND_CHAT } from '~/protocol/chat';
import { distance } from '~/protocol/venue/floor';
import { until } from '~/testing/visitor';
import {
  button,
  enterVenue,
  field,
  namesInRoom,
  pressEnter,
  roomOf,
  words,
  worldFrame,
} from './support/pages';
import { expect, test } from './support/test';

test('acceptance 11: after a cut, the user is back in the same zone with the draft', async ({
  device,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const hana = await visit(host, event);
  await hana.goTo({ zoneId: 'lounge' });
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'Map').click();
  await button(page, /^Lounge/).click();
  await expect.poll(() => namesInRoom(page)).toEqual(['Gus', 'Hana']);
  const before = await roomOf(page);
  await button(page, 'Chat').click();
  await field(page, 'Message').fill('As I was saying');

  await page.context().setOffline(true);
  await expect(words(page, 'Reconnecting…')).toBeVisible();
  await expect.poll(async () => (await roomOf(page)).frozen).toBe(true);
  await hana.live.request(SEND_CHAT, { id: randomId(), channel: 'event', body: 'Are you there?' });
  await button(page, 'Close').click();
  await expect(words(page, 'Reconnecting…')).toBeVisible();

  await page.context().setOffline(false);
  await expect(words(page, 'Reconnecting…')).toBeHidden();
  await expect.poll(() => roomOf(page)).toMatchObject({ zoneId: 'lounge', frozen: false });
  expect(distance((await roomOf(page)).self, before.self)).toBeLessThan(0.05);
  await button(page, 'Chat, 1 unread').click();
  await expect(field(page, 'Message')).toHaveValue('As I was saying');
  await expect(page.getByTestId('message')).toHaveText(['Are you there?']);
  await until(() => hana.sees(guest).length === 1);
});

test('the user rejoins unnoticed after a server restart and a stale token', async ({
  device,
  server,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await server.kill();
  await expect(words(page, 'Reconnecting…')).toBeVisible();
  await page.evaluate(() => {
    const tokens = JSON.parse(localStorage.getItem('foyer.tokens')!);
    localStorage.setItem('foyer.tokens', JSON.stringify({ ...tokens, token: 'expired' }));
  });
  await server.launch();
  await expect(words(page, 'Reconnecting…')).toBeHidden({ timeout: 40_000 });
  await expect.poll(() => roomOf(page)).toMatchObject({ zoneId: 'hall', frozen: false });
});

test('a second tab replaces the first, which is told why', async ({ device, meeting, visit }) => {
  const { event, host, guest } = await meeting();
  const hana = await visit(host, event);
  const first = await device({ user: guest });
  await enterVenue(first, event.id);
  const second = await first.context().newPage();
  await enterVenue(second, event.id);
  await expect(words(first, 'You entered somewhere else')).toBeVisible();
  await expect(first.locator('iframe')).toHaveCount(0);
  await until(() => hana.sees(guest).length === 1);

  await button(first, 'Back to the lobby').click();
  await pressEnter(first);
  await expect(words(second, 'You entered somewhere else')).toBeVisible();
});

test('a 3D page that restarts, or fails to load at first, gets the room', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await page.route('**/world/', (route) => route.abort(), { times: 1 });
  await page.goto(`/events/${event.id}/venue`);
  await button(page, 'Enter').click();
  await expect(page.getByTestId('whereabouts')).toHaveText('Main hall · 1 person');
  await expect.poll(() => namesInRoom(page)).toEqual(['Gus']);

  await button(page, 'People').click();
  const frame = await worldFrame(page);
  await frame.goto(frame.url());
  await expect.poll(() => roomOf(page)).toMatchObject({ zoneId: 'hall', controlsEnabled: false });
  expect(await frame.evaluate(() => (window as any).world.event.title)).toBe(event.title);
});

test('Map’s network error goes when the connection is back', async ({
  device,
  server,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'Map').click();
  await server.kill();
  await expect(words(page, 'Reconnecting…')).toBeVisible();
  await button(page, /^Lounge/).click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await server.launch();
  await expect(words(page, 'Reconnecting…')).toBeHidden({ timeout: 40_000 });
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a refusal that the app does not know is shown in the server’s words', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  const data = { code: 'ticket_needed', message: 'This event needs a ticket' };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer();
    socket.onMessage(() => socket.send(`44${JSON.stringify({ message: data.message, data })}`));
  });
  await page.goto(`/events/${event.id}/venue`);
  await button(page, 'Enter').click();
  await expect(words(page, data.message)).toBeVisible();
  await expect(button(page, 'Back to the lobby')).toBeVisible();
});
