import { groupBy, maxBy, uniq } from 'es-toolkit/array';
import type { OffersByCountry } from '@/domain/entities/offer';
import type { TitleCard } from '@/domain/entities/title';
import { costsExtra, isLive, streamsOn, verdictFor, type WatchContext } from '../whereToWatch';

export function isOnService(card: TitleCard, serviceId: string, context: WatchContext): boolean {
  return (
    card.country === context.country &&
    card.offers.some((offer) => streamsOn(offer, [serviceId], context.today))
  );
}

export interface ServiceCase {
  serviceId: string;
  /** Watchlist titles on it, besides the one in hand. */
  more: number;
}

/** For a title that is not included: the service streaming it that has most of the watchlist too. */
export function bestServiceFor(
  card: TitleCard,
  watchlist: readonly TitleCard[],
  context: WatchContext,
): ServiceCase | undefined {
  if (verdictFor(card, context).kind === 'included') return undefined;
  const others = watchlist.filter((other) => other.imdbId !== card.imdbId);
  const cases = uniq(card.offers.map((offer) => offer.serviceId))
    .filter((serviceId) => isOnService(card, serviceId, context))
    .map((serviceId) => ({
      serviceId,
      more: others.filter((other) => isOnService(other, serviceId, context)).length,
    }))
    .filter(({ more }) => more > 0);
  return maxBy(cases, ({ more }) => more);
}

export interface ServiceAbroad {
  serviceId: string;
  owned: boolean;
  countries: string[];
}

/** Where else a title streams: the viewer's services first, then the most widespread. */
export function streamsAbroad(offers: OffersByCountry, context: WatchContext): ServiceAbroad[] {
  const pairs = Object.entries(offers)
    .filter(([country]) => country !== context.country)
    .flatMap(([country, there]) =>
      there
        .filter((offer) => !costsExtra(offer) && isLive(offer, context.today))
        .map(({ serviceId }) => ({ serviceId, country })),
    );
  return Object.entries(groupBy(pairs, (pair) => pair.serviceId))
    .map(([serviceId, found]) => ({
      serviceId,
      owned: context.ownedServiceIds.includes(serviceId),
      countries: uniq(found.map((pair) => pair.country)),
    }))
    .sort((a, b) => Number(b.owned) - Number(a.owned) || b.countries.length - a.countries.length);
}
