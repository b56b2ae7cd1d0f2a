import { z } from 'zod/v3';
import { countrySchema, imdbIdSchema } from '@/domain/entities/primitives';
import { titleCardSchema, titleTypeSchema } from '@/domain/entities/title';
import { defineCalls } from './call';
import { CATALOGUE_ENDPOINT } from './catalogueShapes';

/** Small enough that validating one reply does not block the screen. */
export const MAX_TITLES_PER_MATCH = 1000;
export const MAX_TITLE_NAME_LENGTH = 500;

/** How another service's file identifies a title. */
const titleReferenceSchema = z.object({
  imdbId: imdbIdSchema.optional(),
  name: z.string().max(MAX_TITLE_NAME_LENGTH).optional(),
  year: z.number().int().optional(),
  type: titleTypeSchema.optional(),
});
export type TitleReference = z.infer<typeof titleReferenceSchema>;

/** `card` is a certain match. Without it, `candidates` holds the possible ones, if any. */
const titleMatchSchema = z.object({
  card: titleCardSchema.optional(),
  candidates: z.array(titleCardSchema),
});
export type TitleMatch = z.infer<typeof titleMatchSchema>;

export const historyCalls = defineCalls(CATALOGUE_ENDPOINT, {
  /** The reply has one match for each of `titles`, in the same order. */
  matchTitles: {
    request: z.object({
      country: countrySchema,
      titles: z.array(titleReferenceSchema).max(MAX_TITLES_PER_MATCH),
    }),
    reply: z.array(titleMatchSchema),
  },
});
