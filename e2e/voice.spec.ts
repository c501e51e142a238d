import { CLAP } from '~/protocol/claps';
import { speakerTag } from '~/protocol/voice';
import { newMember, publishEvent, signUp } from '~/testing/people';
import { until } from '~/testing/visitor';
import { signallingOf, VoiceClient } from '~/testing/voice-client';
import { button, words } from './support/pages';
import { expect, test } from './voice-support/test';

const NORTH = Math.PI;
const SOUTH = 0;

test('acceptance 5: a voice is heard from its side at 5 m, and not at all at 20 m', async ({
  meeting,
  attend,
}) => {
  const { event, host, guest } = await meeting();
  const speaker = await (await attend(host, event)).unmute();
  const listener = await attend(guest, event);

  await speaker.standAt(5, -8);
  await listener.standAt(5, -8, NORTH);
  const full = await listener.hearsAt(1);

  // Facing north, +x is on the right.
  await listener.standAt(0, -8, NORTH);
  const onTheRight = await listener.hearsAt((2 / 3) * full.volume);
  expect(onTheRight.right).toBeGreaterThan(3 * onTheRight.left);
  await expect.poll(() => listener.speaking()).toEqual([host.id]);
  await expect.poll(() => speaker.speaking()).toEqual([host.id]);

  await listener.standAt(0, -8, SOUTH);
  const onTheLeft = await listener.hearsAt((2 / 3) * full.volume);
  expect(onTheLeft.left).toBeGreaterThan(3 * onTheLeft.right);

  await listener.standAt(5, 12);
  await listener.hearsNothing();
  expect(await listener.speaking()).toEqual([]);

  // The other way round, and muting gives the microphone back.
  await listener.standAt(0, -8);
  await listener.unmute();
  await speaker.hearsAt(2 / 3);
  expect(await listener.openMicrophones()).toMatchObject([{ echoCancellation: true }]);
  await button(listener.page, 'Mute').click();
  await speaker.hearsNothing();
  expect(await listener.openMicrophones()).toEqual([]);
});

test('acceptance 6: with the microphone denied, a guest listens and is told how to allow it', async ({
  meeting,
  attend,
}) => {
  const { event, host, guest } = await meeting();
  const speaker = await (await attend(host, event)).unmute();
  const listener = await attend(guest, event, { permissions: [] });
  const { page } = listener;
  await speaker.standAt(0, 0);
  await listener.standAt(0, 5);

  await expect(words(page, 'Listen-only')).toBeVisible();
  await listener.hearsAt(2 / 3);
  await button(page, 'Unmute').click();
  await speaker.hearsNothing();
  await expect(page.getByText(/site settings/)).toBeVisible();
  await page.keyboard.press('Escape');

  // Allowing it removes the banner, and opens nothing until the guest asks.
  await page.context().grantPermissions(['microphone']);
  await expect(words(page, 'Listen-only')).toBeHidden();
  expect(await listener.openMicrophones()).toEqual([]);
  await listener.unmute();
  await speaker.hearsAt(2 / 3);
});

test('volume glides when someone jumps', async ({ conversation: { listener } }) => {
  await expect(async () => {
    await listener.standAt(0, 5);
    await listener.hearsAt(2 / 3);
    const during = listener.listen();
    await listener.standAt(0, 14);
    // A step would fall inside one block of the recording at most.
    const between = (await during).volumes.filter((volume) => volume > 0.08 && volume < 0.64);
    expect(between.length).toBeGreaterThan(2);
  }).toPass();
});

test('the stage and applause fill the hall and its mirror instances', async ({
  server,
  meeting,
  attend,
  visit,
}) => {
  const { event, host, guest } = await meeting({ capacity: 200 });
  const presenter = await (await attend(host, event)).unmute();
  const crowd = await Promise.all(
    Array.from({ length: 99 }, async () => visit(await newMember(server, event), event)),
  );
  const listener = await attend(guest, event);
  expect(await listener.world.evaluate(() => (window as any).world.room.instance)).toBe(1);

  await listener.standAt(0, -9);
  await presenter.standAt(0, -10);
  await listener.hearsNothing();

  await listener.standAt(0, 14);
  await presenter.standAt(0, -13);
  await listener.hearsAt(1);
  await expect.poll(() => listener.speaking()).toEqual([host.id]);

  await button(presenter.page, 'Mute').click();
  await listener.hearsNothing();
  await presenter.standAt(0, 0);

  const oneClap = presenter.listen(2);
  await button(presenter.page, 'Clap').click();
  const single = await oneClap;
  expect(single.peak).toBeGreaterThan(0.05);

  // All at the same instant is the loudest case.
  const clapAll = () => crowd.forEach((visitor) => void visitor.live.request(CLAP));
  const clapping = setInterval(clapAll, 1100);
  clapAll();
  const [amid, mirrored] = await Promise.all([presenter.listen(3), listener.listen(3)]);
  clearInterval(clapping);
  const soundingShare = ({ levels }: typeof amid) =>
    levels.filter((level) => level > 0.01).length / levels.length;
  for (const applause of [amid, mirrored]) {
    expect(applause.level).toBeGreaterThan(single.level);
    expect(soundingShare(applause)).toBeGreaterThan(1.5 * soundingShare(single));
    expect(applause.peak).toBeLessThan(0.99);
  }
});

test('only a presenter holds the stage, and the host decides who is heard', async ({
  meeting,
  attend,
}) => {
  const { event, host, guest } = await meeting();
  const listener = await attend(host, event);
  const speaker = await (await attend(guest, event)).unmute();
  await listener.standAt(0, -8);
  await speaker.standAt(0, -13);
  await listener.hearsAt(2 / 3);

  await host.api.updatePerson(event.id, guest.id, { presenter: true });
  await listener.standAt(0, 14);
  await listener.hearsAt(1);
  await host.api.muteRoom(event.id, true);
  await listener.hearsAt(1);

  await host.api.updatePerson(event.id, guest.id, { muted: true });
  await listener.hearsNothing();
  expect(await speaker.speaking()).toEqual([]);
  await host.api.updatePerson(event.id, guest.id, { muted: false });
  await expect(button(speaker.page, 'Unmute')).toBeEnabled();
  expect(await speaker.openMicrophones()).toEqual([]);
  await speaker.unmute();
  await listener.hearsAt(1);

  await host.api.removePerson(event.id, guest.id);
  await listener.hearsNothing();
});

test('a client that ignores the rules is still not heard, and hears nothing', async ({
  server,
  meeting,
  attend,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const listener = await (await attend(host, event)).unmute();
  const visitor = await visit(guest, event);
  const otherEvent = await publishEvent(await signUp(server));
  const stranger = await visit(await newMember(server, otherEvent), otherEvent);
  const voice = await VoiceClient.connect(signallingOf(visitor.live));
  const strangersVoice = await VoiceClient.connect(signallingOf(stranger.live));
  const talking = setInterval(() => [voice, strangersVoice].forEach((each) => each.speak()), 20);
  const packetsArrive = () =>
    expect.poll(async () => (await listener.listen(0.3)).packets).toBeGreaterThan(0);
  const expectCutOff = async () => {
    await listener.hearsNothing();
    voice.received.clear();
    await listener.listen(0.5);
    expect(voice.received.size).toBe(0);
  };
  try {
    await packetsArrive();
    await host.api.muteRoom(event.id, true);
    await listener.hearsNothing();
    await host.api.muteRoom(event.id, false);
    await packetsArrive();

    await visitor.goTo({ zoneId: 'lounge' });
    await expectCutOff();
    await visitor.goTo({ zoneId: 'hall' });
    await packetsArrive();
    await until(() => voice.received.has(speakerTag(host.id)));

    await host.api.removePerson(event.id, guest.id);
    await expectCutOff();
    expect(strangersVoice.received.size).toBe(0);
  } finally {
    clearInterval(talking);
    voice.close();
    strangersVoice.close();
  }
});
