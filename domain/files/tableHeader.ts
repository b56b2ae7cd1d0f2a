import { Refusal } from '@/domain/calls/Refusal';
import { csvRecords, type CsvRecord } from './csvRecords';

/** A kind of table, known by its header. Headings match whatever their case, spacing and order. */
export interface TableLayout {
  required: readonly string[];
  optional?: readonly string[];
  /** Other headings for a column, such as older or translated ones. */
  otherNames?: Readonly<Record<string, readonly string[]>>;
}

export interface TableHeader<Layout extends TableLayout> {
  layout: Layout;
  line: number;
  /** The layout's name for each of the file's columns, where it has one. */
  columns: (string | undefined)[];
  /** Headings that the layout does not know. */
  ignored: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
/** How much may stand above the header. */
const PREAMBLE = { lines: 200, characters: 50_000 };

const foldHeading = (heading: string): string =>
  heading
    .normalize()
    .toLowerCase()
    .replace(/[\s_.()'"*:-]/g, '');

function columnNames(layout: TableLayout, headings: string[]): (string | undefined)[] {
  const names = new Map(
    [...layout.required, ...(layout.optional ?? [])].flatMap((name) =>
      [name, ...(layout.otherNames?.[name] ?? [])].map((other) => [foldHeading(other), name]),
    ),
  );
  return headings.map((heading) => names.get(foldHeading(heading)));
}

function missingFrom(headings: string[], layout: TableLayout): string[] {
  const columns = columnNames(layout, headings);
  return layout.required.filter((name) => !columns.includes(name));
}

/** Reads a record as the header of the first layout whose required columns it names. */
export function asHeader<Layout extends TableLayout>(
  { values, line }: CsvRecord,
  layouts: readonly Layout[],
): TableHeader<Layout> | undefined {
  const layout = layouts.find((candidate) => missingFrom(values, candidate).length === 0);
  if (!layout) return undefined;

  const headings = values.map((value) => value.trim());
  while (headings.at(-1) === '') headings.pop();
  const columns = columnNames(layout, headings);
  const twice = columns.find((name, at) => name && columns.indexOf(name) !== at);
  if (twice) throw new Refusal('bad-file', `The header on line ${line} has two ${twice} columns.`);
  const ignored = headings.filter((heading, at) => heading && !columns[at]);
  return { layout, line, columns, ignored };
}

/** The separator is the one under which a header appears, so titles and decimals can't mislead. */
export function findHeader<Layout extends TableLayout>(
  text: string,
  layouts: readonly Layout[],
): { header: TableHeader<Layout>; separator: string } {
  if (!/[^\s,;|"]/.test(text)) throw new Refusal('empty-file', 'The file is empty.');

  let nearest = { found: 0, missing: layouts[0]?.required ?? [], place: 'The file' };
  for (const separator of SEPARATORS) {
    for (const record of csvRecords(text.slice(0, PREAMBLE.characters), separator)) {
      if (record.line > PREAMBLE.lines) break;
      const header = asHeader(record, layouts);
      if (header) return { header, separator };
      for (const layout of layouts) {
        const missing = missingFrom(record.values, layout);
        const found = layout.required.length - missing.length;
        const place = `The header on line ${record.line}`;
        if (found > nearest.found) nearest = { found, missing, place };
      }
    }
  }
  throw new Refusal(
    'unknown-file',
    `${nearest.place} has no column named ${nearest.missing.join(' or ')}.`,
  );
}
