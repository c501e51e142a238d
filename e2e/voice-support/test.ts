import type { EventView } from '../../protocol/event';
import type { User } from '../../testing/people';
import type { DeviceOptions } from '../support/pages';
import { test as base } from '../support/test';
import { Attendee } from './attendee';
import { talkingChromium } from './ears';

interface Fixtures {
  /** Enters the venue on a new device, muted, and waits for voice to connect. */
  attend: (user: User, event: EventView, options?: DeviceOptions) => Promise<Attendee>;
}

export const test = base.extend<Fixtures>({
  launchOptions: [talkingChromium(), { scope: 'worker' }],
  async attend({ device }, use) {
    await use(async (user, event, options) =>
      Attendee.enter(await device({ user, ...options }), event.id),
    );
  },
});

export { expect } from '@playwright/test';
