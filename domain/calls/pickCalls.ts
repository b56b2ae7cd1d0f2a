import { z } from 'zod/v3';
import { genreSchema, GENRES } from '@/domain/entities/genre';
import { imdbIdSchema } from '@/domain/entities/primitives';
import { titleCardSchema } from '@/domain/entities/title';
import { titleFilterSchema } from '@/domain/entities/titleFilter';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT, imdbIdsSchema, watchContextSchema } from './catalogueShapes';

export const pickCalls = defineCalls(CATALOGUE_ENDPOINT, {
  candidates: {
    request: z.object({
      context: watchContextSchema,
      filter: titleFilterSchema,
      hiddenGems: z.boolean(),
      favouriteGenres: z.array(genreSchema).max(GENRES.length),
      /** The titles given one star, then those given two, up to five. They are never offered. */
      idsByStars: z.array(imdbIdsSchema).length(5),
      /** The rest of the library, and what the viewer has turned down. */
      excludedIds: imdbIdsSchema,
    }),
    reply: z.object({
      /** Most appealing first, and enough that the app can make many shortlists by itself. */
      cards: z.array(titleCardSchema),
      hasMore: z.boolean(),
      likedGenres: z.array(genreSchema),
      /** For when these run out: the nearest wider filter that finds others. */
      widerFilter: titleFilterSchema.optional(),
    }),
  },
  /** Those included with the viewer's services come first. */
  similar: {
    request: z.object({ context: watchContextSchema, imdbId: imdbIdSchema }),
    reply: z.array(titleCardSchema),
  },
});
