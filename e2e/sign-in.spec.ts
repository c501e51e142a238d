import type { Page } from '@playwright/test';
import { MailServer, smtpReply } from '~/testing/mail-server';
import { newEmail, signUp } from '~/testing/people';
import { ServerProcess } from '~/testing/server-process';
import { signInCalls, wrong } from '~/testing/sign-in';
import { button, field, pressEnter, signInThroughForm, words } from './support/pages';
import { expect, test } from './support/test';

/** At the address that the page has, which is not the server's public one. */
const open = (page: Page, link: string) => page.goto(link.replace(/^http:\/\/[^/]+/, ''));

async function askForCode(page: Page, email: string) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
}

test('a locked-out guest taps the link in another browser, and lands in the waiting event', async ({
  device,
  server,
  meeting,
}) => {
  const { event } = await meeting();
  const { email } = await signUp(server);
  const first = await device();
  await first.goto(`/join/${event.joinCode}`);
  await askForCode(first, email);
  const code = await server.codes.take(email);
  for (let tries = 0; tries < 5; tries++) await signInCalls(server).verify(email, wrong(code));
  await field(first, 'Six-digit code').fill(code);
  await button(first, 'Sign in').click();
  await expect(first.getByRole('alert')).toContainText('Too many wrong codes');

  const link = await server.codes.takeLink(email);
  const [scanner, page] = [await device(), await device()];
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url(), request.headers().referer ?? ''));
  for (const browser of [scanner, page]) {
    await open(browser, link);
    await expect(words(browser, `This link signs you in as ${email}.`)).toBeVisible();
  }
  await expect(page).toHaveURL('/');
  await page.reload();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(`/events/${event.id}/venue`);
  expect(sent.filter((url) => !url.includes('/sign-in#')).join()).not.toMatch(/[\da-f]{40}/);

  await button(scanner, 'Sign in').click();
  await expect(words(scanner, 'This link no longer works')).toBeVisible();
  await button(scanner, 'Back to sign-in').click();
  await expect(button(scanner, 'Send code')).toBeVisible();
});

test('a signed-in user sees whose link it is, and every tab follows a switch', async ({
  device,
  server,
  meeting,
}) => {
  const { event, guest } = await meeting();
  const other = await signUp(server, 'Other');
  await other.api.requestCode(other.email);
  const link = await server.codes.takeLink(other.email);
  const page = await device({ user: guest });
  await open(page, link);
  await expect(
    page.getByText(`for ${other.email}. You are signed in as ${guest.email}`),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(words(page, event.title)).toBeVisible();

  const tab = await page.context().newPage();
  await open(tab, link);
  await button(tab, 'Switch account').click();
  for (const each of [tab, page]) await expect(words(each, 'No events yet')).toBeVisible();
  await expect.poll(() => guest.api.me().catch(({ code }) => code)).toBe('unauthorized');

  await other.api.requestCode(other.email);
  await open(page, await server.codes.takeLink(other.email));
  await expect(page.getByText(`already signed in as ${other.email}`)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(words(page, 'No events yet')).toBeVisible();
});

test('the first Avatar Builder has a way out, which keeps the join link', async ({
  device,
  server,
  meeting,
}) => {
  const { event } = await meeting();
  const mistaken = newEmail();
  const page = await device();
  await page.goto(`/join/${event.joinCode}`);
  await signInThroughForm(page, server.codes, mistaken);
  await expect(words(page, `Signed in as ${mistaken}`)).toBeVisible();
  await button(page, 'Sign out').click();
  await signInThroughForm(page, server.codes, (await signUp(server)).email);
  await expect(page).toHaveURL(`/events/${event.id}/venue`);
});

test('with cookies and storage blocked, a guest signs in, enters and signs out', async ({
  device,
  server,
  meeting,
}) => {
  const { event } = await meeting();
  const email = newEmail();
  const page = await device();
  await page.context().addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB']) {
      Object.defineProperty(window, name, {
        get() {
          throw new DOMException('Access is denied for this document.', 'SecurityError');
        },
      });
    }
  });
  await page.goto(`/join/${event.joinCode}`);
  await signInThroughForm(page, server.codes, email);
  await field(page, 'Your name').fill('Ana');
  await button(page, 'Save').click();
  await pressEnter(page);

  await signInCalls(server).ask(email);
  await open(page, await server.codes.takeLink(email));
  await button(page, 'Sign in').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a guest whose mail is queued is told that it waits, then that it failed or left', async ({
  device,
}) => {
  const mail = await MailServer.start();
  const server = await ServerProcess.start(mail.settings);
  let finish: (refusal?: Error) => void = () => undefined;
  mail.beforeTaking = () =>
    new Promise<void>((resolve, reject) => {
      finish = (refusal) => (refusal ? reject(refusal) : resolve());
    });
  try {
    const email = newEmail();
    const page = await device();
    await page.goto(server.url);
    await askForCode(page, email);
    await expect(page.getByText('is waiting its turn')).toBeVisible({ timeout: 20_000 });
    await page.reload();
    finish(smtpReply(554, 'Looks like spam'));
    await expect(page.getByRole('alert')).toContainText('Your mail was not sent');

    await button(page, 'Send it again').click();
    await expect(page.getByText('is waiting its turn')).toBeVisible({ timeout: 20_000 });
    finish();
    await expect(page.getByText(`We sent six digits and a link to ${email}`)).toBeVisible();
  } finally {
    await Promise.all([server.stop(), mail.stop()]);
  }
});
