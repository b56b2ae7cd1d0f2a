import type { FirebaseApp } from 'firebase/app';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import { initializeFirestore as initializeLite } from 'firebase/firestore/lite';
import type { FriendsRemote } from '../friends/FriendsRemote';
import type { SyncRemote } from '../sync/SyncRemote';
import { accountWatcher, type WatchAccount } from './accountWatcher';
import { firestoreFriends } from './firestoreFriends';
import { firestoreRemote } from './firestoreRemote';
import { reminderWatcher, type WatchReminders } from './reminderWatcher';

/** All use of Firestore sits behind this module, so that it loads as one late chunk. */
export interface Database {
  watchAccount: WatchAccount;
  remoteFor: (uid: string) => SyncRemote;
  friendsRemoteFor: (uid: string) => FriendsRemote;
  watchReminders: WatchReminders;
}

export function openDatabase(app: FirebaseApp, settings: FirestoreSettings): Database {
  const options = { ignoreUndefinedProperties: true, ...settings };
  const db = initializeFirestore(app, options);
  // For bulk reads and all writes: it keeps no live documents, and no write hangs to land later.
  const lite = initializeLite(app, options);
  return {
    watchAccount: accountWatcher(db),
    remoteFor: (uid) => firestoreRemote(db, uid, lite),
    friendsRemoteFor: (uid) => firestoreFriends(db, uid),
    watchReminders: reminderWatcher(db),
  };
}
