import { isPlainObject } from 'es-toolkit/predicate';
import { delay } from 'es-toolkit/promise';
import { z } from 'zod/v3';
import { Refusal } from '@/domain/calls/Refusal';
import { deriveListName, getBaseName, inferDestination } from '../destination';
import type { HistoryFile, SourceList } from '../historyFile';
import { assertWithinLimit, ROWS_PER_TASK } from '../historyLimits';
import { parseTraktItem } from './parseTraktItem';

const MEDIA_KEYS = ['movie', 'show'];
/** Collections, comments, hidden items and paused playback name titles too, but have none of these. */
const HISTORY_KEYS = ['watched_at', 'last_watched_at', 'plays', 'rated_at', 'listed_at'];
/** "lists-list-123-rainy-sundays", or "list-123-rainy-sundays" in a lists/ directory. */
const LIST_FILE_NAME = /^(?:lists-)?list-(\d+)-(.+)$/;

const listIndexSchema = z.array(
  z.object({ name: z.string().trim().min(1), ids: z.object({ trakt: z.number() }) }),
);

/** List names by Trakt id. */
export type TraktListNames = ReadonlyMap<number, string>;

export function isTraktListIndex(fileName: string): boolean {
  return /(^|[/-])lists\.json$/.test(fileName);
}

export function readTraktListNames(json: unknown): TraktListNames {
  return new Map(listIndexSchema.safeParse(json).data?.map(({ ids, name }) => [ids.trakt, name]));
}

function hasAnyKey(items: unknown[], keys: string[]): boolean {
  return items.some((item) => isPlainObject(item) && keys.some((key) => item[key]));
}

function findList(fileName: string, listNames: TraktListNames): SourceList | undefined {
  const [, traktId, slug] = LIST_FILE_NAME.exec(getBaseName(fileName)) ?? [];
  return slug ? { name: listNames.get(Number(traktId)) ?? deriveListName(slug) } : undefined;
}

/** Backup tools wrap Trakt's arrays in one object, such as `{ movies: [], shows: [] }`. */
function listItems(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;
  return isPlainObject(json) ? Object.values(json).flatMap(listItems) : [];
}

export async function readTraktFile(
  name: string,
  json: unknown,
  listNames: TraktListNames,
): Promise<HistoryFile> {
  const items = listItems(json);
  assertWithinLimit('rows', items.length);
  const file: HistoryFile = { name, source: 'Trakt', rows: [], skippedRows: [] };
  if (Array.isArray(json) && items.length === 0) return file;
  if (!hasAnyKey(items, MEDIA_KEYS) || !hasAnyKey(items, HISTORY_KEYS)) {
    throw new Refusal('unknown-file', 'No item is a Trakt viewing, rating or list item.');
  }

  const list = findList(name, listNames);
  for (const [index, item] of items.entries()) {
    if (index % ROWS_PER_TASK === 0) await delay(0);
    const result = hasAnyKey([item], HISTORY_KEYS)
      ? parseTraktItem(item)
      : { reason: 'It is not a viewing, a rating or part of a list.' };
    if ('title' in result) file.rows.push({ ...result, list });
    else file.skippedRows.push({ ...result, location: `${name}, item ${index + 1}` });
  }
  const statesNoStatus = file.rows.every(({ fields }) => !fields.status && !fields.userRating);
  if (!list && statesNoStatus && file.rows.length > 0) file.destination = inferDestination(file);
  return file;
}
