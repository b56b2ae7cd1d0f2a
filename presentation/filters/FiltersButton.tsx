import options from 'ionicons/dist/svg/options-outline.svg';
import { useState, type ReactNode } from 'react';
import { Badge } from '../components/Badge';
import { Chip } from '../components/Chip';
import { IconButton } from '../components/IconButton';
import { createLazyComponent } from '../shell/createLazyComponent';
import type { FilterControlProps } from './filterProps';
import { useFilterParts } from './useFilterParts';

const FilterSheet = createLazyComponent('FilterSheet');

interface Props extends FilterControlProps {
  iconOnly?: boolean;
}

/** Opens the filter sheet, and shows whether any of its filters is set. */
export function FiltersButton({ iconOnly, ...controls }: Props): ReactNode {
  const activeCount = useFilterParts(controls.filter, controls.omit).length;
  const [isOpen, setOpen] = useState(false);
  const isActive = activeCount > 0;
  const accessibleLabel = isActive ? `Filters, ${activeCount} set` : 'Filters';
  return (
    <>
      {iconOnly ? (
        <IconButton
          icon={options}
          label={accessibleLabel}
          fill={isActive ? 'accent' : 'raised'}
          tone={isActive ? 'onAccent' : 'text'}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Chip
          label="Filters"
          aria-label={accessibleLabel}
          icon={isActive ? undefined : options}
          trailing={<Badge count={activeCount} />}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <FilterSheet {...controls} onClose={() => setOpen(false)} />}
    </>
  );
}
