import { FieldValue } from 'firebase-admin/firestore';
import { emulatedServer } from './seedRecords';

/** Stores a named list as the app's sync would have, and returns its id. */
export async function seedList(
  uid: string,
  name: string,
  imdbIds: readonly string[],
): Promise<string> {
  const { db } = emulatedServer();
  const id = crypto.randomUUID();
  const now = Date.now();
  const items = imdbIds.map((imdbId, index) => [
    imdbId,
    { position: index * 1024, addedAt: now, updatedAt: now },
  ]);
  await db
    .batch()
    .set(db.doc(`users/${uid}/watchlists/${id}`), {
      id,
      name,
      createdAt: now,
      deleted: false,
      items: Object.fromEntries(items),
      removed: {},
      userId: uid,
      updatedAt: now,
      syncedAt: FieldValue.serverTimestamp(),
    })
    .set(
      db.doc(`users/${uid}/sync/lists`),
      { ids: FieldValue.arrayUnion(id), touched: id },
      { merge: true },
    )
    .commit();
  return id;
}
