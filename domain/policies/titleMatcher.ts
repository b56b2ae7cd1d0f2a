import type { Offer } from '@/domain/entities/offer';
import { releaseYear, type TitleCard, type TitleFacts } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { streamsOn, type WatchContext } from './whereToWatch';

export type FilterableTitle = Pick<
  TitleFacts,
  'imdbId' | 'type' | 'year' | 'genres' | 'runtimeMin' | 'rating'
>;

export interface FilterFacts<T> {
  context: WatchContext;
  offersOf: (title: T) => readonly Offer[];
  isWatched: (imdbId: string) => boolean;
}

/** The one filter rule, for app and server. An unknown value does not pass a filter on it. */
export function titleMatcher<T extends FilterableTitle>(
  filter: TitleFilter,
  { context, offersOf, isWatched }: FilterFacts<T>,
): (title: T) => boolean {
  const { type, genres, excludedGenres, yearFrom, yearTo, maxRuntime, minRating } = filter;
  const serviceIds = [
    ...(filter.myServices ? context.ownedServiceIds : []),
    ...(filter.serviceIds ?? []),
  ];
  const tests: ((title: T) => boolean)[] = [];

  if (type) tests.push((title) => title.type === type);
  if (minRating) tests.push((title) => (title.rating ?? NaN) >= minRating);
  if (maxRuntime) tests.push((title) => (title.runtimeMin ?? NaN) <= maxRuntime);
  if (yearFrom || yearTo) {
    tests.push((title) => {
      const year = releaseYear(title) ?? NaN;
      return year >= (yearFrom ?? 0) && year <= (yearTo ?? Infinity);
    });
  }
  if (genres?.length) tests.push((title) => title.genres.some((genre) => genres.includes(genre)));
  if (excludedGenres?.length) {
    tests.push(
      (title) =>
        title.genres.length > 0 && !title.genres.some((genre) => excludedGenres.includes(genre)),
    );
  }
  if (filter.myServices || serviceIds.length > 0) {
    tests.push((title) =>
      offersOf(title).some((offer) => streamsOn(offer, serviceIds, context.today)),
    );
  }
  if (filter.hideWatched) tests.push((title) => !isWatched(title.imdbId));

  return (title) => tests.every((test) => test(title));
}

/** A card kept from before a change of country says nothing about offers in this one. */
export function cardMatcher(
  filter: TitleFilter,
  context: WatchContext,
  isWatched: (imdbId: string) => boolean = () => false,
): (card: TitleCard) => boolean {
  const offersOf = (card: TitleCard): Offer[] =>
    card.country === context.country ? card.offers : [];
  return titleMatcher(filter, { context, offersOf, isWatched });
}
