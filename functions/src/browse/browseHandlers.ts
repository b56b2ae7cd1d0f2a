import type { browseCalls } from '@/domain/calls/browseCalls';
import { rankChart } from '@/domain/policies/charts';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import type { Handlers } from '../shared/serve';

export function browseHandlers(load: LoadCatalogue): Handlers<typeof browseCalls> {
  return {
    async browse({ context, chart, filter, watchedIds, offset, limit }) {
      const catalogue = await load(context.country);
      const matches = catalogue.matcher(filter, context, watchedIds);
      const charted = new Set(chart ? rankChart(chart, catalogue.trends, catalogue.byId) : []);
      const found = [...charted]
        .filter(matches)
        .concat(catalogue.titles.filter((title) => matches(title) && !charted.has(title)));
      return {
        cards: found.slice(offset, offset + limit).map(catalogue.cardOf),
        total: found.length,
      };
    },
  };
}
