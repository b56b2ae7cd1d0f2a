import { chunk } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import type { Firestore as LiveFirestore } from 'firebase/firestore';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore/lite';
import { splitListItemId, type ListItem } from '@/domain/entities/namedList';
import type { TableName } from '@/domain/repositories/ViewerStore';
import type { Batch, ChangePage, Revision, SendOutcome, SyncRemote } from '../sync/SyncRemote';
import { writeList, writeListItems } from './listWrites';
import { storedRevisions } from './storedRevisions';
import { COLLECTIONS, watchChanges } from './watchChanges';

const PAGE_SIZE = 1000;
const MOST_IDS_A_QUERY = 30;
const TIMEOUT_MS = 60_000;

/** A request into a dead network may never end by itself. */
const inTime = <Result>(request: () => Promise<Result>): Promise<Result> =>
  withTimeout(request, TIMEOUT_MS);

function documentOf(profile: DocumentReference, table: TableName, id: string): DocumentReference {
  if (table === 'preferences') return profile;
  const name = table === 'listItems' ? splitListItemId(id).watchlistId : id;
  return doc(profile, COLLECTIONS[table], name);
}

async function write(
  profile: DocumentReference,
  { table, revisions }: Batch,
): Promise<SendOutcome> {
  const [first] = revisions as [Revision];
  if (table === 'lists') return writeList(profile, first);
  if (table === 'listItems') {
    return writeListItems(documentOf(profile, table, first.id), revisions as Revision<ListItem>[]);
  }
  const batch = writeBatch(profile.firestore);
  for (const { id, value, updatedAt } of revisions) {
    const data = { ...(value ?? { deleted: true }), updatedAt, syncedAt: serverTimestamp() };
    if (table === 'preferences') batch.update(profile, data);
    else batch.set(documentOf(profile, table, id), { ...data, userId: profile.id });
  }
  await batch.commit();
  return 'stored';
}

function asDenial(error: FirestoreError): SendOutcome {
  if (error.code === 'permission-denied' || error.code === 'invalid-argument') return 'denied';
  throw error;
}

/** An id that is not a valid document path has no revision, and must not block the queue. */
function ignoreInvalidId(error: FirestoreError): Revision[] {
  if (error.code === 'invalid-argument') return [];
  throw error;
}

async function read(profile: DocumentReference, { table, revisions }: Batch): Promise<Revision[]> {
  if (table === 'preferences') return storedRevisions(table, await getDoc(profile));
  const names = new Set(revisions.map(({ id }) => documentOf(profile, table, id).id));
  const found = await Promise.all(
    chunk([...names], MOST_IDS_A_QUERY).map((some) =>
      getDocs(query(collection(profile, COLLECTIONS[table]), where(documentId(), 'in', some))),
    ),
  );
  return found.flatMap(({ docs }) => docs).flatMap((stored) => storedRevisions(table, stored));
}

/** Pages by document and not by time, since all of a batch shares one `syncedAt`. */
async function readPage(table: TableName, changes: Query): Promise<ChangePage> {
  const { docs } = await inTime(() => getDocs(query(changes, limit(PAGE_SIZE))));
  const revisions = docs.flatMap((stored) => storedRevisions(table, stored));
  if (docs.length < PAGE_SIZE) return { revisions };
  return { revisions, next: () => readPage(table, query(changes, startAfter(docs.at(-1)))) };
}

/**
 * Reads and writes go through Firestore Lite, whose requests fail when there is no connection. The
 * full SDK would answer from its cache, and hold a write back to land at some later time.
 */
export function firestoreRemote(live: LiveFirestore, uid: string, lite: Firestore): SyncRemote {
  const profile = doc(lite, 'users', uid);
  const clock = doc(profile, 'sync', 'clock');
  return {
    watch: watchChanges(live, uid),
    send: (batch) => inTime(() => write(profile, batch).catch(asDenial)),
    read: (batch) => inTime(() => read(profile, batch).catch(ignoreInvalidId)),
    setTimeZone: (timeZone) =>
      inTime(() => updateDoc(profile, { timeZone, syncedAt: serverTimestamp() })),

    time: () =>
      inTime(async () => {
        await setDoc(clock, { syncedAt: serverTimestamp() });
        return Math.floor((await getDoc(clock)).get('syncedAt').toMillis());
      }),

    async changesAfter(table, cursor) {
      if (table === 'preferences') {
        return { revisions: storedRevisions(table, await inTime(() => getDoc(profile))) };
      }
      const isNew = where('syncedAt', '>', Timestamp.fromMillis(cursor));
      return readPage(
        table,
        query(collection(profile, COLLECTIONS[table]), isNew, orderBy('syncedAt')),
      );
    },
  };
}
