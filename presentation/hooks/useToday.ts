import { useSyncExternalStore } from 'react';
import type { CalendarDay } from '@/domain/entities/primitives';
import { localDay } from '@/domain/policies/calendar';
import { useViewer } from '../di/ViewerContext';

export function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** Rows should take the day from useWatchContext, which shares one timer. */
export function useToday(): CalendarDay {
  const { store } = useViewer();
  return useSyncExternalStore(everyMinute, () => localDay(store.now()));
}
