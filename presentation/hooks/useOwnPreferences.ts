import type { Preferences } from '@/domain/entities/profile';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from './useWatchable';

export function useOwnPreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const { preferences, store } = useViewer();
  return [
    useWatchable(preferences),
    (change) => store.preferences.put({ ...preferences.getState(), ...change }),
  ];
}
