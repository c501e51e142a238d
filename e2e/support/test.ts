import { expect, type Page, test as base } from '@playwright/test';
import type { EventInput, EventView } from '~/protocol/event';
import { newMember, publishEvent, signUp, type User } from '~/testing/people';
import { ServerProcess } from '~/testing/server-process';
import { Visitor } from '~/testing/visitor';
import { type DeviceOptions, openDevice } from './pages';

interface Fixtures {
  /** Opens a page on a new device. An uncaught error in it fails the test. */
  device: (options?: DeviceOptions) => Promise<Page>;
  /** A live event, its host Hana and its attendee Gus. */
  meeting: (input?: Partial<EventInput>) => Promise<{ event: EventView; host: User; guest: User }>;
  /** Puts someone in the venue with no browser. */
  visit: (user: User, event: EventView) => Promise<Visitor>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await ServerProcess.start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async device({ browser, server }, use) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (options) => {
      const page = await openDevice(browser, server.url, options);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  async meeting({ server }, use) {
    await use(async (input) => {
      const host = await signUp(server, 'Hana');
      const event = await publishEvent(host, input);
      return { event, host, guest: await newMember(server, event, 'Gus') };
    });
  },

  async visit({}, use) {
    const visitors: Visitor[] = [];
    await use((user, event) => {
      const visitor = new Visitor(user, event.id);
      visitors.push(visitor);
      return visitor.open();
    });
    for (const visitor of visitors) visitor.leave();
  },
});

export { expect };
