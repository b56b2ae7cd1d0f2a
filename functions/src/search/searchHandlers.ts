import type { searchCalls } from '@/domain/calls/searchCalls';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import type { Handlers } from '../shared/serve';
import { searchTitles } from './searchTitles';

const MAX_RESULTS = 50;

export function searchHandlers(load: LoadCatalogue): Handlers<typeof searchCalls> {
  return {
    async search({ context, query, filter }) {
      const catalogue = await load(context.country);
      const [imdbId = ''] = /tt\d+/.exec(query.toLowerCase()) ?? [];
      const identified = catalogue.byId.get(imdbId);
      const found = identified ? [identified] : searchTitles(catalogue.titles, query);
      const kept = found.filter(catalogue.matcher(filter, context));
      return {
        cards: kept
          .slice(0, MAX_RESULTS)
          .map((title) => ({ ...catalogue.cardOf(title), originalName: title.originalName })),
        total: kept.length,
        filteredOut: found.length - kept.length,
      };
    },
  };
}
