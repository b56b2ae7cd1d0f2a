import type { CheckedRequestOf, ReplyOf } from '@/domain/calls/call';
import type { pickCalls } from '@/domain/calls/pickCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { likedGenresOf, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { widenFilter } from '@/domain/policies/pick/widenFilter';
import { isIncluded } from '@/domain/policies/whereToWatch';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { getGenreAffinities } from './genreAffinity';
import { hiddenGemTest } from './hiddenGems';
import { getPickIndex, type IndexedTitle, type PickIndex } from './pickIndex';
import { getSegmentAffinities } from './segmentAffinity';
import { TopK } from './TopK';

type Request = CheckedRequestOf<typeof pickCalls.candidates>;
type Reply = ReplyOf<typeof pickCalls.candidates>;
type TitlePredicate = (title: CatalogueTitle) => boolean;

const PAGE_SIZE = 60;
/** The multiplier for a title that one of the viewer's services includes. */
const INCLUDED_BOOST = 5;

function getRatedTitles(
  { entriesById }: PickIndex,
  idsByStars: string[][],
): RatedTitle<IndexedTitle>[] {
  const rated: RatedTitle<IndexedTitle>[] = [];
  idsByStars.forEach((imdbIds, index) => {
    for (const imdbId of imdbIds) {
      const title = entriesById.get(imdbId);
      if (title) rated.push({ title, stars: index + 1 });
    }
  });
  return rated;
}

/** Ranks the eligible titles by trend and votes, weighted by the viewer's affinities and services. */
export function findCandidates(catalogue: CatalogueView, request: Request): Reply {
  const { context, favouriteGenres } = request;
  const index = getPickIndex(catalogue);
  const rated = getRatedTitles(index, request.idsByStars);
  const likedGenres = likedGenresOf(favouriteGenres, rated);
  const genreAffinities = getGenreAffinities(index, { favouriteGenres, likedGenres, rated });
  const currentYear = parseInt(context.today, 10);
  const { ageAndType, voteCount } = getSegmentAffinities(index, rated, currentYear);

  const excludedIds = new Set(request.excludedIds.concat(...request.idsByStars));
  const isInSource = request.hiddenGems ? hiddenGemTest(catalogue.titles) : () => true;
  function createEligibilityTest(filter: TitleFilter): TitlePredicate {
    const matches = catalogue.matcher(filter, context);
    return (title) => isInSource(title) && matches(title) && !excludedIds.has(title.imdbId);
  }

  const isEligible = createEligibilityTest(request.filter);
  const top = new TopK<CatalogueTitle>(PAGE_SIZE + 1);
  for (const { title, genreSetIndex, segmentIndex, trendScore, voteScore } of index.entries) {
    const genreAffinity = genreAffinities[genreSetIndex] ?? 1;
    // Viewers try a trending title outside their taste, but seldom one from the back catalogue.
    const backCatalogueScore = voteScore * genreAffinity ** 2 * (voteCount[segmentIndex] ?? 1);
    const score =
      (trendScore + backCatalogueScore) * genreAffinity * (ageAndType[segmentIndex] ?? 1);
    if (score * INCLUDED_BOOST <= top.threshold || !isEligible(title)) continue;
    const included = catalogue.offersOf(title).some((offer) => isIncluded(offer, context));
    top.add(title, included ? score * INCLUDED_BOOST : score);
  }

  const found = top.items;
  const hasMore = found.length > PAGE_SIZE;
  function hasOtherMatches(filter: TitleFilter): boolean {
    const isMatch = createEligibilityTest(filter);
    return catalogue.titles.some((title) => isMatch(title) && !found.includes(title));
  }
  return {
    cards: found.slice(0, PAGE_SIZE).map(catalogue.cardOf),
    hasMore,
    likedGenres,
    widerFilter: hasMore ? undefined : widenFilter(request.filter, hasOtherMatches),
  };
}
