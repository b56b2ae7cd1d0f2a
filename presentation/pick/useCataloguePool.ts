import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { pickCalls } from '@/domain/calls/pickCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { groupIdsByStars, SHORTLIST_SIZE, shortlistOf } from '@/domain/policies/pick/shortlist';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { hasFailed } from '../hooks/hasFailed';
import { useOnline } from '../hooks/useOnline';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';
import type { PickSource, Pool } from './pool';

/** More are fetched while a whole shortlist is still in reserve, so Another never waits. */
const RUNNING_LOW = 2 * SHORTLIST_SIZE;

export function useCataloguePool(
  source: PickSource,
  filter: TitleFilter,
  turnedDownIds: readonly string[],
): Pool {
  const { backend } = usePorts();
  const { store, preferences } = useViewer();
  const { context } = useWatchContext();
  const { favouriteGenres } = useWatchable(preferences);
  const entries = useWatchable(store.entries);
  const libraryKnown = useSelected(store.sync, (sync) => sync.complete);
  const online = useOnline();
  const enabled = useIsFocused() && source !== 'watchlist';

  const unratedIds = entries.filter((entry) => !entry.userRating).map((entry) => entry.imdbId);
  const excludedIds = [...unratedIds, ...turnedDownIds];
  const excluded = new Set(excludedIds);
  const idsByStars = groupIdsByStars(entries);
  const question = { context, filter, hiddenGems: source === 'gems', favouriteGenres, idsByStars };
  // Exclusions are not in the key: a new one is applied here, without asking again.
  const query = useQuery({
    queryKey: ['pick', question],
    queryFn: async () => ({
      ...(await backend.call(pickCalls.candidates, { ...question, excludedIds })),
      excludedIds,
    }),
    enabled,
  });
  const { data, isFetching, refetch } = query;
  const failed = hasFailed(query);

  const isExcluded = (imdbId: string): boolean => excluded.has(imdbId);
  const answer = data?.excludedIds.every(isExcluded) ? data : undefined;
  const wellStocked = answer && shortlistOf(answer, isExcluded, RUNNING_LOW);
  const askAgain = enabled && data !== undefined && !wellStocked && !isFetching && !failed;
  useEffect(() => {
    if (askAgain) void refetch();
  }, [askAgain, refetch]);

  return {
    shortlist: (withoutId) =>
      answer && libraryKnown
        ? shortlistOf(answer, (imdbId) => imdbId === withoutId || isExcluded(imdbId))
        : undefined,
    likedGenres: answer?.likedGenres ?? favouriteGenres,
    widerFilter: answer?.widerFilter,
    among: { hiddenGems: question.hiddenGems, exceptIds: excludedIds.concat(...idsByStars) },
    retry: failed || !online ? () => void refetch() : undefined,
  };
}
