/** One plug raises several events, and a phone's list changes for a moment as its microphone opens. */
const SETTLE_MS = 500;

/**
 * Names each microphone so that a new default counts as a new one. Chromium lists the default under
 * a fixed id, in its device's group. Other browsers only put it first.
 */
async function listInputs(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices().catch(() => []);
  return devices
    .filter(({ kind }) => kind === 'audioinput')
    .map(({ deviceId, groupId }, index) => `${index === 0} ${deviceId} ${groupId}`);
}

/** Picks the arrival of a microphone out of `devicechange`, which also fires for cameras, speakers and nothing. */
export class Inputs {
  private known: string[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  watch(onArrival: () => void): void {
    const compare = async (): Promise<void> => {
      const present = await listInputs();
      const arrived = present.some((name) => !this.known.includes(name));
      this.known = present;
      if (arrived) onArrival();
    };
    navigator.mediaDevices.addEventListener('devicechange', () => {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void compare(), SETTLE_MS);
    });
  }

  /** After an opening: what it could choose from is no news. A browser names devices only from then on. */
  async addPresent(): Promise<void> {
    const present = await listInputs();
    this.known = [...new Set([...this.known, ...present])];
  }

  /** After a failed opening: whatever is missing now is news, however soon it returns. */
  async resetToPresent(): Promise<void> {
    this.known = await listInputs();
  }
}
