import type { CalendarDay } from '@/domain/entities/primitives';
import type { Subscription } from '@/domain/entities/subscription';
import { daysBetween, formatDay, formatDayAndYear, utcDay } from '../calendar';

type Billed = Pick<Subscription, 'startDate' | 'cycle'>;

export const MONTHS_IN_CYCLE = { monthly: 1, yearly: 12 };
const LONGEST_MONTH_DAYS = 31;

/** Counted from the start each time, so 31 January gives 28 February and then 31 March. */
function chargeDay({ startDate, cycle }: Billed, cycles: number): CalendarDay {
  const start = new Date(startDate);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + cycles * MONTHS_IN_CYCLE[cycle];
  return utcDay(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

/** The first charge on or after `today`. A start in the future is that charge. */
export function nextRenewal(plan: Billed, today: CalendarDay): CalendarDay {
  const longestCycle = LONGEST_MONTH_DAYS * MONTHS_IN_CYCLE[plan.cycle];
  let cycles = Math.max(0, Math.floor(daysBetween(plan.startDate, today) / longestCycle));
  while (chargeDay(plan, cycles) < today) cycles += 1;
  return chargeDay(plan, cycles);
}

/** "Today", "15 Jan", or with its year when it is in another. */
export function renewalLabel(day: CalendarDay, today: CalendarDay): string {
  if (day === today) return 'Today';
  return day.slice(0, 4) === today.slice(0, 4) || daysBetween(today, day) <= LONGEST_MONTH_DAYS
    ? formatDay(day)
    : formatDayAndYear(day);
}

/** Follows "Renews": "today", "in 3 days", "on 18 Mar". */
export function renewalPhrase(day: CalendarDay, today: CalendarDay): string {
  const days = daysBetween(today, day);
  if (days <= 1) return days === 1 ? 'tomorrow' : 'today';
  return days <= 7 ? `in ${days} days` : `on ${renewalLabel(day, today)}`;
}

export const isActive = (plan: Pick<Subscription, 'status'>): boolean => plan.status === 'active';

/** Active plans by their next charge, then the rest. */
export function inRenewalOrder(plans: readonly Subscription[], today: CalendarDay): Subscription[] {
  return plans
    .map((plan) => ({ ...plan, nextRenewal: nextRenewal(plan, today) }))
    .sort(
      (a, b) =>
        Number(isActive(b)) - Number(isActive(a)) || a.nextRenewal.localeCompare(b.nextRenewal),
    );
}
