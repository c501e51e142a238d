import type * as z from 'zod';
import { storage } from '~/src/hooks/device/storage';

const PREFIX = 'foyer.user.';

export const userKey = (name: string): string => PREFIX + name;

/** Null when nothing of this shape is stored. */
export async function readStored<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(userKey(name))) ?? ''));
  } catch {
    return null;
  }
}

/** A full device loses only the copy: the app goes on with what it has in memory. */
export function writeStored(name: string, value: unknown): void {
  const written =
    value === null
      ? storage.removeItem(userKey(name))
      : storage.setItem(userKey(name), JSON.stringify(value));
  written.catch((error: unknown) => console.warn('Could not store on this device:', error));
}

export async function clearUserStorage(): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter((key) => key.startsWith(PREFIX)));
}
