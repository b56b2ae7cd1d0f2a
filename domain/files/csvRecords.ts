import Papa from 'papaparse';
import { Refusal } from '@/domain/calls/Refusal';

export interface CsvRecord {
  values: string[];
  /** Where it starts, as an editor counts: blank lines and breaks inside quotes included. */
  line: number;
  quotes: 'sound' | 'stray' | 'unclosed';
  /** The text stops in this record, with no line break after it. */
  isOpenEnded: boolean;
}

/** Text is parsed a window at a time, so that a caller can pause. No record is longer than this. */
const WINDOW = 250_000;
/** Each broken quote costs a window's parsing. */
const MAX_BROKEN_QUOTES = 500;

function parseWindow(window: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const steps: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(window, { delimiter, newline: '\n', step: (step) => steps.push(step) });
  return steps;
}

function lineEnd(text: string, from: number): number {
  return text.indexOf('\n', from) + 1 || text.length;
}

/** Splits text whose lines end in \n. A broken quote costs its own line and swallows no others. */
export function* csvRecords(text: string, delimiter: string): Generator<CsvRecord> {
  let at = 0;
  let line = 1;
  let brokenQuotes = 0;
  while (at < text.length) {
    const start = at;
    const isLastWindow = start + WINDOW >= text.length;
    const steps = parseWindow(text.slice(start, start + WINDOW), delimiter);
    // The window's edge may have split its last record, so the next window starts with that one.
    if (!isLastWindow && steps.length > 1) steps.pop();

    for (const { data: values, errors, meta } of steps) {
      const [error] = errors;
      const end = error ? lineEnd(text, at) : start + meta.cursor;
      const isOpenEnded = text[end - 1] !== '\n';
      if (isOpenEnded && end < text.length) {
        throw new Refusal('bad-file', `Line ${line} is too long to be a row of a table.`);
      }
      const isUnclosed = error?.code === 'MissingQuotes' && isLastWindow;
      const quotes = isUnclosed ? 'unclosed' : error ? 'stray' : 'sound';
      yield { values, line, quotes, isOpenEnded };
      for (; at < end; at = lineEnd(text, at)) line += 1;
      if (!error) continue;
      if (++brokenQuotes <= MAX_BROKEN_QUOTES) break;
      throw new Refusal(
        'bad-file',
        `Over ${MAX_BROKEN_QUOTES} rows have a misplaced quote ("), such as line ${line - 1}.`,
      );
    }
  }
}
