import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { useCardMatcher } from '../filters/useCardMatcher';

/** Nothing is known of a title whose card is missing, so it shows only while no filter is set. */
export function useSavedCardMatcher(filter: TitleFilter): (card?: TitleCard) => boolean {
  const matches = useCardMatcher(filter);
  const unfiltered = Object.keys(filter).length === 0;
  return (card) => unfiltered || (card !== undefined && matches(card));
}
