import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { emulatorPorts } from '@/dev/emulators';
import { DEV_DIR, ROOT, stateDir } from './paths';
import { startService, type Service } from './service';

const EXPO_CLI = require.resolve('expo/bin/cli');
const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo rewrites tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise Expo downloads a desktop debugger and broadcasts on the network, even offline.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExportOptions {
  project: string;
  args: string[];
  env?: Record<string, string>;
  /** Metro caches modules with EXPO_PUBLIC_ values inlined, so each set of values needs a cache. */
  cacheName: string;
}

export async function expoExport({ project, args, env, cacheName }: ExportOptions): Promise<void> {
  const cache = path.join(tmpdir(), `houselights-metro-${cacheName}`);
  await mkdir(cache, { recursive: true });
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', ...args], {
    cwd: project,
    env: { ...process.env, ...EXPO_ENV, ...env, TMPDIR: cache },
    maxBuffer: Infinity,
  });
}

/** Builds the dev entry for the web, minified and aimed at this offset. Returns its folder. */
export async function exportWebApp(offset: number): Promise<string> {
  const folder = path.join(stateDir(offset), 'web');
  await expoExport({
    project: DEV_DIR,
    args: ['--platform', 'web', '--output-dir', folder],
    env: { EXPO_PUBLIC_PORT_OFFSET: String(offset) },
    cacheName: String(offset),
  });
  return folder;
}

/** Serves the dev entry through Metro, with fast refresh. */
export function startDevServer(offset: number, lan: boolean): Promise<Service> {
  return startService({
    name: 'The app’s server',
    command: process.execPath,
    args: [
      ...[EXPO_CLI, 'start', DEV_DIR, '--web'],
      ...['--port', String(emulatorPorts(offset).app)],
      ...['--host', lan ? 'lan' : 'localhost'],
    ],
    cwd: ROOT,
    env: {
      ...EXPO_ENV,
      EXPO_PUBLIC_PORT_OFFSET: String(offset),
      BROWSER: 'none',
      // In development each lazy bundle repeats all of its dependencies, so one bundle loads faster.
      EXPO_NO_METRO_LAZY: '1',
    },
    readyText: 'Waiting on',
    logFile: path.join(stateDir(offset), 'app.log'),
  });
}
