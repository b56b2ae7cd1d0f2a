import { initializeApp as initializeAdmin } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken, type AuthError } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

export interface OperatorTarget {
  projectId: string;
  apiKey: string;
  /** Each as host:port. Absent for a real project. */
  emulators?: { auth: string; functions: string };
}

/**
 * Signs in with a token that carries the operator claim. Only someone who holds the project's
 * service account can mint one.
 */
export async function connectOperator({
  projectId,
  apiKey,
  emulators,
}: OperatorTarget): Promise<Functions> {
  const name = crypto.randomUUID();
  const app = initializeApp({ projectId, apiKey }, name);
  const auth = getAuth(app);
  if (emulators) {
    // The admin SDK takes these from the environment alone.
    process.env.FIREBASE_AUTH_EMULATOR_HOST = emulators.auth;
    process.env.METADATA_SERVER_DETECTION = 'none';
    connectAuthEmulator(auth, `http://${emulators.auth}`, { disableWarnings: true });
  }
  const adminAuth = getAdminAuth(initializeAdmin({ projectId }, name));
  const token = await adminAuth.createCustomToken('operator', { operator: true });
  await signInWithCustomToken(auth, token).catch((cause: AuthError) => {
    const advice = emulators
      ? `Start the emulators at ${emulators.auth} with "npm run dev", or pass --project.`
      : 'Check the connection, FIREBASE_API_KEY and GOOGLE_APPLICATION_CREDENTIALS.';
    throw new Error(`Could not sign in to ${projectId} (${cause.code}). ${advice}`, { cause });
  });
  return getFunctions(app, emulators && `http://${emulators.functions}/${projectId}/us-central1`);
}
