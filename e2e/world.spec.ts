import { randomAvatar } from '~/protocol/avatar';
import { newMember } from '~/testing/people';
import { button, enterVenue, worldFrame } from './support/pages';
import { expect, test } from './support/test';
import { colorsOnScreen, namesOnTags, statsOf, untilDrawn } from './world-support/scene';

test('100 avatars in view stay within 60 draw calls and 100,000 triangles', async ({
  server,
  device,
  meeting,
  visit,
}) => {
  const { event, guest } = await meeting({ capacity: 200 });
  const world = await enterVenue(await device({ user: guest, webgl: true }), event.id);
  for (let index = 0; index < 99; index++) {
    const visitor = await visit(await newMember(server, event, `Guest ${index}`), event);
    visitor.moveTo(((index % 9) - 4) * 0.65, -3 - Math.floor(index / 9) * 0.7);
  }
  await untilDrawn(world, 100);
  const { calls, triangles } = (await statsOf(world))!;
  expect(calls).toBeLessThanOrEqual(60);
  expect(triangles).toBeLessThanOrEqual(100_000);
  const tags = async () => (await namesOnTags(world)).length;
  await expect.poll(tags).toBeGreaterThanOrEqual(3);
  expect(await tags()).toBeLessThanOrEqual(6);
});

test('100 changes of avatar leave the counts of geometries and textures flat', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest, webgl: true });
  const memoryOf = async () => {
    const { geometries, textures } = (await statsOf(await worldFrame(page)))!;
    return { geometries, textures };
  };

  await page.goto('/avatar');
  const preview = await worldFrame(page);
  await untilDrawn(preview);
  const inBuilder = await memoryOf();
  const triangleCounts = new Set<number>();
  for (let change = 0; change < 100; change++) {
    await button(page, 'Shuffle').dispatchEvent('click');
    triangleCounts.add((await statsOf(preview))!.triangles);
  }
  expect(triangleCounts.size).toBeGreaterThan(1);
  expect(await memoryOf()).toEqual(inBuilder);

  page.on('dialog', (dialog) => dialog.accept());
  const venue = await enterVenue(page, event.id);
  await untilDrawn(venue);
  const inVenue = await memoryOf();
  let avatar = randomAvatar();
  for (let change = 0; change < 100; change++)
    await guest.api.saveAvatar((avatar = randomAvatar()));
  await expect.poll(() => venue.evaluate('world.room.self.avatar')).toEqual(avatar);
  expect(await memoryOf()).toEqual(inVenue);
});

test('name tags show any script and markup as typed, and a tap opens the person', async ({
  server,
  device,
  meeting,
  visit,
}) => {
  const names = ['张伟', 'Sofía', 'محمد', '</script><b>"x"'];
  const { event, guest } = await meeting();
  const page = await device({ user: guest, webgl: true });
  const world = await enterVenue(page, event.id);
  for (const [index, name] of names.entries()) {
    const visitor = await visit(await newMember(server, event, name), event);
    visitor.moveTo([-2.2, -0.9, 0.7, 2][index]!, -3);
  }
  const tags = world.getByTestId('name-tag');
  await expect.poll(() => namesOnTags(world)).toEqual([...names].sort());
  await expect(world.locator('b')).toHaveCount(0);

  const centreOfTag = async () => {
    const { x, width } = (await tags.filter({ hasText: 'Sofía' }).boundingBox())!;
    return Math.round(x + width / 2);
  };
  // She has arrived once her tag is 0.9 m left of the middle.
  await expect.poll(async () => Math.abs((await centreOfTag()) - 130)).toBeLessThan(5);
  await page.mouse.click(await centreOfTag(), 450);
  await expect(page.getByRole('dialog').getByText('Sofía')).toBeVisible();
});

for (const restored of [true, false]) {
  test(`a lost WebGL context that is ${restored ? '' : 'never '}restored rebuilds the scene`, async ({
    device,
    meeting,
  }) => {
    const { event, guest } = await meeting();
    const world = await enterVenue(await device({ user: guest, webgl: true }), event.id);
    await untilDrawn(world);
    await world.evaluate(async (restore) => {
      const canvas = document.querySelector('canvas')!;
      const switchOff = canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!;
      switchOff.loseContext();
      await new Promise((resolve) => canvas.addEventListener('webglcontextlost', resolve));
      if (restore) setTimeout(() => switchOff.restoreContext());
    }, restored);
    const isLost = () => document.querySelector('canvas')!.getContext('webgl2')!.isContextLost();
    await expect.poll(() => world.evaluate(isLost)).toBe(false);
    await expect.poll(() => colorsOnScreen(world)).toBeGreaterThan(1000);
    await expect(world.locator('canvas')).toHaveCount(1);
  });
}

test('with no WebGL there is no joystick', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  const world = await enterVenue(page, event.id);
  await expect(page.getByText('No 3D view on this device')).toBeVisible();
  await expect(world.getByTestId('joystick')).toHaveCount(0);
});
