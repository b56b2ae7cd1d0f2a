import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { browseCalls, type CatalogueSort } from '@/domain/calls/browseCalls';
import { titleCalls, type CardPage } from '@/domain/calls/titleCalls';
import type { Chart } from '@/domain/entities/chart';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { narrowsBeyondType } from '@/domain/policies/filterParts';
import { usePorts } from '../di/AppPorts';
import { useWatchedIds } from '../filters/useWatchedIds';
import { hasFailed } from '../hooks/hasFailed';
import { useWatchContext } from '../watch/WatchContextProvider';

export interface BrowseQuery {
  filter: TitleFilter;
  chart?: Chart;
  person?: string;
  sort?: CatalogueSort;
}

export interface BrowsePages {
  /** Undefined until the first page has come. */
  cards: TitleCard[] | undefined;
  total: number | undefined;
  hasMore: boolean;
  failed: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** The catalogue's matches for a query, a page at a time. */
export function useBrowsePages(browse: BrowseQuery): BrowsePages {
  const { filter, chart, person, sort = 'popularity' } = browse;
  const { backend } = usePorts();
  const { context } = useWatchContext();
  const watchedIds = useWatchedIds(filter.hideWatched);

  function fetchPage(offset: number): Promise<CardPage> {
    const plain = !person && sort === 'popularity' && !narrowsBeyondType(filter);
    return offset === 0 && chart && filter.type && plain
      ? backend.call(titleCalls.chartFront, { chart, type: filter.type, country: context.country })
      : backend.call(browseCalls.browse, { ...browse, context, watchedIds, offset });
  }

  const query = useInfiniteQuery({
    queryKey: ['browse', browse, context, watchedIds.length],
    initialPageParam: 0,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    getNextPageParam: ({ cards, total }, _pages, offset) =>
      offset + cards.length < total ? offset + cards.length : undefined,
  });
  const cards = query.data?.pages.flatMap((page) => page.cards);
  return {
    cards: cards && uniqBy(cards, (card) => card.imdbId),
    total: query.data?.pages[0]?.total,
    hasMore: query.hasNextPage,
    failed: hasFailed(query),
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    retry: () => void query.refetch(),
  };
}
