import type { CheckedRequestOf, ReplyOf } from '@/domain/calls/call';
import type { searchCalls } from '@/domain/calls/searchCalls';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { searchTitles } from './searchTitles';

const MAX_RESULTS = 50;

export function searchCatalogue(
  catalogue: CatalogueView,
  { context, query, filter }: CheckedRequestOf<typeof searchCalls.search>,
): ReplyOf<typeof searchCalls.search> {
  const [imdbId = ''] = /tt\d+/.exec(query.toLowerCase()) ?? [];
  const titleWithId = catalogue.byId.get(imdbId);
  const matches = titleWithId ? [titleWithId] : searchTitles(catalogue.titles, query);
  const filtered = matches.filter(catalogue.matcher(filter, context));
  return {
    cards: filtered
      .slice(0, MAX_RESULTS)
      .map((title) => ({ ...catalogue.cardOf(title), originalName: title.originalName })),
    total: filtered.length,
    filteredOut: matches.length - filtered.length,
  };
}
