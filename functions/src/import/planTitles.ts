import { chunk, omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { Title } from '@/domain/entities/title';
import { requireRoomFor } from '@/domain/files/importLimits';
import { readPart, writePart } from '../snapshot/parts';
import { bestKnownFirst, toCatalogueTitle } from './catalogueTitles';
import { stepThrough, type Planner } from './importPlan';
import { readTitleRows } from './rows/titleRows';
import { storesAlike } from './storesAlike';

const READS_AT_ONCE = 1_000;

async function* storedTitles(db: Firestore, imdbIds: string[]): AsyncGenerator<Title> {
  for (const group of chunk(imdbIds, READS_AT_ONCE)) {
    const documents = await db.getAll(...group.map((imdbId) => db.doc(`titles/${imdbId}`)));
    for (const document of documents) if (document.exists) yield document.data() as Title;
  }
}

/** Adds and updates titles. None is ever removed, because libraries refer to them. */
export const planTitles: Planner = async (text, context) => {
  const { db, pointer, startedAt, unsettledIds } = context;
  const { read, titles: rows, unknownGenres } = await stepThrough(readTitleRows(text), context);
  const titles = pointer.titles ? await readPart(db, pointer.titles) : [];
  const published = new Map(titles.map((title) => [title.imdbId, title]));

  // The snapshot has no plots to restore, so what an interrupted import wrote is taken in.
  const catalogue = new Map(published);
  for await (const title of storedTitles(db, unsettledIds)) {
    catalogue.set(title.imdbId, toCatalogueTitle(omit(title, ['fetchedAt'])));
  }

  const changes = { added: 0, changed: 0, removed: 0, unknownGenres };
  const plotsToWrite = new Map<string, string>();
  const keepingPlot: string[] = [];
  for (const row of rows) {
    const stored = catalogue.get(row.imdbId);
    const title = toCatalogueTitle(row, stored);
    if (!published.has(row.imdbId)) changes.added += 1;
    else if (!storesAlike(title, published.get(row.imdbId))) changes.changed += 1;
    if (storesAlike(title, stored)) continue;
    catalogue.set(row.imdbId, title);
    plotsToWrite.set(row.imdbId, row.plot ?? '');
    if (title.digest && !row.plot) keepingPlot.push(row.imdbId);
  }
  requireRoomFor(catalogue.size, 'titles');
  for await (const { imdbId, plot } of storedTitles(db, keepingPlot))
    plotsToWrite.set(imdbId, plot);

  return {
    read,
    changes,
    documentIds: [...plotsToWrite.keys()],
    documentOf: (imdbId) => ({
      ...catalogue.get(imdbId),
      digest: undefined,
      plot: plotsToWrite.get(imdbId),
      fetchedAt: startedAt,
    }),
    writeParts: async () => ({
      titles: await writePart(db, bestKnownFirst(catalogue.values()), pointer.titles),
    }),
  };
};
