import ban from 'ionicons/dist/svg/ban-outline.svg';
import tick from 'ionicons/dist/svg/checkmark.svg';
import type { ReactNode } from 'react';
import { GENRES_BY_APPEAL, type Genre } from '@/domain/entities/genre';
import { cycleGenre } from '@/domain/policies/filterParts';
import { Chip } from '../../components/Chip';
import type { FilterProps } from '../filterProps';
import { FilterSection } from './FilterSection';
import { FoldedChips } from './FoldedChips';

const MOST_USED: Genre[] = [
  ...(['Action', 'Comedy', 'Crime', 'Drama', 'Family'] as const),
  ...(['Fantasy', 'Horror', 'Romance', 'Sci-Fi', 'Thriller'] as const),
];
const OPTIONS = [...new Set([...MOST_USED, ...GENRES_BY_APPEAL])];

const STATES = {
  included: { look: 'selected', icon: tick },
  excluded: { look: 'excluded', icon: ban },
} as const;

export function GenreChoices({ filter, onChange }: FilterProps): ReactNode {
  const { genres = [], excludedGenres = [] } = filter;

  function stateOf(genre: Genre): keyof typeof STATES | undefined {
    if (excludedGenres.includes(genre)) return 'excluded';
    return genres.includes(genre) ? 'included' : undefined;
  }

  function chipOf(genre: Genre): ReactNode {
    const state = stateOf(genre);
    return (
      <Chip
        key={genre}
        label={genre}
        aria-label={state ? `${genre}, ${state}` : genre}
        {...(state && STATES[state])}
        onPress={() => onChange(cycleGenre(filter, genre))}
      />
    );
  }

  return (
    <FilterSection title="Genres" hint="Tap to include, again to exclude">
      <FoldedChips
        options={OPTIONS}
        shown={MOST_USED.length}
        chosen={[...genres, ...excludedGenres]}
        chipOf={chipOf}
      />
    </FilterSection>
  );
}
