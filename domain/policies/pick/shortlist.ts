import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';

/** Each title beyond the ten drawn from lowers the hit rate, because the score ignores trends. */
export const SHORTLIST_SIZE = 12;

interface Candidates {
  cards: readonly TitleCard[];
  hasMore: boolean;
}

/**
 * The most appealing candidates that are left. Turning a title down changes no other's appeal,
 * so this is what the server would answer now. Undefined when too few are at hand to tell.
 */
export function shortlistOf(
  { cards, hasMore }: Candidates,
  isExcluded: (imdbId: string) => boolean,
  size = SHORTLIST_SIZE,
): TitleCard[] | undefined {
  const left = cards.filter((card) => !isExcluded(card.imdbId));
  return hasMore && left.length < size ? undefined : left.slice(0, size);
}

export function groupIdsByStars(
  entries: readonly Pick<LibraryEntry, 'imdbId' | 'userRating'>[],
): string[][] {
  return [1, 2, 3, 4, 5].map((stars) =>
    entries.filter((entry) => entry.userRating === stars).map((entry) => entry.imdbId),
  );
}
