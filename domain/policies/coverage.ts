import type { CalendarDay } from '@/domain/entities/primitives';
import type { Coverage } from '@/domain/entities/service';
import { daysBetween, formatDayAndYear, localDay } from './calendar';
import type { WatchContext } from './whereToWatch';

/** Services turn their catalogues over monthly, so an older import has missed a whole turn. */
const FRESH_DAYS = 30;

export type Freshness =
  { state: 'missing'; checkedOn?: undefined } | { state: 'fresh' | 'old'; checkedOn: CalendarDay };

/** How far to trust a country's availability, or one service's there, by the last import that covered it. */
export function freshnessOf(
  coverage: Coverage | undefined,
  { country, today }: Pick<WatchContext, 'country' | 'today'>,
  serviceId?: string,
): Freshness {
  const checks = Object.entries(coverage?.[country] ?? {})
    .filter(([id]) => serviceId === undefined || id === serviceId)
    .map(([, { checkedAt }]) => checkedAt);
  if (checks.length === 0) return { state: 'missing' };
  const checkedOn = localDay(Math.max(...checks));
  return { state: daysBetween(checkedOn, today) > FRESH_DAYS ? 'old' : 'fresh', checkedOn };
}

/** "checked 2 days ago" */
export function checkedWhen(checkedOn: CalendarDay, today: CalendarDay): string {
  const days = daysBetween(checkedOn, today);
  if (days <= 0) return 'checked today';
  if (days === 1) return 'checked yesterday';
  return days <= FRESH_DAYS ? `checked ${days} days ago` : `checked ${formatDayAndYear(checkedOn)}`;
}
