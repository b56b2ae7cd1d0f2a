import { sortBy } from 'es-toolkit/array';
import type { Offer } from '@/domain/entities/offer';
import type { CalendarDay } from '@/domain/entities/primitives';
import type { TitleCard } from '@/domain/entities/title';
import { shiftDay } from '../calendar';
import { isIncluded, type WatchContext } from '../whereToWatch';

const NEW_FOR_DAYS = 14;
const SOON_WITHIN_DAYS = 30;

export interface DatedCard {
  card: TitleCard;
  day: CalendarDay;
}

export interface News {
  /** Latest first. */
  arrived: DatedCard[];
  /** Soonest first. */
  leaving: DatedCard[];
}

const isDated = (offer: Offer): boolean => Boolean(offer.arrivedOn ?? offer.leavesOn);

/**
 * What came within the viewer's reach, and what is about to leave it. A title that one of their
 * services had all along, or will keep, is neither. Only an import dates an arrival, so adding
 * a service or changing country makes none.
 */
export function newsAmong(cards: readonly TitleCard[], context: WatchContext): News {
  const newSince = shiftDay(context.today, -NEW_FOR_DAYS);
  const soonUntil = shiftDay(context.today, SOON_WITHIN_DAYS);
  const arrived: DatedCard[] = [];
  const leaving: DatedCard[] = [];

  for (const card of cards) {
    if (card.country !== context.country || !card.offers.some(isDated)) continue;
    const included = card.offers.filter((offer) => isIncluded(offer, context));
    const daysIfAllHave = (field: 'arrivedOn' | 'leavesOn'): CalendarDay[] =>
      included.every((offer) => offer[field])
        ? included.flatMap((offer) => offer[field] ?? []).sort()
        : [];

    const firstDay = daysIfAllHave('arrivedOn').at(0);
    if (firstDay && firstDay >= newSince) arrived.push({ card, day: firstDay });
    const lastDay = daysIfAllHave('leavesOn').at(-1);
    if (lastDay && lastDay <= soonUntil) leaving.push({ card, day: lastDay });
  }
  return { arrived: sortBy(arrived, ['day']).reverse(), leaving: sortBy(leaving, ['day']) };
}
