import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { chartSchema, type Chart } from '@/domain/entities/chart';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { narrowsBeyondType } from '@/domain/policies/filterParts';
import { useUrlFilter } from '../filters/useUrlFilter';
import { useChartThenRest, type ChartPages } from './useChartThenRest';

export interface DiscoverModel {
  chart: Chart;
  setChart: (chart: Chart) => void;
  filter: TitleFilter;
  setFilter: (filter: TitleFilter) => void;
  /** By more than Movies or TV. */
  filtered: boolean;
  /** The chart's first match, which takes the billboard. */
  featured: TitleCard | undefined;
  /** Everything after it. */
  pages: ChartPages;
  ranks: ReadonlyMap<string, number>;
  /** Nothing has loaded since the screen opened, so no tab or filter has anything to show. */
  cutOff: boolean;
}

const NUMBERED_PLACES = 10;

export function useDiscover(): DiscoverModel {
  const chart = chartSchema.catch('trending').parse(useLocalSearchParams().chart);
  const [chosen, setFilter] = useUrlFilter();
  const filter: TitleFilter = { type: 'movie', ...chosen };
  const filtered = narrowsBeyondType(filter);
  const pages = useChartThenRest(chart, filter);
  const { cards, charted } = pages;

  const [everLoaded, setEverLoaded] = useState(false);
  if (cards && !everLoaded) setEverLoaded(true);

  // Under a filter, a title's place among the matches is not its place in the chart.
  const numbered = filtered ? [] : cards?.slice(0, Math.min(charted, NUMBERED_PLACES));
  const featured = charted > 0 ? cards?.[0] : undefined;
  return {
    chart,
    setChart: (next) => router.setParams({ chart: next }),
    filter,
    setFilter,
    filtered,
    featured,
    pages: featured ? { ...pages, cards: cards?.slice(1), charted: charted - 1 } : pages,
    ranks: new Map(numbered?.map((card, index) => [card.imdbId, index + 1])),
    cutOff: pages.failed && !everLoaded,
  };
}
