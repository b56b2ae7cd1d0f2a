import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { browseCalls } from '@/domain/calls/browseCalls';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { Chart } from '@/domain/entities/chart';
import type { TitleCard, TitleType } from '@/domain/entities/title';
import { usePorts } from '../di/AppPorts';
import { hasFailed } from '../hooks/hasFailed';
import { useWatchContext } from '../watch/WatchContextProvider';

interface ChartPages {
  cards: TitleCard[] | undefined;
  hasMore: boolean;
  failed: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function useChartPages(chart: Chart, type: TitleType): ChartPages {
  const { backend } = usePorts();
  const { context } = useWatchContext();
  const query = useInfiniteQuery({
    queryKey: ['chart', chart, type, context.country],
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) =>
      offset === 0
        ? backend.call(titleCalls.chartFront, { chart, type, country: context.country })
        : backend.call(browseCalls.browse, { chart, filter: { type }, context, offset }),
    getNextPageParam: ({ cards, total }, _pages, offset) =>
      offset + cards.length < total ? offset + cards.length : undefined,
  });
  const cards = query.data?.pages.flatMap((page) => page.cards);
  return {
    cards: cards && uniqBy(cards, (card) => card.imdbId),
    hasMore: query.hasNextPage,
    failed: hasFailed(query),
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    retry: () => void query.refetch(),
  };
}
