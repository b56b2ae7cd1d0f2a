import { useState, useSyncExternalStore } from 'react';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';
import { SHELVES } from './useLibraryParams';

/** The first shelf that has titles. Once known it stays, so that emptying it changes no tab. */
export function useOpeningShelf(): WatchStatus {
  const { entries, sync } = useViewer().store;
  const [settled, setSettled] = useState<WatchStatus>();
  const complete = useSelected(sync, (state) => state.complete);
  const shelf = useSyncExternalStore(
    entries.subscribe,
    () =>
      settled ?? SHELVES.find((each) => entries.getState().some(({ status }) => status === each)),
  );
  if (complete && shelf && !settled) setSettled(shelf);
  return shelf ?? 'watchlist';
}
