import { intersection, minBy } from 'es-toolkit/array';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import type { TitleFacts } from '@/domain/entities/title';
import { withRating } from './entryChanges';

/** About a minute's work, and enough to steer Pick for Me. */
export const RATINGS_FOR_A_TASTE = 10;
export const HAND_SIZE = 8;

/** A title on the Watchlist or in progress has not been seen yet. */
export function awaitsRating(entry: LibraryEntry | undefined): boolean {
  return !entry || (entry.status === 'watched' && entry.userRating === undefined);
}

/** Of the best known few, the one least like the last, so that each answer says something new. */
export function nextToDeal<T extends TitleFacts>(deck: readonly T[], last?: T): T | undefined {
  return minBy(
    deck.slice(0, HAND_SIZE),
    (title) => intersection(title.genres, last?.genres ?? []).length,
  );
}

/** The viewer saw it some time, not today, so a new entry gets no watched day. */
export function withRememberedRating(
  entry: LibraryEntry | undefined,
  title: TitleFacts,
  stars: number,
  now: Instant,
): LibraryEntry {
  return { ...withRating(entry, title, stars, now), watchedOn: entry?.watchedOn };
}
