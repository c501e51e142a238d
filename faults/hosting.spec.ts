import { setTimeout as sleep } from 'node:timers/promises';
import { type Browser, expect, test as base } from '@playwright/test';
import { enterVenue, openDevice } from '~/e2e/support/pages';
import { talkingChromium } from '~/e2e/voice-support/ears';
import { MINUTE, SECOND } from '~/protocol/limits';
import { publishEvent, signUp } from '~/testing/people';
import { ServerProcess } from '~/testing/server-process';
import { arriveByLink, replaceIceServers, routeOf } from './hosting-support/guests';
import { Recipe, TURN_SECRET } from './hosting-support/recipe';
import { relayTo, turnUntil } from './hosting-support/relay';

const REFUSED = 'Cannot complete Allocation';

const test = base.extend<{ office: Browser; recipe: Recipe; coturn: { flags: string[] } }>({
  launchOptions: [talkingChromium(), { scope: 'worker' }],
  coturn: [{ flags: [] }, { option: true }],
  recipe: async ({ coturn }, provide) => {
    const recipe = new Recipe(coturn.flags);
    try {
      await recipe.start();
      await provide(recipe);
    } finally {
      await recipe.stop();
    }
  },
  /** A browser that may send no UDP, as in many offices. */
  office: async ({ playwright }, provide) => {
    const noUdp = ['--webrtc-ip-handling-policy=disable_non_proxied_udp'];
    const browser = await playwright.chromium.launch(talkingChromium(noUdp));
    await provide(browser);
    await browser.close();
  },
});

test('guests sign in by mail and talk over HTTPS, one of them through TURN over TCP', async ({
  recipe,
  browser,
  office,
}) => {
  const event = await recipe.publishEvent();
  const ana = await arriveByLink(browser, recipe, event, 'Ana');
  const ben = await arriveByLink(office, recipe, event, 'Ben');
  await ana.standAt(0, 0);
  await ben.standAt(0, 5);
  await ana.hearsAt(2 / 3);
  await ben.hearsAt(2 / 3);
  expect([await routeOf(ana), await routeOf(ben)]).toEqual(['direct', 'TURN over tcp']);
  await ana.page.context().close();
  expect(recipe.server.output.join('\n')).not.toContain(TURN_SECRET);
});

test.describe('where coturn wants a relay renewed, and a new nonce, every few seconds', () => {
  test.use({ coturn: { flags: ['--max-allocate-lifetime=12', '--stale-nonce=5'] } });

  test('a call outlives its credential, which then opens no other relay', async ({
    recipe,
    browser,
    office,
  }) => {
    const event = await recipe.publishEvent();
    const ana = await arriveByLink(browser, recipe, event, 'Ana');
    let expiresAt = 0;
    const ben = await arriveByLink(office, recipe, event, 'Ben', (page) =>
      replaceIceServers(page, () => turnUntil(recipe, (expiresAt = Date.now() + 6 * SECOND))),
    );
    await ana.standAt(0, 0);
    await ben.standAt(0, 5);
    await ben.hearsAt(2 / 3);
    await sleep(expiresAt + 20 * SECOND - Date.now());
    await ben.hearsAt(2 / 3);
    expect([await ben.connectionStates(), await routeOf(ben)]).toEqual([
      ['connected'],
      'TURN over tcp',
    ]);
    expect(await relayTo(recipe, turnUntil(recipe, expiresAt))).toContain(REFUSED);
    await ana.page.context().close();
  });
});

test('with no TURN server, a guest without UDP is told why there is no voice', async ({
  office,
}) => {
  const server = await ServerProcess.start({ VOICE_PUBLIC_IP: '127.0.0.1' });
  try {
    const user = await signUp(server);
    const page = await openDevice(office, server.url, { user });
    await enterVenue(page, (await publishEvent(user)).id);
    await expect(page.getByText(/This network seems to block voice/)).toBeVisible({
      timeout: 30_000,
    });
  } finally {
    await server.stop();
  }
});

test('the TURN server refuses a credential that has expired, or is made from another secret', async ({
  recipe,
}) => {
  const [past, future] = [Date.now() - 5 * SECOND, Date.now() + MINUTE];
  expect(await relayTo(recipe, turnUntil(recipe, future))).toBe('relayed');
  expect(await relayTo(recipe, turnUntil(recipe, past))).toContain(REFUSED);
  expect(await relayTo(recipe, turnUntil(recipe, future, 'another'))).toContain(REFUSED);
});

test('the TURN server relays to no other host', async ({ recipe }) => {
  // Another loopback address stands for another host.
  expect(await relayTo(recipe, turnUntil(recipe, Date.now() + MINUTE), '127.0.0.2')).toContain(
    '403',
  );
});
