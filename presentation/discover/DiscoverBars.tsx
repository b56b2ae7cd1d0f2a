import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chartSchema } from '@/domain/entities/chart';
import { Gutters } from '../components/Screen';
import { SearchLink } from '../components/SearchField';
import { Column, Row } from '../components/Stacks';
import { TextTabs } from '../components/TextTabs';
import { UnseenHeading } from '../components/UnseenHeading';
import { SPACE } from '../constants/metrics';
import { FilterControls } from '../filters/FilterControls';
import { TypeSegments } from '../filters/TypeSegments';
import { useColumn, useLayout } from '../hooks/useLayout';
import { AccountButton } from '../shell/AccountButton';
import { GRID_WIDTH } from '../titles/PosterGrid';
import { CHART_WORDS } from './chartWords';
import type { DiscoverModel } from './useDiscover';

const TABS = chartSchema.options.map((value) => ({ value, label: CHART_WORDS[value].label }));
const ONE_ROW_FROM = 920;

const styles = StyleSheet.create({
  top: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs, gap: SPACE.xs },
  besideRail: { paddingTop: SPACE.lg },
  searchInRow: { marginHorizontal: SPACE.lg },
});

/** Whether tabs, search and filters fit side by side, where they all stay pinned. */
function useOneRow(): boolean {
  const { hasRail } = useLayout();
  return useColumn(GRID_WIDTH).width >= ONE_ROW_FROM && hasRail;
}

function ChartTabs({ chart, setChart }: Pick<DiscoverModel, 'chart' | 'setChart'>): ReactNode {
  return <TextTabs label="Charts" tabs={TABS} value={chart} onChange={setChart} />;
}

function SearchBar({ inRow }: { inRow?: boolean }): ReactNode {
  return (
    <Column fill style={inRow && styles.searchInRow}>
      <SearchLink label="Search movies and shows" onPress={() => router.push('/search')} />
    </Column>
  );
}

export function ScrollingBar({ chart, setChart, cutOff }: DiscoverModel): ReactNode {
  const oneRow = useOneRow();
  const { hasRail } = useLayout();
  return (
    <Gutters maxWidth={GRID_WIDTH} style={[styles.top, hasRail && styles.besideRail]}>
      <UnseenHeading title="Discover" />
      {(!oneRow || cutOff) && (
        <Row gap="sm">
          <SearchBar />
          <AccountButton />
        </Row>
      )}
      {!oneRow && !cutOff && <ChartTabs chart={chart} setChart={setChart} />}
    </Gutters>
  );
}

export function PinnedBar({ chart, setChart, filter, setFilter }: DiscoverModel): ReactNode {
  const oneRow = useOneRow();
  return (
    <FilterControls
      filter={filter}
      onChange={setFilter}
      among="catalogue"
      omit={['type']}
      leading={
        <>
          {oneRow && <ChartTabs chart={chart} setChart={setChart} />}
          {oneRow && <SearchBar inRow />}
          <TypeSegments withoutAll filter={filter} onChange={setFilter} />
        </>
      }
    />
  );
}
