import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { type Browser, expect, test as base } from '@playwright/test';
import { enterVenue, openDevice } from '~/e2e/support/pages';
import { talkingChromium } from '~/e2e/voice-support/ears';
import { publishEvent, signUp } from '~/testing/people';
import { ServerProcess } from '~/testing/server-process';
import { arriveByLink, routeOf } from './hosting-support/guests';
import { Recipe, TURN_USER } from './hosting-support/recipe';

const test = base.extend<{ office: Browser }, { recipe: Recipe }>({
  launchOptions: [talkingChromium(), { scope: 'worker' }],
  recipe: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const recipe = new Recipe();
      try {
        await recipe.start();
        await provide(recipe);
      } finally {
        await recipe.stop();
      }
    },
    { scope: 'worker' },
  ],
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
  const host = await signUp({ url: recipe.server.url, codes: recipe.mail.codes });
  const event = await publishEvent(host);
  const ana = await arriveByLink(browser, recipe, event, 'Ana');
  const ben = await arriveByLink(office, recipe, event, 'Ben');
  await ana.standAt(0, 0);
  await ben.standAt(0, 5);
  await ana.hearsAt(2 / 3);
  await ben.hearsAt(2 / 3);
  expect([await routeOf(ana), await routeOf(ben)]).toEqual(['direct', 'TURN over tcp']);
  await ana.page.context().close();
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

test('the TURN server relays to this machine, and to no other host', async ({ recipe }) => {
  // Another loopback address stands for another host.
  const relayTo = async (address: string) => {
    const peer = createSocket('udp4');
    await once(peer.bind(0, address), 'listening');
    const flags = {
      '-p': recipe.turnPort,
      '-u': TURN_USER.username,
      '-w': TURN_USER.credential,
      '-e': address,
      '-r': peer.address().port,
      '-n': 1,
    };
    const args = [...Object.entries(flags).flat().map(String), '-t', '-c', '127.0.0.1'];
    const client = spawn('turnutils_uclient', args);
    const output = text(client.stdout);
    const outcome = await Promise.race([once(peer, 'message').then(() => 'relayed'), output]);
    client.kill();
    peer.close();
    return outcome;
  };
  expect(await relayTo('127.0.0.1')).toBe('relayed');
  expect(await relayTo('127.0.0.2')).toContain('403');
});
