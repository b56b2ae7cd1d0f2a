import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from './package.json';

export const PRODUCTION_ENTRY = path.join(__dirname, 'src/index.ts');

/**
 * How either entry becomes one file. A deploy installs only what this folder's package.json lists,
 * so everything else (domain/ and its libraries) goes into the bundle.
 */
export function bundleOptions(entry: string, outfile: string): BuildOptions {
  return {
    absWorkingDir: path.dirname(__dirname),
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    // Deploys run on Node 22, but the emulator runs on the developer's own Node.
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  };
}
