import type { cardCalls } from '@/domain/calls/cardCalls';
import type { Handlers } from '../shared/serve';
import type { LoadCatalogue } from './catalogueLoader';

export function cardHandlers(load: LoadCatalogue): Handlers<typeof cardCalls> {
  return {
    async cards({ imdbIds, country }) {
      const catalogue = await load(country);
      return imdbIds.flatMap((imdbId) => catalogue.byId.get(imdbId) ?? []).map(catalogue.cardOf);
    },
  };
}
