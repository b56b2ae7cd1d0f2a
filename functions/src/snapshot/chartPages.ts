import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { CHART_PAGE_SIZE } from '@/domain/calls/titleCalls';
import { chartSchema, type TrendScore } from '@/domain/entities/chart';
import type { OffersByCountry } from '@/domain/entities/offer';
import { titleTypeSchema, type TitleType } from '@/domain/entities/title';
import { rankChart } from '@/domain/policies/charts';
import { SEED_TITLE_IDS } from '@/domain/policies/seedTitles';
import { readBlocks, readPart, writePart, writeParts } from './parts';
import type { CatalogueTitle, ChartPages, CountryOffers, Pointer } from './pointer';

/** Bounds memory: a popular title's availability document can approach 1 MiB. */
const READ_BATCH_SIZE = 30;

interface ChartCandidates {
  /** Best known first. */
  titlesById: Map<string, CatalogueTitle>;
  titleCounts: Record<TitleType, number>;
}

/** Scans the catalogue by block, retaining only the titles that can appear on a first page. */
async function readCandidates(
  db: Firestore,
  pointer: Pointer,
  scores: TrendScore[],
): Promise<ChartCandidates> {
  const seedIds = Object.values(SEED_TITLE_IDS).flat();
  const rankedIds = new Set([...scores.map((score) => score.imdbId), ...seedIds]);
  const titlesById = new Map<string, CatalogueTitle>();
  const titleCounts = { movie: 0, series: 0 };
  for await (const block of pointer.titles ? readBlocks(db, pointer.titles) : []) {
    for (const title of block) {
      titleCounts[title.type] += 1;
      const isBestKnown = titleCounts[title.type] <= CHART_PAGE_SIZE;
      if (isBestKnown || rankedIds.has(title.imdbId)) titlesById.set(title.imdbId, title);
    }
  }
  return { titlesById, titleCounts };
}

async function buildChartPages(db: Firestore, pointer: Pointer): Promise<ChartPages> {
  const scores = pointer.trends ? await readPart(db, pointer.trends) : [];
  const { titlesById, titleCounts } = await readCandidates(db, pointer, scores);
  const pages: ChartPages = {};
  for (const chart of chartSchema.options) {
    const ranked = rankChart(chart, scores, titlesById);
    const ordered = [...new Set([...ranked, ...titlesById.values()])];
    for (const type of titleTypeSchema.options) {
      pages[`${chart}-${type}`] = {
        titles: ordered.filter((title) => title.type === type).slice(0, CHART_PAGE_SIZE),
        total: titleCounts[type],
        charted: ranked.filter((title) => title.type === type).length,
      };
    }
  }
  return pages;
}

async function readOffers(
  db: Firestore,
  pages: ChartPages,
): Promise<Record<string, CountryOffers>> {
  const imdbIds = Object.values(pages).flatMap((page) => page.titles.map(({ imdbId }) => imdbId));
  const offersByCountry: Record<string, CountryOffers> = {};
  // Sorted, so that a change of rank alone leaves each country's content hash unchanged.
  for (const batch of chunk([...new Set(imdbIds)].sort(), READ_BATCH_SIZE)) {
    for (const document of await db.getAll(...batch.map((id) => db.doc(`availability/${id}`)))) {
      const countries: OffersByCountry = document.get('countries') ?? {};
      for (const [country, offers] of Object.entries(countries)) {
        (offersByCountry[country] ??= {})[document.id] = offers;
      }
    }
  }
  return offersByCountry;
}

/** Precomputes each chart's first page, so that Discover opens without loading the catalogue. */
export async function writeChartParts(
  db: Firestore,
  pointer: Pointer,
): Promise<Pick<Pointer, 'chartPages' | 'chartOffers'>> {
  const pages = await buildChartPages(db, pointer);
  return {
    chartPages: await writePart(db, pages, pointer.chartPages),
    chartOffers: await writeParts(db, await readOffers(db, pages), pointer.chartOffers),
  };
}
