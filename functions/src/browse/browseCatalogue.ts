import type { browseCalls } from '@/domain/calls/browseCalls';
import type { CheckedRequestOf } from '@/domain/calls/call';
import type { CardPage } from '@/domain/calls/titleCalls';
import { rankChart } from '@/domain/policies/charts';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { hiddenGemTest } from '../pick/hiddenGems';
import type { CatalogueTitle } from '../snapshot/pointer';
import { CATALOGUE_ORDERS } from './catalogueOrders';

function credits({ directors, cast }: CatalogueTitle, person: string): boolean {
  return Boolean(directors?.includes(person) || cast?.includes(person));
}

export function browseCatalogue(
  catalogue: CatalogueView,
  request: CheckedRequestOf<typeof browseCalls.browse>,
): CardPage {
  const { context, chart, person, filter, sort, watchedIds, offset, limit } = request;
  const passes = catalogue.matcher(filter, context, watchedIds);
  const isGem = request.hiddenGems && hiddenGemTest(catalogue.titles);
  const matches = (title: CatalogueTitle): boolean =>
    (!person || credits(title, person)) && (!isGem || isGem(title)) && passes(title);

  const inChart = new Set(chart && rankChart(chart, catalogue.trends, catalogue.byId));
  const charted = request.afterChart ? [] : [...inChart].filter(matches);
  const found = charted.concat(
    CATALOGUE_ORDERS[sort](catalogue.titles).filter(
      (title) => matches(title) && !inChart.has(title),
    ),
  );
  return {
    cards: found.slice(offset, offset + limit).map(catalogue.cardOf),
    total: found.length,
    charted: charted.length,
  };
}
