import { omit } from 'es-toolkit';
import { expect } from 'vitest';
import type { OffersByCountry } from '@/domain/entities/offer';
import type { Server } from '@/functions/src/shared/server';
import { readPart } from '@/functions/src/snapshot/parts';
import { readPointer } from '@/functions/src/snapshot/pointer';

async function documentsOf({ db }: Server, collection: string) {
  const { docs } = await db.collection(collection).get();
  return docs.map((document) => document.data());
}

/** Offers by title and country, once Title Detail's documents and the snapshot are seen to agree. */
export async function storedOffers(server: Server) {
  const published: Record<string, OffersByCountry> = {};
  for (const [country, part] of Object.entries((await readPointer(server.db)).offers ?? {})) {
    for (const [imdbId, offers] of Object.entries(await readPart(server.db, part))) {
      (published[imdbId] ??= {})[country] = offers;
    }
  }
  const documents = await documentsOf(server, 'availability');
  expect(Object.fromEntries(documents.map((one) => [one.imdbId, one.countries]))).toEqual(
    published,
  );
  return published;
}

/** The titles' documents in order of id, once they and the snapshot are seen to agree. */
export async function storedTitles(server: Server) {
  const published = await readPart(server.db, (await readPointer(server.db)).titles!);
  const documents = await documentsOf(server, 'titles');
  expect(documents.map((title) => omit(title, ['plot', 'fetchedAt']))).toEqual(
    published
      .sort((a, b) => a.imdbId.localeCompare(b.imdbId))
      .map((title) => omit(title, ['digest'])),
  );
  return documents;
}

/** Differs after any write to the catalogue. */
export async function writeTimes({ db }: Server) {
  const collections = ['services', 'titles', 'availability', 'snapshot', 'snapshotShards'];
  const found = await Promise.all(collections.map((name) => db.collection(name).select().get()));
  return found.flatMap(({ docs }) =>
    docs.map((one) => `${one.ref.path} ${one.updateTime.valueOf()}`),
  );
}
