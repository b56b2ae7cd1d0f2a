import { MAX_TITLE_NAME_LENGTH, type TitleReference } from '@/domain/calls/historyCalls';
import { Refusal } from '@/domain/calls/Refusal';
import { watchStatusSchema } from '@/domain/entities/libraryEntry';
import type { CalendarDay } from '@/domain/entities/primitives';
import type { EntryFields, HistoryRow } from '../historyFile';
import {
  parseImdbId,
  parsePositiveInteger,
  parseScore,
  parseYear,
  type CellParser,
} from './csvCells';
import { toNoonInstant, toNote, toRatingFields, truncateText } from './entryFields';

type Cells = Record<string, string | undefined>;

/** Costs one row. Its message is the reason that the viewer is shown. */
export class InvalidRowError extends Error {}

export const ENCODING_MESSAGE =
  'The file was not saved as UTF-8, so its text can’t be read correctly. Save it again as “CSV UTF-8”, or import the original file.';

/** The replacement character, or UTF-8 that was decoded as Windows-1252. */
const ENCODING_DAMAGE = /\uFFFD|Ã[\u00A0-\u00BF]|â€/;
/** IMDb's episode, podcast and video game types, in each language of its site. */
const UNSUPPORTED_TYPE = /pis[oó]d|folge|एपिसोड|p[oó]dcast|game|jeu|spiel|juego|gioco|jogo|गेम/i;
const MAX_QUOTED_CELL_LENGTH = 40;

function parseCell<Value>(
  cell: string | undefined,
  parse: CellParser<Value>,
  expected: string,
): Value | undefined {
  if (cell === undefined) return undefined;
  const value = parse(cell);
  if (value !== undefined) return value;
  throw new InvalidRowError(`“${truncateText(cell, MAX_QUOTED_CELL_LENGTH)}” is not ${expected}.`);
}

/** Reverses the apostrophe that our CSV exports put before a formula character. */
function unescapeFormula(cell: string | undefined): string | undefined {
  return cell?.replace(/^'(?=[=+\-@])/, '');
}

function parseTitle(cells: Cells): TitleReference {
  const imdbId = parseCell(cells.const ?? cells.imdbId, parseImdbId, 'the IMDb id of a title');
  const name = unescapeFormula(cells.name ?? cells.title)?.slice(0, MAX_TITLE_NAME_LENGTH);
  // With an id, neither a damaged name nor a year such as "????" affects the match.
  if (imdbId) return { imdbId, name, year: parseYear(cells.year ?? '') };
  if (!name) throw new InvalidRowError('The row names no title.');
  if (ENCODING_DAMAGE.test(name)) throw new Refusal('bad-file', ENCODING_MESSAGE);
  return { name, year: parseCell(cells.year, parseYear, 'a year') };
}

function parseFields(cells: Cells, parseDay: CellParser<CalendarDay>): EntryFields {
  const score =
    parseCell(cells.rating, (cell) => parseScore(cell, 5), 'a rating out of 5') ??
    parseCell(cells.rating10, (cell) => parseScore(cell, 10), 'a rating out of 10');
  const statedStatus = parseCell(
    cells.status,
    (cell) => watchStatusSchema.safeParse(cell.toLowerCase()).data,
    'watched, watching or watchlist',
  );
  const isViewing = 'watchedDate' in cells;
  const watchedOn = parseCell(cells.watchedDate, parseDay, 'a date');
  // The day of logging or rating is often years after the viewing, so it is never watchedOn.
  const loggedOn = parseCell(cells.date ?? cells.dateRated, parseDay, 'a date');
  const addedOn = watchedOn && loggedOn && watchedOn < loggedOn ? watchedOn : loggedOn;
  return {
    status: statedStatus ?? (isViewing || score ? 'watched' : undefined),
    addedAt: toNoonInstant(addedOn),
    watchedOn,
    finishedAt: toNoonInstant(watchedOn),
    season: parseCell(cells.season, parsePositiveInteger, 'a season number'),
    episode: parseCell(cells.episode, parsePositiveInteger, 'an episode number'),
    note: toNote(unescapeFormula(cells.note)),
    ...toRatingFields(score),
  };
}

/** Throws InvalidRowError for a fault of the row, and Refusal for a fault of the whole file. */
export function parseCsvRow(cells: Cells, parseDay: CellParser<CalendarDay>): HistoryRow {
  const listName = unescapeFormula(cells.list);
  return {
    title: parseTitle(cells),
    fields: parseFields(cells, parseDay),
    list: listName ? { name: listName } : undefined,
    position: parsePositiveInteger(cells.position ?? ''),
    hasCurrentRating: !('watchedDate' in cells),
    hasUnsupportedType: UNSUPPORTED_TYPE.test(cells.titleType ?? ''),
  };
}
