import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';

const NO_ENTRIES: readonly LibraryEntry[] = [];

/** Empty unless wanted, so that a screen that hides nothing does no work when the library changes. */
export function useWatchedIds(wanted: boolean | undefined): string[] {
  const entries = useSelected(useViewer().store.entries, (all) => (wanted ? all : NO_ENTRIES));
  return entries.filter((entry) => entry.status === 'watched').map((entry) => entry.imdbId);
}
