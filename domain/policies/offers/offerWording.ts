import type { Offer } from '@/domain/entities/offer';
import type { CalendarDay } from '@/domain/entities/primitives';
import { daysBetween, formatDay, formatDayAndYear } from '../calendar';
import { formatMoney } from '../money';
import type { Verdict } from '../whereToWatch';
import { dotted } from '../wording';

export const KIND_LABELS = { subscription: 'Stream', free: 'Free', rent: 'Rent', buy: 'Buy' };

/** Further off than this, a date without its year could be taken for the coming one. */
const YEARLESS_DAYS = 300;

/** "Leaves 31 Jan" */
export function leavesWhen(lastDay: CalendarDay, today: CalendarDay): string {
  const days = daysBetween(today, lastDay);
  if (days === 0) return 'Leaves today';
  if (days === 1) return 'Leaves tomorrow';
  return `Leaves ${days > YEARLESS_DAYS ? formatDayAndYear(lastDay) : formatDay(lastDay)}`;
}

export function priceOf({ price, currency }: Offer): string | undefined {
  return price !== undefined && currency ? formatMoney(price, currency) : undefined;
}

/** A verdict with an offer, as Title Detail says it. */
export function verdictWords(
  { kind, offer }: Extract<Verdict, { offer: Offer }>,
  service: string,
  today: CalendarDay,
): { headline: string; detail: string } {
  const leaves = offer.leavesOn && leavesWhen(offer.leavesOn, today);
  switch (kind) {
    case 'included':
      return { headline: `Included with your ${service}`, detail: dotted(leaves) };
    case 'free':
      return { headline: `Free on ${service}`, detail: leaves ?? 'No subscription needed' };
    case 'streams':
      return { headline: 'Not on your services', detail: dotted(`Streams on ${service}`, leaves) };
    case 'paid': {
      const price = priceOf(offer);
      const verb = KIND_LABELS[offer.kind];
      return price
        ? { headline: `${verb} for ${price}`, detail: dotted(`On ${service}`, leaves) }
        : { headline: `${verb} on ${service}`, detail: dotted('Costs extra', leaves) };
    }
  }
}
