import { sortBy } from 'es-toolkit';
import { z } from 'zod/v3';
import { Refusal } from '@/domain/calls/Refusal';
import type { FriendList } from '@/domain/entities/friendList';
import { listItemSchema, namedListSchema } from '@/domain/entities/namedList';
import { imdbIdSchema } from '@/domain/entities/primitives';
import { pagesOf } from '../shared/pagesOf';
import type { Server } from '../shared/server';
import { friendshipRef, liveProfile, profileRef } from './records';

/** A list document can approach 1 MiB, so this bounds the function's memory. */
const PAGE_SIZE = 25;

const storedListSchema = namedListSchema
  .extend({ items: z.record(imdbIdSchema, listItemSchema.pick({ position: true })) })
  .transform(({ items, ...list }) => ({
    ...list,
    imdbIds: Object.entries(items)
      .sort(([, a], [, b]) => a.position - b.position)
      .map(([imdbId]) => imdbId),
  }));

/** Rules close list documents to friends, because each also records the titles removed from it. */
export async function getFriendLists(
  { db }: Server,
  viewerId: string,
  friendId: string,
): Promise<FriendList[]> {
  const [friendship, profile] = await db.getAll(
    friendshipRef(db, viewerId, friendId),
    profileRef(db, friendId),
  );
  if (friendship?.get('state') !== 'accepted' || !liveProfile(profile)) {
    throw new Refusal('not-friends', 'Only friends can see each other’s lists.');
  }

  const query = db.collection(`users/${friendId}/watchlists`).where('deleted', '==', false);
  const lists: FriendList[] = [];
  for await (const page of pagesOf(query, PAGE_SIZE)) {
    lists.push(
      ...page.flatMap((snapshot) => storedListSchema.safeParse(snapshot.data()).data ?? []),
    );
  }
  return sortBy(lists, ['createdAt']);
}
