import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { releaseYear, type TitleCard } from '@/domain/entities/title';
import { memoiseByCard } from './memoiseByCard';
import { titleSortKey } from './titleOrder';

export const ENTRY_SORTS = [
  'added',
  'title',
  'watched',
  'myRating',
  'rating',
  'year',
  'runtime',
] as const;
export type EntrySort = (typeof ENTRY_SORTS)[number];

type SortKey = number | string | undefined;

interface Ordering {
  /** The default direction. */
  ascending: boolean;
  getKey: (entry: LibraryEntry, card: TitleCard | undefined) => SortKey;
}

const getTitleKey = memoiseByCard((card) => titleSortKey(card.name));

const ORDERINGS: Record<EntrySort, Ordering> = {
  added: { ascending: false, getKey: (entry) => entry.addedAt },
  title: { ascending: true, getKey: (_, card) => card && getTitleKey(card) },
  watched: {
    ascending: false,
    getKey: ({ watchedOn, finishedAt = '' }) => watchedOn && `${watchedOn} ${finishedAt}`,
  },
  myRating: { ascending: false, getKey: (entry) => entry.userRating },
  rating: { ascending: false, getKey: (_, card) => card?.rating },
  year: { ascending: false, getKey: (_, card) => card && releaseYear(card) },
  runtime: { ascending: true, getKey: (_, card) => card?.runtimeMin },
};

interface Row {
  entry: LibraryEntry;
  key: SortKey;
}

function mergeSorted(left: Row[], right: Row[], compare: (a: Row, b: Row) => number): Row[] {
  const merged: Row[] = [];
  let rightIndex = 0;
  for (const row of left) {
    let next = right[rightIndex];
    while (next && compare(next, row) < 0) {
      merged.push(next);
      rightIndex += 1;
      next = right[rightIndex];
    }
    merged.push(row);
  }
  return merged.concat(right.slice(rightIndex));
}

type EntrySorter = (
  entries: readonly LibraryEntry[],
  cards: ReadonlyMap<string, TitleCard>,
) => LibraryEntry[];

/**
 * Unknown values sort last in either direction, and ties sort newest first. The sorter caches its
 * last result: given the same `cards`, it sorts only changed entries and merges them into the rest.
 */
export function createEntrySorter(sort: EntrySort, reversed = false): EntrySorter {
  const { ascending, getKey } = ORDERINGS[sort];
  const direction = ascending === reversed ? -1 : 1;
  let rows: Row[] = [];
  let sortedCards: ReadonlyMap<string, TitleCard> | undefined;

  function compareRows(a: Row, b: Row): number {
    if (a.key === b.key) {
      return b.entry.addedAt - a.entry.addedAt || (a.entry.imdbId < b.entry.imdbId ? -1 : 1);
    }
    if (a.key === undefined) return 1;
    if (b.key === undefined) return -1;
    return a.key < b.key ? -direction : direction;
  }

  return (entries, cards) => {
    const unsorted = new Set(entries);
    const unchangedRows =
      cards === sortedCards ? rows.filter(({ entry }) => unsorted.delete(entry)) : [];
    const changedRows = Array.from(unsorted, (entry) => ({
      entry,
      key: getKey(entry, cards.get(entry.imdbId)),
    }));
    sortedCards = cards;
    rows = mergeSorted(unchangedRows, changedRows.sort(compareRows), compareRows);
    return rows.map(({ entry }) => entry);
  };
}
