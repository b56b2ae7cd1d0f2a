import type { TitleFilter } from '@/domain/entities/titleFilter';
import { filterParts, type FilterPart } from '@/domain/policies/filterParts';
import { useWatchContext } from '../watch/WatchContextProvider';

/** The parts that only the sheet sets. "My services" always has a chip of its own. */
export function useFilterParts(
  filter: TitleFilter,
  omit: readonly (keyof TitleFilter)[] = [],
): FilterPart[] {
  const { serviceOf } = useWatchContext();
  return filterParts(filter, (id) => serviceOf(id).name).filter(
    ({ field }) => field !== 'myServices' && !omit.includes(field),
  );
}
