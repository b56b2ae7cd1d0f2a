import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { DAY_MS } from '@/domain/policies/calendar';
import { hideFromOthers, purgeSocialRows } from '../friends/forgetViewer';
import { forEachFound } from '../shared/forEachFound';
import type { Server } from '../shared/server';
import { writeAll } from '../shared/writeAll';
import { usernameRef } from '../signUp/usernames';

/** Time for the viewer's other devices to hear of the deletion and clear themselves. */
const GRACE_MS = DAY_MS;

async function purge(server: Server, profile: QueryDocumentSnapshot): Promise<void> {
  const { db, auth } = server;
  await hideFromOthers(server, profile.id);
  await purgeSocialRows(server, profile.id);
  const receipts = await db.collection('receipts').where('uid', '==', profile.id).get();
  await writeAll(db, receipts.docs, (batch, { ref }) => batch.delete(ref));
  for (const collection of await profile.ref.listCollections())
    await db.recursiveDelete(collection);
  await auth.deleteUser(profile.id).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  // The profile goes last: while it stands, a run that was cut off is taken up again.
  await db
    .batch()
    .delete(usernameRef(db, profile.get('username')))
    .delete(profile.ref)
    .commit();
}

export function purgeAccounts(server: Server): Promise<void> {
  const due = server.db
    .collection('users')
    .where('deletionRequestedAt', '<=', server.now() - GRACE_MS)
    .orderBy('deletionRequestedAt');
  return forEachFound(due, 5, (profile) => purge(server, profile));
}
