import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { once } from 'es-toolkit/function';
import type { CalendarDay } from '@/domain/entities/primitives';

const withEitherYear = (...starts: string[]): string[] =>
  starts.flatMap((start) => [`${start} yyyy`, `${start} yy`]);

const CLEAR = ['yyyy M d', 'yyyyMMdd', ...withEitherYear('d MMMM', 'MMMM d')];
const DAY_FIRST = withEitherYear('d M');
const MONTH_FIRST = withEitherYear('M d');

const TIME = /[T\s]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** Two-digit years fall in 1970 to 2069. */
const CENTURY_PIVOT = new Date(2020, 0);
const LONGEST_SPELLING = 60;

function dayIn(formats: string[], cell: string): CalendarDay | undefined {
  if (cell.length > LONGEST_SPELLING || /^\d{1,7}$/.test(cell)) return undefined;
  const words = cell
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  for (const format of formats) {
    const date = parse(words, format, CENTURY_PIVOT);
    if (date.getFullYear() >= 1870 && date.getFullYear() < 2200) {
      return lightFormat(date, 'yyyy-MM-dd');
    }
  }
  return undefined;
}

/**
 * Makes a reader that gives every day a cell can mean: one, none, or two when it is ambiguous.
 * "01/02/2027" is settled by the rest of its column, which is asked for only then.
 */
export function dayReader(column: () => Iterable<string>): (cell: string) => CalendarDay[] {
  const possibleOrders = once(() => {
    const shown = new Set<string[]>();
    for (const cell of new Set(column())) {
      const [order, other] = [DAY_FIRST, MONTH_FIRST].filter((formats) => dayIn(formats, cell));
      if (order && !other) shown.add(order);
    }
    return shown.size === 1 ? [...shown] : [DAY_FIRST, MONTH_FIRST];
  });
  const readings = (orders: string[][], cell: string): CalendarDay[] => [
    ...new Set(orders.flatMap((formats) => dayIn(formats, cell) ?? [])),
  ];

  return (cell) => {
    const clear = dayIn(CLEAR, cell);
    if (clear) return [clear];
    const either = readings([DAY_FIRST, MONTH_FIRST], cell);
    return either.length < 2 ? either : readings(possibleOrders(), cell);
  };
}
