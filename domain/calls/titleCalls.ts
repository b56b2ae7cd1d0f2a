import { z } from 'zod/v3';
import { chartSchema } from '@/domain/entities/chart';
import { offersByCountrySchema } from '@/domain/entities/offer';
import { countrySchema, imdbIdSchema } from '@/domain/entities/primitives';
import { directorySchema } from '@/domain/entities/service';
import { titleCardSchema, titleSchema, titleTypeSchema } from '@/domain/entities/title';
import { defineCalls } from './call';

export const cardPageSchema = z.object({
  cards: z.array(titleCardSchema),
  total: z.number(),
  /** How many of the total are in the chart. They come first. */
  charted: z.number(),
});
export type CardPage = z.infer<typeof cardPageSchema>;

export const CHART_PAGE_SIZE = 43;

/** Answers that need a few documents and never the whole catalogue in memory. */
export const titleCalls = defineCalls('titles', {
  /** Every service, with the coverage of one country. */
  directory: { request: z.object({ country: countrySchema }), reply: directorySchema },
  resolve: {
    request: z.object({ imdbId: imdbIdSchema }),
    reply: z.object({ title: titleSchema, offers: offersByCountrySchema }),
  },
  chartFront: {
    request: z.object({ chart: chartSchema, type: titleTypeSchema, country: countrySchema }),
    reply: cardPageSchema,
  },
});
