import { signalVoiceProcess } from '~/testing/voice-process';
import { button, openLobby, roomOf, words, worldFrame } from './support/pages';
import { installEars, listen } from './voice-support/ears';
import { expect, test } from './voice-support/test';

test('voice comes back after a crash of its process, a lost network and a server restart', async ({
  server,
  conversation: { speaker, listener },
}) => {
  const banner = listener.page.getByText(/The voice server is down/);
  const shown = banner.waitFor();
  signalVoiceProcess(server, 'SIGKILL');
  await shown;
  expect((await roomOf(listener.page)).frozen).toBe(false);
  await listener.standAt(0, 10);
  await listener.hearsAt(1 / 3);
  await expect(banner).toBeHidden();

  await speaker.page.context().setOffline(true);
  await expect(words(speaker.page, 'Reconnecting…')).toBeVisible();
  await listener.hearsNothing();
  await speaker.page.context().setOffline(false);
  await listener.hearsAt(1 / 3);

  await server.kill();
  await expect(words(listener.page, 'Reconnecting…')).toBeVisible();
  await server.launch();
  await listener.hearsAt(1 / 3);
  await expect(button(speaker.page, 'Mute')).toBeVisible();
});

test('sound resumes after a suspended context, an unplugged microphone and a reloaded 3D page', async ({
  conversation: { speaker, listener },
}) => {
  await listener.world.evaluate(() => (window as any).ears.context.suspend());
  await listener.hearsAt(2 / 3);

  await speaker.world.evaluate(() => {
    const [track] = (window as any).ears.microphones;
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
  await expect.poll(() => speaker.openMicrophones()).toHaveLength(1);
  await listener.hearsAt(2 / 3);
  expect(await listener.connectionStates()).toEqual(['connected']);

  await Promise.all([
    listener.page.waitForEvent('framenavigated'),
    listener.world.evaluate(() => void setTimeout(() => location.reload())),
  ]);
  await listener.hearsAt(2 / 3);
});

test('one microphone lasts through an idle change of devices and a pause by the system', async ({
  conversation: { speaker, listener },
}) => {
  // Desktop Chromium cannot be made to silence a track, so the test plays the system's part.
  const setSystemMute = (muted: boolean) =>
    speaker.world.evaluate((value) => {
      const [track] = (window as any).ears.microphones;
      Object.defineProperty(track, 'muted', { value, configurable: true });
      track.dispatchEvent(new Event(value ? 'mute' : 'unmute'));
    }, muted);

  await speaker.world.evaluate(() =>
    navigator.mediaDevices.dispatchEvent(new Event('devicechange')),
  );
  await listener.hearsAt(2 / 3);
  await setSystemMute(true);
  await listener.hearsNothing();
  await setSystemMute(false);
  await listener.hearsAt(2 / 3);
  await expect(button(speaker.page, 'Mute')).toBeVisible();
  expect(await speaker.world.evaluate(() => (window as any).ears.microphones.length)).toBe(1);
});

test('the lobby meters the microphone, and plays a tone on each side', async ({
  meeting,
  device,
}) => {
  const { event, guest } = await meeting();
  const page = await device({ user: guest });
  await page.addInitScript(installEars);
  await openLobby(page, event.id);
  const world = await worldFrame(page);

  await button(page, 'Check microphone').click();
  const meter = page.getByLabel('Microphone level');
  await expect
    .poll(async () => {
      const [now, max] = await Promise.all(
        ['aria-valuenow', 'aria-valuemax'].map((name) => meter.getAttribute(name)),
      );
      return Number(now) / Number(max);
    })
    .toBeGreaterThan(0.4);
  expect((await listen(world, 0.5)).peak).toBe(0);

  const tones = listen(world, 4);
  await button(page, 'Test sound').click();
  await expect(button(page, 'Right ear…')).toBeVisible();
  await expect(button(page, 'Test sound')).toBeVisible();
  const { sides } = await tones;
  expect(sides).toEqual(['left', 'right']);
});
