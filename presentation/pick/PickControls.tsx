import clock from 'ionicons/dist/svg/time-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { runtimeLabel } from '@/domain/policies/filterParts';
import { formatRuntime } from '@/domain/policies/wording';
import { MenuChip } from '../components/MenuChip';
import { Segmented } from '../components/Segmented';
import { SideScroller } from '../components/SideScroller';
import { Column } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { ActiveFilterChips } from '../filters/ActiveFilterChips';
import type { FilterControlProps, FilterProps } from '../filters/filterProps';
import { FiltersButton } from '../filters/FiltersButton';
import { useLayout } from '../hooks/useLayout';
import { TabHeader } from '../shell/TabHeader';
import { MyServicesChip } from '../watch/MyServicesChip';
import { SOURCES } from './pool';
import type { PickModel } from './usePick';

const TYPES = [
  { value: undefined, label: 'All' },
  { value: 'movie', label: 'Movies' },
  { value: 'series', label: 'TV' },
] as const;

const RUNTIMES = [undefined, 30, 60, 90, 120, 150].map((maxRuntime) => ({
  value: maxRuntime,
  label: runtimeLabel({ maxRuntime }) ?? 'Any length',
}));

const SHORT_SOURCES = SOURCES.map((source) =>
  source.value === 'watchlist' ? { ...source, label: 'Watchlist' } : source,
);

const MIN_SCREEN_WIDTH = { fullLabels: 360, fullRuntimeLabel: 390, oneRow: 960 };

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
});

function QuickChips({ filter, onChange }: FilterProps): ReactNode {
  const { screenWidth } = useLayout();
  const anyRuntimeLabel = screenWidth >= MIN_SCREEN_WIDTH.fullRuntimeLabel ? 'Any length' : 'Any';
  return (
    <>
      <MenuChip
        name="Type"
        label={TYPES.find(({ value }) => value === filter.type)?.label ?? ''}
        choices={TYPES}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <MenuChip
        name="Runtime"
        label={filter.maxRuntime ? formatRuntime(filter.maxRuntime) : anyRuntimeLabel}
        icon={clock}
        choices={RUNTIMES}
        value={filter.maxRuntime}
        onChange={(maxRuntime) => onChange({ ...filter, maxRuntime })}
      />
      <MyServicesChip
        on={filter.myServices ?? false}
        onChange={(myServices) => onChange({ ...filter, myServices })}
      />
    </>
  );
}

/** The title, the source and the filters. On a phone, Filters is in the header so that the chips fit. */
export function PickControls({ source, setSource, filter, setFilter, pool }: PickModel): ReactNode {
  const { isNarrow, screenWidth } = useLayout();
  const oneRow = screenWidth >= MIN_SCREEN_WIDTH.oneRow;
  const filterProps: FilterControlProps = {
    filter,
    onChange: setFilter,
    among: pool.among,
    omit: ['type', 'maxRuntime', 'hideWatched'],
  };
  return (
    <>
      <TabHeader title="Tonight’s pick">
        {isNarrow && <FiltersButton {...filterProps} iconOnly />}
      </TabHeader>
      <Column gap="xs" style={oneRow && styles.oneRow}>
        <Segmented
          label="Pick from"
          segments={screenWidth >= MIN_SCREEN_WIDTH.fullLabels ? SOURCES : SHORT_SOURCES}
          value={source}
          onChange={setSource}
          compact={oneRow}
        />
        <Column fill={oneRow}>
          <SideScroller>
            <QuickChips {...filterProps} />
            {!isNarrow && <FiltersButton {...filterProps} />}
          </SideScroller>
          <ActiveFilterChips {...filterProps} />
        </Column>
      </Column>
    </>
  );
}
