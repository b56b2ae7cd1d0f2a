import { delay } from 'es-toolkit/promise';
import { Refusal } from '@/domain/calls/Refusal';
import { readTable, type Table, type TableRow } from '@/domain/files/readTable';
import { inferDestination } from '../destination';
import type { HistoryFile, SourceList } from '../historyFile';
import { assertWithinLimit, ROWS_PER_TASK } from '../historyLimits';
import { createDayParser } from './csvCells';
import { CSV_LAYOUTS, LETTERBOXD_LIST_DETAILS, type CsvLayout } from './csvLayouts';
import { toNoonInstant } from './entryFields';
import { InvalidRowError, parseCsvRow } from './parseCsvRow';

/** A file with any of these columns states the status of its rows. */
const STATUS_COLUMNS = ['status', 'watchedDate', 'rating'];
/** Text that only the header of a supported export has. */
const EXPORT_SIGNATURE = /Letterboxd (URI|list export)|Title Type/i;

/** Distinguishes an export that has lost a column from an unrelated or binary file. */
function readExportTable(text: string): Table<CsvLayout> {
  try {
    return readTable(text, CSV_LAYOUTS);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (text.includes('\0')) throw new Refusal('unknown-file', 'The file is binary.');
    throw EXPORT_SIGNATURE.test(text.slice(0, text.indexOf('\n')))
      ? new Refusal('bad-file', error.message)
      : error;
  }
}

function collectRows(rows: Iterable<TableRow<CsvLayout>>): TableRow<CsvLayout>[] {
  const collected: TableRow<CsvLayout>[] = [];
  for (const row of rows) {
    collected.push(row);
    assertWithinLimit('rows', collected.length);
  }
  return collected;
}

function listDateCells(rows: TableRow<CsvLayout>[]): string[] {
  return rows
    .flatMap(({ cells }) => [cells.date, cells.dateRated, cells.watchedDate])
    .filter((cell) => cell !== undefined);
}

/** IMDb's lists and watchlists have a position, and its ratings a score with no position. */
function needsDestination(columns: (string | undefined)[]): boolean {
  if (STATUS_COLUMNS.some((column) => columns.includes(column))) return false;
  return columns.includes('position') || !columns.includes('rating10');
}

export async function readCsvFile(name: string, text: string): Promise<HistoryFile> {
  const table = readExportTable(text);
  const tableRows = collectRows(table.rows);
  const parseDay = createDayParser(() => listDateCells(tableRows));
  const file: HistoryFile = { name, source: table.header.layout.source, rows: [], skippedRows: [] };
  let list: SourceList | undefined;

  for (const [index, { header, cells, line, fault }] of tableRows.entries()) {
    if (index % ROWS_PER_TASK === 0) await delay(0);
    if (header.layout === LETTERBOXD_LIST_DETAILS && cells.name && !fault) {
      list = { name: cells.name, createdAt: toNoonInstant(parseDay(cells.date ?? '')) };
      continue;
    }
    try {
      if (fault) throw new InvalidRowError(`The row ${fault.cause}.`);
      const row = parseCsvRow(cells, parseDay);
      // A Letterboxd list item has no date of its own.
      file.rows.push(list ? { ...row, list, fields: { addedAt: list.createdAt } } : row);
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      file.skippedRows.push({
        location: `${name}, line ${line}`,
        titleName: fault ? undefined : (cells.name ?? cells.title),
        reason: error.message,
      });
    }
  }
  if (!list && needsDestination(table.header.columns)) file.destination = inferDestination(file);
  return file;
}
