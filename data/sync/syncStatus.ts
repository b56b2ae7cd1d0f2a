import { sumBy } from 'es-toolkit/math';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { countRefusedEdits } from '@/domain/policies/refusedChanges';
import type { RefusedEdits, SyncState, ViewerStore } from '@/domain/repositories/ViewerStore';
import type { LocalTable } from './LocalTable';

interface SyncStatus extends Pick<ViewerStore, 'sync' | 'refused'> {
  /** Looks at the tables again, and tells subscribers only of what differs. */
  update: (change?: Pick<SyncState, 'storageFull'>) => void;
}

export function syncStatus(tables: LocalTable[], isCurrent: () => boolean): SyncStatus {
  const progress = (): Pick<SyncState, 'waiting' | 'complete'> => ({
    waiting: sumBy(tables, ({ queue }) => queue.waiting.size),
    complete: tables.every(({ mirror }) => mirror.cursor !== undefined),
  });
  const refusals = (): RefusedEdits =>
    Object.fromEntries(
      tables.map(({ name, queue }) => [
        name,
        [...queue.refused.values()].map(({ value }) => value),
      ]),
    ) as unknown as RefusedEdits;

  const sync = createStore<SyncState>(() => ({
    ...progress(),
    current: false,
    storageFull: false,
  }));
  const refused = createStore(refusals);
  return {
    sync,
    refused,
    update(change) {
      const state = { ...sync.getState(), ...progress(), current: isCurrent(), ...change };
      if (!shallow(state, sync.getState())) sync.setState(state);
      const hasRefusedEdits = tables.some(({ queue }) => queue.refused.size > 0);
      if (!hasRefusedEdits && countRefusedEdits(refused.getState()) === 0) return;
      const [before, after] = [refused.getState(), refusals()];
      if (tables.some(({ name }) => !shallow(before[name], after[name]))) refused.setState(after);
    },
  };
}
