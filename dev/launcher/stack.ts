import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '@/dev/emulators';
import { runScheduledJobs } from '@/dev/scheduledJobs';
import { prepareCliEnvironment, writeFirebaseConfig } from './firebaseSetup';
import { buildDevFunctions } from './functionsBuild';
import { stateDir } from './paths';
import { requirePrerequisites } from './prerequisites';
import { errorFromLog, startService, type Service } from './service';

interface StackOptions {
  /** Load the last run's data, and save this run's at the end. */
  keepData?: boolean;
  /** Rebuild the functions when their source changes. */
  watch?: boolean;
  /** Let other devices on the network reach the emulators. */
  lan?: boolean;
}

/** Starts the Auth, Firestore and Functions emulators on an offset claimed through ports.ts. */
export async function startStack(
  offset: number,
  { keepData = false, watch = false, lan = false }: StackOptions = {},
): Promise<Service> {
  const env = await prepareCliEnvironment(offset);
  await requirePrerequisites(env);
  await Promise.all([writeFirebaseConfig(offset, lan), buildDevFunctions(offset, watch)]);

  const logFile = path.join(stateDir(offset), 'emulators.log');
  const emulators = await startService({
    name: 'The emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      ...['--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID],
      ...(keepData ? ['--import', 'data', '--export-on-exit'] : []),
    ],
    cwd: stateDir(offset),
    env,
    readyText: 'All emulators ready',
    logFile,
  });

  // The CLI calls itself ready even when the bundle threw while loading.
  if ((await readFile(logFile, 'utf8')).includes('Failed to load function definition')) {
    const error = await errorFromLog('The functions do not load.', logFile);
    await emulators.stop();
    throw error;
  }
  return emulators;
}

/** Gives a started stack the sample, and what the scheduled jobs derive from it. */
export async function seedStack(): Promise<void> {
  // Imported late, because the Firebase SDKs read the emulators' addresses when they are set up.
  const { loadSample } = await import('@/dev/sample/loadSample');
  await loadSample();
  await runScheduledJobs();
}
