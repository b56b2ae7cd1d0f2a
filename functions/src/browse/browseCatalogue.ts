import type { browseCalls } from '@/domain/calls/browseCalls';
import type { CheckedRequestOf } from '@/domain/calls/call';
import type { CardPage } from '@/domain/calls/titleCalls';
import { titleMatcher } from '@/domain/policies/titleMatcher';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { hiddenGemTest } from '../pick/hiddenGems';
import type { CatalogueTitle } from '../snapshot/pointer';
import { getChartOrder, getSortOrder } from './catalogueOrders';
import { getFilterRows, getIndexById, getOfferColumn, type FilterRow } from './filterIndex';

type BrowseRequest = CheckedRequestOf<typeof browseCalls.browse>;

function hasCredit({ directors, cast }: CatalogueTitle, person: string): boolean {
  return Boolean(directors?.includes(person) || cast?.includes(person));
}

/** Holds 1 at the index of each title that matches `request`. */
function buildMatchMask(catalogue: CatalogueView, request: BrowseRequest): Uint8Array {
  const { context, filter, person, hiddenGems, watchedIds } = request;
  const { titles } = catalogue;
  const offerColumn = getOfferColumn(catalogue);
  const isHiddenGem = hiddenGems && hiddenGemTest(titles);
  const passesFilter = titleMatcher<FilterRow>(filter, {
    context,
    offersOf: (row) => offerColumn[row.index] ?? [],
    // Applied below, with one lookup per watched id instead of one per title.
    isWatched: () => false,
  });

  const mask = new Uint8Array(titles.length);
  for (const row of getFilterRows(titles)) {
    if (person && !hasCredit(row.title, person)) continue;
    if (isHiddenGem && !isHiddenGem(row.title)) continue;
    if (passesFilter(row)) mask[row.index] = 1;
  }
  const indexById = getIndexById(titles);
  for (const imdbId of filter.hideWatched ? watchedIds : []) {
    const index = indexById.get(imdbId);
    if (index !== undefined) mask[index] = 0;
  }
  return mask;
}

/** Returns the indices in `order` that are set in `mask`, and clears them so that none repeats. */
function takeMatches(mask: Uint8Array, order: readonly number[]): number[] {
  const matches: number[] = [];
  for (const index of order) {
    if (mask[index]) matches.push(index);
    mask[index] = 0;
  }
  return matches;
}

export function browseCatalogue(catalogue: CatalogueView, request: BrowseRequest): CardPage {
  const { chart, afterChart, sort, offset, limit } = request;
  const mask = buildMatchMask(catalogue, request);
  const chartMatches = chart ? takeMatches(mask, getChartOrder(catalogue, chart)) : [];
  const otherMatches = takeMatches(mask, getSortOrder(catalogue, sort));

  const charted = afterChart ? [] : chartMatches;
  const matches = charted.concat(otherMatches);
  const page = matches
    .slice(offset, offset + limit)
    .flatMap((index) => catalogue.titles[index] ?? []);
  return { cards: page.map(catalogue.cardOf), total: matches.length, charted: charted.length };
}
