import type { Offer } from '@/domain/entities/offer';
import type { CalendarDay } from '@/domain/entities/primitives';
import type { TitleCard } from '@/domain/entities/title';

export interface WatchContext {
  country: string;
  ownedServiceIds: string[];
  today: CalendarDay;
}

export type Verdict =
  | { kind: 'included' | 'free' | 'streams' | 'paid'; offer: Offer }
  | { kind: 'none' | 'unknown'; offer?: undefined };

export function isLive(offer: Offer, today: CalendarDay): boolean {
  return offer.leavesOn === undefined || offer.leavesOn >= today;
}

/** Renting or buying costs extra, so it never counts as streaming on a service. */
export function streamsOn(
  offer: Offer,
  serviceIds: readonly string[],
  today: CalendarDay,
): boolean {
  return (
    (offer.kind === 'subscription' || offer.kind === 'free') &&
    serviceIds.includes(offer.serviceId) &&
    isLive(offer, today)
  );
}

export function isIncluded(offer: Offer, context: WatchContext): boolean {
  return streamsOn(offer, context.ownedServiceIds, context.today);
}

function cheapest(offers: Offer[]): Offer | undefined {
  const priceOf = (offer: Offer): number => offer.price ?? Number.MAX_SAFE_INTEGER;
  return [...offers].sort((a, b) => priceOf(a) - priceOf(b))[0];
}

/** The one answer to "where can I watch this?", for every card, row and screen. */
export function verdictFor(
  card: Pick<TitleCard, 'country' | 'offers'>,
  context: WatchContext,
): Verdict {
  if (card.country !== context.country) return { kind: 'unknown' };
  const live = card.offers.filter((offer) => isLive(offer, context.today));
  const ofKind = (kind: Offer['kind']): Offer[] => live.filter((offer) => offer.kind === kind);

  const included = live.find((offer) => isIncluded(offer, context));
  if (included) return { kind: 'included', offer: included };
  const [free] = ofKind('free');
  if (free) return { kind: 'free', offer: free };
  const [streams] = ofKind('subscription');
  if (streams) return { kind: 'streams', offer: streams };
  const paid = cheapest(ofKind('rent')) ?? cheapest(ofKind('buy'));
  return paid ? { kind: 'paid', offer: paid } : { kind: 'none' };
}

/** The verdict in the few words that fit under a cover. */
export function verdictLine(verdict: Verdict, serviceName: (id: string) => string): string {
  switch (verdict.kind) {
    case 'included':
      return serviceName(verdict.offer.serviceId);
    case 'free':
      return `Free on ${serviceName(verdict.offer.serviceId)}`;
    case 'streams':
      return `On ${serviceName(verdict.offer.serviceId)}`;
    case 'paid':
      return 'Rent or buy';
    case 'none':
      return 'No streaming info';
    case 'unknown':
      return 'Not checked yet';
  }
}
