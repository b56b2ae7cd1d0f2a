import { z } from 'zod/v3';
import { titleCardSchema } from '@/domain/entities/title';
import { titleFilterSchema } from '@/domain/entities/titleFilter';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT, watchContextSchema } from './catalogueShapes';

export const QUERY_LENGTH = { min: 2, max: 200 };
export const SEARCH_DEBOUNCE_MS = 400;

export const searchCalls = defineCalls(CATALOGUE_ENDPOINT, {
  search: {
    request: z.object({
      context: watchContextSchema,
      query: z.string().trim().min(QUERY_LENGTH.min).max(QUERY_LENGTH.max),
      filter: titleFilterSchema.default({}),
    }),
    reply: z.array(titleCardSchema),
  },
});
