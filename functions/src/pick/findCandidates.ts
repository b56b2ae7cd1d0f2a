import type { CheckedRequestOf, ReplyOf } from '@/domain/calls/call';
import type { pickCalls } from '@/domain/calls/pickCalls';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { likedGenresOf, type RatedTitle } from '@/domain/policies/pick/pickScore';
import { SHORTLIST_SIZE } from '@/domain/policies/pick/shortlist';
import { widenFilter } from '@/domain/policies/pick/widenFilter';
import { isIncluded } from '@/domain/policies/whereToWatch';
import type { CatalogueView } from '../catalogue/CatalogueView';
import type { CatalogueTitle } from '../snapshot/pointer';
import { hiddenGemTest } from './hiddenGems';
import { Leaders } from './Leaders';
import { ageLeaning, genreLeaning } from './leanings';
import { standingsOf } from './standings';

type Request = CheckedRequestOf<typeof pickCalls.candidates>;
type Reply = ReplyOf<typeof pickCalls.candidates>;

const CANDIDATES_A_CALL = 4 * SHORTLIST_SIZE;
/** Being already paid for is worth two points of rating. */
const INCLUDED = 4;

function ratedTitles(catalogue: CatalogueView, idsByStars: string[][]): RatedTitle[] {
  const rated: RatedTitle[] = [];
  idsByStars.forEach((imdbIds, index) => {
    for (const imdbId of imdbIds) {
      const title = catalogue.byId.get(imdbId);
      if (title) rated.push({ title, stars: index + 1 });
    }
  });
  return rated;
}

/** A title's appeal is its buzz and renown, times this viewer's leanings and services. */
export function findCandidates(catalogue: CatalogueView, request: Request): Reply {
  const { context, favouriteGenres } = request;
  const rated = ratedTitles(catalogue, request.idsByStars);
  const likedGenres = likedGenresOf(favouriteGenres, rated);
  const { standings, mixes } = standingsOf(catalogue);
  const byMix = mixes.map(genreLeaning({ favouriteGenres, likedGenres, rated }));
  const byAge = ageLeaning(rated, catalogue.titles, parseInt(context.today, 10));

  const excluded = new Set(request.excludedIds.concat(...request.idsByStars));
  const inSource = request.hiddenGems ? hiddenGemTest(catalogue.titles) : () => true;
  const admitting = (filter: TitleFilter): ((title: CatalogueTitle) => boolean) => {
    const matches = catalogue.matcher(filter, context);
    return (title) => inSource(title) && matches(title) && !excluded.has(title.imdbId);
  };

  const admits = admitting(request.filter);
  const leaders = new Leaders<CatalogueTitle>(CANDIDATES_A_CALL + 1);
  for (const { title, mix, year, buzz, renown } of standings) {
    const taste = byMix[mix] ?? 1;
    // People try this week's hit outside their taste, and seldom an old title: there it counts twice.
    const appeal = (buzz + renown * taste) * taste * byAge(year);
    if (appeal * INCLUDED <= leaders.bar || !admits(title)) continue;
    const included = catalogue.offersOf(title).some((offer) => isIncluded(offer, context));
    leaders.offer(title, included ? appeal * INCLUDED : appeal);
  }

  const found = leaders.items;
  const hasMore = found.length > CANDIDATES_A_CALL;
  const findsOthers = (filter: TitleFilter): boolean => {
    const alsoAdmits = admitting(filter);
    return catalogue.titles.some((title) => alsoAdmits(title) && !found.includes(title));
  };
  return {
    cards: found.slice(0, CANDIDATES_A_CALL).map(catalogue.cardOf),
    hasMore,
    likedGenres,
    widerFilter: hasMore ? undefined : widenFilter(request.filter, findsOthers),
  };
}
