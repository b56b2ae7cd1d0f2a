import type { HiddenTitle, LibraryEntry } from '@/domain/entities/libraryEntry';
import type { ListItem, NamedList } from '@/domain/entities/namedList';
import type { Instant } from '@/domain/entities/primitives';
import type { Preferences } from '@/domain/entities/profile';
import type { Subscription } from '@/domain/entities/subscription';
import type { Watchable } from './Watchable';

export interface TableValues {
  entries: LibraryEntry;
  hiddenTitles: HiddenTitle;
  lists: NamedList;
  listItems: ListItem;
  subscriptions: Subscription;
  preferences: Preferences;
}
export type TableName = keyof TableValues;

/** Records of one kind. An edit shows at once, and is sent when there is a connection. */
export interface Table<Value> extends Watchable<readonly Value[]> {
  get: (id: string) => Value | undefined;
  put: (value: Value) => void;
  putMany: (values: readonly Value[]) => void;
  remove: (id: string) => void;
  removeMany: (ids: readonly string[]) => void;
}

export type Tables = { [Name in TableName]: Table<TableValues[Name]> };

/** The preferences table holds this one record. */
export const PREFERENCES_ID = 'own';

export interface SyncState {
  /** Edits that the server has not confirmed. */
  waiting: number;
  /** False until this device has once held everything that the server does. */
  complete: boolean;
  /** True while the server is being heard, and every change that it has told of is here. */
  current: boolean;
  /** The device has no room, so edits last only while the app is open, or until they are sent. */
  storageFull: boolean;
}

export const STORAGE_FULL =
  'This device’s storage is full. Free some space, or keep Houselights open until your changes have synced.';

/** What the viewer entered and the server would not take. Putting a record again retries it. */
export type RefusedEdits = { [Name in TableName]: readonly TableValues[Name][] };

export interface ViewerStore extends Tables {
  sync: Watchable<SyncState>;
  refused: Watchable<RefusedEdits>;
  /** Refused edits stay on the device, through restarts, until this is called. */
  discardRefused: () => void;
  /** The time, corrected when the device's clock is wrong. */
  now: () => Instant;
  /** Resolves when every edit so far would survive the app being closed. Full storage is a Refusal. */
  stored: () => Promise<void>;
}
