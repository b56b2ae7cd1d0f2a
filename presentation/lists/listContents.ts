import { listItemId, type ListItem, type NamedList } from '@/domain/entities/namedList';
import type { Table } from '@/domain/repositories/ViewerStore';

export function countListsHolding(
  lists: readonly NamedList[],
  items: Table<ListItem>,
  imdbId: string,
): number {
  return lists.filter(({ id }) => items.get(listItemId({ watchlistId: id, imdbId }))).length;
}

export function itemsOfList(items: readonly ListItem[], listId: string): ListItem[] {
  return items.filter((item) => item.watchlistId === listId);
}

export function newestFirst(lists: readonly NamedList[]): NamedList[] {
  return [...lists].sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1));
}
