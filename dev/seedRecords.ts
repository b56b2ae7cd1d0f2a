import { once } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { connectServer } from '@/functions/src/shared/server';
import { writeAll } from '@/functions/src/shared/writeAll';
import { pointAtEmulators } from './emulatorEnv';
import { PROJECT_ID } from './emulators';

/** The emulators with the server's own rights, to which rules do not apply. */
export const emulatedServer = once(() => {
  pointAtEmulators();
  return connectServer(PROJECT_ID);
});

/** Stores records under a viewer, in the form in which the app's sync would have sent them. */
export async function seedRecords<Value extends object>(
  uid: string,
  collection: string,
  values: readonly Value[],
  idOf: (value: Value) => string,
): Promise<void> {
  const { db } = emulatedServer();
  await writeAll(db, values, (batch, value) =>
    batch.set(db.doc(`users/${uid}/${collection}/${idOf(value)}`), {
      ...value,
      userId: uid,
      updatedAt: Date.now(),
      syncedAt: FieldValue.serverTimestamp(),
    }),
  );
}

export function seedEntries(uid: string, entries: readonly LibraryEntry[]): Promise<void> {
  return seedRecords(uid, 'libraryEntries', entries, (entry) => entry.imdbId);
}
