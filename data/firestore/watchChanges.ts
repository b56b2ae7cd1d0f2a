import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  type DocumentSnapshot,
  type Firestore,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { TableName } from '@/domain/repositories/ViewerStore';
import type { SyncRemote } from '../sync/SyncRemote';

/** Where each table sits under its viewer. The preferences are part of the profile itself. */
export const COLLECTIONS = {
  entries: 'libraryEntries',
  hiddenTitles: 'hiddenTitles',
  lists: 'watchlists',
  listItems: 'watchlists',
  subscriptions: 'subscriptions',
} satisfies Record<Exclude<TableName, 'preferences'>, string>;

const WITH_SOURCE = { includeMetadataChanges: true };

/** Listens to each collection's newest document alone: the SDK is slow with thousands live. */
export function watchChanges(db: Firestore, uid: string): SyncRemote['watch'] {
  const profile = doc(db, 'users', uid);
  return (onChange, onFailure) => {
    function report(table: TableName, source: SnapshotMetadata, newest?: DocumentSnapshot): void {
      const changedAt = Math.ceil(newest?.get('syncedAt')?.toMillis() ?? 0);
      onChange(table, source.fromCache ? undefined : changedAt);
    }

    const stops = [
      onSnapshot(
        profile,
        WITH_SOURCE,
        (stored) => report('preferences', stored.metadata, stored),
        onFailure,
      ),
      ...Object.entries(COLLECTIONS).map(([table, name]) =>
        onSnapshot(
          query(collection(profile, name), orderBy('syncedAt', 'desc'), limit(1)),
          WITH_SOURCE,
          ({ metadata, docs }) => report(table as TableName, metadata, docs[0]),
          onFailure,
        ),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  };
}
