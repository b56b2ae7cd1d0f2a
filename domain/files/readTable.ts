import Papa from 'papaparse';
import { Refusal } from '@/domain/calls/Refusal';

export type Row = Record<string, string | undefined>;

/** Calls `onRow` with each row's non-empty cells by column name. */
export function readTable(
  text: string,
  requiredColumns: readonly string[],
  onRow: (row: Row, line: number) => void,
): void {
  let header: string[] | undefined;
  let line = 0;
  Papa.parse<string[]>(text, {
    step: ({ data: cells }) => {
      line += 1;
      if (cells.every((cell) => !cell.trim())) return;
      if (header) {
        onRow(
          Object.fromEntries(header.map((name, at) => [name, cells[at]?.trim() || undefined])),
          line,
        );
        return;
      }
      const missing = requiredColumns.filter((name) => !cells.includes(name));
      if (missing.length > 0)
        throw new Refusal('bad-file', `The file has no ${missing.join(', ')} column.`);
      header = cells;
    },
  });
}
