import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from '@/dev/launcher/paths';

export interface Tally {
  passed: number;
  failed: number;
}

interface Runner {
  command: string;
  args(reportFile: string): string[];
  count(report: string): Tally;
}

/** Vitest writes its report in Jest's format. */
function countJestReport(report: string): Tally {
  const { numPassedTests, numFailedTests } = JSON.parse(report);
  return { passed: numPassedTests, failed: numFailedTests };
}

function countPlaywrightReport(report: string): Tally {
  const { expected, unexpected } = JSON.parse(report).stats;
  return { passed: expected, failed: unexpected };
}

function vitest(project: string): Runner {
  return {
    command: 'vitest',
    args: (reportFile) => [
      'run',
      `--project=${project}`,
      '--reporter=default',
      '--reporter=json',
      `--outputFile.json=${reportFile}`,
    ],
    count: countJestReport,
  };
}

const RUNNERS = {
  unit: vitest('unit'),
  rules: vitest('rules'),
  functions: vitest('functions'),
  native: {
    command: 'jest',
    args: (reportFile) => ['--json', `--outputFile=${reportFile}`],
    count: countJestReport,
  },
  e2e: {
    command: 'playwright',
    args: () => ['test', '--reporter=list,json'],
    count: countPlaywrightReport,
  },
} satisfies Record<string, Runner>;

export type Suite = keyof typeof RUNNERS;
export const SUITES = Object.keys(RUNNERS) as Suite[];

/** Runs one suite. Unless `live`, its output is held until the end, so that suites never mix. */
export async function runSuite(suite: Suite, live: boolean): Promise<Tally> {
  const { command, args, count }: Runner = RUNNERS[suite];
  const folder = await mkdtemp(path.join(tmpdir(), 'houselights-report-'));
  const reportFile = path.join(folder, 'report.json');

  const runner = spawn(path.join(ROOT, 'node_modules/.bin', command), args(reportFile), {
    cwd: ROOT,
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    stdio: live ? 'inherit' : 'pipe',
  });
  process.once('exit', () => runner.kill('SIGINT'));
  const output: Buffer[] = [];
  for (const stream of [runner.stdout, runner.stderr]) {
    stream?.on('data', (chunk) => output.push(chunk));
  }
  const [exitCode] = await once(runner, 'close');
  if (!live) console.log(`\n── ${suite} ──\n${Buffer.concat(output)}`);

  const { passed, failed } = existsSync(reportFile)
    ? count(await readFile(reportFile, 'utf8'))
    : { passed: 0, failed: 0 };
  await rm(folder, { recursive: true });
  // A file that fails to load, or a crash, fails no single test.
  return { passed, failed: exitCode === 0 ? failed : Math.max(failed, 1) };
}
