import { button, enterVenue, words } from './support/pages';
import { expect, test } from './support/test';
import { untilDrawn } from './world-support/scene';

const SCENE = '**/assets/scene-*.js';
const ART = '**/assets/art-*.js';

test("one venue's art is fetched, without waiting for the scene's own code", async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest, webgl: true });
  const fetched: string[] = [];
  await page.route(ART, (route) => {
    fetched.push(route.request().url());
    return route.continue();
  });
  await page.route(SCENE, async (route) => {
    await expect.poll(() => fetched).not.toEqual([]);
    await route.continue();
  });
  await untilDrawn(await enterVenue(page, event.id));
  expect(fetched).toHaveLength(1);
});

test('art that does not arrive leaves the event open, without the 3D view', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest, webgl: true });
  await page.route(ART, (route) => route.abort());
  const world = await enterVenue(page, event.id);
  await expect(page.getByText('No 3D view on this device')).toBeVisible();
  await expect(world.getByTestId('joystick')).toBeHidden();
});

test('an app that is older than the venue says so', async ({ device, meeting }) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await page.route(`**/api/events/${event.id}`, async (route) => {
    const reply = (await (await route.fetch()).json()) as object;
    await route.fulfill({ json: { ...reply, scenarioId: 'ballroom' } });
  });
  for (const screen of ['', '/venue']) {
    await page.goto(`/events/${event.id}${screen}`);
    await expect(words(page, /venue is newer than your app/)).toBeVisible();
  }
  await expect(button(page, 'Enter')).toBeHidden();
});
