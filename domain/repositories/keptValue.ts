import type { z } from 'zod/v3';
import type { DeviceStorage } from './DeviceStorage';

/** For values that the app can do without: one that is missing or damaged reads as undefined. */
export async function readKept<Value>(
  storage: DeviceStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return undefined;
  }
}

/** The counterpart of readKept. Full storage only means that the next start goes without. */
export function keep(storage: DeviceStorage, key: string, value: unknown): void {
  storage.setItem(key, JSON.stringify(value)).catch(() => undefined);
}
