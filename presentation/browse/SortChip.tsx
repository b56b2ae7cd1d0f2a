import { router, useLocalSearchParams } from 'expo-router';
import arrows from 'ionicons/dist/svg/swap-vertical.svg';
import type { ReactNode } from 'react';
import { catalogueSortSchema, type CatalogueSort } from '@/domain/calls/browseCalls';
import { MenuChip } from '../components/MenuChip';

const LABELS = { popularity: 'Popularity', rating: 'Rating', year: 'Year' };
const CHOICES = catalogueSortSchema.options.map((value) => ({ value, label: LABELS[value] }));

export function useUrlSort(): CatalogueSort {
  return catalogueSortSchema.catch('popularity').parse(useLocalSearchParams().sort);
}

export function SortChip(): ReactNode {
  const sort = useUrlSort();
  return (
    <MenuChip
      name="Sort by"
      label={LABELS[sort]}
      icon={arrows}
      choices={CHOICES}
      value={sort}
      onChange={(next) => router.setParams({ sort: next })}
    />
  );
}
