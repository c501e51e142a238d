import { expect, type Frame } from '@playwright/test';
import type { User } from '~/testing/people';
import type { Visitor } from '~/testing/visitor';
import type { WorldStats } from '~/world/scene';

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

/** How many different colours a picture of the page holds: a blank canvas has next to none. */
export async function colorsOnScreen(world: Frame) {
  const page = world.page();
  const png = await page.screenshot({ clip: { x: 20, y: 250, width: 200, height: 200 } });
  return page.evaluate(
    async (bytes) => {
      const drawing = new OffscreenCanvas(200, 200).getContext('2d')!;
      drawing.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return new Set(new Uint32Array(drawing.getImageData(0, 0, 200, 200).data.buffer)).size;
    },
    [...png],
  );
}
