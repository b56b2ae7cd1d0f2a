import { without } from 'es-toolkit/array';
import type { Genre } from '@/domain/entities/genre';
import type { TitleType } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { countOf, formatRuntime } from './wording';

/** One thing that a filter asks for. */
export interface FilterPart {
  field: keyof TitleFilter;
  label: string;
  /** The filter with this part dropped. */
  rest: TitleFilter;
}

export function yearsLabel({ yearFrom, yearTo }: TitleFilter): string | undefined {
  if (!yearFrom) return yearTo ? `Up to ${yearTo}` : undefined;
  return yearFrom === yearTo ? `${yearFrom}` : `${yearFrom} to ${yearTo ?? 'now'}`;
}

export function runtimeLabel({ maxRuntime }: TitleFilter): string | undefined {
  return maxRuntime ? `Up to ${formatRuntime(maxRuntime)}` : undefined;
}

/** "42 movies", "1 show", "7 titles" */
export function countOfType(count: number, type: TitleType | undefined): string {
  return countOf(count, type ? { movie: 'movie', series: 'show' }[type] : 'title');
}

export function filterParts(
  filter: TitleFilter,
  serviceName: (id: string) => string,
): FilterPart[] {
  const { type, genres = [], excludedGenres = [], serviceIds = [], minRating } = filter;
  const parts: FilterPart[] = [];
  function add(label: string | undefined, dropped: TitleFilter): void {
    const field = Object.keys(dropped)[0] as keyof TitleFilter;
    if (label) parts.push({ field, label, rest: { ...filter, ...dropped } });
  }

  if (type) add(type === 'movie' ? 'Movies' : 'TV', { type: undefined });
  for (const genre of genres) add(genre, { genres: without(genres, genre) });
  for (const genre of excludedGenres) {
    add(`No ${genre}`, { excludedGenres: without(excludedGenres, genre) });
  }
  add(yearsLabel(filter), { yearFrom: undefined, yearTo: undefined });
  add(runtimeLabel(filter), { maxRuntime: undefined });
  if (minRating) add(`Rated ${minRating}+`, { minRating: undefined });
  if (filter.myServices) add('My services', { myServices: undefined });
  for (const id of serviceIds) add(serviceName(id), { serviceIds: without(serviceIds, id) });
  if (filter.hideWatched) add('Hide watched', { hideWatched: undefined });
  return parts;
}

/** Off, then included, then excluded, then off again. */
export function cycleGenre(filter: TitleFilter, genre: Genre): TitleFilter {
  const { genres = [], excludedGenres = [] } = filter;
  const off = { genres: without(genres, genre), excludedGenres: without(excludedGenres, genre) };
  if (excludedGenres.includes(genre)) return { ...filter, ...off };
  return genres.includes(genre)
    ? { ...filter, ...off, excludedGenres: [...excludedGenres, genre] }
    : { ...filter, genres: [...genres, genre] };
}

export function narrowsBeyondType(filter: TitleFilter): boolean {
  return filterParts(filter, String).some(({ field }) => field !== 'type');
}
