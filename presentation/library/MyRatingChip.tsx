import type { ReactNode } from 'react';
import type { EntryFilter } from '@/domain/policies/library/entryFilter';
import { countOf } from '@/domain/policies/wording';
import { MenuChip } from '../components/MenuChip';

type MyRating = EntryFilter['myRating'];

const RATINGS: MyRating[] = [undefined, 5, 4, 3, 2, 1, 'none'];

function labelOf(rating: MyRating): string {
  if (rating === undefined) return 'Any';
  return rating === 'none' ? 'Not rated yet' : countOf(rating, 'star');
}

interface Props {
  value: MyRating;
  onChange: (value: MyRating) => void;
}

export function MyRatingChip({ value, onChange }: Props): ReactNode {
  return (
    <MenuChip
      name="My rating"
      label={value ? labelOf(value) : 'My rating'}
      selected={value !== undefined}
      choices={RATINGS.map((rating) => ({ value: rating, label: labelOf(rating) }))}
      value={value}
      onChange={onChange}
    />
  );
}
