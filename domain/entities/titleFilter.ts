import { z } from 'zod/v3';
import { genreSchema, GENRES } from './genre';
import { serviceIdSchema } from './primitives';
import { titleTypeSchema } from './title';

const yearSchema = z.number().int().min(1000).max(9999);

export const titleFilterSchema = z
  .object({
    type: titleTypeSchema,
    /** A title needs any one of these. */
    genres: z.array(genreSchema).max(GENRES.length),
    excludedGenres: z.array(genreSchema).max(GENRES.length),
    yearFrom: yearSchema,
    yearTo: yearSchema,
    maxRuntime: z.number().int().positive(),
    minRating: z.number().min(0).max(10),
    myServices: z.boolean(),
    /** Services that count besides the viewer's own. */
    serviceIds: z.array(serviceIdSchema).max(100),
    hideWatched: z.boolean(),
  })
  .partial();
export type TitleFilter = z.infer<typeof titleFilterSchema>;
