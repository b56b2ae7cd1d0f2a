import type { browseCalls } from '@/domain/calls/browseCalls';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import type { Handlers } from '../shared/serve';
import { browseCatalogue } from './browseCatalogue';

export function browseHandlers(load: LoadCatalogue): Handlers<typeof browseCalls> {
  return {
    browse: async (request) => browseCatalogue(await load(request.context.country), request),
  };
}
