import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { editEntry, withRating, withStatus } from '@/domain/policies/entryChanges';
import type { Progress } from '@/domain/policies/library/progress';
import { countOf } from '@/domain/policies/wording';
import { showUndo } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useRecord } from '../hooks/useWatchable';
import { countListsHolding } from '../lists/listContents';
import { countTowardsReview } from './reviewPrompt';
import { runWhenEntryLoaded } from './runWhenEntryLoaded';
import { STATUS_LOOKS } from './statusLooks';

export function useEntry(imdbId: string): LibraryEntry | undefined {
  return useRecord(useViewer().store.entries, imdbId);
}

interface EntryActions {
  setStatus: (card: TitleCard, status: WatchStatus) => void;
  /** Sets the status and offers an Undo. */
  move: (card: TitleCard, status: WatchStatus) => void;
  rate: (card: TitleCard, stars: number | undefined) => void;
  setProgress: (imdbId: string, progress: Progress) => void;
  /** Clears the status. Named lists keep the title. */
  remove: (title: Pick<TitleCard, 'imdbId' | 'name'>) => void;
}

/** Every screen edits the library through these, so each gets the haptic and the Undo. */
export function useEntryActions(): EntryActions {
  const ports = usePorts();
  const { store, catalogue } = useViewer();
  const { entries } = store;

  function save(entry: LibraryEntry, card?: TitleCard): void {
    if (card) catalogue.remember([card]);
    entries.put(entry);
    ports.device.tap();
  }

  function setStatus(card: TitleCard, status: WatchStatus): void {
    runWhenEntryLoaded(store, card.imdbId, () =>
      save(withStatus(entries.get(card.imdbId), card, status, store.now()), card),
    );
    if (status === 'watched') countTowardsReview(ports, card.imdbId).catch(() => undefined);
  }

  return {
    setStatus,
    move(card, status) {
      const before = entries.get(card.imdbId);
      setStatus(card, status);
      const message = `Moved ${card.name} to ${STATUS_LOOKS[status].label}`;
      if (before) showUndo(message, () => save(before));
    },
    rate: (card, stars) =>
      runWhenEntryLoaded(store, card.imdbId, () =>
        save(withRating(entries.get(card.imdbId), card, stars, store.now()), card),
      ),
    setProgress(imdbId, progress) {
      const entry = entries.get(imdbId);
      if (entry) save(editEntry(entry, progress));
    },
    remove({ imdbId, name }) {
      const entry = entries.get(imdbId);
      if (!entry) return;
      const card = catalogue.cards.getState().get(imdbId);
      entries.remove(imdbId);
      ports.device.tap();
      const lists = countListsHolding(store.lists.getState(), store.listItems, imdbId);
      const kept = lists > 0 ? `. It stays in ${countOf(lists, 'list')}.` : '';
      showUndo(`Removed ${name}${kept}`, () => save(entry, card));
    },
  };
}
