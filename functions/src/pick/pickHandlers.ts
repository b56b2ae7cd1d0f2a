import type { pickCalls } from '@/domain/calls/pickCalls';
import type { LoadCatalogue } from '../catalogue/catalogueLoader';
import type { Handlers } from '../shared/serve';
import { findCandidates } from './findCandidates';
import { findSimilar } from './findSimilar';

export function pickHandlers(load: LoadCatalogue): Handlers<typeof pickCalls> {
  return {
    candidates: async (request) => findCandidates(await load(request.context.country), request),
    similar: async ({ imdbId, context }) =>
      findSimilar(await load(context.country), imdbId, context),
  };
}
