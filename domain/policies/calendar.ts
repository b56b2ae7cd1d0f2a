import type { CalendarDay, Instant } from '@/domain/entities/primitives';

export const DAY_MS = 86_400_000;

/** The day that an instant falls on where this device is. */
export function localDay(at: Instant): CalendarDay {
  return utcDay(at - new Date(at).getTimezoneOffset() * 60_000);
}

export function utcDay(at: Instant): CalendarDay {
  return new Date(at).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function shiftDay(day: CalendarDay, days: number): CalendarDay {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "31 Jan" */
export function formatDay(day: CalendarDay): string {
  const date = new Date(day);
  return `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
}

/** "31 Jan 2027" */
export function formatDayAndYear(day: CalendarDay): string {
  return `${formatDay(day)} ${day.slice(0, 4)}`;
}
