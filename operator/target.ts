import type { OperatorTarget } from './connectOperator';

const LOCAL_PROJECT = 'demo-houselights';

/** Without a project id the command works on the local emulators, so nothing real changes by accident. */
export function operatorTarget(projectId: string = LOCAL_PROJECT): OperatorTarget {
  const { env } = process;
  if (projectId.startsWith('demo-')) {
    const auth = env.FIREBASE_AUTH_EMULATOR_HOST ?? '127.0.0.1:9099';
    const functions = env.HOUSELIGHTS_FUNCTIONS_HOST ?? '127.0.0.1:5001';
    return { projectId, apiKey: projectId, emulators: { auth, functions } };
  }
  if (!env.FIREBASE_API_KEY || !env.GOOGLE_APPLICATION_CREDENTIALS) {
    throw new Error(
      `To reach ${projectId}, set FIREBASE_API_KEY and GOOGLE_APPLICATION_CREDENTIALS.`,
    );
  }
  return { projectId, apiKey: env.FIREBASE_API_KEY };
}
