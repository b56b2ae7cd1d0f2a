import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReplyOf } from '@/domain/calls/call';
import { QUERY_LENGTH, SEARCH_DEBOUNCE_MS, searchCalls } from '@/domain/calls/searchCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { useUrlFilter } from '../filters/useUrlFilter';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { useSettled } from '../hooks/useSettled';
import { useWatchContext } from '../watch/WatchContextProvider';
import { useRecentSearches } from './useRecentSearches';

export interface SearchModel {
  typed: string;
  setTyped: (text: string) => void;
  /** What was typed, once typing paused. */
  query: string;
  filter: TitleFilter;
  setFilter: (filter: TitleFilter) => void;
  /** Too little is typed to search for. */
  idle: boolean;
  /** The last query's results stay up until the next one's come. */
  found: ReplyOf<typeof searchCalls.search> | undefined;
  waiting: boolean;
  failed: boolean;
  retry: () => void;
  /** Call when the viewer acts on a search, which makes it worth offering again. */
  keepQuery: () => void;
}

export function useSearch(): SearchModel {
  const { q = '' } = useLocalSearchParams();
  // The router's own setParams would reach whichever screen is open when typing has paused.
  const { setParams } = useNavigation<{ setParams: (params: { q?: string }) => void }>();
  const { context } = useWatchContext();
  const { remember } = useRecentSearches();
  const [{ type, myServices }, setFilter] = useUrlFilter();
  const filter = { type, myServices };
  const [typed, setTyped] = useState(String(q).slice(0, QUERY_LENGTH.max));
  const latest = typed.trim();
  const query = useSettled(latest, SEARCH_DEBOUNCE_MS);
  useEffect(() => setParams({ q: query || undefined }), [query, setParams]);

  const enabled = query.length >= QUERY_LENGTH.min;
  const results = useCall(
    searchCalls.search,
    { context, query, filter },
    { enabled, placeholderData: keepPreviousData },
  );
  const idle = latest.length < QUERY_LENGTH.min;
  const failed = hasFailed(results);
  const outdated = results.isPlaceholderData && (!enabled || failed || !results.data?.total);

  return {
    typed,
    setTyped,
    query,
    filter,
    setFilter,
    idle,
    found: idle || outdated ? undefined : results.data,
    waiting: latest !== query || results.isPlaceholderData,
    failed,
    retry: () => void results.refetch(),
    keepQuery() {
      if (!idle) remember(latest);
    },
  };
}
