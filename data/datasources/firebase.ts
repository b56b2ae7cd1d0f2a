import { once } from 'es-toolkit/function';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Database } from '../firestore/openDatabase';
import { authPersistence } from './authPersistence';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** Loaded on first use: Firestore is the largest library, and the first screen does without it. */
  database: () => Promise<Database>;
}

export function connectFirebase(
  options: FirebaseOptions,
  firestoreSettings: FirestoreSettings = {},
): FirebaseConnection {
  const app = initializeApp(options);
  const open = once((module: typeof import('../firestore/openDatabase')) =>
    module.openDatabase(app, firestoreSettings),
  );
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app),
    database: () => import('../firestore/openDatabase').then(open),
  };
}
