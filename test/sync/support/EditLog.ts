import { groupBy, isEqual } from 'es-toolkit';
import type { Revision } from '@/data/sync/SyncRemote';
import type { TableName } from '@/domain/repositories/ViewerStore';
import type { MemoryStorage } from './MemoryStorage';
import type { ModelServer } from './ModelServer';

export interface LoggedEdit {
  table: TableName;
  id: string;
  value: object | undefined;
  /** Identifies the device, whose tabs share it. */
  storage: MemoryStorage;
  /** The length of the server's `accepted` log when the edit was made. */
  acceptedCount: number;
  /** The app was killed before it had confirmed that the edit was stored. */
  isInterrupted: boolean;
  /** The app reported the edit to the viewer as refused. */
  isReported?: boolean;
  /** The device's clock was changed around it, so nothing could tell when it was made. */
  isUndated?: boolean;
}

function includesEdit(revisions: Revision[], edit: LoggedEdit): boolean {
  return revisions.some(({ id, value }) => id === edit.id && isEqual(value, edit.value ?? null));
}

/** What the viewer did, in true order, kept apart from the engine and its stamps. */
export class EditLog {
  readonly edits: LoggedEdit[] = [];

  constructor(private readonly server: ModelServer) {}

  /** Ids of records whose final value on the server is older than their last required edit. */
  findLostIds(): string[] {
    return Object.entries(groupBy(this.edits, ({ id }) => id))
      .filter(([, edits]) => this.isLost(edits))
      .map(([id]) => id);
  }

  private isLost(edits: LoggedEdit[]): boolean {
    const [{ table, id }] = edits as [LoggedEdit];
    const finalValue = this.server.values(table).get(id);
    const required = edits.filter((edit, index) => this.isRequired(edit, edits.slice(index + 1)));
    if (!finalValue && required.length === 0) return false;
    const lastIndex = edits.findLastIndex((edit) => required.includes(edit) && !edit.isUndated);
    return !edits.some(
      (edit, index) => (index >= lastIndex || edit.isUndated) && isEqual(edit.value, finalValue),
    );
  }

  /** An unsent edit that the viewer overwrote on one device shares its replacement's refusal. */
  private isRequired(edit: LoggedEdit, laterEdits: LoggedEdit[]): boolean {
    if (edit.isInterrupted || this.isRefused(edit)) return false;
    return (
      includesEdit(this.server.accepted.slice(edit.acceptedCount), edit) ||
      !laterEdits.some((later) => later.storage === edit.storage && this.isRefused(later))
    );
  }

  /** A report alone is not enough: the server must have refused the edit for a lasting reason. */
  private isRefused(edit: LoggedEdit): boolean {
    return Boolean(edit.isReported) && includesEdit(this.server.refused, edit);
  }
}
