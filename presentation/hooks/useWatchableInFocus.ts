import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { Watchable } from '@/domain/repositories/Watchable';

const ignoreChanges = () => (): void => undefined;

/** For state that is costly to show: a screen beneath another catches up when it is back on top. */
export function useWatchableInFocus<State>(source: Watchable<State>): State {
  return useSyncExternalStore(useIsFocused() ? source.subscribe : ignoreChanges, source.getState);
}
