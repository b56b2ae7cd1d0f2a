import type { browseCalls } from '@/domain/calls/browseCalls';
import type { CheckedRequestOf } from '@/domain/calls/call';
import type { CardPage } from '@/domain/calls/titleCalls';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { hiddenGemTest } from '../pick/hiddenGems';
import type { CatalogueTitle } from '../snapshot/pointer';
import { getChartOrder, getSortOrder } from './catalogueOrders';

function hasCredit({ directors, cast }: CatalogueTitle, person: string): boolean {
  return Boolean(directors?.includes(person) || cast?.includes(person));
}

export function browseCatalogue(
  catalogue: CatalogueView,
  request: CheckedRequestOf<typeof browseCalls.browse>,
): CardPage {
  const { context, chart, person, filter, sort, watchedIds, offset, limit } = request;
  const { titles } = catalogue;
  const passesFilter = catalogue.matcher(filter, context, watchedIds);
  const isHiddenGem = request.hiddenGems && hiddenGemTest(titles);

  // One pass in storage order is several times faster than visiting the titles in sorted order.
  const matchMask = titles.map(
    (title) =>
      (!person || hasCredit(title, person)) &&
      (!isHiddenGem || isHiddenGem(title)) &&
      passesFilter(title),
  );
  const chartMatches = chart
    ? getChartOrder(catalogue, chart).filter((index) => matchMask[index])
    : [];
  for (const index of chartMatches) matchMask[index] = false;
  const otherMatches = getSortOrder(catalogue, sort).filter((index) => matchMask[index]);

  const charted = request.afterChart ? [] : chartMatches;
  const matches = charted.concat(otherMatches);
  const page = matches.slice(offset, offset + limit).flatMap((index) => titles[index] ?? []);
  return { cards: page.map(catalogue.cardOf), total: matches.length, charted: charted.length };
}
