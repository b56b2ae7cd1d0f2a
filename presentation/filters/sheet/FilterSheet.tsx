import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { countOfType } from '@/domain/policies/filterParts';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/sheet/Sheet';
import { Column } from '../../components/Stacks';
import { ToggleRow } from '../../components/ToggleRow';
import { SPACE } from '../../constants/metrics';
import type { FilterControlProps, FilterProps } from '../filterProps';
import { TypeSegments } from '../TypeSegments';
import { useMatchCount } from '../useMatchCount';
import { useWatchedIds } from '../useWatchedIds';
import { FilterSection } from './FilterSection';
import { GenreChoices } from './GenreChoices';
import { ServiceChoices } from './ServiceChoices';
import { RuntimeSlider, YearSlider } from './Sliders';

const RATINGS = [undefined, 6, 7, 8, 9].map((value) => ({
  value,
  label: value ? `${value}+` : 'Any',
}));

function MinimumRating({ filter, onChange }: FilterProps): ReactNode {
  return (
    <FilterSection title="Minimum rating">
      <View style={{ paddingVertical: SPACE.xs }}>
        <Segmented
          amber
          label="Minimum rating"
          segments={RATINGS}
          value={filter.minRating}
          onChange={(minRating) => onChange({ ...filter, minRating })}
        />
      </View>
    </FilterSection>
  );
}

function HideWatched({ filter, onChange }: FilterProps): ReactNode {
  const seen = useWatchedIds(true).length;
  return (
    <ToggleRow
      label="Hide watched"
      detail={`Leaves out ${seen > 0 ? `the ${seen.toLocaleString('en')}` : 'what'} you have seen`}
      on={filter.hideWatched ?? false}
      onChange={(hideWatched) => onChange({ ...filter, hideWatched })}
    />
  );
}

/** Edits a draft, which its button counts and applies. Closing the sheet changes nothing. */
export function FilterSheet({
  filter,
  onChange,
  among,
  omit = [],
  onClose,
}: FilterControlProps & { onClose: () => void }): ReactNode {
  const [draft, setDraft] = useState(filter);
  const count = useMatchCount(draft, among === 'catalogue' ? {} : among);
  const editing = { filter: draft, onChange: setDraft };
  const setsType = !omit.includes('type');

  function apply(): void {
    onClose();
    onChange(draft);
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      action={
        <Button
          kind="link"
          label="Reset"
          onPress={() => setDraft(setsType ? {} : { type: filter.type })}
        />
      }
      footer={
        <Button
          aria-live="polite"
          label={`Show ${count === undefined ? 'matches' : countOfType(count, draft.type)}`}
          onPress={apply}
        />
      }
    >
      <Column gap="md">
        {setsType && <TypeSegments inSheet {...editing} />}
        <GenreChoices {...editing} />
        <YearSlider {...editing} />
        <RuntimeSlider {...editing} />
        <MinimumRating {...editing} />
        <ServiceChoices {...editing} />
        {!omit.includes('hideWatched') && <HideWatched {...editing} />}
      </Column>
    </Sheet>
  );
}
