import { partition } from 'es-toolkit';
import type { z } from 'zod/v3';
import type { ImportProgress, ImportReport } from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import { requireRoomFor } from '@/domain/files/importLimits';
import { readTable } from '@/domain/files/readTable';
import type { TableLayout } from '@/domain/files/tableHeader';
import { BadRows, describeProblem, type Problem } from './BadRows';

/** Long computation that pauses now and then to tell its progress. */
export type Steps<Result> = Generator<ImportProgress, Result>;

export interface RowsRead extends Pick<
  ImportReport,
  'rows' | 'repeatedRows' | 'badRows' | 'ignoredColumns'
> {
  /** Set when no line break ends the file, with the last column and its cell. */
  openEnd?: { line: number; column: string; cell: string };
}

type Cells = Record<string, string | undefined>;

interface RowReader<Schema extends z.AnyZodObject> {
  holds: 'services' | 'titles' | 'offers';
  /** A row has a key for each column that the file has, and for no other. */
  schema: Schema;
  accept: (row: z.output<Schema>, line: number) => Problem | 'repeated' | undefined;
  onBadRow?: (cells: Cells) => void;
}

/** How databases and spreadsheets write "nothing". No required column is read so: NA is Namibia. */
const NOTHING = new Set(['-', '\\N', 'NA', 'N/A', 'n/a', '#N/A', 'NaN', 'NULL', 'null']);
const REMEMBERED = { cells: 300_000, length: 24 };
const ROWS_BETWEEN_PAUSES = 20_000;

export function layoutOf({ shape }: z.AnyZodObject): TableLayout {
  const [optional, required] = partition(Object.keys(shape), (name) => shape[name].isOptional());
  return { required, optional };
}

type Reading = { value?: unknown; cause?: string };

/** Short cells repeat all down a column, so each is checked once. */
function columnReader(schema: z.ZodTypeAny): (cell: string | undefined) => Reading {
  const isOptional = schema.isOptional();
  const empty = isOptional ? {} : { cause: 'is empty' };
  const seen = new Map<string, Reading>();
  return (cell) => {
    if (cell === undefined || (isOptional && NOTHING.has(cell))) return empty;
    const known = seen.get(cell);
    if (known) return known;
    const { data, error } = schema.safeParse(cell);
    const reading = { value: data, cause: error?.issues[0]?.message };
    if (cell.length <= REMEMBERED.length && seen.size < REMEMBERED.cells) seen.set(cell, reading);
    return reading;
  };
}

function countLines(text: string): number {
  let lines = text.endsWith('\n') ? 0 : 1;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) lines += 1;
  return lines;
}

/** Hands each sound row to `accept` and accounts for the rest. Refuses an empty or cut-off file. */
export function* readRows<Schema extends z.AnyZodObject>(
  text: string,
  { holds, schema, accept, onBadRow }: RowReader<Schema>,
): Steps<RowsRead> {
  const table = readTable(text, [layoutOf(schema)]);
  const columns = Object.entries<z.ZodTypeAny>(schema.shape).map(([name, cellSchema]) => ({
    name,
    read: columnReader(cellSchema),
  }));
  const take = (cells: Cells, line: number): ReturnType<typeof accept> => {
    const row: Record<string, unknown> = {};
    for (const { name, read } of columns) {
      if (!(name in cells)) continue;
      const { value, cause } = read(cells[name]);
      if (cause) return { subject: name, value: cells[name], cause };
      row[name] = value;
    }
    return accept(row, line);
  };

  const total = countLines(text);
  const badRows = new BadRows();
  const read: Omit<RowsRead, 'badRows'> = {
    rows: 0,
    repeatedRows: 0,
    ignoredColumns: table.header.ignored,
  };
  for (const { header, cells, line, fault, isOpenEnded } of table.rows) {
    if (read.rows % ROWS_BETWEEN_PAUSES === 0) {
      yield { stage: 'Checking lines', done: Math.min(line, total), total };
    }
    requireRoomFor(++read.rows, holds);
    if (isOpenEnded) {
      const column = header.columns.at(-1) ?? '';
      read.openEnd = { line, column, cell: cells[column] ?? '' };
    }

    const problem = fault ? { subject: 'the row', cause: fault.cause } : take(cells, line);
    if (problem === 'repeated') {
      read.repeatedRows += 1;
    } else if (problem && (isOpenEnded || fault?.isCutOff)) {
      throw new Refusal(
        'cut-off',
        `The file looks cut off. Line ${line}: ${describeProblem(problem)}. If it is whole, mend that row and end the file with a line break.`,
      );
    } else if (problem) {
      badRows.add(line, problem);
      onBadRow?.(cells);
    }
  }
  if (read.rows === 0) throw new Refusal('empty-file', 'The file has a header but no rows.');
  yield { stage: 'Checking lines', done: total, total };
  return { ...read, badRows: badRows.report() };
}
