import type { historyCalls } from '@/domain/calls/historyCalls';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import type { Handlers } from '../shared/serve';
import { matchTitle } from './matchTitle';

export function createHistoryHandlers(loadCatalogue: LoadCatalogue): Handlers<typeof historyCalls> {
  return {
    async matchTitles({ country, titles }) {
      const catalogue = await loadCatalogue(country);
      return titles.map((reference) => {
        const { title, candidates } = matchTitle(catalogue, reference);
        return {
          card: title && catalogue.cardOf(title),
          candidates: candidates.map(catalogue.cardOf),
        };
      });
    },
  };
}
