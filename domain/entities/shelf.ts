import { z } from 'zod/v3';
import { imdbIdSchema, instantSchema } from './primitives';

/** The newest of each that friends see. Together they fit one Firestore document. */
export const SHELF_LIMIT = { watching: 10_000, watchlist: 20_000, recent: 3 };

const YEAR_3000 = Date.UTC(3000, 0);

const shelfItemSchema = z.object({
  imdbId: imdbIdSchema,
  /** When it was saved, started, or last moved on by an episode. */
  at: instantSchema.min(0).max(YEAR_3000).catch(0),
  season: z.number().int().optional(),
  episode: z.number().int().optional(),
});
export type ShelfItem = z.infer<typeof shelfItemSchema>;

const shelfSchema = z.object({
  version: z.literal(1),
  watching: z.array(shelfItemSchema),
  /** IMDb ids, newest first, between spaces: Firestore handles one string far faster than a long array. */
  watchlist: z.string(),
  lastSaved: z.array(shelfItemSchema),
});
/** All that friends may see of a library. */
export type Shelf = z.infer<typeof shelfSchema>;

export const EMPTY_SHELF: Shelf = { version: 1, watching: [], watchlist: '', lastSaved: [] };

/** A shelf comes from its owner's device, so one that is malformed counts as missing. */
export function readShelf(stored: unknown): Shelf | undefined {
  return shelfSchema.safeParse(stored).data;
}

export function watchlistOf(shelf: Shelf): string[] {
  return [...new Set(shelf.watchlist.match(/tt\d{7,10}/g))];
}

/** The part of a shelf that is copied to each friend. */
export const recentTitlesSchema = z.object({
  watching: z.array(shelfItemSchema),
  saved: z.array(shelfItemSchema),
});
export type RecentTitles = z.infer<typeof recentTitlesSchema>;
