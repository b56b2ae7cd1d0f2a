import { useState } from 'react';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';
import { STATUS_TABS } from './useLibraryParams';

/** The first tab that has entries. It is fixed after the first sync, so emptying it changes no tab. */
export function useDefaultTab(counts: Record<WatchStatus, number>): WatchStatus {
  const isSynced = useSelected(useViewer().store.sync, (sync) => sync.complete);
  const [fixedTab, setFixedTab] = useState<WatchStatus>();
  const tab = fixedTab ?? STATUS_TABS.find((status) => counts[status] > 0);
  if (isSynced && tab && !fixedTab) setFixedTab(tab);
  return tab ?? 'watchlist';
}
