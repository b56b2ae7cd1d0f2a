import type { ChangeCounts, ImportOptions, ImportReport } from '@/domain/calls/importCalls';
import { countOf } from '@/domain/policies/wording';

const PAIRS_LISTED = 20;

const figure = (count: number): string => count.toLocaleString('en');
const quoted = (text: string): string => JSON.stringify(text);
const sizeOf = ({ added, changed, removed }: ChangeCounts): number => added + changed + removed;

function describeCounts({ added, changed, removed }: ChangeCounts): string {
  return `${figure(added)} added, ${figure(changed)} changed, ${figure(removed)} removed`;
}

function describePairs({ pairs = [] }: ImportReport, most: number): string[] {
  const lines = pairs
    .filter((pair) => sizeOf(pair) > 0)
    .sort((a, b) => sizeOf(b) - sizeOf(a))
    .map((pair) => `  ${pair.serviceId} in ${pair.country}: ${describeCounts(pair)}`);
  if (lines.length <= most) return lines;
  return [...lines.slice(0, most), `  and ${countOf(lines.length - most, 'more pair')}`];
}

function describeLeftOut(report: ImportReport): string[] {
  const { repeatedRows, ignoredColumns, unknownGenres = [] } = report;
  const lines = unknownGenres.map(
    ({ spelling, count }) =>
      `Unknown genre ${quoted(spelling)} left off ${countOf(count, 'title')}.`,
  );
  if (ignoredColumns.length > 0)
    lines.push(`Columns not read: ${ignoredColumns.map(quoted).join(', ')}.`);
  if (repeatedRows > 0) lines.push(`${countOf(repeatedRows, 'repeated row')} counted once.`);
  return lines;
}

/** The report as the operator reads it, ending with the counts. */
export function describeImport(
  report: ImportReport,
  { dryRun, skipBadRows }: ImportOptions,
): string {
  const { badRows, objections, unfinished } = report;
  const pairs = describePairs(report, dryRun ? Infinity : PAIRS_LISTED);
  const skipped = badRows.details.map((detail) => `  ${detail}`);
  const counts = `${countOf(report.rows, 'row')}: ${describeCounts(report)}.`;
  const verdict = objections.length > 0 ? 'The file would be refused. It has' : 'The file has';

  const sections = [
    pairs.length > 0 ? ['Offers by service and country:', ...pairs] : [],
    describeLeftOut(report),
    skipBadRows && skipped.length > 0
      ? [`Skipping ${countOf(badRows.count, 'bad row')}:`, ...skipped]
      : [],
    ...objections.map((objection) => [objection]),
    unfinished.map((kind) => `The last ${kind} import did not finish. Run it again.`),
    [dryRun ? `Dry run: nothing was changed. ${verdict} ${counts}` : `Imported ${counts}`],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
