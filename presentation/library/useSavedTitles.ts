import type { SavedTitle } from '@/domain/entities/savedTitle';
import { useViewer } from '../di/ViewerContext';
import { useWatchableInFocus } from '../hooks/useWatchableInFocus';

/** Every library entry whose card is cached. It updates only while the screen is focused. */
export function useSavedTitles(): SavedTitle[] {
  const { store, catalogue } = useViewer();
  const cards = useWatchableInFocus(catalogue.cards);
  const entries = useWatchableInFocus(store.entries);
  return entries
    .map((entry) => ({ entry, card: cards.get(entry.imdbId) }))
    .filter((title): title is SavedTitle => title.card !== undefined);
}
