import {
  arrayRemove,
  arrayUnion,
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentReference,
} from 'firebase/firestore/lite';
import { splitListItemId, type ListItem } from '@/domain/entities/namedList';
import type { Revision, SendOutcome } from '../sync/SyncRemote';

/** Writes a list and its place in the registry together, and leaves its items as they are. */
export function writeList(
  profile: DocumentReference,
  { id, value, updatedAt }: Revision,
): Promise<SendOutcome> {
  const list = doc(profile, 'watchlists', id);
  return runTransaction<SendOutcome>(profile.firestore, async (transaction) => {
    const { items = {}, removed = {} } = (await transaction.get(list)).data() ?? {};
    const stamps = { userId: profile.id, updatedAt, syncedAt: serverTimestamp() };
    transaction.set(list, { ...value, id, deleted: !value, items, removed, ...stamps });
    transaction.set(
      doc(profile, 'sync', 'lists'),
      { ids: value ? arrayUnion(id) : arrayRemove(id), touched: id },
      { merge: true },
    );
    return 'stored';
  });
}

/**
 * Rules cannot loop over items to compare their stamps, so a transaction does. That lets one write
 * carry many items, where a list's document takes only about one write a second.
 */
export function writeListItems(
  list: DocumentReference,
  revisions: readonly Revision<ListItem>[],
): Promise<SendOutcome> {
  return runTransaction(list.firestore, async (transaction) => {
    const stored = (await transaction.get(list)).data();
    if (!stored || (stored.deleted && revisions.some(({ value }) => value))) return 'listGone';
    const { items, removed } = stored;
    for (const { id, value, updatedAt } of revisions) {
      const { imdbId } = splitListItemId(id);
      if ((items[imdbId]?.updatedAt ?? removed[imdbId]) > updatedAt) return 'denied';
      delete (value ? removed : items)[imdbId];
      if (value) items[imdbId] = { position: value.position, addedAt: value.addedAt, updatedAt };
      else removed[imdbId] = updatedAt;
    }
    transaction.update(list, { items, removed, syncedAt: serverTimestamp() });
    return 'stored';
  });
}
