import type { TrendScore } from '@/domain/entities/chart';
import type { Offer } from '@/domain/entities/offer';
import { toCard, type TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { titleMatcher } from '@/domain/policies/titleMatcher';
import type { WatchContext } from '@/domain/policies/whereToWatch';
import type { CatalogueTitle, CountryOffers } from '../snapshot/pointer';
import { derived } from './derived';

const titlesById = derived(
  (titles: readonly CatalogueTitle[]) => new Map(titles.map((title) => [title.imdbId, title])),
);
const offersById = derived((offers: CountryOffers) => new Map(Object.entries(offers)));
const NO_OFFERS: Offer[] = [];

/** The whole catalogue in memory, as one country sees it. Cheap to make for each call. */
export class CatalogueView {
  readonly byId: ReadonlyMap<string, CatalogueTitle>;
  readonly offers: ReadonlyMap<string, Offer[]>;

  constructor(
    /** Best known first. */
    readonly titles: readonly CatalogueTitle[],
    readonly trends: readonly TrendScore[],
    readonly country: string,
    offers: CountryOffers,
  ) {
    this.byId = titlesById(titles);
    this.offers = offersById(offers);
  }

  readonly offersOf = (title: CatalogueTitle): Offer[] =>
    this.offers.get(title.imdbId) ?? NO_OFFERS;

  readonly cardOf = (title: CatalogueTitle): TitleCard =>
    toCard(title, this.country, this.offersOf(title));

  matcher(
    filter: TitleFilter,
    context: WatchContext,
    watchedIds: readonly string[] = [],
  ): (title: CatalogueTitle) => boolean {
    const watched = new Set(watchedIds);
    const isWatched = (imdbId: string): boolean => watched.has(imdbId);
    return titleMatcher(filter, { context, offersOf: this.offersOf, isWatched });
  }
}
