import { sumBy } from 'es-toolkit';
import type { TrendScore } from '@/domain/entities/chart';
import { DAY_MS } from '@/domain/policies/calendar';

export const TREND_SCORES = 'trendScores';
const WEEK = 7;
export const MONTH = 30;

/** A title's running counts, kept in its TrendScore document. Days are UTC days since 1970. */
export interface Tally {
  imdbId: string;
  entries: number;
  addsByDay?: Record<string, number>;
  /** The day on which its score next needs working out: 0 after a change, absent when at rest. */
  dueOn?: number;
}

interface Scored {
  score: TrendScore;
  dueOn: number | undefined;
  expiredDays: number[];
}

export const dayNumber = (at: number): number => Math.floor(at / DAY_MS);

/** A window of seven days is today and the six before it. */
export function scoreTally({ imdbId, entries, addsByDay = {} }: Tally, today: number): Scored {
  const days = Object.keys(addsByDay).map(Number);
  const addsWithin = (window: number): number =>
    sumBy(days, (day) => (today - day < window ? (addsByDay[day] ?? 0) : 0));
  const drops = days.flatMap((day) => [day + WEEK, day + MONTH]).filter((day) => day > today);
  return {
    score: { imdbId, adds7d: addsWithin(WEEK), adds30d: addsWithin(MONTH), entries },
    dueOn: drops.length > 0 ? Math.min(...drops) : undefined,
    expiredDays: days.filter((day) => today - day >= MONTH),
  };
}
