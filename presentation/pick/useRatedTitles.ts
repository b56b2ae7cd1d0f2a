import type { RatedTitle } from '@/domain/policies/pick/pickScore';
import { useSavedTitles } from '../library/useSavedTitles';

export function useRatedTitles(): RatedTitle[] {
  return useSavedTitles().flatMap(({ entry, card }) =>
    entry.userRating ? { title: card, stars: entry.userRating } : [],
  );
}
