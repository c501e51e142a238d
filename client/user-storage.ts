import type * as z from 'zod';

const PREFIX = 'foyer.user.';

/** The part of AsyncStorage that the client needs. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export const userKey = (name: string): string => PREFIX + name;

/** What this device keeps for whoever is signed in. A sign-out clears it. */
export class UserStorage {
  constructor(private readonly device: DeviceStorage) {}

  /** Null when nothing of this shape is stored. */
  async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      return schema.parse(JSON.parse((await this.device.getItem(userKey(name))) ?? ''));
    } catch {
      return null;
    }
  }

  /** A full device loses only the copy: the app goes on with what it has in memory. */
  write(name: string, value: unknown): void {
    const written =
      value === null
        ? this.device.removeItem(userKey(name))
        : this.device.setItem(userKey(name), JSON.stringify(value));
    written.catch((error: unknown) => console.warn('Could not store on this device:', error));
  }

  async clear(): Promise<void> {
    const keys = (await this.device.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    await Promise.all(keys.map((key) => this.device.removeItem(key)));
  }
}
