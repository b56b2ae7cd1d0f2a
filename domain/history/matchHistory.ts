import { chunk, uniqBy } from 'es-toolkit/array';
import {
  historyCalls,
  MAX_TITLES_PER_MATCH,
  type TitleMatch,
  type TitleReference,
} from '@/domain/calls/historyCalls';
import type { Backend } from '@/domain/repositories/Backend';
import type { HistoryFile, HistoryRow } from './historyFile';
import { assertWithinLimit } from './historyLimits';

/** By title key. */
export type TitleMatches = ReadonlyMap<string, TitleMatch>;

interface MatchOptions {
  backend: Backend;
  country: string;
  onProgress?: (fraction: number) => void;
}

/** Equal for rows that refer to the same title in the same way. */
export function getTitleKey({ imdbId, name, year, type }: TitleReference): string {
  return imdbId ?? [name, year, type].join('|');
}

export function listDistinctTitles(rows: readonly HistoryRow[]): TitleReference[] {
  const titles = rows.map((row) => row.title);
  return uniqBy(titles, getTitleKey);
}

export async function matchHistory(
  files: readonly HistoryFile[],
  { backend, country, onProgress }: MatchOptions,
): Promise<TitleMatches> {
  const distinctTitles = listDistinctTitles(files.flatMap((file) => file.rows));
  assertWithinLimit('titles', distinctTitles.length);

  const matches = new Map<string, TitleMatch>();
  // Sequential, because concurrent calls to a cold function would each load the catalogue.
  for (const titles of chunk(distinctTitles, MAX_TITLES_PER_MATCH)) {
    const reply = await backend.call(historyCalls.matchTitles, { country, titles });
    titles.forEach((title, index) => {
      matches.set(getTitleKey(title), reply[index] ?? { candidates: [] });
    });
    onProgress?.(matches.size / distinctTitles.length);
  }
  return matches;
}
