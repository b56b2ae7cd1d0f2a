import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SideScroller } from '../components/SideScroller';
import { useLayout } from '../hooks/useLayout';
import { MyServicesChip } from '../watch/MyServicesChip';
import { ActiveFilterChips } from './ActiveFilterChips';
import type { FilterControlProps } from './filterProps';
import { FiltersButton } from './FiltersButton';

interface Props extends FilterControlProps {
  /** The screen's own controls, before "My services". */
  leading?: ReactNode;
  /** The screen's own controls, after "Filters". */
  trailing?: ReactNode;
}

/** On a narrower screen, a leading control pushes the labelled Filters chip out of view. */
const MIN_LABELLED_WIDTH = 375;

/** "My services" and "Filters" in a row, above the active filters. */
export function FilterControls({ leading, trailing, ...controls }: Props): ReactNode {
  const { filter, onChange } = controls;
  const isCompact = useLayout().screenWidth < MIN_LABELLED_WIDTH && Boolean(leading);
  return (
    <View>
      <SideScroller gap={isCompact ? 'xs' : 'sm'}>
        {leading}
        <MyServicesChip
          on={filter.myServices ?? false}
          onChange={(myServices) => onChange({ ...filter, myServices })}
        />
        <FiltersButton {...controls} iconOnly={isCompact} />
        {trailing}
      </SideScroller>
      <ActiveFilterChips {...controls} />
    </View>
  );
}
