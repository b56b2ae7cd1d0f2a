import type { ReactNode } from 'react';
import type { TitleType } from '@/domain/entities/title';
import { Segmented, type Segment } from '../components/Segmented';
import type { FilterProps } from './filterProps';

const TYPES: Segment<TitleType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'movie', label: 'Movies' },
  { value: 'series', label: 'TV' },
];

interface Props extends FilterProps {
  withoutAll?: boolean;
  inSheet?: boolean;
}

export function TypeSegments({ filter, onChange, withoutAll, inSheet }: Props): ReactNode {
  return (
    <Segmented
      label="Type"
      compact={!inSheet}
      amber={inSheet}
      segments={withoutAll ? TYPES.slice(1) : TYPES}
      value={filter.type}
      onChange={(type) => onChange({ ...filter, type })}
    />
  );
}
