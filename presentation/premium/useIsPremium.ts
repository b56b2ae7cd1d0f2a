import { useSyncExternalStore } from 'react';
import { hasPremium } from '@/domain/policies/premium';
import { useViewer } from '../di/ViewerContext';
import { everyMinute } from '../hooks/useToday';
import { useWatchable } from '../hooks/useWatchable';

/** The account is on the device before any screen shows, so this is right from the first frame. */
export function useIsPremium(): boolean {
  const viewer = useViewer();
  const account = useWatchable(viewer.account);
  return useSyncExternalStore(everyMinute, () => hasPremium(account, viewer.store.now()));
}
