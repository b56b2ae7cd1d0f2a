import { computeHash } from '../snapshot/parts';
import type { CatalogueTitle } from '../snapshot/pointer';
import type { TitleRow } from './rows/titleRows';

/** A row laid over the stored title: an empty cell clears a fact, and an absent column keeps it. */
export function toCatalogueTitle(row: TitleRow, stored?: CatalogueTitle): CatalogueTitle {
  const { plot, ...facts } = row;
  const title = { year: '', genres: [], digest: '', ...stored, ...facts };
  title.year ??= '';
  if ('plot' in row) title.digest = plot ? computeHash(plot) : '';
  return title;
}

export function bestKnownFirst(titles: Iterable<CatalogueTitle>): CatalogueTitle[] {
  return [...titles].sort(
    (a, b) => (b.votes ?? 0) - (a.votes ?? 0) || (a.imdbId < b.imdbId ? -1 : 1),
  );
}
