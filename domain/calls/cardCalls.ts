import { z } from 'zod/v3';
import { countrySchema } from '@/domain/entities/primitives';
import { titleCardSchema } from '@/domain/entities/title';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT, imdbIdsSchema } from './catalogueShapes';

export const cardCalls = defineCalls(CATALOGUE_ENDPOINT, {
  /** Ids that the catalogue does not know are left out of the reply. */
  cards: {
    request: z.object({ imdbIds: imdbIdsSchema, country: countrySchema }),
    reply: z.array(titleCardSchema),
  },
});
