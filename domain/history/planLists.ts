import { sortBy, uniqBy } from 'es-toolkit/array';
import { MAX_LIST_NAME_LENGTH, type ListItem, type NamedList } from '@/domain/entities/namedList';
import { maxListItems, maxLists } from '@/domain/policies/listLimits';
import type { MatchedRow } from './classifyRows';
import type { SourceList } from './historyFile';
import { truncateText } from './read/entryFields';

export interface ListPlan {
  key: string;
  /** Has the id and name of the viewer's list when the outcome is `merge`. */
  list: SourceList;
  outcome: 'create' | 'merge' | 'overLimit' | 'deselected';
  /** The titles to append, in order. */
  addedRows: MatchedRow[];
  /** The titles that the list does not get. They still reach the library. */
  omittedRows: MatchedRow[];
}

export interface ListContext {
  lists: readonly NamedList[];
  listItems: readonly ListItem[];
  isPremium: boolean;
  deselectedListKeys: readonly string[];
}

interface ListWithRows {
  list: SourceList;
  rows: MatchedRow[];
}

const getListKey = ({ id, name }: SourceList): string => id ?? name.toLowerCase();

function groupRowsByList(
  declaredLists: readonly SourceList[],
  matchedRows: readonly MatchedRow[],
): Map<string, ListWithRows> {
  const groups = new Map<string, ListWithRows>();
  for (const list of declaredLists) groups.set(getListKey(list), { list, rows: [] });
  for (const row of matchedRows) {
    if (!row.list) continue;
    const group = groups.get(getListKey(row.list)) ?? { list: row.list, rows: [] };
    group.rows.push(row);
    groups.set(getListKey(row.list), group);
  }
  return groups;
}

/** Truncation can make two names equal, so later ones are numbered. */
function createUniqueName(sourceName: string, usedNames: readonly string[]): string {
  const fullName = sourceName.replace(/\s+/g, ' ');
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const name = truncateText(fullName, MAX_LIST_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.includes(name.toLowerCase())) return name;
  }
}

function findExistingList(
  lists: readonly NamedList[],
  { id, name }: SourceList,
): NamedList | undefined {
  return (
    lists.find((list) => list.id === id) ??
    lists.find((list) => list.name.toLowerCase() === name.toLowerCase())
  );
}

function listNewRows(rows: MatchedRow[], existingItems: readonly ListItem[]): MatchedRow[] {
  const existingIds = new Set(existingItems.map((item) => item.imdbId));
  const orderedRows = sortBy(rows, [(row) => row.position ?? Infinity]);
  return uniqBy(orderedRows, (row) => row.imdbId).filter((row) => !existingIds.has(row.imdbId));
}

/** Lists take the viewer's free slots in file order. One that they already have needs no slot. */
export function planLists(
  declaredLists: readonly SourceList[],
  matchedRows: readonly MatchedRow[],
  { lists, listItems, isPremium, deselectedListKeys }: ListContext,
): ListPlan[] {
  const plans: ListPlan[] = [];
  const usedNames: string[] = [];
  let freeSlotCount = maxLists(isPremium) - lists.length;

  function getOutcome(key: string, existing: NamedList | undefined): ListPlan['outcome'] {
    if (deselectedListKeys.includes(key)) return 'deselected';
    if (existing) return 'merge';
    return freeSlotCount > 0 ? 'create' : 'overLimit';
  }

  for (const [key, group] of groupRowsByList(declaredLists, matchedRows)) {
    const list = { ...group.list, name: createUniqueName(group.list.name, usedNames) };
    usedNames.push(list.name.toLowerCase());
    const existing = findExistingList(lists, list);
    const outcome = getOutcome(key, existing);
    if (outcome === 'create') freeSlotCount -= 1;

    const existingItems = listItems.filter((item) => item.watchlistId === existing?.id);
    const newRows = listNewRows(group.rows, existingItems);
    const isImported = outcome === 'create' || outcome === 'merge';
    const capacity = isImported ? Math.max(0, maxListItems(isPremium) - existingItems.length) : 0;
    plans.push({
      key,
      list: existing ?? list,
      outcome,
      addedRows: newRows.slice(0, capacity),
      omittedRows: newRows.slice(capacity),
    });
  }
  return plans;
}
