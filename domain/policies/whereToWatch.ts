import { OFFER_KINDS, type Offer } from '@/domain/entities/offer';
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

export function costsExtra(offer: Offer): boolean {
  return offer.kind === 'rent' || offer.kind === 'buy';
}

/** Renting or buying costs extra, so it never counts as streaming on a service. */
export function streamsOn(
  offer: Offer,
  serviceIds: readonly string[],
  today: CalendarDay,
): boolean {
  return !costsExtra(offer) && serviceIds.includes(offer.serviceId) && isLive(offer, today);
}

export function isIncluded(offer: Offer, context: WatchContext): boolean {
  return streamsOn(offer, context.ownedServiceIds, context.today);
}

const LAST = Number.MAX_SAFE_INTEGER;
const lastDayOf = (offer: Offer): number => (offer.leavesOn ? Date.parse(offer.leavesOn) : LAST);

const cheaperFirst = (a: Offer, b: Offer): number => (a.price ?? LAST) - (b.price ?? LAST);
const longerLastingFirst = (a: Offer, b: Offer): number => lastDayOf(b) - lastDayOf(a);

function ownedFirst(a: Offer, b: Offer, { ownedServiceIds }: WatchContext): number {
  const owns = (offer: Offer): number => Number(ownedServiceIds.includes(offer.serviceId));
  return owns(b) - owns(a);
}

/** The one answer to "where can I watch this?", for every card, row and screen. */
export function verdictFor(
  card: Pick<TitleCard, 'country' | 'offers'>,
  context: WatchContext,
): Verdict {
  if (card.country !== context.country) return { kind: 'unknown' };
  const live = card.offers.filter((offer) => isLive(offer, context.today)).sort(longerLastingFirst);

  const included = live.find((offer) => isIncluded(offer, context));
  if (included) return { kind: 'included', offer: included };
  const free = live.find((offer) => offer.kind === 'free');
  if (free) return { kind: 'free', offer: free };
  const streams = live.find((offer) => offer.kind === 'subscription');
  if (streams) return { kind: 'streams', offer: streams };

  live.sort((a, b) => cheaperFirst(a, b) || ownedFirst(a, b, context));
  const paid = live.find((offer) => offer.kind === 'rent') ?? live[0];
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

interface OfferRow {
  kind: Offer['kind'];
  offers: Offer[];
}

/** The live offers by kind: the viewer's services first, then the cheapest. */
export function offerRows(offers: readonly Offer[], context: WatchContext): OfferRow[] {
  const live = offers
    .filter((offer) => isLive(offer, context.today))
    .sort((a, b) => ownedFirst(a, b, context) || cheaperFirst(a, b) || longerLastingFirst(a, b));
  return OFFER_KINDS.map((kind) => ({
    kind,
    offers: live.filter((offer) => offer.kind === kind),
  })).filter((row) => row.offers.length > 0);
}
