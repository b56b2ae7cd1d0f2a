import { FREE_ITEM_LIMIT, FREE_LIST_LIMIT, LIST_ITEM_CEILING } from '@/domain/entities/namedList';

/** Limits only stop additions, so a lapsed Premium keeps whatever is past them. */
export function maxLists(isPremium: boolean): number {
  return isPremium ? Infinity : FREE_LIST_LIMIT;
}

export function maxListItems(isPremium: boolean): number {
  return isPremium ? LIST_ITEM_CEILING : FREE_ITEM_LIMIT;
}

/** What a change would leave: the number of lists if it adds one, and the size of its list. */
export interface ListGrowth {
  lists?: number;
  items: number;
}

/** Premium lifts the first two. Nothing lifts the ceiling. */
export function exceededLimit(
  { lists = 0, items }: ListGrowth,
  isPremium: boolean,
): 'lists' | 'items' | 'ceiling' | undefined {
  if (items > LIST_ITEM_CEILING) return 'ceiling';
  if (lists > maxLists(isPremium)) return 'lists';
  return items > maxListItems(isPremium) ? 'items' : undefined;
}
