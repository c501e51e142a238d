import { randomId } from '~/client/random-id';
import { SEND_CHAT } from '~/protocol/chat';
import { MINUTE } from '~/protocol/limits';
import { isOnStage } from '~/protocol/venue/floor';
import { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { SOUND_LEFT_OUT } from '~/protocol/voice';
import { button, enterVenue, field, pressEnter, roomOf, words } from './support/pages';
import { expect, test } from './support/test';

const [HALL] = PLAYHOUSE.zones;

test('the host mutes, promotes, removes and readmits someone', async ({ device, meeting }) => {
  const { event, host, guest } = await meeting();
  const hana = await device({ user: host });
  const gus = await device({ user: guest });
  await enterVenue(hana, event.id);
  await enterVenue(gus, event.id);
  await expect(button(gus, 'Host controls')).toBeHidden();
  await button(hana, 'People').click();
  await button(hana, /^Gus/).click();

  await button(hana, 'Mute for everyone').click();
  await expect(words(gus, 'The host muted you')).toBeVisible();
  await expect(button(gus, 'Muted by the host')).toBeDisabled();
  await button(hana, 'Allow to speak').click();
  await expect(words(gus, 'You may speak again')).toBeVisible();
  await expect(button(gus, 'Unmute')).toBeEnabled();

  await button(hana, 'Make presenter').click();
  await expect(words(gus, 'You are a presenter')).toBeVisible();
  await expect.poll(async () => isOnStage(HALL, (await roomOf(gus)).self)).toBe(true);
  await button(hana, 'Stop presenting').click();
  await expect(words(gus, 'You are a presenter')).toBeHidden();

  await button(hana, 'Remove from event').click();
  await button(hana, 'Remove').click();
  await expect(words(gus, 'The host removed you')).toBeVisible();
  await gus.goto(`/join/${event.joinCode}`);
  await expect(words(gus, 'You could not join')).toBeVisible();
  await button(hana, 'Readmit').click();
  await expect(button(hana, 'Remove from event')).toBeVisible();
  await gus.reload();
  await pressEnter(gus);
});

test('the host mutes the room, hides a message and takes the stage', async ({
  device,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const gus = await visit(guest, event);
  await gus.live.request(SEND_CHAT, { id: randomId(), channel: 'event', body: 'Something rude' });
  const page = await device({ user: host });
  await enterVenue(page, event.id);
  await button(page, 'Chat').click();
  await button(page, 'Hide message from Gus').click();
  await button(page, 'Hide').click();
  await expect(words(page, 'No messages yet')).toBeVisible();
  expect((await guest.api.messages(event.id)).items).toEqual([]);
  await button(page, 'Close').click();

  await button(page, 'Host controls').click();
  const muteRoom = page.getByRole('switch', { name: 'Mute the room' });
  for (const muted of [true, false]) {
    await muteRoom.press('Space');
    await expect(muteRoom).toBeChecked({ checked: muted });
    await expect.poll(() => gus.standing?.muted).toBe(muted);
  }

  const takeStage = async () => {
    await button(page, 'Go on stage').click();
    await expect.poll(async () => isOnStage(HALL, (await roomOf(page)).self)).toBe(true);
    await expect
      .poll(() => gus.sees(host).map(({ pose }) => isOnStage(HALL, pose)))
      .toEqual([true]);
  };
  await takeStage();
  await button(page, 'Map').click();
  await button(page, /^Lounge/).click();
  await expect.poll(() => roomOf(page)).toMatchObject({ zoneId: 'lounge' });
  await button(page, 'Map').click();
  await takeStage();
});

test('everyone is warned of the end; the host extends, then ends it for all', async ({
  device,
  meeting,
}) => {
  const endsAt = Date.now() + 4 * MINUTE;
  const { event, host, guest } = await meeting({ endsAt: new Date(endsAt).toISOString() });
  const hana = await device({ user: host });
  const gus = await device({ user: guest });
  await enterVenue(hana, event.id);
  await enterVenue(gus, event.id);
  const warning = /^Ends in \d minutes$/;
  await expect(words(hana, warning)).toBeVisible();
  await expect(words(gus, warning)).toBeVisible();
  await expect(button(gus, 'Add 15 min')).toBeHidden();
  await button(gus, 'Chat').click();
  await expect(words(gus, warning)).toBeVisible();
  await button(gus, 'Close').click();
  await button(hana, 'Add 15 min').click();
  await expect(words(gus, warning)).toBeHidden();
  await expect(words(hana, warning)).toBeHidden();
  expect(Date.parse((await guest.api.event(event.id)).endsAt)).toBe(endsAt + 15 * MINUTE);

  await host.api.updateEvent(event.id, { title: 'Overtime' });
  await expect(gus.getByRole('heading', { name: 'Overtime' })).toBeVisible();

  await button(hana, 'Host controls').click();
  await button(hana, 'End event').click();
  await button(hana, 'End for everyone').click();
  for (const page of [hana, gus]) {
    await expect(words(page, 'This event has ended')).toBeVisible();
    await button(page, 'Back to Home').click();
    await expect(words(page, 'Past')).toBeVisible();
  }
});

test('in a muted room the host keeps one person muted, and silences them in chat', async ({
  device,
  meeting,
}) => {
  const { event, host, guest } = await meeting();
  const hana = await device({ user: host });
  const gus = await device({ user: guest });
  await enterVenue(hana, event.id);
  await enterVenue(gus, event.id);
  await host.api.muteRoom(event.id, true);
  await button(hana, 'People').click();
  await button(hana, /^Gus/).click();
  await button(hana, 'Keep muted').click();
  await expect(words(hana, 'Stays muted until you allow them to speak.')).toBeVisible();
  await host.api.muteRoom(event.id, false);
  await expect(words(gus, 'The host muted you')).toBeVisible();

  await button(gus, 'Chat').click();
  await field(gus, 'Message').fill('And another thing');
  await button(hana, 'Silence in chat').click();
  await expect(gus.getByRole('dialog').getByText('The host silenced you in chat')).toBeVisible();
  await expect(field(gus, 'Message')).toBeHidden();
  await expect(words(gus, /still[^.]*chat/)).toHaveCount(0);
  await expect(words(hana, 'Silenced')).toBeVisible();
  await button(hana, 'Allow to chat').click();
  await expect(field(gus, 'Message')).toHaveValue('And another thing');
});

test('the host is told while sound is being left out', async ({ device, meeting }) => {
  const { event, host } = await meeting();
  const page = await device({ user: host });
  let tell!: (leftOut: boolean) => void;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer();
    tell = (leftOut) => socket.send(`42${JSON.stringify([SOUND_LEFT_OUT.name, leftOut])}`);
  });
  await enterVenue(page, event.id);
  const warning = words(page, 'Some sound is being left out');
  await expect(warning).toBeHidden();
  tell(true);
  await expect(warning).toBeVisible();
  tell(false);
  await expect(warning).toBeHidden();
});
