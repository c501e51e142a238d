import { test as base } from '@playwright/test';
import type { User } from '~/testing/people';
import { ServerProcess } from '~/testing/server-process';
import { Visitor } from '~/testing/visitor';

interface Fixtures {
  settings: Record<string, string>;
  server: ServerProcess;
  /** Enters the venue, and leaves it when the test ends. */
  enter(user: User, eventId: string): Promise<Visitor>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],
  server: async ({ settings }, provide) => {
    const server = await ServerProcess.start(settings);
    await provide(server);
    await server.stop();
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  enter: async ({}, provide) => {
    const visitors: Visitor[] = [];
    await provide((user, eventId) => {
      const visitor = new Visitor(user, eventId);
      visitors.push(visitor);
      return visitor.open();
    });
    for (const visitor of visitors) visitor.leave();
  },
});

export { expect } from '@playwright/test';
