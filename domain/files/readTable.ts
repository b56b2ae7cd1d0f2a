import { csvRecords, type CsvRecord } from './csvRecords';
import { asHeader, findHeader, type TableHeader, type TableLayout } from './tableHeader';

export interface TableRow<Layout extends TableLayout> {
  /** The header that it stands under, since one file may hold several tables. */
  header: TableHeader<Layout>;
  line: number;
  /** Trimmed, by the layout's column names. An empty cell is undefined. */
  cells: Record<string, string | undefined>;
  /** Why the cells can't be trusted, worded to follow "The row". */
  fault?: { cause: string; isCutOff?: boolean };
  /** The file stops in this row, with no line break after it. */
  isOpenEnded: boolean;
}

export interface Table<Layout extends TableLayout> {
  /** The file's first header. */
  header: TableHeader<Layout>;
  /** Read as they are asked for, once. */
  rows: Iterable<TableRow<Layout>>;
}

const isFilled = (value: string): boolean => value.trim() !== '';
/** An id, a year or a date marks a row as data, which spares most rows the search for a header. */
const isData = (value: string): boolean => /\d{4}/.test(value);

function faultOf(record: CsvRecord, width: number): TableRow<TableLayout>['fault'] {
  const { values, quotes, isOpenEnded } = record;
  if (quotes === 'unclosed')
    return { cause: 'opens a quote (") that never closes', isCutOff: true };
  if (quotes === 'stray') return { cause: 'has a misplaced quote (")' };
  if (isOpenEnded && values.length < width) return { cause: 'stops short', isCutOff: true };
  if (values.length > width && values.slice(width).some(isFilled)) {
    return { cause: 'has more cells than the header: put quotes around text with a separator' };
  }
  return undefined;
}

function* rowsUnder<Layout extends TableLayout>(
  first: TableHeader<Layout>,
  records: Iterable<CsvRecord>,
  layouts: readonly Layout[],
): Generator<TableRow<Layout>> {
  let header = first;
  for (const record of records) {
    const { values, line, isOpenEnded } = record;
    if (line <= first.line || (record.quotes === 'sound' && !values.some(isFilled))) continue;
    const next = values.some(isData) ? undefined : asHeader(record, layouts);
    if (next) {
      header = next;
      continue;
    }
    const cells: TableRow<Layout>['cells'] = {};
    header.columns.forEach((name, at) => {
      if (name) cells[name] = values[at]?.trim() || undefined;
    });
    yield { header, line, cells, isOpenEnded, fault: faultOf(record, header.columns.length) };
  }
}

/**
 * Reads CSV as people and spreadsheets save it: any usual separator and line ending, a byte-order
 * mark, blank rows, a title above the header, and further headers below. The first of `layouts`
 * that fits a header wins. Refuses with `empty-file`, `unknown-file` or `bad-file`.
 */
export function readTable<Layout extends TableLayout>(
  text: string,
  layouts: readonly Layout[],
): Table<Layout> {
  const plain = text.replace(/\uFEFF/g, '').replace(/\r\n?/g, '\n');
  const { header, separator } = findHeader(plain, layouts);
  return { header, rows: rowsUnder(header, csvRecords(plain, separator), layouts) };
}
