import clock from 'ionicons/dist/svg/time-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { runtimeLabel } from '@/domain/policies/filterParts';
import { formatRuntime } from '@/domain/policies/wording';
import { MenuChip } from '../components/MenuChip';
import { Segmented } from '../components/Segmented';
import { Column } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { FilterControls } from '../filters/FilterControls';
import type { FilterProps } from '../filters/filterProps';
import { useLayout } from '../hooks/useLayout';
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

const ROOM_FOR_ONE_ROW = 960;

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
});

function QuickChips({ filter, onChange }: FilterProps): ReactNode {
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
        label={filter.maxRuntime ? formatRuntime(filter.maxRuntime) : 'Any'}
        icon={clock}
        choices={RUNTIMES}
        value={filter.maxRuntime}
        onChange={(maxRuntime) => onChange({ ...filter, maxRuntime })}
      />
    </>
  );
}

export function PickControls({ source, setSource, filter, setFilter, pool }: PickModel): ReactNode {
  const oneRow = useLayout().screenWidth >= ROOM_FOR_ONE_ROW;
  return (
    <Column gap="xs" style={oneRow && styles.oneRow}>
      <Segmented
        label="Pick from"
        segments={SOURCES}
        value={source}
        onChange={setSource}
        compact={oneRow}
      />
      <Column fill={oneRow}>
        <FilterControls
          filter={filter}
          onChange={setFilter}
          among={pool.among}
          omit={['type', 'maxRuntime', 'hideWatched']}
          leading={<QuickChips filter={filter} onChange={setFilter} />}
        />
      </Column>
    </Column>
  );
}
