import { uniq } from 'es-toolkit';
import type { TitleReference } from '@/domain/calls/historyCalls';
import { releaseYear } from '@/domain/entities/title';
import { foldName } from '@/domain/policies/foldName';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { findSimilarNames, listNames } from './nameIndex';

const MAX_CANDIDATES = 6;

interface CatalogueMatch {
  title?: CatalogueTitle;
  candidates: CatalogueTitle[];
}

const normalizeName = (name: string): string => foldName(name).replaceAll(' ', '');

/** Undefined when either year is unknown. */
function getYearDistance(title: CatalogueTitle, year: number | undefined): number | undefined {
  const titleYear = releaseYear(title);
  return titleYear && year ? Math.abs(titleYear - year) : undefined;
}

/** A match is certain by IMDb id, or as the only title with the reference's name and year. */
export function matchTitle(
  catalogue: Pick<CatalogueView, 'titles' | 'byId'>,
  { imdbId, name = '', year, type }: TitleReference,
): CatalogueMatch {
  const titleWithId = imdbId && catalogue.byId.get(imdbId);
  if (titleWithId) return { title: titleWithId, candidates: [] };

  const normalizedName = normalizeName(name);
  const hasSameYear = (title: CatalogueTitle): boolean => getYearDistance(title, year) === 0;
  const similar = findSimilarNames(catalogue.titles, name).filter(
    (title) => (!type || title.type === type) && (getYearDistance(title, year) ?? 0) <= 1,
  );
  const sameName = similar.filter((title) =>
    listNames(title).map(normalizeName).includes(normalizedName),
  );
  const exact = sameName.filter(hasSameYear);

  // A reference with another IMDb id is most likely a namesake that the catalogue lacks.
  if (imdbId) return { candidates: exact.slice(0, MAX_CANDIDATES) };
  if (exact.length === 1) return { title: exact[0], candidates: [] };
  const candidates = uniq([...exact, ...sameName, ...similar.filter(hasSameYear)]);
  return { candidates: candidates.slice(0, MAX_CANDIDATES) };
}
