import { Command, InvalidArgumentError } from 'commander';
import { httpsCallable, type Functions } from 'firebase/functions';
import { reportCalls } from '@/domain/calls/reportCalls';
import { REPORT_REASONS, type Report } from '@/domain/entities/report';
import { countOf } from '@/domain/policies/wording';

const { endpoint, action, request, reply } = reportCalls.list;

function parseLimit(given: string): number {
  const { limit } = request.shape;
  const { data } = limit.safeParse(Number(given));
  if (!data) throw new InvalidArgumentError(`Give a whole number from 1 to ${limit.maxValue}.`);
  return data;
}

/** A note is a user's text, which must not steer the terminal or pass for another line. */
const printable = (note: string): string => note.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

function describe(report: Report): string {
  return [
    `${new Date(report.createdAt).toISOString()}  ${REPORT_REASONS[report.reason]}`,
    `  about  @${report.reportedUsername} (${report.reportedId})`,
    `  from   @${report.reporterUsername} (${report.reporterId})`,
    ...report.notes.map((note) => `  note   ${printable(note)}`),
  ].join('\n');
}

export function reportsCommand(connect: () => Promise<Functions>): Command {
  return new Command('reports')
    .description('list what viewers have reported, newest first')
    .option('--limit <count>', 'how many to list', parseLimit, 100)
    .action(async (input: { limit: number }) => {
      const { data } = await httpsCallable(await connect(), endpoint)({ action, input });
      const { reports, total } = reply.parse(data);
      const summary =
        total === 0 ? 'No reports.' : `${reports.length} of ${countOf(total, 'report')}`;
      console.log([...reports.map(describe), summary].join('\n\n'));
    });
}
