import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { likedGenresOf } from '@/domain/policies/pick/pickScore';
import { widenFilter } from '@/domain/policies/pick/widenFilter';
import { cardMatcher } from '@/domain/policies/titleMatcher';
import { useViewer } from '../di/ViewerContext';
import { useOnline } from '../hooks/useOnline';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useSavedTitles } from '../library/useSavedTitles';
import { useWatchContext } from '../watch/WatchContextProvider';
import type { Pool } from './pool';
import { useRatedTitles } from './useRatedTitles';

/** The viewer made this shortlist themselves, so all of it is scored, with no connection needed. */
export function useWatchlistPool(filter: TitleFilter, turnedDownIds: readonly string[]): Pool {
  const { store, preferences } = useViewer();
  const { context } = useWatchContext();
  const { favouriteGenres } = useWatchable(preferences);
  const saved = useSavedTitles();
  const rated = useRatedTitles();
  const hasEntries = useSelected(store.entries, (entries) => entries.length > 0);
  const libraryKnown = useSelected(store.sync, (sync) => sync.complete);
  const arriving = useOnline() && (!libraryKnown || (hasEntries && saved.length === 0));

  const turnedDown = new Set(turnedDownIds);
  const cards = saved
    .filter(({ entry }) => entry.status === 'watchlist' && !turnedDown.has(entry.imdbId))
    .map(({ card }) => card);
  const matching = (tried: TitleFilter): TitleCard[] => cards.filter(cardMatcher(tried, context));
  const matches = matching(filter);

  return {
    shortlist: (withoutId) =>
      arriving ? undefined : matches.filter((card) => card.imdbId !== withoutId),
    likedGenres: likedGenresOf(favouriteGenres, rated),
    widerFilter:
      matches.length > 0 ? undefined : widenFilter(filter, (tried) => matching(tried).length > 0),
    among: { cards },
  };
}
