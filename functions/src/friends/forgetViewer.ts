import type { Friendship } from '@/domain/entities/friendship';
import { ALLOWANCES, type Allowance } from '@/domain/policies/friends/allowances';
import type { Server } from '../shared/server';
import { writeAll } from '../shared/writeAll';
import { allowanceRef, contactRef, deleteMatches, shelfRef } from './records';

/**
 * Takes a viewer out of everyone's friends, requests, activity and Inbox. Call it once
 * deletionRequestedAt is stored, which stops new ones. Safe to run again.
 */
export async function hideFromOthers({ db }: Server, uid: string): Promise<void> {
  const ties = await db.collection('friendships').where('memberIds', 'array-contains', uid).get();
  await writeAll(db, ties.docs, (batch, stored) => {
    const [one, other] = (stored.data() as Friendship).memberIds;
    batch
      .delete(stored.ref)
      .delete(contactRef(db, one, other))
      .delete(contactRef(db, other, one));
  });
  await deleteMatches(db, db.collection('recommendations').where('fromId', '==', uid));
}

/** Deletes every record of a viewer's dealings with other people. Safe to run again. */
export async function purgeSocialRows(server: Server, uid: string): Promise<void> {
  const { db } = server;
  await hideFromOthers(server, uid);
  await deleteMatches(
    db,
    db.collection('recommendations').where('toId', '==', uid),
    db.collection('archivedNotes').where('fromId', '==', uid),
    db.collection('archivedNotes').where('toId', '==', uid),
    db.collection('reports').where('reporterId', '==', uid),
    db.collection('reports').where('reportedId', '==', uid),
  );
  const allowances = (Object.keys(ALLOWANCES) as Allowance[]).map((name) =>
    allowanceRef(db, uid, name),
  );
  await writeAll(db, [shelfRef(db, uid), ...allowances], (batch, ref) => batch.delete(ref));
}
