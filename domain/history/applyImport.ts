import type { ListItem } from '@/domain/entities/namedList';
import { positionAtEnd } from '@/domain/policies/library/listOrder';
import type { ViewerStore } from '@/domain/repositories/ViewerStore';
import { listChangedEntries, listChangedLists, type ImportPlan } from './planImport';
import type { ListPlan } from './planLists';

function applyListPlan(
  { list, outcome, addedRows }: ListPlan,
  store: ViewerStore,
  createId: () => string,
): void {
  const { id: watchlistId = createId(), name, createdAt = store.now() } = list;
  if (outcome === 'create') store.lists.put({ id: watchlistId, name, createdAt });

  const existing = store.listItems.getState().filter((item) => item.watchlistId === watchlistId);
  const items: ListItem[] = [];
  for (const { imdbId, fields } of addedRows) {
    const position = positionAtEnd(items.length > 0 ? items.slice(-1) : existing);
    items.push({ watchlistId, imdbId, position, addedAt: fields.addedAt ?? createdAt });
  }
  store.listItems.putMany(items);
}

/** Queues every write in one task, so that the device stores the import as a whole. */
export function applyImport(plan: ImportPlan, store: ViewerStore, createId: () => string): void {
  store.entries.putMany(listChangedEntries(plan));
  for (const listPlan of listChangedLists(plan)) applyListPlan(listPlan, store, createId);
  store.subscriptions.putMany(plan.subscriptions);
  store.hiddenTitles.putMany(plan.hiddenTitles);
}
