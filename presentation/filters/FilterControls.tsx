import close from 'ionicons/dist/svg/close.svg';
import options from 'ionicons/dist/svg/options-outline.svg';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../components/Badge';
import { Chip } from '../components/Chip';
import { SideScroller } from '../components/SideScroller';
import { deferred } from '../shell/deferred';
import { MyServicesChip } from '../watch/MyServicesChip';
import type { FilterControlProps } from './filterProps';
import { useFilterParts } from './useFilterParts';

const FilterSheet = deferred(async () => (await import('./sheet/FilterSheet')).FilterSheet);

interface Props extends FilterControlProps {
  /** The screen's own controls, before "My services". */
  leading?: ReactNode;
  /** The screen's own controls, after "Filters". */
  trailing?: ReactNode;
}

/** "My services" and "Filters" in a row, and beneath it a removable chip for each part that is set. */
export function FilterControls({ leading, trailing, ...controls }: Props): ReactNode {
  const { filter, onChange, omit } = controls;
  const parts = useFilterParts(filter, omit);
  const [editing, setEditing] = useState(false);
  return (
    <View>
      <SideScroller>
        {leading}
        <MyServicesChip
          on={filter.myServices ?? false}
          onChange={(myServices) => onChange({ ...filter, myServices })}
        />
        <Chip
          label="Filters"
          aria-label={parts.length > 0 ? `Filters, ${parts.length} set` : 'Filters'}
          icon={parts.length > 0 ? undefined : options}
          trailing={<Badge count={parts.length} />}
          onPress={() => setEditing(true)}
        />
        {trailing}
      </SideScroller>
      {parts.length > 0 && (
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
      )}
      {editing && <FilterSheet {...controls} onClose={() => setEditing(false)} />}
    </View>
  );
}
