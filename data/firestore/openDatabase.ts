import type { FirebaseApp } from 'firebase/app';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import type { SyncRemote } from '../sync/SyncRemote';
import { accountWatcher, type WatchAccount } from './accountWatcher';
import { firestoreRemote } from './firestoreRemote';

/** All use of Firestore sits behind this module, so that it loads as one late chunk. */
export interface Database {
  watchAccount: WatchAccount;
  remoteFor: (uid: string) => SyncRemote;
}

export function openDatabase(app: FirebaseApp, settings: FirestoreSettings): Database {
  const db = initializeFirestore(app, { ignoreUndefinedProperties: true, ...settings });
  return {
    watchAccount: accountWatcher(db),
    remoteFor: (uid) => firestoreRemote(db, uid),
  };
}
