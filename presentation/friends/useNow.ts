import { useSyncExternalStore } from 'react';
import type { Instant } from '@/domain/entities/primitives';
import { useViewer } from '../di/ViewerContext';
import { everyMinute } from '../hooks/useToday';

/** The time, to the minute. */
export function useNow(): Instant {
  const { store } = useViewer();
  return useSyncExternalStore(everyMinute, () => Math.floor(store.now() / 60_000) * 60_000);
}
