import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/entities/primitives';

/** All that a job touches, handed in so that tests can give it a project and a clock of their own. */
export interface Server {
  db: Firestore;
  auth: Auth;
  now: () => Instant;
}

/** Without a project id, connects to the project that the environment names. */
export function connectServer(projectId?: string): Server {
  const app = projectId ? initializeApp({ projectId }, crypto.randomUUID()) : initializeApp();
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app), now: Date.now };
}
