import { type Browser, expect } from '@playwright/test';
import { button, field, openDevice, pressEnter, signInThroughForm } from '~/e2e/support/pages';
import { Attendee } from '~/e2e/voice-support/attendee';
import { installEars } from '~/e2e/voice-support/ears';
import type { EventView } from '~/protocol/event';
import { newEmail } from '~/testing/people';
import type { Recipe } from './recipe';

/** A newcomer follows the event's link over HTTPS, signs in by mail, enters and unmutes. */
export async function arriveByLink(
  browser: Browser,
  recipe: Recipe,
  event: EventView,
  name: string,
) {
  const page = await openDevice(browser, recipe.publicUrl, { ignoreHTTPSErrors: true });
  await page.addInitScript(installEars);
  await page.goto(`/join/${event.joinCode}`);
  await signInThroughForm(page, recipe.mail.codes, newEmail());
  await field(page, 'Your name').fill(name);
  await button(page, 'Save').click();
  await expect(button(page, 'Enter')).toBeVisible();
  return new Attendee(page, await pressEnter(page)).unmute();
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
