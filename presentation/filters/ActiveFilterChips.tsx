import close from 'ionicons/dist/svg/close.svg';
import type { ReactNode } from 'react';
import { Chip } from '../components/Chip';
import { SideScroller } from '../components/SideScroller';
import type { FilterControlProps } from './filterProps';
import { useFilterParts } from './useFilterParts';

/** A removable chip for each filter that the sheet has set. */
export function ActiveFilterChips({
  filter,
  onChange,
  omit,
}: Omit<FilterControlProps, 'among'>): ReactNode {
  const parts = useFilterParts(filter, omit);
  if (parts.length === 0) return null;
  return (
    <SideScroller>
      {parts.map(({ field, label, rest }) => (
        <Chip
          key={`${field}/${label}`}
          label={label}
          aria-label={`Remove filter: ${label}`}
          look={field === 'excludedGenres' ? 'plain' : 'selected'}
          trailingIcon={close}
          onPress={() => onChange(rest)}
        />
      ))}
    </SideScroller>
  );
}
