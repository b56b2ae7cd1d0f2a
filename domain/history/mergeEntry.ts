import { maxBy, minBy, sortBy } from 'es-toolkit/array';
import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import type { EntryFields, HistoryRow } from './historyFile';

const STATUS_PRECEDENCE: WatchStatus[] = ['watched', 'watching', 'watchlist'];

function pickRating({ userRating, importedScore }: EntryFields = {}): EntryFields {
  return { userRating, importedScore };
}

function pickViewing({ watchedOn, finishedAt }: EntryFields = {}): EntryFields {
  return { watchedOn, finishedAt };
}

export function findFurthestEpisode(allFields: readonly EntryFields[]): EntryFields {
  const positions = allFields.filter(({ season, episode }) => season ?? episode);
  const { season, episode } = sortBy(positions, ['season', 'episode']).at(-1) ?? {};
  return { season, episode };
}

function findRating(rows: readonly HistoryRow[]): EntryFields {
  const ratedRows = rows.filter((row) => row.fields.userRating);
  const byPrecedence = sortBy(ratedRows, [
    (row) => Number(row.hasCurrentRating ?? false),
    (row) => row.fields.finishedAt ?? -Infinity,
    (row) => row.fields.addedAt ?? -Infinity,
  ]);
  return pickRating(byPrecedence.at(-1)?.fields);
}

function findAddedAt(rows: readonly HistoryRow[]): Instant | undefined {
  const instants = rows.flatMap(({ fields }) => fields.addedAt ?? fields.finishedAt ?? []);
  return minBy(instants, (instant) => instant);
}

/** Combines all rows about one title. Seen outranks a watchlist, and the latest viewing stands. */
export function mergeRows(rows: readonly HistoryRow[]): EntryFields {
  const allFields = rows.map((row) => row.fields);
  const viewings = allFields.filter(({ watchedOn, finishedAt }) => watchedOn ?? finishedAt);
  const withNotes = allFields.filter(({ note }) => note);
  const getViewingTime = ({ finishedAt = 0 }: EntryFields): number => finishedAt;
  return {
    status: STATUS_PRECEDENCE.find((status) => allFields.some((each) => each.status === status)),
    addedAt: findAddedAt(rows.filter((row) => !row.list)) ?? findAddedAt(rows),
    note: maxBy(withNotes, getViewingTime)?.note,
    ...pickViewing(maxBy(viewings, getViewingTime)),
    ...findRating(rows),
    ...findFurthestEpisode(allFields),
  };
}

export function resolveStatus({ status, userRating }: EntryFields): WatchStatus {
  return status ?? (userRating ? 'watched' : 'watchlist');
}

function fillMissingFields(entry: LibraryEntry, fields: EntryFields): LibraryEntry {
  return {
    ...entry,
    ...(!entry.userRating && fields.userRating ? pickRating(fields) : {}),
    ...(!entry.watchedOn && fields.watchedOn ? pickViewing(fields) : {}),
    note: entry.note ?? fields.note,
  };
}

/** A later file can move an unedited entry forward: to Watched, a later viewing or a later episode. */
function advanceImportedEntry(entry: LibraryEntry, fields: EntryFields): LibraryEntry {
  const isLaterViewing = entry.watchedOn && fields.watchedOn && fields.watchedOn > entry.watchedOn;
  const replacesScore = isLaterViewing && entry.importedScore && fields.userRating;
  const advancesStatus = entry.status === 'watchlist' || fields.status === 'watched';
  return {
    ...fillMissingFields(entry, fields),
    ...(isLaterViewing ? pickViewing(fields) : {}),
    ...(replacesScore ? pickRating(fields) : {}),
    ...findFurthestEpisode([entry, fields]),
    status: advancesStatus ? resolveStatus(fields) : entry.status,
  };
}

/**
 * The entry after an import. One that the viewer created only gains what it lacks, and an imported
 * one that they have edited stays as it is, because a missing field may be one that they cleared.
 */
export function mergeEntry(
  imdbId: string,
  existing: LibraryEntry | undefined,
  fields: EntryFields,
  now: Instant,
): LibraryEntry {
  if (!existing) {
    const addedAt = Math.min(fields.addedAt ?? now, now);
    return { ...fields, imdbId, addedAt, status: resolveStatus(fields), imported: true };
  }
  if (existing.imported === undefined) return fillMissingFields(existing, fields);
  return existing.imported ? advanceImportedEntry(existing, fields) : existing;
}
