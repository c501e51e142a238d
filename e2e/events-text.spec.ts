import { join } from 'node:path';
import type { Locator } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { DAY, HOUR } from '~/protocol/limits';
import { publishEvent, signUp } from '~/testing/people';
import { audit } from './support/audit';
import { button, field, words } from './support/pages';
import { expect, test } from './support/test';

const anHourFrom = (start: number) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: new Date(start + HOUR).toISOString(),
});

/** The pieces of a line of text, as they are drawn from left to right. */
const leftToRight = (line: Locator, pieces: string[]) =>
  line.evaluate((element, pieces) => {
    const node = element.firstChild!;
    const left = (piece: string) => {
      const range = new Range();
      range.setStart(node, node.textContent!.indexOf(piece));
      range.setEnd(node, range.startOffset + piece.length);
      return range.getBoundingClientRect().left;
    };
    return pieces.toSorted((a, b) => left(a) - left(b));
  }, pieces);

test('a link works with what a mail program hung on it', async ({ device, server }) => {
  const { joinCode } = await publishEvent(await signUp(server));
  const page = await device({ user: await signUp(server) });
  for (const tail of [')', '.', ').See%20you', '%3E', '%E3%80%82', '/', '?utm_source=mail']) {
    await page.goto(`/join/${joinCode!.toLowerCase()}${tail}`);
    await expect(button(page, 'Enter'), tail).toBeVisible();
  }
});

test('a link that cannot work says so, and offers no retry', async ({ device, meeting }) => {
  const { event, host, guest } = await meeting();
  await host.api.endEvent(event.id);
  const page = await device({ user: guest });
  for (const [code, message] of [
    ['AB3', 'This link is broken'],
    ['000000', 'Code not found'],
    [event.joinCode!, 'This event has ended'],
  ] as const) {
    await page.goto(`/join/${code}`);
    await expect(words(page, message)).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Back to Home']);
  }
});

test('a link that met a network error goes on when the network is back', async ({
  device,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await page.route('**/api/join', (route) => route.abort(), { times: 1 });
  await page.goto(`/join/${event.joinCode}`);
  await expect(button(page, 'Try again')).toBeVisible();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(button(page, 'Enter')).toBeVisible();
});

test('the zone picker finds a zone by its old or its new name', async ({ device, server }) => {
  const user = await signUp(server);
  const page = await device({ user, timezoneId: 'Asia/Calcutta' });
  await page.goto('/create');
  await button(page, 'Time zone: Asia/Kolkata').click();
  await audit(page, 'zones');
  await expect(field(page, 'Search by city or country')).toBeFocused();
  await page.keyboard.type('Atlantis');
  await expect(words(page, 'Nothing found')).toBeVisible();
  await field(page, 'Search by city or country').fill('KIEV');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Time zone: Europe/Kyiv')).toBeFocused();
  await expect(page.getByRole('dialog')).toBeHidden();
  await field(page, 'Title').fill('年会');
  await field(page, 'Capacity').fill('２５０');
  await button(page, 'Save').click();
  await expect(words(page, '0 of 250 seats taken')).toBeVisible();
  expect((await user.api.events()).items).toMatchObject([
    { title: '年会', timeZone: 'Europe/Kyiv' },
  ]);
});

test('a device that knows no zone of its own saves an event in UTC', async ({ device, server }) => {
  const user = await signUp(server);
  const page = await device({ user, timezoneId: 'UTC' });
  // Chromium cannot be told to emulate this one.
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    const Format = Intl.DateTimeFormat;
    Intl.DateTimeFormat = new Proxy(Format, {
      construct(_, [locale, options]) {
        const format = new Format(locale, options);
        if (options?.timeZone) return format;
        const reported = { ...resolvedOptions.call(format), timeZone: 'Etc/Unknown' };
        return Object.assign(format, { resolvedOptions: () => reported });
      },
    });
  });
  await page.goto('/create');
  await field(page, 'Title').fill('Stand-up');
  await button(page, 'Save').click();
  await expect(button(page, 'Publish')).toBeVisible();
  expect((await user.api.events()).items).toMatchObject([{ timeZone: 'UTC' }]);
});

test('dates are in the viewer’s calendar, with a year and a day where needed', async ({
  device,
  server,
}) => {
  const user = await signUp(server);
  const night = anHourFrom(Date.parse('2099-01-05T01:00Z'));
  await publishEvent(user, { ...night, timeZone: 'Europe/Berlin' });
  const persian = await device({ user, locale: 'fa-IR', timezoneId: 'Asia/Tehran' });
  await persian.goto('/');
  await expect(button(persian, /all-hands/)).toContainText('دی۱۶۱۴۷۷');
  await button(persian, /all-hands/).click();
  await button(persian, 'Edit').click();
  await expect(field(persian, 'Starts')).toHaveValue('2099-01-05T02:00');

  const american = await device({ user, locale: 'en-US', timezoneId: 'America/Los_Angeles' });
  await american.goto('/');
  await expect(button(american, /all-hands/)).toContainText('Jan42099');
  await button(american, /all-hands/).click();
  const there = /^Starts at 2:00\sAM on Mon, Jan 5, 2099 in Europe\/Berlin$/;
  await expect(words(american, there)).toBeVisible();
});

test('an event that was ended before its start is marked cancelled', async ({
  device,
  meeting,
}) => {
  const { event, host, guest } = await meeting(anHourFrom(Date.now() + DAY));
  expect((await host.api.endEvent(event.id)).status).toBe('ended');
  const page = await device({ user: guest });
  await page.goto('/');
  await button(page, /Cancelled.*all-hands/).click();
  await expect(button(page, 'Remove from my events')).toBeVisible();
  await expect(words(page, 'Cancelled')).toBeVisible();
});

test('no name reorders the sentence around it, nor a stored title itself', async ({
  device,
  server,
}) => {
  const host = await signUp(server, 'שרה!');
  const event = await publishEvent(host);
  // Only 0.1.0 could store this.
  const database = new Sqlite(join(server.dataDir, 'foyer.db'));
  database.prepare('update events set title = ? where id = ?').run('Read \u202efdp.exe', event.id);
  database.close();
  const guest = await signUp(server);
  await guest.api.join(event.joinCode!);
  const page = await device({ user: guest, viewport: { width: 600, height: 800 } });
  await page.goto(`/events/${event.id}`);
  const title = ['Read', 'fdp', 'exe'];
  expect(await leftToRight(page.getByRole('heading', { level: 1 }), title)).toEqual(title);
  await button(page, 'Back').click();
  const line = ['–', '·', '!', 'שרה'];
  expect(await leftToRight(words(page, /·.*שרה/), line)).toEqual(line);
});
