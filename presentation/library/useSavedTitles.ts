import type { SavedTitle } from '@/domain/entities/savedTitle';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';

/** Every library entry whose card this device has. */
export function useSavedTitles(): SavedTitle[] {
  const { store, catalogue } = useViewer();
  const cards = useWatchable(catalogue.cards);
  return useWatchable(store.entries).flatMap((entry) => {
    const card = cards.get(entry.imdbId);
    return card ? { entry, card } : [];
  });
}
