import {
  type Browser,
  type BrowserContextOptions,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { User } from '~/testing/people';

export interface DeviceOptions extends BrowserContextOptions {
  /** Software WebGL is slow, so a page has it only when it asks. */
  webgl?: boolean;
  /** Starts signed in as this user. */
  user?: User;
}

function withoutWebGl() {
  const original = HTMLCanvasElement.prototype.getContext as any;
  HTMLCanvasElement.prototype.getContext = function (this: unknown, kind: string, ...rest: any[]) {
    return kind.startsWith('webgl') ? null : original.call(this, kind, ...rest);
  } as any;
}

/** A blank page on a device of its own. Close it with `page.context().close()`. */
export async function openDevice(browser: Browser, serverUrl: string, options: DeviceOptions = {}) {
  const { webgl = false, user, ...contextOptions } = options;
  const tokens = user && { name: 'foyer.tokens', value: JSON.stringify(user.api.tokens.get()) };
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // With `permissions: []` the microphone is denied.
    permissions: ['microphone'],
    storageState: tokens && {
      cookies: [],
      origins: [{ origin: serverUrl, localStorage: [tokens] }],
    },
    ...contextOptions,
  });
  if (!webgl) await context.addInitScript(withoutWebGl);
  return context.newPage();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Only what is on screen: the stack keeps earlier screens in the page, hidden. */
export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Turns the wheel over a phone's list until a row that is not drawn yet comes into view. */
export async function scrollUntil(row: Locator, step: number) {
  const { mouse } = row.page();
  await mouse.move(200, 600);
  await expect(async () => {
    await mouse.wheel(0, step);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000, intervals: [100] });
}

export async function signInThroughForm(
  page: Page,
  codes: { take(email: string): Promise<string> },
  email: string,
) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await codes.take(email.trim().toLowerCase()));
  await button(page, 'Sign in').click();
}

export async function openLobby(page: Page, eventId: string) {
  await page.goto(`/events/${eventId}/venue`);
  await expect(button(page, 'Enter')).toBeVisible();
}

/** The 3D page. Its `window.world` is a WorldState, with or without WebGL. */
export async function worldFrame(page: Page) {
  // The app replaces a frame that failed to load, so it is looked up anew each time.
  const current = () => page.mainFrame().childFrames()[0];
  const hasStarted = () =>
    current()
      ?.evaluate(() => 'world' in window)
      .catch(() => false);
  await expect.poll(hasStarted).toBe(true);
  return current()!;
}

/** Presses Enter in the lobby, and returns the 3D page once it has the room. */
export async function pressEnter(page: Page) {
  await button(page, 'Enter').click();
  await expect.poll(async () => (await roomOf(page)).zoneId).toBeDefined();
  return worldFrame(page);
}

export async function enterVenue(page: Page, eventId: string) {
  await openLobby(page, eventId);
  return pressEnter(page);
}

/** The room as the 3D page knows it. */
export async function roomOf(page: Page) {
  return (await worldFrame(page)).evaluate(() => {
    const { room, self, frozenAt, controlsEnabled } = (window as any).world;
    return {
      zoneId: room?.zone.id as string | undefined,
      self: self as { x: number; z: number; yaw: number },
      frozen: frozenAt !== null,
      controlsEnabled: controlsEnabled as boolean,
      peers: [...(room?.peers.values() ?? [])].map(({ id, name, avatar, presenter }) => ({
        id,
        name,
        avatar,
        presenter,
      })),
    };
  });
}

export const namesInRoom = async (page: Page) =>
  (await roomOf(page)).peers.map((peer) => peer.name).sort();

/** Two taps on a control that sends a change by REST, whatever is in its place by the second. */
export async function doubleTap(control: Locator, by: 'mouse' | 'finger' = 'mouse') {
  const page = control.page();
  await control.click({ trial: true });
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const tap = (at: number) =>
    by === 'mouse' ? page.mouse.click(at, y) : page.touchscreen.tap(at, y);
  // The page's timers stand still between the taps, but for the gap of a slow double tap. Its
  // requests go on, so on any machine the second tap meets what a fast reply has put there.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  const reply = page.waitForResponse((response) => response.request().method() !== 'GET');
  await tap(x);
  await page.clock.runFor(50);
  await (await reply).finished();
  for (let step = 0; step < 10; step++) await page.clock.runFor(25);
  await tap(x + 6);
  await page.clock.resume();
}

/** The next such request reaches the server, and its reply is lost on the way back. */
export async function loseReply(page: Page, method: string, url: string) {
  let lost = false;
  await page.route(url, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    return route.abort();
  });
}
