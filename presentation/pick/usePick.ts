import { router, useLocalSearchParams } from 'expo-router';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { useViewer } from '../di/ViewerContext';
import { useUrlFilter } from '../filters/useUrlFilter';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { pickSessionOf } from './pickSession';
import { SOURCES, type PickSource, type Pool } from './pool';
import { useAnswers, type Answers } from './useAnswers';
import { useCataloguePool } from './useCataloguePool';
import { useRatedTitles } from './useRatedTitles';
import { useSuggestion } from './useSuggestion';
import { useWatchlistPool } from './useWatchlistPool';

export interface PickModel {
  source: PickSource;
  setSource: (source: PickSource) => void;
  filter: TitleFilter;
  setFilter: (filter: TitleFilter) => void;
  pool: Pool;
  answers: Answers | undefined;
  invitesRatings: boolean;
  /** Brings back the watchlist titles that the viewer passed over, if there are any. */
  restartWatchlist: (() => void) | undefined;
}

export function usePick(): PickModel {
  const { store } = useViewer();
  const session = pickSessionOf(store);
  const params = useLocalSearchParams<{ source?: string }>();
  const source = SOURCES.find(({ value }) => value === params.source)?.value ?? 'forYou';
  const [filter, setFilter] = useUrlFilter();
  const entries = useWatchable(store.entries);
  const hidden = useWatchable(store.hiddenTitles);
  const rejectedIds = useSelected(session, (state) => state.rejectedIds);
  const turnedDownIds = [...hidden.map(({ imdbId }) => imdbId), ...rejectedIds];

  const rated = useRatedTitles();
  const cataloguePool = useCataloguePool(source, filter, turnedDownIds);
  const watchlistPool = useWatchlistPool(filter, turnedDownIds, rated);
  const pool = source === 'watchlist' ? watchlistPool : cataloguePool;
  const { answers, moveOn } = useAnswers(useSuggestion(pool, rated));

  const listed = new Set(
    entries.filter(({ status }) => status === 'watchlist').map(({ imdbId }) => imdbId),
  );
  const unlistedIds = rejectedIds.filter((imdbId) => !listed.has(imdbId));

  return {
    source,
    setSource(chosen) {
      moveOn();
      router.setParams({ source: chosen === 'forYou' ? undefined : chosen });
    },
    filter,
    setFilter(chosen) {
      moveOn();
      setFilter(chosen);
    },
    pool,
    answers,
    invitesRatings: source !== 'watchlist' && !entries.some((entry) => entry.userRating),
    restartWatchlist:
      unlistedIds.length < rejectedIds.length
        ? () => session.setState({ rejectedIds: unlistedIds, heldId: undefined })
        : undefined,
  };
}
