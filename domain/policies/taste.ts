import { uniq } from 'es-toolkit/array';
import { mean, range, sum, sumBy } from 'es-toolkit/math';
import type { Genre } from '@/domain/entities/genre';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { SavedTitle } from '@/domain/entities/savedTitle';
import { releaseYear, type TitleFacts } from '@/domain/entities/title';

export interface Tally<Value> {
  value: Value;
  count: number;
}

export interface Taste {
  titles: number;
  minutes: number;
  /** Titles whose length the catalogue lacks, which `minutes` leaves out. */
  unmeasured: number;
  /** One to five. */
  stars: Tally<number>[];
  averageStars: number | undefined;
  /** Most watched first. */
  genres: Tally<Genre>[];
  /** Those with more than one title, most watched first. */
  directors: Tally<string>[];
  /** By first year, oldest first and without gaps. */
  decades: Tally<number>[];
  likedMore: SavedTitle[];
  likedLess: SavedTitle[];
}

/** In points out of ten. Stars come in steps of two, so less than this is rounding. */
const DISAGREEMENT = 1.5;

function tally<Value>(values: readonly Value[]): Tally<Value>[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return Array.from(counts, ([value, count]) => ({ value, count })).sort(
    (a, b) => b.count - a.count || (a.value < b.value ? -1 : 1),
  );
}

function tallyOver(scale: number[], values: readonly number[]): Tally<number>[] {
  const found = tally(values);
  return scale.map((value) => found.find((bar) => bar.value === value) ?? { value, count: 0 });
}

/** A series' runtime is one episode's. Zero when unknown. */
function minutesOf({ type, runtimeMin = 0, episodeCounts = [] }: TitleFacts): number {
  return type === 'series' ? runtimeMin * sum(episodeCounts) : runtimeMin;
}

function decadesOf(watched: readonly SavedTitle[]): Tally<number>[] {
  const decades = watched
    .flatMap(({ card }) => releaseYear(card) ?? [])
    .map((year) => year - (year % 10));
  if (decades.length === 0) return [];
  const seen = uniq(decades);
  return tallyOver(range(Math.min(...seen), Math.max(...seen) + 1, 10), decades);
}

function furthestFromCrowd(watched: readonly SavedTitle[], direction: 1 | -1): SavedTitle[] {
  const gapOf = ({ entry, card }: SavedTitle): number =>
    entry.userRating && card.rating ? direction * (entry.userRating * 2 - card.rating) : 0;
  return watched
    .filter((saved) => gapOf(saved) >= DISAGREEMENT)
    .sort((a, b) => gapOf(b) - gapOf(a));
}

/** In all time, unless a year is given. */
export function wasWatchedIn({ status, watchedOn = '' }: LibraryEntry, year = ''): boolean {
  return status === 'watched' && watchedOn.startsWith(year);
}

/** Latest first. */
export function yearsWatched(library: readonly SavedTitle[]): string[] {
  const years = library
    .filter(({ entry }) => wasWatchedIn(entry))
    .flatMap(({ entry }) => entry.watchedOn?.slice(0, 4) ?? []);
  return uniq(years).sort().reverse();
}

/** The figures of the titles marked Watched, in one year or in all time. */
export function tasteOf(library: readonly SavedTitle[], year?: string): Taste {
  const watched = library.filter(({ entry }) => wasWatchedIn(entry, year));
  const lengths = watched.map(({ card }) => minutesOf(card));
  const ratings = watched.flatMap(({ entry }) => entry.userRating ?? []);
  return {
    titles: watched.length,
    minutes: sum(lengths),
    unmeasured: lengths.filter((minutes) => minutes === 0).length,
    stars: tallyOver([1, 2, 3, 4, 5], ratings),
    averageStars: ratings.length > 0 ? mean(ratings) : undefined,
    genres: tally(watched.flatMap(({ card }) => card.genres)),
    directors: tally(watched.flatMap(({ card }) => card.directors ?? [])).filter(
      ({ count }) => count > 1,
    ),
    decades: decadesOf(watched),
    likedMore: furthestFromCrowd(watched, 1),
    likedLess: furthestFromCrowd(watched, -1),
  };
}

export interface Era {
  /** Absent for the era that gathers the oldest decades. */
  yearFrom?: number;
  yearTo: number;
  count: number;
}

/** At most `room` eras: a decade each, but for the oldest ones, which share the first. */
export function erasOf(decades: readonly Tally<number>[], room: number): Era[] {
  const eras = decades.map(({ value, count }) => ({ yearFrom: value, yearTo: value + 9, count }));
  if (eras.length <= room) return eras;
  const oldest = eras.slice(0, eras.length - room + 1);
  const yearTo = Math.max(...oldest.map((era) => era.yearTo));
  return [{ yearTo, count: sumBy(oldest, (era) => era.count) }, ...eras.slice(oldest.length)];
}
