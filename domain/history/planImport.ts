import { groupBy, uniqBy } from 'es-toolkit/array';
import type { HiddenTitle, LibraryEntry } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import type { Subscription } from '@/domain/entities/subscription';
import type { MatchedRow } from './classifyRows';
import type { HistoryFile } from './historyFile';
import { mergeEntry, mergeRows } from './mergeEntry';
import { planLists, type ListContext, type ListPlan } from './planLists';

/** The viewer's data before the import. */
interface ImportContext extends ListContext {
  entries: readonly LibraryEntry[];
  subscriptions: readonly Subscription[];
  hiddenTitles: readonly HiddenTitle[];
  now: Instant;
}

interface EntryPlan {
  newEntries: LibraryEntry[];
  updatedEntries: LibraryEntry[];
  unchangedCount: number;
}

/** All that an import would write. */
export interface ImportPlan extends EntryPlan {
  lists: ListPlan[];
  subscriptions: Subscription[];
  hiddenTitles: HiddenTitle[];
}

/** `merged` has every key of `existing`. An undefined field equals an absent one. */
function isUnchanged(existing: LibraryEntry, merged: LibraryEntry): boolean {
  const keys = Object.keys(merged) as (keyof LibraryEntry)[];
  return keys.every((key) => existing[key] === merged[key]);
}

function planEntries(rows: MatchedRow[], { entries, now }: ImportContext): EntryPlan {
  const entriesById = new Map(entries.map((entry) => [entry.imdbId, entry]));
  const plan: EntryPlan = { newEntries: [], updatedEntries: [], unchangedCount: 0 };
  for (const [imdbId, titleRows] of Object.entries(groupBy(rows, (row) => row.imdbId))) {
    const existing = entriesById.get(imdbId);
    const merged = mergeEntry(imdbId, existing, mergeRows(titleRows), now);
    if (!existing) plan.newEntries.push(merged);
    else if (isUnchanged(existing, merged)) plan.unchangedCount += 1;
    else plan.updatedEntries.push(merged);
  }
  return plan;
}

/** A plan that the viewer has entered again by hand is not added, which would double their total. */
function findNewSubscriptions(
  imported: Subscription[],
  existing: readonly Subscription[],
): Subscription[] {
  const getServiceKey = ({ serviceId, customName }: Subscription): string | undefined =>
    serviceId ?? customName?.toLowerCase();
  const importedIds = imported.map(({ id }) => id);
  const existingIds = existing.map(({ id }) => id);
  const enteredServiceKeys = existing
    .filter(({ id }) => !importedIds.includes(id))
    .map(getServiceKey);
  return uniqBy(imported, ({ id }) => id).filter(
    (plan) => !existingIds.includes(plan.id) && !enteredServiceKeys.includes(getServiceKey(plan)),
  );
}

export function planImport(
  files: readonly HistoryFile[],
  matchedRows: MatchedRow[],
  context: ImportContext,
): ImportPlan {
  const records = files.flatMap((file) => file.records ?? []);
  const declaredLists = records.flatMap(({ lists }) => lists);
  const lists = planLists(declaredLists, matchedRows, context);

  // A list item stands in for an entry only when the title would otherwise be lost.
  const entryRows = matchedRows.filter((row) => !row.isListItemOnly);
  const entryIds = new Set(entryRows.map((row) => row.imdbId));
  const omittedRows = lists
    .flatMap((list) => list.omittedRows)
    .filter((row) => !entryIds.has(row.imdbId));

  const hiddenIds = new Set(context.hiddenTitles.map(({ imdbId }) => imdbId));
  return {
    ...planEntries([...entryRows, ...omittedRows], context),
    lists,
    subscriptions: findNewSubscriptions(
      records.flatMap(({ subscriptions }) => subscriptions),
      context.subscriptions,
    ),
    hiddenTitles: records
      .flatMap(({ hiddenTitles }) => hiddenTitles)
      .filter(({ imdbId }) => !hiddenIds.has(imdbId)),
  };
}

export function listChangedEntries({ newEntries, updatedEntries }: ImportPlan): LibraryEntry[] {
  return [...newEntries, ...updatedEntries];
}

export function listChangedLists({ lists }: ImportPlan): ListPlan[] {
  return lists.filter(({ outcome, addedRows }) => outcome === 'create' || addedRows.length > 0);
}

export function hasChanges(plan: ImportPlan): boolean {
  const { subscriptions, hiddenTitles } = plan;
  const changes = [listChangedEntries(plan), listChangedLists(plan), subscriptions, hiddenTitles];
  return changes.some((records) => records.length > 0);
}
