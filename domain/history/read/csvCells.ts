import { memoize } from 'es-toolkit/function';
import { Refusal } from '@/domain/calls/Refusal';
import { imdbIdSchema, type CalendarDay } from '@/domain/entities/primitives';
import { dayReader } from '@/domain/files/readDay';
import { numberReadings, readCount } from '@/domain/files/readNumber';
import { formatDayAndYear, shiftDay } from '@/domain/policies/calendar';

/** A spreadsheet writes a date in a cell with a number format as days since its epoch. */
const SERIAL_DATE = /^[2-5]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

/** Each parser returns undefined for a cell that it cannot read. */
export type CellParser<Value> = (cell: string) => Value | undefined;

export function parseImdbId(cell: string): string | undefined {
  return imdbIdSchema.safeParse(cell.toLowerCase()).data;
}

export function parseYear(cell: string): number | undefined {
  const year = readCount(cell) ?? 0;
  return year >= 1800 && year < 2200 ? year : undefined;
}

export function parsePositiveInteger(cell: string): number | undefined {
  return readCount(cell) || undefined;
}

/** Converts a rating out of `scale` to a score out of ten. */
export function parseScore(cell: string, scale: 5 | 10): number | undefined {
  const rating = numberReadings(cell).find((reading) => reading <= scale);
  return rating === undefined ? undefined : (rating * 10) / scale;
}

/** Old IMDb files put the time before the year: "Fri Nov  7 09:07:24 2014". */
function removeEmbeddedTime(cell: string): string {
  return cell.replace(/ \d\d:\d\d:\d\d(?= \d{4}$)/, '');
}

/** `listDateCells` settles whether "01/02/2024" has the day or the month first. */
export function createDayParser(listDateCells: () => string[]): CellParser<CalendarDay> {
  const readPossibleDays = dayReader(listDateCells);
  return memoize((cell: string) => {
    if (SERIAL_DATE.test(cell)) return shiftDay(SERIAL_DATE_EPOCH, parseInt(cell, 10));
    const days = readPossibleDays(removeEmbeddedTime(cell));
    if (days.length < 2) return days[0];
    throw new Refusal(
      'bad-file',
      `The date “${cell}” could be ${days.map(formatDayAndYear).join(' or ')}. Save the dates as year-month-day, or import the original file.`,
    );
  });
}
