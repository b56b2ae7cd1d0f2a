import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { connectServer } from '@/functions/src/shared/server';
import { profileOf } from './records';

/** How each of them stands with `owner`. The id of `zoe` sorts after the owner's, the others' before. */
const FRIENDSHIPS = {
  friend: 'accepted',
  zoe: 'accepted',
  pending: 'pending',
  declined: 'declined',
  blocked: 'blocked',
  leaving: 'accepted',
  purged: 'accepted',
};

/** `leaving` has asked to be deleted, and `purged` has been; both still hold a valid token. */
const CALLERS = ['owner', ...Object.keys(FRIENDSHIPS), 'stranger', 'operator', 'signedOut'];

export const pairId = (...uids) => uids.sort().join('_');

export const stamped = (data, userId = 'owner') => ({
  userId,
  updatedAt: Date.now(),
  syncedAt: serverTimestamp(),
  ...data,
});

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Each request resolves to whether the rules allowed it. */
function requestsOf(db) {
  return {
    get: (path) => isAllowed(getDocFromServer(doc(db, path))),
    list: (path, ...filters) =>
      isAllowed(getDocsFromServer(query(collection(db, path), ...filters))),
    query: (build) => isAllowed(getDocsFromServer(build(db))),
    set: (path, data) => isAllowed(setDoc(doc(db, path), data)),
    update: (path, data) => isAllowed(updateDoc(doc(db, path), data)),
    delete: (path) => isAllowed(deleteDoc(doc(db, path))),
    setTogether(documents) {
      const batch = writeBatch(db);
      for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
      return isAllowed(batch.commit());
    },
  };
}

/** Gives a test file a database of its own under the rules, with a profile for each caller. */
export function rulesProject() {
  const projectId = `demo-rules-${crypto.randomUUID().slice(0, 8)}`;
  const { db } = connectServer(projectId);
  let environment;

  /** Writes with the server's rights. Null deletes. */
  async function seed(documents) {
    const batch = db.batch();
    for (const [path, data] of Object.entries(documents)) {
      if (data) batch.set(db.doc(path), data);
      else batch.delete(db.doc(path));
    }
    await batch.commit();
  }

  const as = memoize((caller) => {
    const context =
      caller === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller, { operator: caller === 'operator' });
    return requestsOf(context.firestore({ ignoreUndefinedProperties: true, merge: true }));
  });

  /** The callers who are allowed to make a request. */
  async function whoCan(request) {
    const allowed = [];
    for (const caller of CALLERS) if (await request(as(caller), caller)) allowed.push(caller);
    return allowed;
  }

  beforeAll(async () => {
    // The SDK would report every denial that the tests ask for.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    await seed({
      ...Object.fromEntries(CALLERS.map((uid) => [`users/${uid}`, profileOf(uid)])),
      ...Object.fromEntries(
        Object.entries(FRIENDSHIPS).map(([uid, state]) => [
          `friendships/${pairId('owner', uid)}`,
          { state },
        ]),
      ),
      'users/leaving': { ...profileOf('leaving'), deletionRequestedAt: 1 },
      'users/purged': null,
      'users/signedOut': null,
    });
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await Promise.all([environment.cleanup(), db.terminate()]);
  });

  return { projectId, db, as, seed, whoCan };
}
