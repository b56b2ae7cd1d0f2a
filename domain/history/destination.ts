import { upperFirst } from 'es-toolkit/string';
import type { Destination, HistoryFile, HistoryRow } from './historyFile';

/** IMDb has named its downloads by UUID since 2024. */
const UUID_PREFIX = /^[\da-f]{8}-[\da-f]{4}-/i;
const WATCHLIST_NAME = /watch.?list|to.?(watch|see)|unwatched|unseen/i;
const WATCHED_NAME = /watched|seen|ratings|check.?ins/i;

export function removeDirectory(path: string): string {
  return path.replace(/^.*[/\\]/, '');
}

/** "films" for "likes/films (1).csv". */
export function getBaseName(fileName: string): string {
  return removeDirectory(fileName).replace(/( ?\(\d+\))?\.\w+$/, '');
}

/** "Rainy sundays" for "rainy-sundays.csv". */
export function deriveListName(fileName: string): string {
  const baseName = getBaseName(fileName);
  const words = UUID_PREFIX.test(baseName) ? '' : baseName.replace(/[-_\s]+/g, ' ').trim();
  return upperFirst(words) || 'Imported list';
}

export function inferDestination({
  name,
  source,
}: Pick<HistoryFile, 'name' | 'source'>): Destination {
  const baseName = getBaseName(name);
  if (WATCHLIST_NAME.test(baseName) || UUID_PREFIX.test(baseName)) return 'watchlist';
  // Letterboxd's lists are recognised by their content, so its other files are never lists.
  return WATCHED_NAME.test(baseName) || source === 'Letterboxd' ? 'watched' : 'list';
}

/** A row with no status ends up on the watchlist, so that destination changes nothing. */
export function applyDestination({ name, rows, destination }: HistoryFile): HistoryRow[] {
  if (destination === 'watched') {
    return rows.map((row) => ({ ...row, fields: { ...row.fields, status: 'watched' } }));
  }
  if (destination === 'list') {
    const list = { name: deriveListName(name) };
    return rows.map((row) => ({ ...row, list }));
  }
  return rows;
}
