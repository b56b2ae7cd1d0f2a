import { isEqual } from 'es-toolkit';
import type { TableName } from '@/domain/repositories/ViewerStore';
import type { MemoryStorage } from './MemoryStorage';
import type { ModelServer } from './ModelServer';

export interface LoggedEdit {
  table: TableName;
  id: string;
  value: object | undefined;
  /** Stands for the device, whose tabs share it. */
  storage: MemoryStorage;
  /** The app was killed before it had stored the edit, or told the viewer that it was refused. */
  mayBeMissing?: boolean;
  /** The device's clock was changed around it, so nothing could tell when it was made. */
  isUndated?: boolean;
}

/** What the viewer did, in true order, kept apart from the engine and its stamps. */
export class EditLog {
  readonly edits: LoggedEdit[] = [];

  /** Records that end as neither the viewer's last edit nor one that could fairly stand for it. */
  lostOn(server: ModelServer): string[] {
    const ids = new Map(this.edits.map(({ id, table }) => [id, table]));
    return [...ids]
      .filter(([id, table]) => {
        const edits = this.edits.filter((edit) => edit.id === id);
        const last = edits.findLastIndex((edit) => !edit.mayBeMissing && !edit.isUndated);
        const outcome = server.values(table).get(id);
        if (!outcome && edits.every((edit) => edit.mayBeMissing)) return false;
        return !edits.some(
          (edit, index) => (index >= last || edit.isUndated) && isEqual(edit.value, outcome),
        );
      })
      .map(([id]) => id);
  }
}
