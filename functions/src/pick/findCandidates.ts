import type { CheckedRequestOf, ReplyOf } from '@/domain/calls/call';
import type { pickCalls } from '@/domain/calls/pickCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { likedGenresOf, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { widenFilter } from '@/domain/policies/pick/widenFilter';
import { isIncluded } from '@/domain/policies/whereToWatch';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { createEligibilityTest } from './eligibility';
import { getPickIndex, type PickIndex, type TitleFeatures } from './pickIndex';
import { createRankScorer } from './rankScore';
import { TopK } from './TopK';

type Request = CheckedRequestOf<typeof pickCalls.candidates>;
type Reply = ReplyOf<typeof pickCalls.candidates>;

const PAGE_SIZE = 60;
/** The multiplier for a title that one of the viewer's services includes. */
const INCLUDED_BOOST = 5;

/** Looks up the request's ids, and ignores any that the catalogue lacks. */
function resolveLibrary(
  { titleIndexById, genreSets, genreSetIndexes, segmentIndexes }: PickIndex,
  { idsByStars, excludedIds }: Request,
): { rated: RatedTitle<TitleFeatures>[]; exclusionFlags: Uint8Array } {
  const rated: RatedTitle<TitleFeatures>[] = [];
  const exclusionFlags = new Uint8Array(segmentIndexes.length);
  [excludedIds, ...idsByStars].forEach((imdbIds, stars) => {
    for (const imdbId of imdbIds) {
      const titleIndex = titleIndexById.get(imdbId);
      if (titleIndex === undefined) continue;
      exclusionFlags[titleIndex] = 1;
      if (stars === 0) continue;
      const genres = genreSets[genreSetIndexes[titleIndex] ?? 0]?.genres ?? [];
      rated.push({ title: { genres, segmentIndex: segmentIndexes[titleIndex] ?? 0 }, stars });
    }
  });
  return { rated, exclusionFlags };
}

/** The highest-ranked eligible titles. The app takes its shortlists from the front of them. */
export function findCandidates(catalogue: CatalogueView, request: Request): Reply {
  const { context, hiddenGems, favouriteGenres } = request;
  const index = getPickIndex(catalogue);
  const { rated, exclusionFlags } = resolveLibrary(index, request);
  const likedGenres = likedGenresOf(favouriteGenres, rated);
  const currentYear = parseInt(context.today, 10);
  const getScore = createRankScorer(index, { favouriteGenres, likedGenres, rated }, currentYear);
  const scope = { context, hiddenGems, exclusionFlags };
  const isEligible = createEligibilityTest(catalogue, request.filter, scope);

  const top = new TopK<CatalogueTitle>(PAGE_SIZE + 1);
  catalogue.titles.forEach((title, titleIndex) => {
    const score = getScore(titleIndex);
    if (score * INCLUDED_BOOST <= top.threshold || !isEligible(title, titleIndex)) return;
    const included = catalogue.offersOf(title).some((offer) => isIncluded(offer, context));
    top.add(title, included ? score * INCLUDED_BOOST : score);
  });

  const found = top.items;
  const hasMore = found.length > PAGE_SIZE;
  function hasOtherMatches(filter: TitleFilter): boolean {
    const isMatch = createEligibilityTest(catalogue, filter, scope);
    return catalogue.titles.some(
      (title, titleIndex) => isMatch(title, titleIndex) && !found.includes(title),
    );
  }
  return {
    cards: found.slice(0, PAGE_SIZE).map(catalogue.cardOf),
    hasMore,
    likedGenres,
    widerFilter: hasMore ? undefined : widenFilter(request.filter, hasOtherMatches),
  };
}
