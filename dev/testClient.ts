import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
  type User,
} from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';
import { functionsBackend } from '@/data/repositories/functionsBackend';
import { signUpCalls } from '@/domain/calls/signUpCalls';
import type { Preferences } from '@/domain/entities/profile';
import type { Backend } from '@/domain/repositories/Backend';
import { portOffset } from './emulatorEnv';
import { emulatorPorts, LOOPBACK, PROJECT_ID } from './emulators';
import { unsignedGoogleToken, type TestLogin } from './standIns/testLogins';

/** What the app would hold, for scripts and tests that run in Node. Rules apply to its `db`. */
export interface Client {
  db: Firestore;
  functions: Functions;
  backend: Backend;
}

export interface SignedInClient extends Client {
  login: TestLogin;
  uid: string;
  user: User;
}

export interface ViewerClient extends SignedInClient {
  username: string;
}

export function signedOutClient(): Client {
  const ports = emulatorPorts(portOffset());
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: PROJECT_ID }, crypto.randomUUID());
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  const db = initializeFirestore(app, {
    host: `${LOOPBACK}:${ports.firestore}`,
    ssl: false,
    ignoreUndefinedProperties: true,
  });
  return { db, functions, backend: functionsBackend(functions) };
}

export const newLogin = (name = 'Robin Hale'): TestLogin => ({ key: crypto.randomUUID(), name });
export const newUsername = (): string => `viewer_${crypto.randomUUID().slice(-12)}`;

export async function signIn(login = newLogin()): Promise<SignedInClient> {
  const client = signedOutClient();
  const credential = GoogleAuthProvider.credential(unsignedGoogleToken(login));
  const { user } = await signInWithCredential(getAuth(client.db.app), credential);
  return { ...client, login, user, uid: user.uid };
}

export const USUAL_PREFERENCES: Preferences = {
  favouriteGenres: ['Comedy', 'Crime', 'Sci-Fi'],
  ownedServiceIds: ['netflix'],
  country: 'US',
  countryChosen: true,
  timeZone: 'UTC',
  notifyRenewals: true,
  notifyRecommendations: true,
};

export interface SignUpOptions extends Partial<Preferences> {
  login?: TestLogin;
  username?: string;
}

/** A viewer who has finished onboarding, through the real function. */
export async function signUp({
  login,
  username = newUsername(),
  ...preferences
}: SignUpOptions = {}): Promise<ViewerClient> {
  const client = await signIn(login);
  await client.backend.call(signUpCalls.createProfile, {
    username,
    preferences: { ...USUAL_PREFERENCES, ...preferences },
  });
  return { ...client, username };
}
