import { expect, type Frame } from '@playwright/test';
import type { User } from '~/testing/people';
import type { Visitor } from '~/testing/visitor';
import type { WorldStats } from '~/world/scene';
import { rgb } from '~/world/scene/colors';

/** What the last frame drew; undefined until the 3D view has loaded. */
export const statsOf = (world: Frame) =>
  world.evaluate(() => (window as any).worldStats?.() as WorldStats | undefined);

export const avatarsInView = async (world: Frame) => (await statsOf(world))?.avatars ?? 0;

/** Resolves once the scene has drawn this many avatars. */
export const untilDrawn = (world: Frame, avatars = 1) =>
  expect.poll(() => avatarsInView(world)).toBeGreaterThanOrEqual(avatars);

/** Where a visitor sees a user now. */
export const poseSeenBy = (visitor: Visitor, user: User) =>
  visitor.room.poseOf(visitor.sees(user)[0]!, performance.now());

/** The names whose tags can be read on the screen, in order. */
export const namesOnTags = (world: Frame) =>
  world.getByTestId('name-tag').evaluateAll((tags) =>
    tags
      .filter((tag) => {
        const { left, top, right, bottom } = tag.getBoundingClientRect();
        const isOnScreen = right > 0 && left < innerWidth && bottom > 0 && top < innerHeight;
        return (
          isOnScreen && tag.checkVisibility({ opacityProperty: true, visibilityProperty: true })
        );
      })
      .map((tag) => tag.textContent)
      .sort(),
  );

/** Each colour in the middle of a picture of the page, where people stand, and how many pixels have it. */
async function countPixels(world: Frame) {
  const page = world.page();
  const { width, height } = page.viewportSize()!;
  const png = await page.screenshot({
    clip: { x: 0, y: height * 0.3, width, height: height * 0.4 },
  });
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const picture = await createImageBitmap(new Blob([bytes]));
    const drawing = new OffscreenCanvas(picture.width, picture.height).getContext('2d')!;
    drawing.drawImage(picture, 0, 0);
    const { data } = drawing.getImageData(0, 0, picture.width, picture.height);
    const counts = new Map<string, number>();
    for (let at = 0; at < data.length; at += 4) {
      const color = data.subarray(at, at + 3).join();
      counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    return [...counts];
  }, png.toString('base64'));
}

/** How many different colours a picture of the page holds: a blank canvas has next to none. */
export const colorsOnScreen = async (world: Frame) => (await countPixels(world)).length;

/** The shares of red, green and blue, which light and shade leave much as they are. */
const tintOf = (color: readonly number[]) =>
  color.map((channel) => channel / color.reduce((sum, one) => sum + one));

/** Resolves once the screen shows a garment's worth of this colour. Pick one that the room lacks. */
export function untilSomeoneWears(world: Frame, hex: string) {
  const wanted = tintOf(rgb(hex));
  const isAlike = (color: string) =>
    tintOf(color.split(',').map(Number)).every(
      (share, index) => Math.abs(share - wanted[index]!) < 0.06,
    );
  const pixels = async () =>
    (await countPixels(world)).reduce(
      (sum, [color, count]) => sum + (isAlike(color) ? count : 0),
      0,
    );
  return expect.poll(pixels, { message: `pixels of ${hex}`, timeout: 60_000 }).toBeGreaterThan(500);
}
