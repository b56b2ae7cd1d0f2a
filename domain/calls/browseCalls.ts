import { z } from 'zod/v3';
import { chartSchema } from '@/domain/entities/chart';
import { titleFilterSchema } from '@/domain/entities/titleFilter';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT, imdbIdsSchema, watchContextSchema } from './catalogueShapes';
import { cardPageSchema, CHART_PAGE_SIZE } from './titleCalls';

export const browseCalls = defineCalls(CATALOGUE_ENDPOINT, {
  /** The chart's matches, if a chart is named, and then the rest of the catalogue's. */
  browse: {
    request: z.object({
      context: watchContextSchema,
      chart: chartSchema.optional(),
      filter: titleFilterSchema,
      watchedIds: imdbIdsSchema.default([]),
      offset: z.number().int().min(0).default(0),
      limit: z.number().int().min(0).max(200).default(CHART_PAGE_SIZE),
    }),
    reply: cardPageSchema,
  },
});
