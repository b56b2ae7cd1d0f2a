import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { DAY_MS } from '@/domain/policies/calendar';
import { purgeSocialRows } from '../friends/forgetViewer';
import { forEachFound } from '../shared/forEachFound';
import type { Server } from '../shared/server';
import { writeAll } from '../shared/writeAll';
import { usernameRef } from '../signUp/usernames';
import { uncountLibrary } from '../trends/ledger';

/** Lets the viewer's other devices read `deletionRequestedAt` and clear their storage. */
const PURGE_DELAY_MS = DAY_MS;
const CONCURRENCY = 5;

async function purgeAccount(server: Server, profile: QueryDocumentSnapshot): Promise<void> {
  const { db, auth } = server;
  await purgeSocialRows(server, profile.id);
  await uncountLibrary(db, profile.id);
  const receipts = await db.collection('receipts').where('uid', '==', profile.id).get();
  await writeAll(db, receipts.docs, (batch, { ref }) => batch.delete(ref));
  for (const collection of await profile.ref.listCollections()) {
    await db.recursiveDelete(collection);
  }
  await auth.deleteUser(profile.id).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  // The profile is deleted last, so that the next run's query finds an interrupted purge.
  await db
    .batch()
    .delete(usernameRef(db, profile.get('username')))
    .delete(profile.ref)
    .commit();
}

export function purgeAccounts(server: Server): Promise<void> {
  const due = server.db
    .collection('users')
    .where('deletionRequestedAt', '<=', server.now() - PURGE_DELAY_MS)
    .orderBy('deletionRequestedAt');
  return forEachFound(due, CONCURRENCY, (profile) => purgeAccount(server, profile));
}
