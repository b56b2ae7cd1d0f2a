import type { Instant } from '@/domain/entities/primitives';
import type { TableName, TableValues } from '@/domain/repositories/ViewerStore';

/** One version of one record. A null value is a tombstone. */
export interface Revision<Name extends TableName = TableName> {
  table: Name;
  id: string;
  value: TableValues[Name] | null;
  updatedAt: Instant;
}

export interface SyncRemote {
  /** Rejects when the server cannot be reached. */
  send: (revision: Revision) => Promise<'stored' | 'refused'>;
  /** Reports what changed since the cursor, and then each change as it happens. */
  follow: (
    cursor: number,
    onPull: (revisions: Revision[], cursor?: number) => void,
    onFailure: () => void,
  ) => () => void;
}
