import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';

/** Half as many again as are drawn from, so that the score always has a third to turn away. */
export const SHORTLIST_SIZE = 15;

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
