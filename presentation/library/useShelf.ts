import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { shelfMatcher, sortShelf, type ShelfSort } from '@/domain/policies/library/shelf';
import { useViewer } from '../di/ViewerContext';
import { useUrlFilter } from '../filters/useUrlFilter';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';
import { sortsOn } from './sortLooks';
import {
  SHELVES,
  useLibraryParams,
  type ChangeParams,
  type LibraryParams,
} from './useLibraryParams';
import { useSavedCardMatcher } from './useSavedCardMatcher';

export interface ShelfModel {
  status: WatchStatus;
  /** Before any search or filter. */
  total: number;
  shown: LibraryEntry[];
  narrowed: boolean;
  /** What the filter sheet counts among. */
  candidates: TitleCard[];
  matchesByShelf: { status: WatchStatus; count: number }[];
  sort: ShelfSort;
  params: LibraryParams;
  change: ChangeParams;
  filter: TitleFilter;
  setFilter: (filter: TitleFilter) => void;
  showAll: () => void;
}

export function useShelf(status: WatchStatus): ShelfModel {
  const { store, catalogue } = useViewer();
  const entries = useWatchableInFocus(store.entries);
  const cards = useWatchableInFocus(catalogue.cards);
  const [params, change] = useLibraryParams();
  const [filter, setFilter] = useUrlFilter();
  const passes = useSavedCardMatcher(filter);

  const { q, myRating, director, watchedYear, order } = params;
  const sort = sortsOn(status).find((offered) => offered === params.sort) ?? 'added';
  const found = entries.filter(shelfMatcher({ q, myRating, director, watchedYear }, cards));
  const matches = found.filter((entry) => passes(cards.get(entry.imdbId)));

  return {
    status,
    total: onShelf(entries, status).length,
    shown: sortShelf(onShelf(matches, status), cards, sort, order === 'reversed'),
    narrowed: Boolean(q ?? myRating ?? director ?? watchedYear ?? Object.keys(filter).length),
    candidates: onShelf(found, status)
      .map((entry) => cards.get(entry.imdbId))
      .filter((card) => card !== undefined),
    matchesByShelf: SHELVES.map((shelf) => ({
      status: shelf,
      count: onShelf(matches, shelf).length,
    })),
    sort,
    params,
    change,
    filter,
    setFilter,
    showAll() {
      change({ q: undefined, myRating: undefined, director: undefined, watchedYear: undefined });
      setFilter({});
    },
  };
}

function onShelf(entries: readonly LibraryEntry[], status: WatchStatus): LibraryEntry[] {
  return entries.filter((entry) => entry.status === status);
}
