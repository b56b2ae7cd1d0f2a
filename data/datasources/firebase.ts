import { noop, once } from 'es-toolkit/function';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Database } from '../firestore/openDatabase';
import { authPersistence } from './authPersistence';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** Waits for `enableDatabase`: Firestore is the largest library, and a cached start needs none of it. */
  database: () => Promise<Database>;
  enableDatabase: () => void;
}

export function connectFirebase(
  options: FirebaseOptions,
  firestoreSettings: FirestoreSettings = {},
): FirebaseConnection {
  const app = initializeApp(options);
  const open = once((module: typeof import('../firestore/openDatabase')) =>
    module.openDatabase(app, firestoreSettings),
  );
  let enableDatabase = noop;
  const enabled = new Promise<void>((resolve) => (enableDatabase = resolve));
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app),
    database: () => enabled.then(() => import('../firestore/openDatabase')).then(open),
    enableDatabase,
  };
}
