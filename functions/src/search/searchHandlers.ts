import type { searchCalls } from '@/domain/calls/searchCalls';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import type { Handlers } from '../shared/serve';
import { searchCatalogue } from './searchCatalogue';

export function searchHandlers(load: LoadCatalogue): Handlers<typeof searchCalls> {
  return {
    search: async (request) => searchCatalogue(await load(request.context.country), request),
  };
}
