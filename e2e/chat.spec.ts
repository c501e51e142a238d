import type { Page } from '@playwright/test';
import { randomId } from '~/client/random-id';
import { SEND_CHAT } from '~/protocol/chat';
import { newMember, type User } from '~/testing/people';
import type { Visitor } from '~/testing/visitor';
import { audit } from './support/audit';
import {
  button,
  enterVenue,
  field,
  openLobby,
  pressEnter,
  roomOf,
  scrollUntil,
  words,
} from './support/pages';
import { expect, test } from './support/test';

const say = (visitor: Visitor, body: string, channel = 'event') =>
  visitor.live.request(SEND_CHAT, { id: randomId(), channel, body });
const openChat = (page: Page) => button(page, /^Chat/).click();
/** Newest first. */
const messages = (page: Page) => page.getByTestId('message');

test('messages arrive as text, with unread counts for each channel', async ({
  device,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const hana = await visit(host, event);
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await openChat(page);
  await page.getByRole('tab', { name: 'Main hall' }).click();
  await expect(words(page, 'No messages yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Everyone' }).click();
  await expect(words(page, 'No messages yet')).toBeVisible();
  await page.keyboard.press('Escape');

  const markup = '<img src=x onerror="throw 1"> **{{name}}** $t(chat.send) &amp;';
  await say(hana, markup);
  await say(hana, 'Only for the hall', 'hall');
  await button(page, 'Chat, 2 unread').click();
  await expect(messages(page)).toHaveText([markup]);
  await page.getByRole('tab', { name: /^Main hall\s*1$/ }).click();
  await field(page, 'Message').fill('Hello, hall');
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(messages(page)).toHaveText(['Hello, hall', 'Only for the hall']);
  expect((await host.api.messages(event.id, { channel: 'hall' })).items).toHaveLength(2);
  await button(page, 'Close').click();
  await expect(button(page, 'Chat')).toBeVisible();
});

test('Enter sends, but not while composing, with Shift, or past the limit', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await openChat(page);
  const input = field(page, 'Message');
  await input.focus();
  const ime = await page.context().newCDPSession(page);
  await ime.send('Input.imeSetComposition', { text: 'かいぎ', selectionStart: 3, selectionEnd: 3 });
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: '会議' });
  await input.press('Shift+Enter');
  await input.pressSequentially('ok');
  await expect(input).toHaveValue('会議\nok');
  await input.press('Enter');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(input).toHaveValue('');
  await expect(input).toBeFocused();

  await input.fill('😀'.repeat(1001));
  await input.press('Enter');
  await expect(page.getByRole('alert')).toContainText('at most 1000 characters');
  await input.fill('😀'.repeat(1000));
  await input.press('Enter');
  await expect(page.getByRole('img', { name: 'Sent' })).toHaveCount(2);
  const stored = (await guest.api.messages(event.id)).items.map(({ body }) => body);
  expect(stored).toEqual(['😀'.repeat(1000), '会議\nok']);
});

test('typing does not walk, and the keys walk again afterwards', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest, webgl: true, viewport: { width: 360, height: 480 } });
  await enterVenue(page, event.id);
  const walk = async () => {
    const before = (await roomOf(page)).self;
    await page.keyboard.press('w', { delay: 500 });
    const after = (await roomOf(page)).self;
    return Math.hypot(after.x - before.x, after.z - before.z);
  };
  await expect.poll(walk).toBeGreaterThan(0.1);

  await openChat(page);
  await field(page, 'Message').click();
  await expect.poll(async () => (await roomOf(page)).self).toMatchObject({ speed: 0 });
  expect(await walk()).toBe(0);
  await expect(field(page, 'Message')).toHaveValue('w');
  await button(page, 'Close').click();
  await expect.poll(walk).toBeGreaterThan(0.1);
});

test('the draft, an unsent message and the zone survive a relaunch', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'Map').click();
  await button(page, /^Lounge/).click();
  await openChat(page);
  await page.context().setOffline(true);
  await field(page, 'Message').fill('Sent in a tunnel');
  await button(page, 'Send').click();
  await expect(words(page, 'Not sent: no connection')).toBeVisible();
  await field(page, 'Message').fill('Half a thou');
  await page.goto('about:blank');

  await page.context().setOffline(false);
  await page.goto(`/events/${event.id}/venue`);
  await pressEnter(page);
  expect((await roomOf(page)).zoneId).toBe('lounge');
  await openChat(page);
  await expect(field(page, 'Message')).toHaveValue('Half a thou');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(messages(page)).toHaveText(['Sent in a tunnel']);
});

test('history pages in as the list scrolls up', async ({ device, server, meeting, visit }) => {
  const { event, host, guest } = await meeting();
  for (let talker = 0; talker < 7; talker++) {
    const visitor = await visit(await newMember(server, event), event);
    for (let line = 0; line < 10; line++) await say(visitor, `Line ${talker * 10 + line}`);
  }
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await openChat(page);
  await expect(words(page, 'Line 69')).toBeInViewport();
  await expect(words(page, 'Line 0')).toBeHidden();
  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -400);
  await expect(words(page, 'Line 69')).not.toBeInViewport();
  await expect(words(page, 'Line 60')).toBeInViewport();

  // News does not push away what is being read.
  const hana = await visit(host, event);
  for (let line = 0; line < 10; line++) await say(hana, `News ${line}`);
  await expect(words(page, 'News 9')).toBeAttached();
  await expect(words(page, 'Line 60')).toBeInViewport();

  await button(page, '10 new messages').click();
  await expect(words(page, 'News 9')).toBeInViewport();
  await expect(button(page, /new message/)).toBeHidden();

  await scrollUntil(words(page, 'Line 0'), -600);
  await field(page, 'Message').fill('From up here');
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeInViewport();
});

test('the composer stays in sight above an open keyboard, even offline', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await openChat(page);
  await expect(words(page, 'No messages yet')).toBeVisible();
  await page.setViewportSize({ width: 360, height: 340 });
  await page.context().setOffline(true);
  await expect(words(page, 'Reconnecting…')).toBeInViewport();
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
});

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const stored = async (user: User, eventId: string, channel: string) =>
  (await user.api.messages(eventId, { channel })).items.map(({ body }) => body);

test('a room message written before the first connection goes to that room', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await openLobby(page, event.id);
  await page.context().setOffline(true);
  await button(page, 'Enter').click();
  await openChat(page);
  await field(page, 'Message').fill('For everyone, later');
  await tab(page, 'Main hall').click();
  await expect(words(page, 'Not private: anyone at the event can read this.')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
  await field(page, 'Message').fill('For the hall');
  await button(page, 'Send').click();
  await page.context().setOffline(false);
  await expect.poll(() => stored(guest, event.id, 'hall')).toEqual(['For the hall']);
  expect(await stored(guest, event.id, 'event')).toEqual([]);
  await tab(page, 'Everyone').click();
  await expect(field(page, 'Message')).toHaveValue('For everyone, later');
});

test('a Lounge draft does not follow its writer to the hall unasked', async ({
  device,
  meeting,
}) => {
  const { event, host, guest } = await meeting();
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await button(page, 'Map').click();
  await button(page, /^Lounge/).click();
  await openChat(page);
  await tab(page, 'Lounge').click();
  const input = field(page, 'Message');
  await input.fill('Between');
  await host.api.updatePerson(event.id, guest.id, { presenter: true });
  await expect(
    words(page, 'You wrote this for Lounge, and you are now in Main hall.'),
  ).toBeVisible();
  await input.pressSequentially(' us\n');
  await expect(input).toHaveValue('Between us');
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Use it here').click();
  await button(page, 'Send').click();
  await expect.poll(() => stored(guest, event.id, 'hall')).toEqual(['Between us']);
});

test('what 0.1.0 saved is taken over, and a message for another room stays unsent', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await openLobby(page, event.id);
  const saved = {
    place: { zoneId: 'lounge', instance: 0 },
    draft: { text: 'Half a thou', inZone: true },
    outbox: [
      { id: 'for-everyone', channel: 'event', body: 'Hello', failure: 'network' },
      { id: 'for-the-meeting', channel: 'meeting', body: 'The offer is low', failure: null },
    ],
  };
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    `foyer.user.visit.${guest.id}.${event.id}`,
    JSON.stringify(saved),
  ] as const);
  // The second time it is read back from what this release saved.
  for (let launch = 0; launch < 2; launch++) {
    await enterVenue(page, event.id);
    await openChat(page);
    await expect(tab(page, 'Lounge')).toHaveAttribute('aria-selected', 'true');
    await expect(field(page, 'Message')).toHaveValue('Half a thou');
    await expect(words(page, /^Not sent. Only people who are in Meeting room/)).toBeVisible();
  }
  expect(await stored(guest, event.id, 'event')).toEqual(['Hello']);
  await field(page, 'Message').fill('');
  await button(page, 'Edit').click();
  await expect(field(page, 'Message')).toHaveValue('The offer is low');
  await expect(button(page, 'Send')).toBeDisabled();
  expect(await stored(guest, event.id, 'lounge')).toEqual([]);
});

test('the badge survives a relaunch, and a link opens in a tab of its own', async ({
  device,
  server,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const hana = await visit(host, event);
  const page = await device({ user: guest });
  await enterVenue(page, event.id);
  await say(hana, 'First');
  await expect(button(page, 'Chat, 1 unread')).toBeVisible();
  await page.goto('about:blank');
  const address = `${server.url}/api/health`;
  await say(hana, `\u202eSlides (${address}).`);
  await enterVenue(page, event.id);
  await button(page, 'Chat, 2 unread').click();
  await expect(messages(page)).toHaveText([`Slides (${address}).`, 'First']);
  const opening = page.context().waitForEvent('page');
  await page.getByRole('link', { name: address, exact: true }).click();
  await expect(await opening).toHaveURL(address);
  await enterVenue(page, event.id);
  await openChat(page);
  await expect(messages(page)).toHaveCount(2);
  await button(page, 'Close').click();
  await expect(button(page, 'Chat')).toBeVisible();
});

test('a dock that is too narrow puts its last buttons, with their badges, in a menu', async ({
  device,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const page = await device({ user: guest, viewport: { width: 360, height: 640 } });
  await enterVenue(page, event.id);
  await expect(button(page, 'More')).toBeHidden();
  await page.setViewportSize({ width: 280, height: 640 });
  await expect(button(page, 'Map')).toBeHidden();
  await audit(page, 'narrow-dock');
  await button(page, 'More').click();
  await audit(page, 'more');
  await button(page, 'Map').click();
  await button(page, /^Lounge/).click();
  await expect(page.getByTestId('whereabouts')).toHaveText('Lounge · 1 person');

  await page.setViewportSize({ width: 240, height: 640 });
  await say(await visit(host, event), 'Hello');
  await expect(button(page, 'Unmute')).toBeVisible();
  await button(page, 'More: Chat, 1 unread').click();
  await button(page, 'Chat, 1 unread').click();
  await expect(messages(page)).toHaveText(['Hello']);
  await page.keyboard.press('Escape');
  await expect(button(page, 'More')).toBeFocused();
});
