import { groupBy } from 'es-toolkit/array';
import { listItemId, type ListItem, type NamedList } from '@/domain/entities/namedList';
import type { RefusedEdits, Tables } from '@/domain/repositories/ViewerStore';
import { inListOrder } from './library/listOrder';
import { exceededLimit } from './listLimits';

export type RetryBlocker = 'lists' | 'items' | 'ceiling' | 'deletedList';

/** The refused edits of one named list. */
export interface RefusedList {
  id: string;
  /** Undefined when the list has been deleted. */
  list: NamedList | undefined;
  items: ListItem[];
  /** Why the server would refuse the edits again now. Undefined when a retry can succeed. */
  blocker: RetryBlocker | undefined;
}

interface AcceptedRecords {
  lists: readonly NamedList[];
  listItems: readonly ListItem[];
}

export function groupRefusedLists(
  refused: RefusedEdits,
  accepted: AcceptedRecords,
  isPremium: boolean,
): RefusedList[] {
  const itemsByList = groupBy(refused.listItems, (item) => item.watchlistId);
  const listIds = new Set([...refused.lists.map(({ id }) => id), ...Object.keys(itemsByList)]);
  let listCount = accepted.lists.length;

  return [...listIds].map((id) => {
    const items = inListOrder(itemsByList[id] ?? []);
    const acceptedList = accepted.lists.find((list) => list.id === id);
    const list = refused.lists.find((list) => list.id === id) ?? acceptedList;
    if (!list) return { id, list, items, blocker: 'deletedList' };

    const acceptedItems = accepted.listItems.filter((item) => item.watchlistId === id);
    const itemCount = new Set([...acceptedItems, ...items].map(listItemId)).size;
    const blocker = exceededLimit(
      { lists: acceptedList ? undefined : listCount + 1, items: items.length > 0 ? itemCount : 0 },
      isPremium,
    );
    if (!acceptedList && !blocker) listCount += 1;
    return { id, list, items, blocker };
  });
}

export function countRefusedEdits(refused: RefusedEdits): number {
  return Object.values(refused).reduce((count, values) => count + values.length, 0);
}

/** The subset of `refused` that the server can accept now. */
export function selectRetryableEdits(
  refused: RefusedEdits,
  accepted: AcceptedRecords,
  isPremium: boolean,
): RefusedEdits {
  const groups = groupRefusedLists(refused, accepted, isPremium);
  const listIds = new Set(groups.filter(({ blocker }) => !blocker).map(({ id }) => id));
  return {
    ...refused,
    lists: refused.lists.filter(({ id }) => listIds.has(id)),
    listItems: refused.listItems.filter(({ watchlistId }) => listIds.has(watchlistId)),
  };
}

/** Queues the retryable edits again. The others stay refused. */
export function retryRefusedEdits(tables: Tables, refused: RefusedEdits, isPremium: boolean): void {
  const accepted = { lists: tables.lists.getState(), listItems: tables.listItems.getState() };
  const retryable = selectRetryableEdits(refused, accepted, isPremium);
  tables.preferences.putMany(retryable.preferences);
  tables.subscriptions.putMany(retryable.subscriptions);
  tables.lists.putMany(retryable.lists);
  tables.listItems.putMany(retryable.listItems);
  tables.hiddenTitles.putMany(retryable.hiddenTitles);
  tables.entries.putMany(retryable.entries);
}
