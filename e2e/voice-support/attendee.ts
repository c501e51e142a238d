import { expect, type Frame, type Page } from '@playwright/test';
import { button, openLobby, pressEnter } from '~/e2e/support/pages';
import { installEars, listen } from './ears';

/** Someone in the venue in a real browser, whose hearing can be measured. */
export class Attendee {
  constructor(
    readonly page: Page,
    readonly world: Frame,
  ) {}

  static async enter(page: Page, eventId: string) {
    await page.addInitScript(installEars);
    await openLobby(page, eventId);
    const attendee = new Attendee(page, await pressEnter(page));
    await expect.poll(() => attendee.connectionStates()).toContain('connected');
    return attendee;
  }

  async unmute() {
    await button(this.page, 'Unmute').click();
    await expect(button(this.page, 'Mute')).toBeVisible();
    await expect.poll(() => this.openMicrophones()).toHaveLength(1);
    return this;
  }

  /** As the scene does on every frame: a change of place is sent at most every 100 ms. */
  standAt(x: number, z: number, yaw = 0) {
    return this.world.evaluate(
      async (pose) => {
        for (let frame = 0; frame < 3; frame++) {
          (window as any).world.moveSelf(pose, performance.now());
          await new Promise((resolve) => setTimeout(resolve, 110));
        }
      },
      { x, z, yaw, speed: 0 },
    );
  }

  listen(seconds?: number) {
    return listen(this.world, seconds);
  }

  /** Waits until speech is played at this share of its full level, within a tenth, and returns it. */
  async hearsAt(volume: number) {
    let heard!: Awaited<ReturnType<typeof listen>>;
    await expect(async () => {
      heard = await this.listen();
      expect(heard.level).toBeGreaterThan(0.02 * volume);
      expect(Math.abs(heard.volume / volume - 1)).toBeLessThan(0.1);
    }).toPass({ timeout: 30_000, intervals: [0] });
    return heard;
  }

  /** Waits for silence, with no packet reaching the device over a connection that stands. */
  async hearsNothing() {
    await expect(async () => {
      const { packets, peak } = await this.listen();
      expect({ packets, audible: peak > 0.001 }).toEqual({ packets: 0, audible: false });
      expect(await this.connectionStates()).toContain('connected');
    }).toPass({ timeout: 15_000, intervals: [0] });
  }

  /** The ids that the scene would draw a ring for. */
  speaking() {
    return this.world.evaluate((): string[] => [...(window as any).world.speaking]);
  }

  /** Of every peer connection that the page has made, oldest first. */
  connectionStates() {
    return this.world.evaluate((): string[] =>
      (window as any).ears.connections.map((each: RTCPeerConnection) => each.connectionState),
    );
  }

  /** The settings of each microphone that the page holds open. */
  openMicrophones() {
    return this.world.evaluate(() =>
      ((window as any).ears.microphones as MediaStreamTrack[])
        .filter((track) => track.readyState === 'live')
        .map((track) => track.getSettings()),
    );
  }
}
