import { AppState } from 'react-native';
import type { Connectivity } from '@/domain/services/Connectivity';

/** Reports each return to the foreground or to a network. Returns the way to stop. */
export function onWake(connectivity: Connectivity, wake: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') wake();
  });
  const stopWatchingNetwork = connectivity.subscribe(() => {
    if (connectivity.getState()) wake();
  });
  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
}
