import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { browseCalls, type CatalogueSort } from '@/domain/calls/browseCalls';
import { CHART_PAGE_SIZE, titleCalls, type CardPage } from '@/domain/calls/titleCalls';
import type { Chart } from '@/domain/entities/chart';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { narrowsBeyondType } from '@/domain/policies/filterParts';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useCardMatcher } from '../filters/useCardMatcher';
import { useWatchedIds } from '../filters/useWatchedIds';
import { hasFailed } from '../hooks/hasFailed';
import { useSelected } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';

interface BrowseQuery {
  filter: TitleFilter;
  chart?: Chart;
  afterChart?: boolean;
  person?: string;
  sort?: CatalogueSort;
}

export interface BrowsePages {
  /** Undefined until the first page has come. */
  cards: TitleCard[] | undefined;
  total: number | undefined;
  /** How many of the cards so far are in the chart. They come first. */
  charted: number;
  hasMore: boolean;
  failed: boolean;
  loadMore: () => void;
  retry: () => void;
}

interface Cursor {
  offset: number;
  /** Later pages leave out what the first did, or their offsets would skip titles. */
  watchedIds?: string[];
}

const FIRST_PAGE: Cursor = { offset: 0 };
/** Larger than the first page, so that fast scrolling rarely has to wait for a request. */
const NEXT_PAGE_SIZE = 120;

/** The catalogue's matches for a query, a page at a time. */
export function useBrowsePages(browse: BrowseQuery, { enabled = true } = {}): BrowsePages {
  const { filter, chart, person, sort = 'popularity' } = browse;
  const { type, myServices, hideWatched } = filter;
  const { backend } = usePorts();
  const { context } = useWatchContext();
  const { country, ownedServiceIds } = context;
  const watchedNow = useWatchedIds(hideWatched);
  const knowsWatched = useSelected(useViewer().store.sync, (sync) => hideWatched && sync.complete);
  // A title watched since the first page drops out here, so that the grid keeps its place.
  const stillPasses = useCardMatcher({ hideWatched });

  async function fetchPage(cursor: Cursor): Promise<CardPage & Cursor> {
    const { offset } = cursor;
    const watchedIds = cursor.watchedIds ?? watchedNow;
    const limit = offset === 0 ? CHART_PAGE_SIZE : NEXT_PAGE_SIZE;
    const isDefaultQuery =
      !person && !browse.afterChart && sort === 'popularity' && !narrowsBeyondType(filter);
    const page = await (offset === 0 && chart && type && isDefaultQuery
      ? backend.call(titleCalls.chartFront, { chart, type, country })
      : backend.call(browseCalls.browse, { ...browse, context, offset, limit, watchedIds }));
    return { ...page, offset, watchedIds };
  }

  const query = useInfiniteQuery({
    queryKey: ['browse', browse, country, myServices && ownedServiceIds, knowsWatched],
    enabled,
    initialPageParam: FIRST_PAGE,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    getNextPageParam: ({ cards, total, offset, watchedIds }) =>
      offset + cards.length < total ? { offset: offset + cards.length, watchedIds } : undefined,
  });
  const { data, hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const failed = hasFailed(query);
  const [front] = data?.pages ?? [];
  const fetched = uniqBy(data?.pages.flatMap((page) => page.cards) ?? [], (card) => card.imdbId);
  const cards = fetched.filter(stillPasses);

  // The wish for more outlasts a failure or a refresh, and is granted when that is over.
  const [wantedAfter, setWantedAfter] = useState<string>();
  const lastId = fetched.at(-1)?.imdbId;
  const due = hasNextPage && wantedAfter === lastId && !isFetching && !failed;
  useEffect(() => {
    if (due) void fetchNextPage();
  }, [due, fetchNextPage]);

  return {
    cards: front && cards,
    total: front && front.total - (fetched.length - cards.length),
    charted: fetched.slice(0, front?.charted).filter(stillPasses).length,
    hasMore: hasNextPage,
    failed,
    loadMore: () => setWantedAfter(lastId),
    retry: () => void refetch(),
  };
}
