import Papa from 'papaparse';
import type { EntryFields } from '../historyFile';

/** Papa Parse's default pattern misses a formula that spans several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** The keys of the first record are the header. Text that looks like a formula is escaped. */
export function formatCsv(records: object[]): string {
  return `${Papa.unparse(records, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** The rating out of five, with the half star that import rounded up. */
export function getExactRating({ importedScore, userRating }: EntryFields): number | undefined {
  return importedScore ? Math.ceil(importedScore) / 2 : userRating;
}
