import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { friendCalls } from '@/domain/calls/friendCalls';
import { savedItems } from '@/domain/policies/friends/projectShelf';
import { usePorts } from '../../di/AppPorts';
import { useViewer } from '../../di/ViewerContext';
import { useSelected } from '../../hooks/useWatchable';

const STALE_TIME_MS = 30_000;

/** The number of titles on both watchlists. One call serves every friend in `pageIds`. */
export function useTitlesInCommon(friendId: string, pageIds: string[]): number | undefined {
  const { backend } = usePorts();
  const { uid, store } = useViewer();
  const isFocused = useIsFocused();
  const isLibraryComplete = useSelected(store.sync, (sync) => sync.complete);
  const entryCount = useSelected(store.entries, (entries) => entries.length);
  const { data } = useQuery({
    // A title saved from Compare changes `entryCount`, so the count is current after going back.
    queryKey: ['titlesInCommon', uid, pageIds, entryCount],
    queryFn: () =>
      backend.call(friendCalls.countOverlap, {
        friendIds: pageIds,
        imdbIds: savedItems(store.entries.getState()).map(({ imdbId }) => imdbId),
      }),
    enabled: isFocused && isLibraryComplete,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  return data?.[friendId]?.watchlist;
}
