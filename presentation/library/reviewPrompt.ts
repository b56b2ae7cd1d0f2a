import { z } from 'zod/v3';
import type { Ports } from '@/domain/Ports';
import { deviceKey } from '@/domain/repositories/DeviceStorage';
import { readKept } from '@/domain/repositories/keptValue';

const KEY = deviceKey('watchedBeforeReview');
const TITLES_BEFORE_ASKING = 5;

/** Asks for a store review once on a device, at the fifth title that is marked Watched on it. */
export async function countTowardsReview(
  { storage, device }: Pick<Ports, 'storage' | 'device'>,
  imdbId: string,
): Promise<void> {
  const counted = (await readKept(storage, KEY, z.array(z.string()))) ?? [];
  if (counted.length >= TITLES_BEFORE_ASKING || counted.includes(imdbId)) return;
  // If this cannot be stored it throws, for otherwise every later title would ask again.
  await storage.setItem(KEY, JSON.stringify([...counted, imdbId]));
  if (counted.length + 1 === TITLES_BEFORE_ASKING) await device.askForReview();
}
