import { z } from 'zod/v3';
import { calendarDaySchema } from '@/domain/entities/primitives';
import { titleCardSchema, titleSchema } from '@/domain/entities/title';
import { accountKey, type DeviceStorage } from '@/domain/repositories/DeviceStorage';
import { keep, readKept } from '@/domain/repositories/keptValue';

const KEPT_TITLES = 30;

const viewedTitleSchema = titleCardSchema
  .merge(titleSchema)
  .extend({ viewedOn: calendarDaySchema });
/** A whole title with one country's offers. */
type ViewedTitle = z.infer<typeof viewedTitleSchema>;

const keyOf = (uid: string): string => accountKey(uid, 'viewedTitles');

/** The titles opened last on this device, for when the server cannot be reached. */
export async function readViewed(storage: DeviceStorage, uid: string): Promise<ViewedTitle[]> {
  return (await readKept(storage, keyOf(uid), z.array(viewedTitleSchema))) ?? [];
}

export async function keepViewed(
  storage: DeviceStorage,
  uid: string,
  title: ViewedTitle,
): Promise<void> {
  const others = (await readViewed(storage, uid)).filter(({ imdbId }) => imdbId !== title.imdbId);
  keep(storage, keyOf(uid), [title, ...others].slice(0, KEPT_TITLES));
}
