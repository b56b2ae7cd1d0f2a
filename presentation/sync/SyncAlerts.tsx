import { useEffect, useState, type ReactNode } from 'react';
import { countRefusedEdits } from '@/domain/policies/refusedChanges';
import { STORAGE_FULL } from '@/domain/repositories/ViewerStore';
import { showToast, toasts } from '../components/toast/toast';
import { useViewer } from '../di/ViewerContext';
import { useSelected, useWatchable } from '../hooks/useWatchable';
import { createLazyComponent } from '../shell/createLazyComponent';
import { refusalReview } from './refusalReview';

const RefusedChangesSheet = createLazyComponent('RefusedChangesSheet');

/** Reports refused edits and full storage on whichever screen is open. */
export function SyncAlerts(): ReactNode {
  const { store } = useViewer();
  const refused = useWatchable(store.refused);
  const { dismissed, requested } = useWatchable(refusalReview);
  // The sheet derives each reason from the other devices' edits, so it waits for the pull.
  const isCurrent = useSelected(store.sync, (sync) => sync.current);
  const storageFull = useSelected(store.sync, (sync) => sync.storageFull);

  useEffect(() => {
    if (storageFull) showToast(STORAGE_FULL, { label: 'OK', onPress: () => undefined });
  }, [storageFull]);

  // iOS cannot present a modal beside an open one. Each sheet adds a toast host to the root's.
  const isAnySheetOpen = useSelected(toasts, ({ hosts }) => hosts.length > 1);
  const [wasOpen, setWasOpen] = useState(false);
  const needsReview = refused !== dismissed && countRefusedEdits(refused) > 0;
  const isOpen =
    needsReview && (wasOpen || refused === requested || (isCurrent && !isAnySheetOpen));
  if (isOpen !== wasOpen) setWasOpen(isOpen);

  return isOpen && <RefusedChangesSheet />;
}
