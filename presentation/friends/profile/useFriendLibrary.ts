import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { friendCalls } from '@/domain/calls/friendCalls';
import type { FriendList } from '@/domain/entities/friendList';
import type { Friend } from '@/domain/entities/friendship';
import { watchlistOf, type Shelf } from '@/domain/entities/shelf';
import { compareWatchlists, type Comparison } from '@/domain/policies/friends/compareWatchlists';
import { savedItems } from '@/domain/policies/friends/projectShelf';
import { useViewer } from '../../di/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useWatchable } from '../../hooks/useWatchable';
import { useCircle } from '../FriendsProvider';

/** Long enough to go from a profile to Compare on one read. */
const FRESH_MS = 10_000;

export function useFriendShelf({ uid, recent }: Friend): UseQueryResult<Shelf> {
  const { shelfOf } = useCircle();
  return useQuery({
    // News of their latest titles means that the shelf has changed.
    queryKey: ['friendShelf', uid, recent],
    queryFn: () => shelfOf(uid),
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
    placeholderData: keepPreviousData,
  });
}

export function useFriendLists({ uid }: Friend): UseQueryResult<FriendList[]> {
  return useCall(friendCalls.getLists, { uid }, { staleTime: FRESH_MS });
}

export function useComparison(shelf: Shelf): Comparison {
  const theirs = watchlistOf(shelf);
  const mine = savedItems(useWatchable(useViewer().store.entries)).map(({ imdbId }) => imdbId);
  return compareWatchlists(mine, theirs);
}
