import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { foldName } from '../foldName';
import { memoiseByCard } from './memoiseByCard';

/** The criteria that Library adds to TitleFilter. */
export interface EntryFilter {
  q?: string;
  myRating?: number | 'none';
  director?: string;
  watchedYear?: number;
}

/** Without spaces, so that "spiderman" and "spider man" both find Spider-Man. */
const getSearchText = memoiseByCard((card) =>
  [card.name, card.year, ...(card.directors ?? [])]
    .map((text) => foldName(text).replaceAll(' ', ''))
    .join(' '),
);

export function filterEntries(
  entries: readonly LibraryEntry[],
  cards: ReadonlyMap<string, TitleCard>,
  { q = '', myRating, director, watchedYear }: EntryFilter,
): readonly LibraryEntry[] {
  if (!q && !myRating && !director && !watchedYear) return entries;
  const terms = foldName(q).split(' ').filter(Boolean);
  return entries.filter((entry) => {
    if (myRating && (entry.userRating ?? 'none') !== myRating) return false;
    if (watchedYear && !entry.watchedOn?.startsWith(`${watchedYear}-`)) return false;
    const card = cards.get(entry.imdbId);
    if (director && !card?.directors?.includes(director)) return false;
    return terms.every((term) => card && getSearchText(card).includes(term));
  });
}

export function countByStatus(entries: readonly LibraryEntry[]): Record<WatchStatus, number> {
  const counts = { watching: 0, watchlist: 0, watched: 0 };
  for (const { status } of entries) counts[status] += 1;
  return counts;
}
