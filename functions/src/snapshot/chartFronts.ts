import { countBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { CHART_PAGE_SIZE } from '@/domain/calls/titleCalls';
import { chartSchema } from '@/domain/entities/chart';
import { titleTypeSchema } from '@/domain/entities/title';
import { rankChart } from '@/domain/policies/charts';
import { readPart } from './parts';
import type { ChartFronts, Pointer } from './pointer';

/** Worked out ahead, so that Discover opens without any instance loading the catalogue. */
export async function buildChartFronts(db: Firestore, pointer: Pointer): Promise<ChartFronts> {
  const titles = pointer.titles ? await readPart(db, pointer.titles) : [];
  const scores = pointer.trends ? await readPart(db, pointer.trends) : [];
  const byId = new Map(titles.map((title) => [title.imdbId, title]));
  const totals = countBy(titles, (title) => title.type);
  const fronts: ChartFronts = { pages: {}, titles: {} };

  for (const chart of chartSchema.options) {
    const ranked = rankChart(chart, scores, byId);
    const ordered = [...new Set([...ranked, ...titles])];
    for (const type of titleTypeSchema.options) {
      const page = ordered.filter((title) => title.type === type).slice(0, CHART_PAGE_SIZE);
      fronts.pages[`${chart}-${type}`] = {
        imdbIds: page.map((title) => title.imdbId),
        total: totals[type] ?? 0,
        charted: ranked.filter((title) => title.type === type).length,
      };
      for (const title of page) fronts.titles[title.imdbId] = { title, offers: {} };
    }
  }

  const refs = Object.keys(fronts.titles).map((imdbId) => db.doc(`availability/${imdbId}`));
  for (const stored of refs.length > 0 ? await db.getAll(...refs) : []) {
    const front = fronts.titles[stored.id];
    if (front) front.offers = stored.get('countries') ?? {};
  }
  return fronts;
}
