import MiniSearch from 'minisearch';
import type { searchCalls } from '@/domain/calls/searchCalls';
import { foldName } from '@/domain/policies/foldName';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import { derived } from '../catalogue/derived';
import type { Handlers } from '../shared/serve';
import type { CatalogueTitle } from '../snapshot/pointer';

const MAX_RESULTS = 40;

const indexOf = derived((titles: readonly CatalogueTitle[]) => {
  const index = new MiniSearch<CatalogueTitle>({
    idField: 'imdbId',
    fields: ['name', 'originalName'],
    tokenize: (text) => foldName(text).split(' '),
    searchOptions: { prefix: true, fuzzy: 0.2, combineWith: 'AND' },
  });
  index.addAll(titles);
  return index;
});

export function searchHandlers(load: LoadCatalogue): Handlers<typeof searchCalls> {
  return {
    async search({ context, query, filter }) {
      const catalogue = await load(context.country);
      const typed = foldName(query);
      const rank = (title: CatalogueTitle): number => {
        const name = foldName(title.name);
        const closeness = name === typed ? 4 : name.startsWith(typed) ? 2 : 0;
        return closeness + Math.log10(1 + (title.votes ?? 0));
      };
      return indexOf(catalogue.titles)
        .search(query)
        .flatMap(({ id }) => catalogue.byId.get(id) ?? [])
        .filter(catalogue.matcher(filter, context))
        .map((title) => ({ title, rank: rank(title) }))
        .sort((a, b) => b.rank - a.rank)
        .slice(0, MAX_RESULTS)
        .map(({ title }) => catalogue.cardOf(title));
    },
  };
}
