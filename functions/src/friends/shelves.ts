import { chunk, isEqual } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ReplyOf } from '@/domain/calls/call';
import type { friendCalls } from '@/domain/calls/friendCalls';
import { EMPTY_SHELF, readShelf, watchlistOf } from '@/domain/entities/shelf';
import { recentTitlesOf } from '@/domain/policies/friends/projectShelf';
import type { Server } from '../shared/server';
import { contactRef, friendIdsOf, friendshipRef, shelfRef } from './records';

/** A shelf can approach 1 MiB, so only this many are held at a time. */
const SHELVES_AT_ONCE = 50;

export async function countOverlap(
  { db }: Server,
  me: string,
  imdbIds: string[],
): Promise<ReplyOf<typeof friendCalls.overlap>> {
  const wanted = new Set(imdbIds);
  const counts: ReplyOf<typeof friendCalls.overlap> = {};
  for (const friendIds of chunk(await friendIdsOf(db, me), SHELVES_AT_ONCE)) {
    const shelves = await db.getAll(...friendIds.map((uid) => shelfRef(db, uid)));
    friendIds.forEach((uid, index) => {
      const shelf = readShelf(shelves[index]?.data()) ?? EMPTY_SHELF;
      counts[uid] = {
        watchlist: watchlistOf(shelf).filter((imdbId) => wanted.has(imdbId)).length,
        watching: shelf.watching.filter(({ imdbId }) => wanted.has(imdbId)).length,
      };
    });
  }
  return counts;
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
