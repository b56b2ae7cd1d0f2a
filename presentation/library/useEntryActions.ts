import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { withRating, withStatus } from '@/domain/policies/entryChanges';
import { showUndo } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useRecord } from '../hooks/useWatchable';

export function useEntry(imdbId: string): LibraryEntry | undefined {
  return useRecord(useViewer().store.entries, imdbId);
}

interface EntryActions {
  setStatus: (card: TitleCard, status: WatchStatus) => void;
  rate: (card: TitleCard, stars: number | undefined) => void;
  remove: (title: Pick<TitleCard, 'imdbId' | 'name'>) => void;
}

/** Every screen edits the library through these, so each gets the haptic and the Undo. */
export function useEntryActions(): EntryActions {
  const { device } = usePorts();
  const { store, catalogue } = useViewer();
  const { entries } = store;

  function save(card: TitleCard, entry: LibraryEntry): void {
    catalogue.remember([card]);
    entries.put(entry);
    device.tap();
  }

  return {
    setStatus: (card, status) =>
      save(card, withStatus(entries.get(card.imdbId), card, status, store.now())),
    rate: (card, stars) =>
      save(card, withRating(entries.get(card.imdbId), card, stars, store.now())),
    remove({ imdbId, name }) {
      const entry = entries.get(imdbId);
      if (!entry) return;
      entries.remove(imdbId);
      device.tap();
      showUndo(`Removed ${name}`, () => entries.put(entry));
    },
  };
}
