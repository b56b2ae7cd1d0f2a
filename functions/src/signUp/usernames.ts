import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Holds `{ uid }`. Prefixed, because `__bob__` is a valid username and an illegal document id. */
export function usernameRef(db: Firestore, username: string): DocumentReference {
  return db.doc(`usernames/u_${username.toLowerCase()}`);
}
