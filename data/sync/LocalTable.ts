import { isEqual } from 'es-toolkit/predicate';
import { withoutUndefined } from '@/domain/calls/withoutUndefined';
import type { Table, TableName, TableValues } from '@/domain/repositories/ViewerStore';
import { Derived } from '../datasources/Derived';
import { EditQueue, type Edit } from './EditQueue';
import { Mirror } from './Mirror';
import type { ServerClock } from './ServerClock';
import type { Revision } from './SyncRemote';

export const SYNC_FOLDER = 'sync/';
export const QUEUE_FOLDER = `${SYNC_FOLDER}queue/`;

export interface TableParts {
  /** What the device's storage held at the start. */
  kept: ReadonlyMap<string, string>;
  clock: ServerClock;
  newId: () => string;
  /** The viewer changed something. */
  onEdit: () => void;
  /** The queue or the mirror changed, for whatever reason. */
  onChange: () => void;
}

/** What the server has confirmed, with this device's unsent edits laid over it. */
export class LocalTable<Value extends object = TableValues[TableName]> implements Table<Value> {
  readonly mirror: Mirror<Value>;
  readonly queue: EditQueue<Value>;
  private readonly shown = new Map<string, Value>();
  private readonly values = new Derived(() => [...this.shown.values()]);
  private readonly upsertListeners = new Set<(values: Value[]) => void>();

  constructor(
    readonly name: TableName,
    private readonly idOf: (value: Value) => string,
    private readonly parts: TableParts,
  ) {
    this.mirror = new Mirror(`${SYNC_FOLDER}mirror/${name}/`, parts.kept);
    this.queue = new EditQueue(`${QUEUE_FOLDER}${name}/`, parts.newId);
    for (const { records } of this.mirror.revisions.shards) {
      for (const { id, value } of records.values()) if (value) this.shown.set(id, value);
    }
    for (const id of this.queue.loadSegments(parts.kept)) this.reconcile(id);
  }

  readonly getState = this.values.getState;
  readonly subscribe = this.values.subscribe;
  readonly get = (id: string): Value | undefined => this.shown.get(id);
  readonly put = (value: Value): void => this.putMany([value]);
  readonly remove = (id: string): void => this.removeMany([id]);

  readonly putMany = (values: readonly Value[]): void =>
    this.edit(values.map((value) => [this.idOf(value), value]));

  readonly removeMany = (ids: readonly string[]): void => this.edit(ids.map((id) => [id, null]));

  /** Reports only the added or changed records, so a listener's cost does not grow with the table. */
  subscribeToUpserts(listener: (values: Value[]) => void): () => void {
    this.upsertListeners.add(listener);
    return () => this.upsertListeners.delete(listener);
  }

  adopt(kept: ReadonlyMap<string, string>): void {
    this.announce(this.queue.loadSegments(kept));
  }

  /** Of two versions with one stamp the server keeps the second to arrive, so its word stands. */
  receive(revisions: readonly Revision<Value>[]): void {
    this.confirm(revisions, (known, { value }) => !isEqual(withoutUndefined(known.value), value));
  }

  markStored(edits: readonly Edit<Value>[]): void {
    const revisions = edits.map(({ id, value, updatedAt }) => ({ id, value, updatedAt }));
    this.confirm(revisions, () => false);
  }

  /** A refused removal holds nothing that the viewer entered, so it is simply dropped. */
  markRefused(edits: readonly Edit<Value>[]): void {
    for (const edit of this.stillWaiting(edits)) {
      if (edit.value) this.queue.amend({ ...edit, refused: true });
      else this.queue.drop(edit.id);
    }
    this.announce(edits.map(({ id }) => id));
  }

  discardRefused(): void {
    for (const id of this.queue.refused.keys()) this.queue.drop(id);
  }

  stillWaiting(edits: readonly Edit<Value>[]): Edit<Value>[] {
    return edits.filter((edit) => this.queue.waiting.get(edit.id) === edit);
  }

  /** Call when the clock has just been checked. */
  correctStamps(): void {
    const corrected = [...this.queue.waiting.values()].flatMap((edit) => {
      const updatedAt = this.parts.clock.correct(edit);
      const stands = !edit.unchecked && updatedAt === edit.updatedAt;
      return stands ? [] : { id: edit.id, value: edit.value, updatedAt };
    });
    for (const edit of corrected) this.queue.amend(edit);
    this.announce(corrected.map(({ id }) => id));
  }

  private edit(changes: [id: string, value: Value | null][]): void {
    const edits = changes.map(([id, value]) => {
      const seen = [this.queue.get(id), this.mirror.revisions.get(id)];
      const previous = Math.max(...seen.map((revision) => revision?.updatedAt ?? 0));
      return { id, value, ...this.parts.clock.stampAfter(previous) };
    });
    this.queue.add(edits);
    this.parts.onEdit();
    this.announce(edits.map(({ id }) => id));
  }

  private confirm(
    revisions: readonly Revision<Value>[],
    winsTie: (known: Revision<Value>, revision: Revision<Value>) => boolean,
  ): void {
    for (const revision of revisions) {
      const known = this.mirror.revisions.get(revision.id);
      const isNews =
        revision.updatedAt === known?.updatedAt
          ? winsTie(known, revision)
          : revision.updatedAt > (known?.updatedAt ?? -Infinity);
      if (isNews) this.mirror.revisions.set(revision.id, revision);
    }
    this.announce(revisions.map(({ id }) => id));
  }

  /** Drops an edit that the server has, or has overtaken. True if the record now shows otherwise. */
  private reconcile(id: string): boolean {
    const confirmed = this.mirror.revisions.get(id);
    const edit = this.queue.waiting.get(id);
    if (edit && confirmed && !edit.unchecked && edit.updatedAt <= confirmed.updatedAt) {
      this.queue.drop(id);
    }
    const value = (this.queue.waiting.get(id) ?? confirmed)?.value;
    if (!value) return this.shown.delete(id);
    if (value === this.shown.get(id)) return false;
    this.shown.set(id, value);
    return true;
  }

  private announce(ids: string[]): void {
    const changedIds = ids.filter((id) => this.reconcile(id));
    if (changedIds.length > 0) {
      const upserts = changedIds.flatMap((id) => this.shown.get(id) ?? []) as Value[];
      for (const listener of this.upsertListeners) listener(upserts);
      this.values.invalidate();
    }
    this.parts.onChange();
  }
}
