import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { friendCalls } from '@/domain/calls/friendCalls';
import type { Friend } from '@/domain/entities/friendship';
import { savedItems } from '@/domain/policies/friends/projectShelf';
import { usePorts } from '../../di/AppPorts';
import { useViewer } from '../../di/ViewerContext';
import { useSelected } from '../../hooks/useWatchable';

/** The server reads every friend's shelf for this, so it is asked only as the list comes into view. */
export function useTitlesInCommon(friendCount: number): (friend: Friend) => number | undefined {
  const { backend } = usePorts();
  const { uid, store } = useViewer();
  const focused = useIsFocused();
  const complete = useSelected(store.sync, (sync) => sync.complete);
  const { data } = useQuery({
    queryKey: ['titlesInCommon', uid, friendCount],
    queryFn: () =>
      backend.call(friendCalls.overlap, {
        imdbIds: savedItems(store.entries.getState()).map(({ imdbId }) => imdbId),
      }),
    enabled: focused && complete && friendCount > 0,
    // The more that an answer costs, the longer it serves.
    staleTime: friendCount * 1000,
    placeholderData: keepPreviousData,
  });
  return (friend) => data?.[friend.uid]?.watchlist;
}
