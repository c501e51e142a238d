import { type Browser, expect, type Page } from '@playwright/test';
import { button, field, openDevice, pressEnter, signInThroughForm } from '~/e2e/support/pages';
import { Attendee } from '~/e2e/voice-support/attendee';
import { installEars } from '~/e2e/voice-support/ears';
import type { EventView } from '~/protocol/event';
import type { IceServer } from '~/protocol/voice';
import { newEmail } from '~/testing/people';
import type { Recipe } from './recipe';

/** A newcomer follows the event's link over HTTPS, signs in by mail, enters and unmutes. */
export async function arriveByLink(
  browser: Browser,
  recipe: Recipe,
  event: EventView,
  name: string,
  prepare?: (page: Page) => Promise<void>,
) {
  const page = await openDevice(browser, recipe.publicUrl, { ignoreHTTPSErrors: true });
  await page.addInitScript(installEars);
  await prepare?.(page);
  await page.goto(`/join/${event.joinCode}`);
  await signInThroughForm(page, recipe.mail.codes, newEmail());
  await field(page, 'Your name').fill(name);
  await button(page, 'Save').click();
  await expect(button(page, 'Enter')).toBeVisible();
  return new Attendee(page, await pressEnter(page)).unmute();
}

/** Has each of the page's calls use the server that `make` gives as it starts, in place of those in the answer. */
export async function replaceIceServers(page: Page, make: () => IceServer) {
  await page.exposeFunction('makeIceServer', make);
  await page.addInitScript(() => {
    const prototype = RTCPeerConnection.prototype as any;
    const { setLocalDescription } = prototype;
    prototype.setLocalDescription = async function (offer: unknown) {
      const iceServers = [await (window as any).makeIceServer()];
      this.setConfiguration({ ...this.getConfiguration(), iceServers });
      return setLocalDescription.call(this, offer);
    };
  });
}

/** How the guest's audio travels: directly, or through TURN and over what. */
export const routeOf = ({ world }: Attendee) =>
  world.evaluate(async () => {
    const stats = await (window as any).ears.connections.at(-1).getStats();
    const transport = [...stats.values()].find(({ type }) => type === 'transport');
    const pair = stats.get(transport.selectedCandidatePairId);
    const { relayProtocol } = stats.get(pair.localCandidateId);
    return relayProtocol ? `TURN over ${relayProtocol}` : 'direct';
  });
