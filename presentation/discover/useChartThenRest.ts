import type { Chart } from '@/domain/entities/chart';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { useUrlSort } from '../browse/SortChip';
import { useBrowsePages, type BrowsePages } from '../browse/useBrowsePages';

export interface ChartPages extends BrowsePages {
  /** The whole chart has loaded, and more of the catalogue follows it. */
  isPastChart: boolean;
}

/** A change of sort fetches only what follows the chart, so the grid keeps its scroll position. */
export function useChartThenRest(chart: Chart, filter: TitleFilter): ChartPages {
  const sort = useUrlSort();
  const defaultPages = useBrowsePages({ chart, filter });
  const { cards = [], charted, total } = defaultPages;
  const isPastChart = cards.length > charted;
  const isSorted = isPastChart && sort !== 'popularity';
  const sortedPages = useBrowsePages(
    { chart, filter, sort, afterChart: true },
    { enabled: isSorted },
  );
  if (!isSorted) return { ...defaultPages, isPastChart };
  return {
    ...sortedPages,
    cards: [...cards.slice(0, charted), ...(sortedPages.cards ?? [])],
    total,
    charted,
    hasMore: !sortedPages.cards || sortedPages.hasMore,
    isPastChart,
  };
}
