import { expect, type Page } from '@playwright/test';
import { PSEUDO_LOCALE, pseudoText } from '~/locales/pseudo';
import { button, field, roomOf, words } from './pages';

/** The helpers of pages.ts, which take English, for a device with this locale. */
export function inLanguage(locale: string) {
  const said = <Text extends string | RegExp>(text: Text) =>
    locale === PSEUDO_LOCALE && typeof text === 'string' ? pseudoText(text) : text;
  return {
    said,
    button: (page: Page, name: string | RegExp) => button(page, said(name)),
    field: (page: Page, label: string) => field(page, said(label)),
    words: (page: Page, text: string) => words(page, said(text)),
    async openLobby(page: Page, eventId: string) {
      await page.goto(`/events/${eventId}/venue`);
      await expect(button(page, said('Enter'))).toBeVisible();
    },
    async pressEnter(page: Page) {
      await button(page, said('Enter')).click();
      await expect.poll(async () => (await roomOf(page)).zoneId).toBeDefined();
    },
  };
}
