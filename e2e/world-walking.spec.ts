import type { Page } from '@playwright/test';
import type { Pose } from '~/protocol/motion';
import { AVATAR_RADIUS, turnBetween } from '~/protocol/venue/floor';
import { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { button, enterVenue, roomOf, worldFrame } from './support/pages';
import { expect, test as base } from './support/test';
import { poseSeenBy, untilDrawn } from './world-support/scene';

const [hall] = PLAYHOUSE.zones;

/** A touch screen at the hall's spawn, and its avatar as someone else sees it. */
const test = base.extend<{ walker: { page: Page; seen: () => Pose } }>({
  async walker({ device, meeting, visit }, use) {
    const { event, host, guest } = await meeting();
    const page = await device({ user: guest, webgl: true, hasTouch: true });
    await untilDrawn(await enterVenue(page, event.id));
    const watcher = await visit(host, event);
    await use({ page, seen: () => poseSeenBy(watcher, guest) });
  },
});

const soon = (read: () => number) => expect.poll(read, { intervals: [30] });

test('keys walk and turn, and do nothing while a panel is open', async ({
  walker: { page, seen },
}) => {
  await page.keyboard.down('KeyW');
  await soon(() => seen().z).toBeLessThan(-1);
  await button(page, 'Chat').click();
  await soon(() => seen().speed).toBe(0);
  await page.keyboard.up('KeyW');
  const { self } = await roomOf(page);
  await page.keyboard.type('wasd', { delay: 100 });
  expect((await roomOf(page)).self).toEqual(self);

  await button(page, 'Close').last().click();
  await expect.poll(async () => (await roomOf(page)).controlsEnabled).toBe(true);
  await page.keyboard.down('ArrowLeft');
  await soon(() => turnBetween(hall.spawn.yaw, seen().yaw)).toBeGreaterThan(0.5);
  expect(seen().z).toBeCloseTo(self.z, 1);
});

test('backing away keeps left and right as the view shows them', async ({
  walker: { page, seen },
}) => {
  await page.keyboard.down('KeyS');
  await soon(() => seen().z).toBeGreaterThan(1);
  const heardFacing = await (await worldFrame(page)).evaluate<number>('world.listener.yaw');
  expect(turnBetween(hall.spawn.yaw, heardFacing)).toBeCloseTo(0);
});

test('a thumb on the joystick walks while the other drags to turn', async ({
  walker: { page, seen },
}) => {
  const box = (await (await worldFrame(page)).getByTestId('joystick').boundingBox())!;
  const stick = { id: 1, x: box.x + box.width / 2, y: box.y + 10 };
  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: (typeof stick)[]) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', stick);
  await soon(() => seen().z).toBeLessThan(-0.5);
  await touch('touchStart', stick, { id: 2, x: 120, y: 300 });
  for (const x of [200, 280, 345]) await touch('touchMove', stick, { id: 2, x, y: 300 });
  await soon(() => seen().x).toBeGreaterThan(1);
  await touch('touchEnd');
  await soon(() => seen().speed).toBe(0);
  expect(turnBetween(Math.PI / 2, seen().yaw)).toBeCloseTo(0, 1);
});

test('a walk stops at furniture, and when the window loses the focus', async ({
  walker: { page, seen },
}) => {
  const world = await worldFrame(page);
  const row = hall.furniture.findLast(({ kind }) => kind === 'seatRow')!;
  await world.evaluate(
    `world.moveSelf({ x: ${row.x}, z: ${row.z + 2}, yaw: Math.PI, speed: 0 }, performance.now())`,
  );
  await page.keyboard.down('KeyW');
  const edge = row.z + row.depth / 2 + AVATAR_RADIUS;
  await expect.poll(() => seen().speed === 0 && Math.abs(seen().z - edge) < 0.15).toBe(true);
  await page.keyboard.up('KeyW');

  await page.keyboard.down('KeyS');
  await soon(() => seen().speed).toBeGreaterThan(2);
  await page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await soon(() => seen().speed).toBe(0);
  expect(seen().z).toBeLessThan(hall.depth / 2 - 2);
});
