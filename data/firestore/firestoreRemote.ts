import {
  collection,
  doc,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import { libraryEntrySchema } from '@/domain/entities/libraryEntry';
import { preferencesSchema } from '@/domain/entities/profile';
import { PREFERENCES_ID } from '@/domain/repositories/ViewerStore';
import type { Revision, SyncRemote } from '../sync/SyncRemote';

const OVERLAP_MS = 5000;

function entryRevision(stored: DocumentSnapshot): Revision {
  const value = stored.get('deleted') ? null : libraryEntrySchema.parse(stored.data());
  return { table: 'entries', id: stored.id, value, updatedAt: stored.get('updatedAt') };
}

export function firestoreRemote(db: Firestore, uid: string): SyncRemote {
  const profile = doc(db, 'users', uid);
  const entries = collection(profile, 'libraryEntries');

  return {
    async send({ table, id, value, updatedAt }) {
      const stamps = { updatedAt, syncedAt: serverTimestamp() };
      try {
        if (table === 'preferences') await updateDoc(profile, { ...value, ...stamps });
        else
          await setDoc(doc(entries, id), {
            ...(value ?? { deleted: true }),
            userId: uid,
            ...stamps,
          });
        return 'stored';
      } catch (error) {
        if ((error as FirestoreError).code === 'permission-denied') return 'refused';
        throw error;
      }
    },

    follow(cursor, onPull, onFailure) {
      const stopProfile = onSnapshot(
        profile,
        (stored) => {
          if (!stored.exists() || stored.metadata.hasPendingWrites) return;
          const value = preferencesSchema.parse(stored.data());
          onPull([
            { table: 'preferences', id: PREFERENCES_ID, value, updatedAt: stored.get('updatedAt') },
          ]);
        },
        onFailure,
      );
      const stopEntries = onSnapshot(
        query(entries, where('syncedAt', '>=', Timestamp.fromMillis(cursor - OVERLAP_MS))),
        { includeMetadataChanges: true },
        (result) => {
          const changed = result
            .docChanges()
            .filter(
              ({ type, doc: stored }) => type !== 'removed' && !stored.metadata.hasPendingWrites,
            )
            .map((change) => change.doc);
          const latest = changed.reduce(
            (at, stored) => Math.max(at, stored.get('syncedAt').toMillis()),
            cursor,
          );
          onPull(changed.map(entryRevision), result.metadata.fromCache ? undefined : latest);
        },
        onFailure,
      );
      return () => {
        stopProfile();
        stopEntries();
      };
    },
  };
}
