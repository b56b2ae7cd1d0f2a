import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { expoExport } from '@/dev/launcher/expo';
import { ROOT } from '@/dev/launcher/paths';
import { PRODUCTION_ENTRY, bundleOptions } from '@/functions/bundle';
import { checkWebSignIn, TEST_SETTINGS } from './checkWebSignIn';

const PLATFORMS = ['web', 'ios', 'android'];
const NOT_FOR_RELEASE = /^(dev|test|bench)\//;

async function functionSources(output: string): Promise<string[]> {
  const options = bundleOptions(PRODUCTION_ENTRY, path.join(output, 'functions.js'));
  const { metafile } = await build({ ...options, metafile: true });
  return Object.keys(metafile.inputs);
}

async function appSources(output: string, platform: string): Promise<string[]> {
  const folder = path.join(output, '_expo/static/js', platform);
  const files = await readdir(folder, { recursive: true });
  const maps = await Promise.all(
    files
      .filter((file) => file.endsWith('.map'))
      .map(async (file) => JSON.parse(await readFile(path.join(folder, file), 'utf8'))),
  );
  // Expo writes each source as a path from the project's root, after a slash.
  return maps.flatMap((map) => map.sources).map((source) => source.replace(/^\//, ''));
}

function checkBundle(name: string, sources: string[]): void {
  const problems = sources
    .filter((source) => NOT_FOR_RELEASE.test(source))
    .map((source) => `holds ${source}`);
  // Every bundle uses domain/. Were paths ever spelt another way, the test above would see nothing.
  if (!sources.some((source) => source.startsWith('domain/'))) {
    problems.push('names no file of domain/, so its sources cannot be judged');
  }

  for (const problem of problems) console.error(`The ${name} bundle ${problem}.`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`The ${name} bundle builds from ${sources.length} files, none of them in dev/.`);
}

async function checkBundles(): Promise<void> {
  const output = await mkdtemp(path.join(tmpdir(), 'houselights-release-'));
  try {
    checkBundle('functions', await functionSources(output));
    await expoExport({
      project: ROOT,
      args: [
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...['--no-bytecode', '--source-maps', 'true', '--output-dir', output],
      ],
      env: TEST_SETTINGS,
      cacheName: 'release',
    });
    for (const platform of PLATFORMS) checkBundle(platform, await appSources(output, platform));
    await checkWebSignIn(output);
    console.log('The web bundle starts, loads Sentry and completes a mocked Google sign-in.');
  } finally {
    await rm(output, { recursive: true, force: true });
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
