import path from 'node:path';
import { buildSync } from 'esbuild';
import { PRODUCTION_ENTRY, bundleOptions } from './bundle';
import manifest from './package.json';

// Runs before a deploy. The empty "gcp-build" script keeps Cloud Build from running it again.
buildSync(bundleOptions(PRODUCTION_ENTRY, path.join(__dirname, manifest.main)));
