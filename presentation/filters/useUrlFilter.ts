import { router, useLocalSearchParams } from 'expo-router';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { filterFromParams, filterToParams } from '@/domain/policies/filterParams';

/** The router makes new params at each render. As text, an unchanged filter keeps its identity. */
function useFilterJson(): string {
  return JSON.stringify(filterFromParams(useLocalSearchParams()));
}

function setFilter(filter: TitleFilter): void {
  router.setParams(filterToParams(filter));
}

/** A screen's filter, kept in its address. Setting one replaces the whole of the last. */
export function useUrlFilter(): [TitleFilter, (filter: TitleFilter) => void] {
  const json = useFilterJson();
  return [JSON.parse(json), setFilter];
}
