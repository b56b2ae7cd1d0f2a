import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { chartSchema } from '@/domain/entities/chart';
import { titleTypeSchema } from '@/domain/entities/title';
import { OfflineNotice } from '../components/Notice';
import { Gutters, Screen } from '../components/Screen';
import { SearchLink } from '../components/SearchField';
import { Segmented } from '../components/Segmented';
import { SideScroller } from '../components/SideScroller';
import { TextTabs } from '../components/TextTabs';
import { SPACE } from '../constants/metrics';
import { GRID_WIDTH, PosterGrid, PosterGridSkeleton } from '../titles/PosterGrid';
import { Billboard } from './Billboard';
import { useChartPages } from './useChartPages';

const CHARTS = {
  trending: { label: 'Trending', caption: 'Trending\nthis week' },
  popular: { label: 'Popular', caption: 'Popular\nthis month' },
  topRated: { label: 'Top Rated', caption: 'Top\nrated' },
};
const TABS = chartSchema.options.map((value) => ({ value, label: CHARTS[value].label }));
const TYPES = [
  { value: 'movie', label: 'Movies' },
  { value: 'series', label: 'TV' },
] as const;

export function DiscoverScreen(): ReactNode {
  const params = useLocalSearchParams();
  const chart = chartSchema.catch('trending').parse(params.chart);
  const type = titleTypeSchema.catch('movie').parse(params.type);
  const { cards, hasMore, failed, loadMore, retry } = useChartPages(chart, type);
  const [first, ...rest] = cards ?? [];

  return (
    <Screen title="Discover">
      <Gutters maxWidth={GRID_WIDTH} style={{ gap: SPACE.sm, paddingVertical: SPACE.sm }}>
        <SearchLink label="Search movies and shows" onPress={() => router.push('/search')} />
        <TextTabs
          label="Charts"
          tabs={TABS}
          value={chart}
          onChange={(next) => router.setParams({ chart: next })}
        />
        <SideScroller>
          <Segmented
            compact
            label="Type"
            segments={TYPES}
            value={type}
            onChange={(next) => router.setParams({ type: next })}
          />
        </SideScroller>
      </Gutters>
      <PosterGrid
        key={`${chart}/${type}`}
        cards={rest}
        rankAt={(index) => (index < 9 ? index + 2 : undefined)}
        header={first && <Billboard card={first} caption={CHARTS[chart].caption} />}
        footer={
          failed ? (
            <OfflineNotice
              headline="You’re offline"
              detail="Discover needs a connection. Your library still works."
              onRetry={retry}
            />
          ) : (
            (!cards || hasMore) && <PosterGridSkeleton />
          )
        }
        onEndReached={hasMore ? loadMore : undefined}
      />
    </Screen>
  );
}
