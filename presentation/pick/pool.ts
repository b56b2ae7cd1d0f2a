import type { Genre } from '@/domain/entities/genre';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import type { FilterScope } from '../filters/filterProps';

export const SOURCES = [
  { value: 'forYou', label: 'For you' },
  { value: 'gems', label: 'Hidden gems' },
  { value: 'watchlist', label: 'From my watchlist' },
] as const;
export type PickSource = (typeof SOURCES)[number]['value'];

/** What a source has to pick from, after the filter and the exclusions. */
export interface Pool {
  /** As it stands, or as it would without one more title. Undefined until it is known. */
  shortlist: (withoutId?: string) => TitleCard[] | undefined;
  likedGenres: readonly Genre[];
  widerFilter: TitleFilter | undefined;
  /** What the filter sheet counts. */
  among: FilterScope;
  /** Present when the shortlist could not be fetched. */
  retry?: () => void;
}
