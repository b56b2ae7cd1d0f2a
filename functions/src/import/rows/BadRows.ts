import { sumBy } from 'es-toolkit';
import type { ImportReport } from '@/domain/calls/importCalls';
import { countOf } from '@/domain/policies/wording';

/** Reads as a sentence: `country` `"XX"` `is not a country code`. */
export interface Problem {
  subject: string;
  value?: string;
  /** The same words for every row with this problem. */
  cause: string;
  otherLine?: number;
}

const LISTED_PER_CAUSE = 20;
const SHOWN_CHARACTERS = 60;

export function describeProblem({ subject, value, cause, otherLine }: Problem): string {
  const shown = value && JSON.stringify(value.slice(0, SHOWN_CHARACTERS));
  return [subject, shown, cause, otherLine && `(line ${otherLine})`].filter(Boolean).join(' ');
}

/** Gathers bad rows by cause, so that a fault in thousands of rows hides no rarer one. */
export class BadRows {
  private readonly byCause = new Map<string, { count: number; listed: string[] }>();

  add(line: number, problem: Problem): void {
    const cause = `${problem.subject} ${problem.cause}`;
    const rows = this.byCause.get(cause) ?? { count: 0, listed: [] };
    this.byCause.set(cause, rows);
    rows.count += 1;
    if (rows.count <= LISTED_PER_CAUSE)
      rows.listed.push(`Line ${line}: ${describeProblem(problem)}`);
  }

  report(): ImportReport['badRows'] {
    const details = [...this.byCause].flatMap(([cause, { count, listed }]) =>
      count > listed.length
        ? [...listed, `and ${countOf(count - listed.length, 'more row')} where ${cause}`]
        : listed,
    );
    return { count: sumBy([...this.byCause.values()], (rows) => rows.count), details };
  }
}
