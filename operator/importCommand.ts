import { readFile } from 'node:fs/promises';
import { Presets, SingleBar } from 'cli-progress';
import { Argument, Command } from 'commander';
import type { Functions } from 'firebase/functions';
import { importKindSchema, type ImportKind } from '@/domain/calls/importCalls';
import { sendImport } from './sendImport';

export function importCommand(connect: () => Promise<Functions>): Command {
  return new Command('import')
    .description('import a CSV file, plain or gzipped')
    .addArgument(new Argument('<kind>').choices(importKindSchema.options))
    .argument('<file>')
    .action(async (kind: ImportKind, path: string) => {
      const bar = new SingleBar(
        { format: '{stage} {bar} {value}/{total}', noTTYOutput: true },
        Presets.shades_classic,
      );
      bar.start(1, 0, { stage: 'Reading' });
      const report = await sendImport(await connect(), kind, await readFile(path), {
        onProgress: ({ stage, done, total }) => {
          bar.setTotal(total);
          bar.update(done, { stage });
        },
      }).finally(() => bar.stop());
      console.log(
        `${report.rows} rows: ${report.added} added, ${report.changed} changed, ${report.removed} removed`,
      );
      for (const [spelling, count] of Object.entries(report.unknownGenres ?? {})) {
        console.log(`Unknown genre "${spelling}": ${count}`);
      }
    });
}
