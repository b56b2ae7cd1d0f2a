import { isEqual } from 'es-toolkit/predicate';
import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  runTransaction,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod/v3';
import { contactSchema } from '@/domain/entities/friendship';
import { recommendationSchema } from '@/domain/entities/recommendation';
import { EMPTY_SHELF, readShelf, type Shelf } from '@/domain/entities/shelf';
import { projectShelf } from '@/domain/policies/friends/projectShelf';
import type { FollowList, FriendsRemote } from '../friends/FriendsRemote';

function follow<Schema extends z.ZodTypeAny>(
  source: Query,
  schema: Schema,
): FollowList<z.output<Schema>> {
  return (onNews, onFailure) =>
    onSnapshot(
      source,
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache) onNews('behind');
        else onNews(docs.flatMap((stored) => schema.safeParse(stored.data()).data ?? []));
      },
      onFailure,
    );
}

export function firestoreFriends(db: Firestore, uid: string): FriendsRemote {
  const contacts = collection(db, 'users', uid, 'contacts');
  const inbox = query(
    collection(db, 'recommendations'),
    where('toId', '==', uid),
    where('state', 'in', ['unread', 'added']),
  );
  const ownShelf = doc(db, 'users', uid, 'shared', 'shelf');
  let lastPublished: Shelf | undefined;

  return {
    followInbox: follow(inbox, recommendationSchema),
    followIncomingRequests: follow(
      query(contacts, where('state', '==', 'incoming')),
      contactSchema,
    ),
    followContacts: follow(contacts, contactSchema),

    async shelfOf(friendId) {
      const stored = await getDocFromServer(doc(db, 'users', friendId, 'shared', 'shelf'));
      return readShelf(stored.data()) ?? EMPTY_SHELF;
    },

    async publishShelf(entries, now) {
      if (lastPublished && isEqual(projectShelf(entries, lastPublished, now), lastPublished))
        return;
      // An attempt that seems to fail may still have landed.
      lastPublished = undefined;
      // Offline, a transaction fails, where a plain write would land later over a newer shelf.
      lastPublished = await runTransaction(db, async (transaction) => {
        const stored = readShelf((await transaction.get(ownShelf)).data());
        const shelf = projectShelf(entries, stored, now);
        if (!isEqual(shelf, stored ?? EMPTY_SHELF)) transaction.set(ownShelf, shelf);
        return shelf;
      });
    },
  };
}
