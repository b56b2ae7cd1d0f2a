import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import {
  EMPTY_SHELF,
  SHELF_LIMIT,
  watchlistOf,
  type RecentTitles,
  type Shelf,
  type ShelfItem,
} from '@/domain/entities/shelf';

/** Ties go by id, so that every device derives the same shelf. */
function newestFirst(a: ShelfItem, b: ShelfItem): number {
  return b.at - a.at || (a.imdbId < b.imdbId ? -1 : 1);
}

/** The titles with the watchlist status, newest first. */
export function savedItems(entries: readonly LibraryEntry[]): ShelfItem[] {
  return entries
    .filter((entry) => entry.status === 'watchlist')
    .map(({ imdbId, addedAt }) => ({ imdbId, at: Math.max(0, addedAt) }))
    .sort(newestFirst)
    .slice(0, SHELF_LIMIT.watchlist);
}

/**
 * The one way from a private library to what friends see. Entries do not record when they were
 * started or moved on, so that is learnt by comparing with the shelf as it was last published.
 */
export function projectShelf(
  entries: readonly LibraryEntry[],
  published: Shelf | undefined,
  now: Instant,
): Shelf {
  const wasWatching = new Map(published?.watching.map((item) => [item.imdbId, item]));
  const wasSaved = new Set(published && watchlistOf(published));

  function lastMovedAt({ imdbId, season, episode, addedAt, imported }: LibraryEntry): Instant {
    const before = wasWatching.get(imdbId);
    if (before) return before.season === season && before.episode === episode ? before.at : now;
    const isHistory = !published || (imported && !wasSaved.has(imdbId));
    return isHistory ? addedAt : now;
  }

  const saved = savedItems(entries);
  return {
    version: 1,
    watching: entries
      .filter((entry) => entry.status === 'watching')
      .map((entry) => ({
        imdbId: entry.imdbId,
        at: lastMovedAt(entry),
        ...(entry.season && { season: entry.season }),
        ...(entry.episode && { episode: entry.episode }),
      }))
      .sort(newestFirst)
      .slice(0, SHELF_LIMIT.watching),
    watchlist: saved.map((item) => item.imdbId).join(' '),
    lastSaved: saved.slice(0, SHELF_LIMIT.recent),
  };
}

export function recentTitlesOf(shelf: Shelf = EMPTY_SHELF): RecentTitles {
  return {
    watching: shelf.watching.slice(0, SHELF_LIMIT.recent),
    saved: shelf.lastSaved.slice(0, SHELF_LIMIT.recent),
  };
}
