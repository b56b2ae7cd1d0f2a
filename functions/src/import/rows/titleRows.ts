import { memoize, uniq } from 'es-toolkit';
import { z } from 'zod/v3';
import type { ImportReport } from '@/domain/calls/importCalls';
import type { Title, TitleType } from '@/domain/entities/title';
import { numberReadings, readCount } from '@/domain/files/readNumber';
import { genresSpelled } from '@/domain/policies/genreSpelling';
import {
  cellOf,
  imdbIdCell,
  judgeRepeat,
  linkCell,
  textCell,
  type Cell,
  type Placed,
} from './cells';
import { readRows, type RowsRead, type Steps } from './readRows';

/** Holds a key, even if undefined, for each column that its file has. */
export type TitleRow = Pick<Title, 'imdbId' | 'type' | 'name'> & Partial<Omit<Title, 'fetchedAt'>>;

const UNKNOWN_GENRES_REPORTED = 100;

function readType(cell: string): TitleType | undefined {
  const word = cell.toLowerCase().replace(/[\s_-]/g, '');
  if (/^(tv)?(movie|film)$/.test(word)) return 'movie';
  return /^(tv|(tv)?((mini)?series|show))$/.test(word) ? 'series' : undefined;
}

function readYear(cell: string): string | undefined {
  const year = String(readCount(cell) ?? cell).replace(/\s?[-–—]\s?/, '–');
  return /^(18|19|20)\d\d(–((19|20)\d\d)?)?$/.test(year) ? year : undefined;
}

function countCell(most: number): Cell<number> {
  return cellOf(readCount, 'is not a whole number').refine(
    (count) => count <= most,
    `is more than ${most.toLocaleString('en')}`,
  );
}

function listCell(separator: RegExp): Cell<string[]> {
  return textCell(5_000).transform((cell) =>
    cell
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean),
  );
}

const schema = z.object({
  imdbId: imdbIdCell,
  type: cellOf(readType, 'is neither movie nor series'),
  name: textCell(500),
  year: cellOf(readYear, 'is not a year such as 2008 or 2008–2013').optional(),
  // A person's name may hold a comma, but no genre does.
  genres: listCell(/[|,;]/).optional(),
  runtimeMin: countCell(60_000).optional(),
  rating: cellOf(
    (cell) => numberReadings(cell).find((rating) => rating <= 10),
    'is not a number from 0 to 10',
  ).optional(),
  votes: countCell(1_000_000_000).optional(),
  totalSeasons: countCell(500).optional(),
  plot: textCell(10_000).optional(),
  posterUrl: linkCell.optional(),
  originalName: textCell(500).optional(),
  directors: listCell(/\|/).optional(),
  cast: listCell(/\|/).optional(),
  // An empty place is refused, since dropping it would move later counts to the wrong season.
  episodeCounts: textCell(5_000)
    .transform((cell) => cell.split(/\s*\|\s*/))
    .pipe(z.array(countCell(20_000)))
    .optional(),
});

export function* readTitleRows(
  text: string,
): Steps<{ read: RowsRead; titles: TitleRow[] } & Pick<ImportReport, 'unknownGenres'>> {
  const byId = new Map<string, Placed<TitleRow>>();
  const unknown = new Map<string, number>();
  const genresOf = memoize(genresSpelled);

  const read = yield* readRows(text, {
    holds: 'titles',
    schema,
    accept: (row, line) => {
      const { genres: spellings = [], ...rest } = row;
      const value: TitleRow = rest;
      if ('genres' in row) value.genres = uniq(spellings.flatMap((spelling) => genresOf(spelling)));
      const first = byId.get(value.imdbId);
      if (first) return judgeRepeat(first, value);
      byId.set(value.imdbId, { value, line });
      for (const spelling of spellings) {
        if (genresOf(spelling).length === 0)
          unknown.set(spelling, (unknown.get(spelling) ?? 0) + 1);
      }
    },
  });

  const unknownGenres = [...unknown]
    .map(([spelling, count]) => ({ spelling, count }))
    .sort((a, b) => b.count - a.count)
    .slice(0, UNKNOWN_GENRES_REPORTED);
  return { read, titles: [...byId.values()].map(({ value }) => value), unknownGenres };
}
