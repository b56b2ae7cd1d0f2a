import { memoize } from 'es-toolkit';
import type { CatalogueSort } from '@/domain/calls/browseCalls';
import type { Chart, TrendScore } from '@/domain/entities/chart';
import { releaseYear } from '@/domain/entities/title';
import { rankChart } from '@/domain/policies/charts';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';
import { getIndexById } from './filterIndex';

type Titles = readonly CatalogueTitle[];
/** Indices into the catalogue's titles. Each order is computed once per snapshot. */
type Order = readonly number[];

/** A 10 from a dozen voters says little, so such ratings sort after all the established ones. */
const ESTABLISHED_VOTES = 1000;
const ESTABLISHED_BONUS = 11;

/** Sorted in descending order, so an unknown value comes last. */
const SORT_KEYS: Record<CatalogueSort, (title: CatalogueTitle) => number> = {
  popularity: ({ votes = 0 }) => votes,
  rating: ({ rating, votes = 0 }) =>
    rating === undefined ? -1 : rating + (votes >= ESTABLISHED_VOTES ? ESTABLISHED_BONUS : 0),
  year: (title) => releaseYear(title) ?? 0,
};

const getSortOrders = derived((titles: Titles) =>
  memoize((sort: CatalogueSort): Order =>
    titles
      .map((title, index) => ({ index, key: SORT_KEYS[sort](title) }))
      // The sort is stable, so ties stay in descending order of votes.
      .sort((a, b) => b.key - a.key)
      .map(({ index }) => index),
  ),
);

/** Titles and trends are published separately, and a change in either invalidates the charts. */
const getChartCaches = derived((_titles: Titles) =>
  derived((_trends: readonly TrendScore[]): Partial<Record<Chart, Order>> => ({})),
);

export function getSortOrder({ titles }: CatalogueView, sort: CatalogueSort): Order {
  return getSortOrders(titles)(sort);
}

export function getChartOrder({ titles, byId, trends }: CatalogueView, chart: Chart): Order {
  const indexById = getIndexById(titles);
  const cache = getChartCaches(titles)(trends);
  cache[chart] ??= rankChart(chart, trends, byId).flatMap(
    ({ imdbId }) => indexById.get(imdbId) ?? [],
  );
  return cache[chart];
}
