import type * as z from 'zod';

const PREFIX = 'foyer.user.';

/** The part of AsyncStorage that the client needs. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Never fails. What the device refuses (blocked, full or broken) is kept until the app closes. */
export function forgiving(device: DeviceStorage): DeviceStorage {
  const unsaved = new Map<string, { value: string | null }>();
  async function write(key: string, value: string | null): Promise<void> {
    const entry = { value };
    unsaved.set(key, entry);
    try {
      await (value === null ? device.removeItem(key) : device.setItem(key, value));
      if (unsaved.get(key) === entry) unsaved.delete(key);
    } catch (error) {
      console.warn('Could not store on this device:', error);
    }
  }
  return {
    getItem: async (key) => {
      const entry = unsaved.get(key);
      return entry ? entry.value : orElse(null, () => device.getItem(key));
    },
    setItem: write,
    removeItem: (key) => write(key, null),
    async getAllKeys() {
      const keys = new Set([...(await orElse([], () => device.getAllKeys())), ...unsaved.keys()]);
      return [...keys].filter((key) => unsaved.get(key)?.value !== null);
    },
  };
}

async function orElse<Value>(fallback: Value, read: () => Promise<Value>): Promise<Value> {
  try {
    return await read();
  } catch {
    return fallback;
  }
}

/** Null when nothing of this shape is stored. */
export const readStored = <Value>(
  device: DeviceStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> =>
  orElse<Value | null>(null, async () =>
    schema.parse(JSON.parse((await device.getItem(key)) ?? '')),
  );

export const userKey = (name: string): string => PREFIX + name;

/** What this device keeps for whoever is here. It is cleared when someone signs in or out. */
export class UserStorage {
  /** `device` must not fail: see `forgiving`. */
  constructor(private readonly device: DeviceStorage) {}

  read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return readStored(this.device, userKey(name), schema);
  }

  write(name: string, value: unknown): void {
    void (value === null
      ? this.device.removeItem(userKey(name))
      : this.device.setItem(userKey(name), JSON.stringify(value)));
  }

  async clear(): Promise<void> {
    const keys = (await this.device.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    await Promise.all(keys.map((key) => this.device.removeItem(key)));
  }
}
