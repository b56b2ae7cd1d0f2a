import { range, sum, sumBy } from 'es-toolkit/math';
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

function incrementCount<Value>(counts: Map<Value, number>, value: Value): void {
  counts.set(value, (counts.get(value) ?? 0) + 1);
}

function rankByCount<Value>(counts: ReadonlyMap<Value, number>, minCount = 1): Tally<Value>[] {
  return Array.from(counts, ([value, count]) => ({ value, count }))
    .filter(({ count }) => count >= minCount)
    .sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));
}

function createHistogram(bins: number[], counts: ReadonlyMap<number, number>): Tally<number>[] {
  return bins.map((value) => ({ value, count: counts.get(value) ?? 0 }));
}

function createDecadeHistogram(counts: ReadonlyMap<number, number>): Tally<number>[] {
  if (counts.size === 0) return [];
  const bins = range(Math.min(...counts.keys()), Math.max(...counts.keys()) + 1, 10);
  return createHistogram(bins, counts);
}

/** A series' runtime is one episode's. Zero when unknown. */
function getTotalMinutes({ type, runtimeMin = 0, episodeCounts = [] }: TitleFacts): number {
  return type === 'series' ? runtimeMin * sum(episodeCounts) : runtimeMin;
}

/** The viewer's rating minus the crowd's, in points out of ten. Zero when either is unknown. */
function getRatingGap({ entry, card }: SavedTitle): number {
  return entry.userRating && card.rating ? entry.userRating * 2 - card.rating : 0;
}

function findDisagreements(watched: readonly SavedTitle[], direction: 1 | -1): SavedTitle[] {
  return watched
    .map((title) => ({ title, gap: direction * getRatingGap(title) }))
    .filter(({ gap }) => gap >= DISAGREEMENT)
    .sort((a, b) => b.gap - a.gap)
    .map(({ title }) => title);
}

/** In all time, unless a year is given. */
export function wasWatchedIn({ status, watchedOn = '' }: LibraryEntry, year = ''): boolean {
  return status === 'watched' && watchedOn.startsWith(year);
}

/** Latest first. */
export function getWatchedYears(library: readonly SavedTitle[]): string[] {
  const years = new Set<string>();
  for (const { entry } of library) {
    if (entry.status === 'watched' && entry.watchedOn) years.add(entry.watchedOn.slice(0, 4));
  }
  return [...years].sort().reverse();
}

/** The figures of the titles marked Watched, in one year or in all time. */
export function computeTaste(library: readonly SavedTitle[], year?: string): Taste {
  const watched = library.filter(({ entry }) => wasWatchedIn(entry, year));
  const starCounts = new Map<number, number>();
  const genreCounts = new Map<Genre, number>();
  const directorCounts = new Map<string, number>();
  const decadeCounts = new Map<number, number>();
  for (const { entry, card } of watched) {
    if (entry.userRating) incrementCount(starCounts, entry.userRating);
    for (const genre of card.genres) incrementCount(genreCounts, genre);
    for (const director of card.directors ?? []) incrementCount(directorCounts, director);
    const releasedIn = releaseYear(card);
    if (releasedIn) incrementCount(decadeCounts, releasedIn - (releasedIn % 10));
  }

  const lengths = watched.map(({ card }) => getTotalMinutes(card));
  const stars = createHistogram([1, 2, 3, 4, 5], starCounts);
  const ratedCount = sumBy(stars, ({ count }) => count);
  const starTotal = sumBy(stars, ({ value, count }) => value * count);
  return {
    titles: watched.length,
    minutes: sum(lengths),
    unmeasured: lengths.filter((minutes) => minutes === 0).length,
    stars,
    averageStars: ratedCount > 0 ? starTotal / ratedCount : undefined,
    genres: rankByCount(genreCounts),
    directors: rankByCount(directorCounts, 2),
    decades: createDecadeHistogram(decadeCounts),
    likedMore: findDisagreements(watched, 1),
    likedLess: findDisagreements(watched, -1),
  };
}

interface Era {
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
