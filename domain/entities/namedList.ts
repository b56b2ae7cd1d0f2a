import type { Instant } from './primitives';

export interface NamedList {
  id: string;
  name: string;
  createdAt: Instant;
}

export interface ListItem {
  watchlistId: string;
  imdbId: string;
  /** Sparse, so that moving one item rewrites no other. */
  position: number;
  addedAt: Instant;
}

export function listItemId(item: Pick<ListItem, 'watchlistId' | 'imdbId'>): string {
  return `${item.watchlistId}:${item.imdbId}`;
}

export const MAX_LIST_NAME_LENGTH = 40;
export const FREE_LIST_LIMIT = 3;
export const FREE_ITEM_LIMIT = 100;
/** A list is one document, and this is what one safely holds. */
export const LIST_ITEM_CEILING = 10_000;
