import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { releaseYear, type TitleCard } from '@/domain/entities/title';
import { foldName } from '../foldName';
import { titleSortKey } from './titleOrder';

export const SHELF_SORTS = [
  'added',
  'title',
  'watched',
  'myRating',
  'rating',
  'year',
  'runtime',
] as const;
export type ShelfSort = (typeof SHELF_SORTS)[number];

/** What a library adds to the filter that every screen shares. */
export interface ShelfFilter {
  q?: string;
  myRating?: number | 'none';
  director?: string;
  watchedYear?: number;
}

type Cards = ReadonlyMap<string, TitleCard>;
type SortKey = number | string | undefined;

/** Folding thousands of names is slow, and a shelf is arranged again after every edit. */
function oncePerCard(derive: (card: TitleCard) => string): (card: TitleCard) => string {
  const known = new WeakMap<TitleCard, string>();
  return (card) => {
    const derived = known.get(card) ?? derive(card);
    known.set(card, derived);
    return derived;
  };
}

const titleKeyOf = oncePerCard((card) => titleSortKey(card.name));

/** Without spaces, so that "spiderman" and "spider man" both find Spider-Man. */
const searchTextOf = oncePerCard((card) =>
  [card.name, card.year, ...(card.directors ?? [])]
    .map((text) => foldName(text).replaceAll(' ', ''))
    .join(' '),
);

/** The sign is the order that people expect first: 1 rises and -1 falls. */
const ORDERS: Record<ShelfSort, [1 | -1, (entry: LibraryEntry, card?: TitleCard) => SortKey]> = {
  added: [-1, (entry) => entry.addedAt],
  title: [1, (_, card) => card && titleKeyOf(card)],
  watched: [-1, (entry) => entry.watchedOn && `${entry.watchedOn} ${entry.finishedAt ?? ''}`],
  myRating: [-1, (entry) => entry.userRating],
  rating: [-1, (_, card) => card?.rating],
  year: [-1, (_, card) => card && releaseYear(card)],
  runtime: [1, (_, card) => card?.runtimeMin],
};

/** Titles whose value is unknown come last either way. Equal ones go newest first. */
export function sortShelf(
  entries: readonly LibraryEntry[],
  cards: Cards,
  sort: ShelfSort,
  reversed = false,
): LibraryEntry[] {
  const [usual, keyOf] = ORDERS[sort];
  const direction = reversed ? -usual : usual;
  return entries
    .map((entry) => ({ entry, key: keyOf(entry, cards.get(entry.imdbId)) }))
    .sort((a, b) => {
      if (a.key === b.key) {
        return b.entry.addedAt - a.entry.addedAt || (a.entry.imdbId < b.entry.imdbId ? -1 : 1);
      }
      if (a.key === undefined) return 1;
      if (b.key === undefined) return -1;
      return a.key < b.key ? -direction : direction;
    })
    .map(({ entry }) => entry);
}

export function shelfMatcher(
  { q = '', myRating, director, watchedYear }: ShelfFilter,
  cards: Cards,
): (entry: LibraryEntry) => boolean {
  const words = foldName(q).split(' ').filter(Boolean);
  return (entry) => {
    const card = cards.get(entry.imdbId);
    if (myRating && (entry.userRating ?? 'none') !== myRating) return false;
    if (watchedYear && !entry.watchedOn?.startsWith(`${watchedYear}-`)) return false;
    if (director && !card?.directors?.includes(director)) return false;
    return words.every((word) => card && searchTextOf(card).includes(word));
  };
}
