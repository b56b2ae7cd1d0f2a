import { isEqual } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { CheckedRequestOf } from '@/domain/calls/call';
import type { friendCalls, Overlap } from '@/domain/calls/friendCalls';
import { EMPTY_SHELF, readShelf, watchlistOf } from '@/domain/entities/shelf';
import { recentTitlesOf } from '@/domain/policies/friends/projectShelf';
import type { Server } from '../shared/server';
import { contactRef, friendIdsOf, friendshipRef, shelfRef } from './records';

export async function countOverlap(
  { db }: Server,
  viewerId: string,
  { friendIds, imdbIds }: CheckedRequestOf<typeof friendCalls.countOverlap>,
): Promise<Record<string, Overlap>> {
  const friendships = await db.getAll(...friendIds.map((uid) => friendshipRef(db, viewerId, uid)));
  const acceptedIds = friendIds.filter(
    (_, index) => friendships[index]?.get('state') === 'accepted',
  );
  if (acceptedIds.length === 0) return {};

  const shelves = await db.getAll(...acceptedIds.map((uid) => shelfRef(db, uid)));
  const requestedIds = new Set(imdbIds);
  return Object.fromEntries(
    acceptedIds.map((uid, index) => {
      const shelf = readShelf(shelves[index]?.data()) ?? EMPTY_SHELF;
      const overlap: Overlap = {
        watchlist: watchlistOf(shelf).filter((imdbId) => requestedIds.has(imdbId)).length,
        watching: shelf.watching.filter(({ imdbId }) => requestedIds.has(imdbId)).length,
      };
      return [uid, overlap];
    }),
  );
}

/**
 * Copies the recent part of a shelf to each friend. It reads the shelf and the friendships as
 * they stand now, so running late, twice or after an unfriending does no harm.
 */
export async function copyRecentToFriends({ db }: Server, uid: string): Promise<void> {
  const friendIds = await friendIdsOf(db, uid);
  if (friendIds.length === 0) return;
  await db.runTransaction(async (transaction) => {
    const [shelf, ...friendships] = await transaction.getAll(
      shelfRef(db, uid),
      ...friendIds.map((friendId) => friendshipRef(db, uid, friendId)),
    );
    const recent = recentTitlesOf(readShelf(shelf?.data()));
    friendIds
      .filter((_, index) => friendships[index]?.get('state') === 'accepted')
      .forEach((friendId) => transaction.update(contactRef(db, friendId, uid), { recent }));
  });
}

export function shelfTrigger(server: Server): unknown {
  return onDocumentWritten('users/{uid}/shared/shelf', async ({ params, data }) => {
    const [before, after] = [data?.before, data?.after].map((stored) =>
      recentTitlesOf(readShelf(stored?.data())),
    );
    if (!isEqual(before, after)) await copyRecentToFriends(server, params.uid);
  });
}
