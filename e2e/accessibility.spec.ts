import { PSEUDO_LOCALE } from '~/locales/pseudo';
import { SEND_CHAT } from '~/protocol/chat';
import { DAY, HOUR } from '~/protocol/limits';
import { newMember, publishEvent, signUp } from '~/testing/people';
import { audit, SCREENSHOTS } from './support/audit';
import { inLanguage } from './support/language';
import { expect, test } from './support/test';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];
const COLLEAGUES = [
  ['Sofía Marín', 'Head of Design', 'Northwind', 'Good morning from Madrid!'],
  ['张伟', 'Platform Engineer', 'Contoso', 'Will the roadmap be shared afterwards?'],
  ['محمد الأحمد', 'Sales Director', 'Northwind', 'مرحباً بالجميع'],
  [
    'Maximiliane von Hohenzollern-Sigmaringen',
    'Vice President, International Partnerships',
    'Fabrikam',
    'W'.repeat(70),
  ],
] as const;

const startingIn = (ms: number, length = HOUR) => ({
  startsAt: new Date(Date.now() + ms).toISOString(),
  endsAt: new Date(Date.now() + ms + length).toISOString(),
});

const RUNS = [
  ...SIZES.map((viewport) => ({ viewport, locale: 'en-GB' })),
  ...[SIZES[0]!, SIZES[2]!].map((viewport) => ({ viewport, locale: PSEUDO_LOCALE })),
];

for (const { viewport, locale } of RUNS) {
  const size = `${viewport.width}x${viewport.height} in ${locale}`;
  const options = { viewport, locale, webgl: Boolean(SCREENSHOTS) };
  const { button, field, words, said, openLobby, pressEnter } = inLanguage(locale);

  test(`every screen is accessible at ${size}`, async ({ device, server }) => {
    const email = `hana.novak@${locale.toLowerCase()}${viewport.width}.example.com`;
    const page = await device(options);
    await page.goto('/');
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute(
      'dir',
      locale === PSEUDO_LOCALE ? 'rtl' : 'ltr',
    );
    await audit(page, 'sign-in');
    await field(page, 'Email').fill(email);
    await button(page, 'Send code').click();
    await field(page, 'Six-digit code').fill(await server.codes.take(email));
    await audit(page, 'code');
    await button(page, 'Sign in').click();
    await expect(button(page, 'Shuffle')).toBeVisible();
    await audit(page, 'avatar');
    // A tablet shows every option at once, and has no tabs.
    for (const tab of (await page.getByRole('tab').all()).slice(1)) {
      await tab.click();
      await audit(page, `avatar-${await tab.textContent()}`);
    }
    await button(page, 'Save').click();
    await expect(words(page, 'No events yet')).toBeVisible();
    await audit(page, 'home-empty');

    await button(page, 'Create event').click();
    await field(page, 'Title').fill('Spring product launch');
    await audit(page, 'event-form');
    await button(page, 'Save').click();
    await expect(button(page, 'Publish')).toBeVisible();
    await audit(page, 'draft');
    await button(page, 'Publish').click();
    await expect(page.getByTestId('join-code')).toBeVisible();
    await audit(page, 'published');
    await button(page, 'End event').click();
    await audit(page, 'question');

    const { api } = await signUp(server, 'Hana Novak', email);
    const other = await signUp(server, 'Sofía Marín');
    await api.join((await publishEvent(other)).joinCode!);
    const later = await publishEvent(other, {
      title: 'Partner summit: what we learned from a year of selling in twelve new markets',
      timeZone: 'Asia/Tokyo',
      ...startingIn(DAY, 30 * HOUR),
    });
    await api.join(later.joinCode!);
    await api.createEvent({ title: 'Design review', ...startingIn(9 * DAY) });
    await page.goto('/');
    await expect(words(page, 'Live now')).toBeVisible();
    await audit(page, 'home');
    await button(page, 'Profile').click();
    await audit(page, 'profile');
    const back = (await button(page, 'Back').boundingBox())!;
    expect(back.x > viewport.width / 2).toBe(locale === PSEUDO_LOCALE);
    await openLobby(page, later.id);
    await audit(page, 'lobby-early');
    await page.goto('/join/AAAAAA');
    await expect(words(page, 'Code not found')).toBeVisible();
    await audit(page, 'join-failed');
  });

  test(`the venue and its panels are accessible at ${size}`, async ({ device, server, visit }) => {
    const host = await signUp(server, 'Hana Novak');
    const event = await publishEvent(host);
    const page = await device({ ...options, user: host });
    await openLobby(page, event.id);
    await audit(page, 'lobby');
    await pressEnter(page);
    for (const [displayName, title, company, body] of COLLEAGUES) {
      const user = await newMember(server, event, displayName);
      await user.api.saveProfile({ displayName, title, company });
      await (
        await visit(user, event)
      ).live.request(SEND_CHAT, { id: user.id, channel: 'event', body });
    }
    await audit(page, 'venue');

    await button(page, /^\W?Chat/).click();
    await field(page, 'Message').fill('Welcome, everyone. We start in two minutes.');
    await button(page, 'Send').click();
    await expect(page.getByRole('img', { name: said('Sent') })).toBeVisible();
    await audit(page, 'chat');
    await button(page, 'Close').click();
    await button(page, 'People').click();
    await expect(button(page, /^\W*Sofía/)).toBeVisible();
    await audit(page, 'people');
    await button(page, /^\W*Sofía/).click();
    await audit(page, 'person');
    for (const name of ['Map', 'Host controls']) {
      await button(page, 'Close').click();
      await button(page, name).click();
      await audit(page, name.replace(' ', '-'));
    }
    await page.close();

    const guest = await newMember(server, event, 'Gus');
    const denied = await device({ ...options, user: guest, permissions: [] });
    await openLobby(denied, event.id);
    await audit(denied, 'lobby-denied');
    await pressEnter(denied);
    await host.api.muteRoom(event.id, true);
    await expect(words(denied, 'The host muted the room')).toBeVisible();
    await audit(denied, 'notices');
    await button(denied, 'How to allow').click();
    await audit(denied, 'microphone-help');
    await host.api.endEvent(event.id);
    await expect(words(denied, 'This event has ended')).toBeVisible();
    await audit(denied, 'ended');
  });
}
