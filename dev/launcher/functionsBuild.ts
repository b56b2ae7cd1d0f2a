import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type Plugin } from 'esbuild';
import { bundleOptions } from '@/functions/bundle';
import manifest from '@/functions/package.json';
import { DEV_DIR, functionsDir } from './paths';

/** Every write makes the emulator reload, which drops its warm instances. */
async function writeIfChanged(file: string, text: string): Promise<void> {
  if (existsSync(file) && (await readFile(file, 'utf8')) === text) return;
  await writeFile(file, text);
}

/** A failed build has no output, so the last good bundle stays. */
const writeChangedOutput: Plugin = {
  name: 'write-changed-output',
  setup(build) {
    build.onEnd(async ({ outputFiles = [] }) => {
      await Promise.all(outputFiles.map((output) => writeIfChanged(output.path, output.text)));
    });
  },
};

/** Builds the dev entry into a folder that the emulator can load, and again on edits if watching. */
export async function buildDevFunctions(offset: number, watch: boolean): Promise<void> {
  const folder = functionsDir(offset);
  await mkdir(folder, { recursive: true });
  const { engines, dependencies } = manifest;
  await writeIfChanged(
    path.join(folder, 'package.json'),
    JSON.stringify({ main: 'index.js', engines, dependencies }),
  );

  const builder = await context({
    ...bundleOptions(path.join(DEV_DIR, 'functions/index.ts'), path.join(folder, 'index.js')),
    write: false,
    plugins: [writeChangedOutput],
  });
  try {
    await builder.rebuild();
  } catch (cause) {
    await builder.dispose();
    throw new Error('The functions do not build.', { cause });
  }
  await (watch ? builder.watch() : builder.dispose());
}
