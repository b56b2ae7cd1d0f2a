import { useState } from 'react';
import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import { showUndo } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useEntry, useEntryActions } from '../library/useEntryActions';
import { pickSessionOf } from './pickSession';
import type { Suggestion } from './useSuggestion';

/** The suggestion on show, and what the viewer can say to it. */
export interface Answers extends Suggestion {
  /** The status that the viewer has just given it. It stays on show until they move on. */
  given: WatchStatus | undefined;
  give: (status: WatchStatus) => void;
  undoStatus: () => void;
  another: () => void;
  notForMe: () => void;
  /** Shows the next pick after "Seen it", with an Undo of the status and any rating. */
  finishRating: () => void;
}

interface Taken extends Suggestion {
  status: WatchStatus;
  before: LibraryEntry | undefined;
}

export function useAnswers(drawn: Suggestion | undefined): {
  answers: Answers | undefined;
  moveOn: () => void;
} {
  const { device } = usePorts();
  const { store, catalogue } = useViewer();
  const { setStatus } = useEntryActions();
  const session = pickSessionOf(store);
  const [lastTaken, setTaken] = useState<Taken>();
  const statusNow = useEntry(lastTaken?.card.imdbId ?? '')?.status;
  const taken = statusNow === lastTaken?.status ? lastTaken : undefined;
  const moveOn = (): void => setTaken(undefined);

  const shown = taken ?? drawn;
  if (!shown) return { answers: undefined, moveOn };
  const { card, why } = shown;
  const { imdbId } = card;

  function restorePick(): void {
    session.setState({ heldId: imdbId });
    moveOn();
  }

  function undoStatus(): void {
    if (taken?.before) store.entries.put(taken.before);
    else store.entries.remove(imdbId);
    restorePick();
  }

  const answers: Answers = {
    card,
    why,
    given: taken?.status,
    give(status) {
      setTaken({ card, why, status, before: store.entries.get(imdbId) });
      setStatus(card, status);
    },
    undoStatus,
    another() {
      if (!taken)
        session.setState(({ rejectedIds }) => ({ rejectedIds: [...rejectedIds, imdbId] }));
      device.tap();
      moveOn();
    },
    notForMe() {
      catalogue.remember([card]);
      store.hiddenTitles.put({ imdbId, hiddenAt: store.now() });
      device.tap();
      showUndo(`${card.name} won’t be picked again`, () => {
        store.hiddenTitles.remove(imdbId);
        restorePick();
      });
    },
    finishRating() {
      showUndo(`Marked ${card.name} as watched`, undoStatus);
      moveOn();
    },
  };
  return { answers, moveOn };
}
