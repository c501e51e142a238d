import type { Page } from '@playwright/test';
import { randomId } from '~/client/random-id';
import { SEND_CHAT } from '~/protocol/chat';
import { newMember } from '~/testing/people';
import type { Visitor } from '~/testing/visitor';
import { button, enterVenue, field, pressEnter, roomOf, scrollUntil, words } from './support/pages';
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

  await scrollUntil(words(page, 'Line 0'), -600);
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
