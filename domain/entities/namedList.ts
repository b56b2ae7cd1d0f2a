import { z } from 'zod/v3';
import { imdbIdSchema, instantSchema } from './primitives';

export const namedListSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instantSchema,
});
export type NamedList = z.infer<typeof namedListSchema>;

export const listItemSchema = z.object({
  watchlistId: z.string(),
  imdbId: imdbIdSchema,
  /** Sparse, so that moving one item rewrites no other. */
  position: z.number(),
  addedAt: instantSchema,
});
export type ListItem = z.infer<typeof listItemSchema>;

export function listItemId(item: Pick<ListItem, 'watchlistId' | 'imdbId'>): string {
  return `${item.watchlistId}:${item.imdbId}`;
}

export function splitListItemId(id: string): Pick<ListItem, 'watchlistId' | 'imdbId'> {
  const colon = id.lastIndexOf(':');
  return { watchlistId: id.slice(0, colon), imdbId: id.slice(colon + 1) };
}

export const MAX_LIST_NAME_LENGTH = 40;
export const FREE_LIST_LIMIT = 3;
export const FREE_ITEM_LIMIT = 100;
/** A list is one document, and this is what one safely holds. */
export const LIST_ITEM_CEILING = 10_000;
