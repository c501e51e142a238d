import type { DeviceOptions } from '~/e2e/support/pages';
import { test as base } from '~/e2e/support/test';
import type { EventView } from '~/protocol/event';
import type { User } from '~/testing/people';
import { Attendee } from './attendee';
import { talkingChromium } from './ears';

interface Fixtures {
  /** Enters the venue on a new device, muted, and waits for voice to connect. */
  attend: (user: User, event: EventView, options?: DeviceOptions) => Promise<Attendee>;
  /** A host who speaks at the middle of the hall, and a guest who hears it from 5 m. */
  conversation: { speaker: Attendee; listener: Attendee };
}

export const test = base.extend<Fixtures>({
  launchOptions: [talkingChromium(), { scope: 'worker' }],
  async attend({ device }, use) {
    await use(async (user, event, options) =>
      Attendee.enter(await device({ user, ...options }), event.id),
    );
  },
  async conversation({ meeting, attend }, use) {
    const { event, host, guest } = await meeting();
    const speaker = await (await attend(host, event)).unmute();
    const listener = await attend(guest, event);
    await speaker.standAt(0, 0);
    await listener.standAt(0, 5);
    await listener.hearsAt(2 / 3);
    await use({ speaker, listener });
  },
});

export { expect } from '@playwright/test';
