import type { CheckedRequestOf } from '@/domain/calls/call';
import type { pickCalls } from '@/domain/calls/pickCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { hiddenGemTest } from './hiddenGems';
import { getPickIndex } from './pickIndex';

type Scope = Pick<CheckedRequestOf<typeof pickCalls.candidates>, 'context' | 'hiddenGems'> & {
  /** Nonzero at the index of each title that must not be offered. */
  exclusionFlags: Uint8Array;
};

/** Results for genres, type and years are cached by group, so most titles are rejected unread. */
export function createEligibilityTest(
  catalogue: CatalogueView,
  filter: TitleFilter,
  { context, hiddenGems, exclusionFlags }: Scope,
): (title: CatalogueTitle, titleIndex: number) => boolean {
  const { genreSets, segments, genreSetIndexes, segmentIndexes } = getPickIndex(catalogue);
  const { genres, excludedGenres, type, yearFrom, yearTo, ...otherFields } = filter;
  const matchesGenres = catalogue.matcher({ genres, excludedGenres }, context);
  const matchesSegment = catalogue.matcher({ type, yearFrom, yearTo }, context);
  const matchesOtherFields = catalogue.matcher(otherFields, context);
  const genreSetMatches = new Array<boolean | undefined>(genreSets.length);
  const segmentMatches = new Array<boolean | undefined>(segments.length);
  const isHiddenGem = hiddenGemTest(catalogue.titles);

  return (title, titleIndex) =>
    !exclusionFlags[titleIndex] &&
    (genreSetMatches[genreSetIndexes[titleIndex] ?? 0] ??= matchesGenres(title)) &&
    (segmentMatches[segmentIndexes[titleIndex] ?? 0] ??= matchesSegment(title)) &&
    (!hiddenGems || isHiddenGem(title)) &&
    matchesOtherFields(title);
}
