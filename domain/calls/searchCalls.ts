import { z } from 'zod/v3';
import { titleCardSchema } from '@/domain/entities/title';
import { titleFilterSchema } from '@/domain/entities/titleFilter';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT, watchContextSchema } from './catalogueShapes';

export const QUERY_LENGTH = { min: 2, max: 200 };
export const SEARCH_DEBOUNCE_MS = 400;

/** The original name explains a result whose own name looks nothing like the query. */
const foundCardSchema = titleCardSchema.extend({ originalName: z.string().optional() });
export type FoundCard = z.infer<typeof foundCardSchema>;

export const searchCalls = defineCalls(CATALOGUE_ENDPOINT, {
  /** By name, original name, name and year, or an IMDb id or link. */
  search: {
    request: z.object({
      context: watchContextSchema,
      query: z.string().trim().min(QUERY_LENGTH.min).max(QUERY_LENGTH.max),
      filter: titleFilterSchema.default({}),
    }),
    reply: z.object({
      /** The best of the total. */
      cards: z.array(foundCardSchema),
      total: z.number(),
      /** Titles that the query found and the filter left out. */
      filteredOut: z.number(),
    }),
  },
});
