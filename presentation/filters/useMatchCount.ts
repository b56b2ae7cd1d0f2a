import { keepPreviousData } from '@tanstack/react-query';
import { union } from 'es-toolkit/array';
import { browseCalls } from '@/domain/calls/browseCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { useSettled } from '../hooks/useSettled';
import { useWatchContext } from '../watch/WatchContextProvider';
import type { FilterScope } from './filterProps';
import { useCardMatcher } from './useCardMatcher';
import { useWatchedIds } from './useWatchedIds';

/** A moving slider asks the server nothing until it rests. */
const REST_MS = 150;

/** Undefined while the server has not answered, or cannot. */
export function useMatchCount(filter: TitleFilter, scope: FilterScope): number | undefined {
  const { cards, person, hiddenGems, exceptIds = [] } = scope;
  const { context } = useWatchContext();
  const matches = useCardMatcher(filter);
  const rested = useSettled(filter, REST_MS);
  const watchedIds = useWatchedIds(!cards && rested.hideWatched);
  const counted = useCall(
    browseCalls.browse,
    {
      context,
      person,
      hiddenGems,
      filter: { ...rested, hideWatched: true },
      watchedIds: union(watchedIds, exceptIds),
      limit: 0,
    },
    { enabled: !cards, placeholderData: keepPreviousData },
  );
  if (cards) return cards.filter(matches).length;
  return hasFailed(counted) ? undefined : counted.data?.total;
}
