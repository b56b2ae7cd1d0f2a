import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { Argument, Command } from 'commander';
import type { Functions } from 'firebase/functions';
import {
  importKindSchema,
  type ImportKind,
  type ImportOptions,
  type ImportProgress,
} from '@/domain/calls/importCalls';
import { IMPORT_LIMITS, tooLarge } from '@/domain/files/importLimits';
import { describeImport } from './describeImport';
import { sendImport } from './sendImport';

async function readWithinLimit(given: string): Promise<Buffer> {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  const found = await stat(path).catch(() => undefined);
  if (!found || found.isDirectory()) throw new Error(`There is no file at ${path}.`);
  if (found.size > IMPORT_LIMITS.unzippedBytes) throw tooLarge('unzipped');
  return readFile(path);
}

function withProgressBar<Result>(
  work: (onProgress: (progress: ImportProgress) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    // With `linewrap` the bar leaves the terminal's settings alone, so Ctrl-C can't spoil them.
    { format: '{bar} {stage} {value}/{total}', noTTYOutput: true, linewrap: true },
    Presets.shades_classic,
  );
  bar.start(1, 0, { stage: 'Sending the file' });
  return work(({ stage, done, total }) => {
    bar.setTotal(total);
    bar.update(done, { stage });
  }).finally(() => bar.stop());
}

export function importCommand(connect: () => Promise<Functions>): Command {
  return new Command('import')
    .description('import a CSV file, plain or gzipped')
    .addArgument(new Argument('<kind>').choices(importKindSchema.options))
    .argument('<file>')
    .option('--dry-run', 'show what would be added, changed and removed, and change nothing')
    .option('--skip-bad-rows', 'import the sound rows of a file that has bad ones')
    .option('--allow-removals', 'let the file remove more than a third of a pair’s offers')
    .action(async (kind: ImportKind, path: string, options: ImportOptions) => {
      const file = await readWithinLimit(path);
      const functions = await connect();
      const report = await withProgressBar((onProgress) =>
        sendImport(functions, kind, file, { ...options, onProgress }),
      );
      console.log(describeImport(report, options));
      if (report.objections.length > 0) process.exitCode = 1;
    });
}
