import { useMemo } from 'react';
import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { countByStatus, filterEntries } from '@/domain/policies/library/entryFilter';
import { createEntrySorter, type EntrySort } from '@/domain/policies/library/entrySorter';
import { useViewer } from '../di/ViewerContext';
import { useUrlFilter } from '../filters/useUrlFilter';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';
import { sortsOn } from './sortLooks';
import { useLibraryParams, type ChangeParams, type LibraryParams } from './useLibraryParams';
import { useSavedCardMatcher } from './useSavedCardMatcher';

export interface EntryListModel {
  status: WatchStatus;
  /** Before any search or filter. */
  totalCount: number;
  matches: readonly LibraryEntry[];
  isFiltered: boolean;
  /** The entries that match `params`, before `filter` is applied. */
  candidates: readonly LibraryEntry[];
  /** Scans the whole library. */
  countMatchesByStatus: () => Record<WatchStatus, number>;
  sort: EntrySort;
  params: LibraryParams;
  changeParams: ChangeParams;
  filter: TitleFilter;
  setFilter: (filter: TitleFilter) => void;
  clearFilters: () => void;
}

/** Sorting precedes filtering, so a change of query or filter never sorts again. */
function useSortedEntries(status: WatchStatus, sort: EntrySort, reversed: boolean): LibraryEntry[] {
  const { store, catalogue } = useViewer();
  const sortEntries = useMemo(() => createEntrySorter(sort, reversed), [sort, reversed]);
  const entries = useWatchableInFocus(store.entries);
  const cards = useWatchableInFocus(catalogue.cards);
  return sortEntries(
    entries.filter((entry) => entry.status === status),
    cards,
  );
}

export function useEntryList(status: WatchStatus): EntryListModel {
  const { store, catalogue } = useViewer();
  const allEntries = useWatchableInFocus(store.entries);
  const cards = useWatchableInFocus(catalogue.cards);
  const [params, changeParams] = useLibraryParams();
  const [filter, setFilter] = useUrlFilter();
  const matchesCard = useSavedCardMatcher(filter);

  const { q, myRating, director, watchedYear, order } = params;
  const entryFilter = { q, myRating, director, watchedYear };
  const sort = sortsOn(status).find((option) => option === params.sort) ?? 'added';
  const sortedEntries = useSortedEntries(status, sort, order === 'reversed');
  const candidates = filterEntries(sortedEntries, cards, entryFilter);
  const hasFilter = Object.keys(filter).length > 0;
  const matchesFilter = (entry: LibraryEntry): boolean => matchesCard(cards.get(entry.imdbId));

  return {
    status,
    totalCount: sortedEntries.length,
    matches: hasFilter ? candidates.filter(matchesFilter) : candidates,
    isFiltered: Boolean(q ?? myRating ?? director ?? watchedYear ?? hasFilter),
    candidates,
    countMatchesByStatus: () =>
      countByStatus(filterEntries(allEntries, cards, entryFilter).filter(matchesFilter)),
    sort,
    params,
    changeParams,
    filter,
    setFilter,
    clearFilters() {
      changeParams({
        q: undefined,
        myRating: undefined,
        director: undefined,
        watchedYear: undefined,
      });
      setFilter({});
    },
  };
}
