import { useSyncExternalStore } from 'react';
import type { Table } from '@/domain/repositories/ViewerStore';
import type { Watchable } from '@/domain/repositories/Watchable';

export function useWatchable<State>(source: Watchable<State>): State {
  return useSyncExternalStore(source.subscribe, source.getState);
}

/** Renders again only when the selected part changes. `select` must not build a new object. */
export function useSelected<State, Part>(
  source: Watchable<State>,
  select: (state: State) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () => select(source.getState()));
}

/** One record, at a cost that does not grow with its table. */
export function useRecord<Value>(table: Table<Value>, id: string): Value | undefined {
  return useSyncExternalStore(table.subscribe, () => table.get(id));
}
