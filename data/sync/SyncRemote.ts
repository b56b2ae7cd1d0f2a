import type { Instant } from '@/domain/entities/primitives';
import type { TableName, TableValues } from '@/domain/repositories/ViewerStore';

/** One version of one record. A null value is a tombstone. */
export interface Revision<Value = TableValues[TableName]> {
  id: string;
  value: Value | null;
  updatedAt: Instant;
}

/** What one write carries: one list, items of one list, or records of any other one table. */
export interface Batch {
  table: TableName;
  revisions: readonly Revision[];
}

/** `denied` does not say why: a stale edit, a limit, a wrong clock and a lapsed login look alike. */
export type SendOutcome = 'stored' | 'denied' | 'listGone';

export interface ChangePage {
  revisions: Revision[];
  next?: () => Promise<ChangePage>;
}

/** How far ahead of its own clock the server lets a stamp be. */
export const STAMP_LEEWAY_MS = 300_000;

/** The server, as sync sees it. Each promise rejects when it cannot be reached. */
export interface SyncRemote {
  /** The server's time. It answers only to a login that may write. */
  time: () => Promise<Instant>;
  /** Stores all of the batch or none of it. Sending one twice does no harm. */
  send: (batch: Batch) => Promise<SendOutcome>;
  /** The server's versions of the batch's records. */
  read: (batch: Batch) => Promise<Revision[]>;
  /** What reached the server after this moment of its own time. */
  changesAfter: (table: TableName, cursor: Instant) => Promise<ChangePage>;
  /** Keeps reporting when each table last changed: 0 for never, undefined when contact is lost. */
  watch: (
    onChange: (table: TableName, changedAt: Instant | undefined) => void,
    onFailure: () => void,
  ) => () => void;
  /** Leaves the profile's stamp alone, so that it never beats anything that the viewer chose. */
  setTimeZone: (timeZone: string) => Promise<void>;
}
