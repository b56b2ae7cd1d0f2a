import type { Chart } from '@/domain/entities/chart';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { useUrlSort } from '../browse/SortChip';
import { useBrowsePages, type BrowsePages } from '../browse/useBrowsePages';

/** A change of sort fetches only what follows the chart, so the grid stays where it was scrolled. */
export function useChartThenRest(chart: Chart, filter: TitleFilter): BrowsePages {
  const sort = useUrlSort();
  const usual = useBrowsePages({ chart, filter });
  const { cards = [], charted } = usual;
  const resorted = sort !== 'popularity' && cards.length > charted;
  const rest = useBrowsePages({ chart, filter, sort, afterChart: true }, { enabled: resorted });
  if (!resorted) return usual;
  return {
    ...rest,
    cards: [...cards.slice(0, charted), ...(rest.cards ?? [])],
    total: usual.total,
    charted,
    hasMore: !rest.cards || rest.hasMore,
  };
}
