import { useEffect, useState } from 'react';
import { z } from 'zod/v3';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import {
  awaitsRating,
  HAND_SIZE,
  nextToDeal,
  withRememberedRating,
} from '@/domain/policies/ratingDeck';
import { accountKey } from '@/domain/repositories/DeviceStorage';
import { useBrowsePages } from '../browse/useBrowsePages';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useKeptValue } from '../hooks/useKeptValue';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { useEntryActions } from '../library/useEntryActions';

/** A number is stars. */
type Answer = number | 'watchlist' | 'skip';

interface Turn {
  card: TitleCard;
  answer: Answer;
  before: LibraryEntry | undefined;
}

export interface RatingDeck {
  card: TitleCard | undefined;
  /** Why there is no card. */
  idle: 'loading' | 'failed' | 'finished';
  rated: number;
  last: Turn | undefined;
  answer: (answer: Answer) => void;
  undo: (() => void) | undefined;
  retry: () => void;
}

const REMEMBERED_SKIPS = 2000;
const skipsSchema = z.array(z.string());

export function useRatingDeck(filter: TitleFilter): RatingDeck {
  const { device } = usePorts();
  const { uid, store, catalogue } = useViewer();
  const { setStatus } = useEntryActions();
  const { cards, hasMore, failed, loadMore, retry } = useBrowsePages({ filter });
  const skips = useKeptValue(accountKey(uid, 'notSeen'), skipsSchema, []);
  const [turns, setTurns] = useState<Turn[]>([]);
  // Until this device has the whole library, an answer could overwrite an entry that it lacks.
  const ready = useSelected(store.sync, (sync) => sync.complete) && skips.loaded;

  const settled = useWatchable(store.entries).filter((entry) => !awaitsRating(entry));
  const spent = new Set([...settled.map((entry) => entry.imdbId), ...skips.value]);
  const deck = (cards ?? []).filter(({ imdbId }) => !spent.has(imdbId));
  const last = turns.at(-1);
  const card = ready ? nextToDeal(deck, last?.card) : undefined;

  const runningLow = hasMore && !failed && deck.length < 2 * HAND_SIZE;
  useEffect(() => {
    if (runningLow) loadMore();
  }, [runningLow, loadMore, cards]);

  function answer(given: Answer): void {
    if (!card) return;
    const before = store.entries.get(card.imdbId);
    setTurns([...turns, { card, answer: given, before }]);
    if (given === 'skip') skips.set([...skips.value, card.imdbId].slice(-REMEMBERED_SKIPS));
    else if (given === 'watchlist') setStatus(card, 'watchlist');
    else {
      catalogue.remember([card]);
      store.entries.put(withRememberedRating(before, card, given, store.now()));
      device.tap();
    }
  }

  function takeBack({ card: { imdbId }, answer: given, before }: Turn): void {
    setTurns(turns.slice(0, -1));
    if (given === 'skip') skips.set(skips.value.filter((id) => id !== imdbId));
    else if (before) store.entries.put(before);
    else store.entries.remove(imdbId);
  }

  const finished = ready && cards !== undefined && !hasMore;
  return {
    // A short hand could deal another card under the viewer's finger when the next page arrives.
    card: runningLow && deck.length < HAND_SIZE ? undefined : card,
    idle: failed ? 'failed' : finished ? 'finished' : 'loading',
    rated: turns.filter((turn) => typeof turn.answer === 'number').length,
    last,
    answer,
    undo: last && (() => takeBack(last)),
    retry,
  };
}
