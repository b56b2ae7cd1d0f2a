import { z } from 'zod/v3';
import { chartSchema } from '@/domain/entities/chart';
import { titleFilterSchema } from '@/domain/entities/titleFilter';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT, imdbIdsSchema, watchContextSchema } from './catalogueShapes';
import { cardPageSchema, CHART_PAGE_SIZE } from './titleCalls';

export const catalogueSortSchema = z.enum(['popularity', 'rating', 'year']);
export type CatalogueSort = z.infer<typeof catalogueSortSchema>;

export const MAX_PERSON_LENGTH = 200;

export const browseCalls = defineCalls(CATALOGUE_ENDPOINT, {
  /** The chart's matches, if a chart is named, and then the rest of the catalogue's. */
  browse: {
    request: z.object({
      context: watchContextSchema,
      chart: chartSchema.optional(),
      /** Leaves the chart's own matches out. */
      afterChart: z.boolean().optional(),
      /** Only what this person directed or acted in. */
      person: z.string().max(MAX_PERSON_LENGTH).optional(),
      /** Only what Pick for Me counts as a hidden gem. */
      hiddenGems: z.boolean().optional(),
      filter: titleFilterSchema,
      /** Orders what follows the chart. */
      sort: catalogueSortSchema.default('popularity'),
      /** What the filter's hideWatched leaves out. */
      watchedIds: imdbIdsSchema.default([]),
      offset: z.number().int().min(0).default(0),
      /** Zero asks for the count alone. */
      limit: z.number().int().min(0).max(200).default(CHART_PAGE_SIZE),
    }),
    reply: cardPageSchema,
  },
});
