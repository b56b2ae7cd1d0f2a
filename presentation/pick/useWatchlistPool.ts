import type { TitleFilter } from '@/domain/entities/titleFilter';
import { likedGenresOf, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { widenFilter } from '@/domain/policies/pick/widenFilter';
import { cardMatcher } from '@/domain/policies/titleMatcher';
import { useViewer } from '../di/ViewerContext';
import { useOnline } from '../hooks/useOnline';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useWatchContext } from '../watch/WatchContextProvider';
import type { Pool } from './pool';

/** The viewer made this shortlist themselves, so all of it is scored, with no connection needed. */
export function useWatchlistPool(
  filter: TitleFilter,
  turnedDownIds: readonly string[],
  rated: readonly RatedTitle[],
): Pool {
  const { store, preferences, catalogue } = useViewer();
  const { context } = useWatchContext();
  const { favouriteGenres } = useWatchable(preferences);
  const entries = useWatchable(store.entries);
  const cardsById = useWatchable(catalogue.cards);
  const unknownIds = useWatchable(catalogue.unknownIds);
  const libraryKnown = useSelected(store.sync, (sync) => sync.complete);
  const online = useOnline();

  const excludedIds = new Set(turnedDownIds);
  const imdbIds = entries
    .filter(({ status, imdbId }) => status === 'watchlist' && !excludedIds.has(imdbId))
    .map(({ imdbId }) => imdbId);
  const cards = imdbIds.flatMap((imdbId) => cardsById.get(imdbId) ?? []);
  const matches = cards.filter(cardMatcher(filter, context));
  const hasPendingCards = imdbIds.some(
    (imdbId) => !cardsById.has(imdbId) && !unknownIds.has(imdbId),
  );
  const isLoading = online && (!libraryKnown || (matches.length === 0 && hasPendingCards));

  return {
    shortlist: (withoutId) =>
      isLoading ? undefined : matches.filter((card) => card.imdbId !== withoutId),
    likedGenres: likedGenresOf(favouriteGenres, rated),
    widerFilter:
      matches.length > 0
        ? undefined
        : widenFilter(filter, (wider) => cards.some(cardMatcher(wider, context))),
    among: { cards },
  };
}
