import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isEqual, pick } from 'es-toolkit';
import type { ImportKind, ImportOptions } from '@/domain/calls/importCalls';
import { localDay } from '@/domain/policies/calendar';
import type { Server } from '@/functions/src/shared/server';
import { readPointer, type Pointer } from '@/functions/src/snapshot/pointer';
import { sampleAvailabilityCsv } from './sampleOffers';

type Import = (kind: ImportKind, file: Buffer, options?: ImportOptions) => Promise<unknown>;

/** Imports the sample, dated for today, unless somebody has since imported files of their own. */
export async function loadSampleCatalogue({ db, now }: Server, importFile: Import): Promise<void> {
  const catalogue = async (): Promise<Pointer> =>
    pick(await readPointer(db), ['services', 'titles', 'offers']);
  const marker = db.doc('sample/catalogue');
  const loaded = (await marker.get()).data();
  const day = localDay(now());
  if (loaded && (loaded.day === day || !isEqual(loaded.catalogue, await catalogue()))) return;

  // With no marker, a load that is cut short is made again at the next start.
  await marker.delete();
  for (const kind of ['services', 'titles'] as const) {
    await importFile(kind, await readFile(join(__dirname, `${kind}.csv`)));
  }
  // An offer is new only when it joins a service already imported, so the arrivals come second.
  for (const beforeArrivals of [true, false]) {
    const offers = sampleAvailabilityCsv(new Date(now()), { beforeArrivals });
    await importFile('availability', Buffer.from(offers), { allowRemovals: true });
  }
  await marker.set({ day, catalogue: await catalogue() });
}
