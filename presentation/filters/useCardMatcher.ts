import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { cardMatcher } from '@/domain/policies/titleMatcher';
import { useWatchContext } from '../watch/WatchContextProvider';
import { useWatchedIds } from './useWatchedIds';

/** The filter rule for cards that are on this device. */
export function useCardMatcher(filter: TitleFilter): (card: TitleCard) => boolean {
  const { context } = useWatchContext();
  const watchedIds = useWatchedIds(filter.hideWatched);
  const watched = new Set(watchedIds);
  return cardMatcher(filter, context, (imdbId) => watched.has(imdbId));
}
