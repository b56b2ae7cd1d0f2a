import { z } from 'zod/v3';
import { genreSchema } from './genre';
import { offerSchema, type Offer } from './offer';
import { instantSchema } from './primitives';

export const titleTypeSchema = z.enum(['movie', 'series']);
export type TitleType = z.infer<typeof titleTypeSchema>;

const titleFactsSchema = z.object({
  imdbId: z.string(),
  type: titleTypeSchema,
  name: z.string(),
  /** "2008", "2008–2013", or empty when unknown. */
  year: z.string(),
  genres: z.array(genreSchema),
  runtimeMin: z.number().optional(),
  rating: z.number().optional(),
  votes: z.number().optional(),
  totalSeasons: z.number().optional(),
  episodeCounts: z.array(z.number()).optional(),
  posterUrl: z.string().optional(),
  directors: z.array(z.string()).optional(),
});
export type TitleFacts = z.infer<typeof titleFactsSchema>;

export const titleSchema = titleFactsSchema.extend({
  plot: z.string(),
  originalName: z.string().optional(),
  cast: z.array(z.string()).optional(),
  fetchedAt: instantSchema,
});
export type Title = z.infer<typeof titleSchema>;

/** A title with its offers in one country: all that a list needs, so no row costs a read. */
export const titleCardSchema = titleFactsSchema.extend({
  country: z.string(),
  offers: z.array(offerSchema),
});
export type TitleCard = z.infer<typeof titleCardSchema>;

export function toCard(title: TitleFacts, country: string, offers: Offer[] = []): TitleCard {
  return {
    imdbId: title.imdbId,
    type: title.type,
    name: title.name,
    year: title.year,
    genres: title.genres,
    runtimeMin: title.runtimeMin,
    rating: title.rating,
    votes: title.votes,
    totalSeasons: title.totalSeasons,
    episodeCounts: title.episodeCounts,
    posterUrl: title.posterUrl,
    directors: title.directors,
    country,
    offers,
  };
}

export function releaseYear(title: Pick<TitleFacts, 'year'>): number | undefined {
  return title.year ? parseInt(title.year, 10) : undefined;
}
