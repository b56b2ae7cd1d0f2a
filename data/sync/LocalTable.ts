import type { Table, TableName, TableValues } from '@/domain/repositories/ViewerStore';
import type { Revision } from './SyncRemote';

/** What the server has confirmed, with this device's unsent edits laid over it. */
export class LocalTable<Name extends TableName> implements Table<TableValues[Name]> {
  readonly confirmed = new Map<string, Revision<Name>>();
  readonly unsent = new Map<string, Revision<Name>>();
  private readonly listeners = new Set<() => void>();
  private values: readonly TableValues[Name][] | undefined;

  constructor(
    private readonly name: Name,
    private readonly idOf: (value: TableValues[Name]) => string,
    private readonly onEdits: (edits: Revision[]) => void,
  ) {}

  private latest(id: string): Revision<Name> | undefined {
    return this.unsent.get(id) ?? this.confirmed.get(id);
  }

  private edit(changes: [id: string, value: TableValues[Name] | null][]): void {
    const edits = changes.map(([id, value]) => {
      const updatedAt = Math.max(Date.now(), (this.latest(id)?.updatedAt ?? 0) + 1);
      const revision = { table: this.name, id, value, updatedAt };
      this.unsent.set(id, revision);
      return revision;
    });
    this.announce();
    this.onEdits(edits);
  }

  announce(): void {
    this.values = undefined;
    for (const listener of this.listeners) listener();
  }

  readonly get = (id: string): TableValues[Name] | undefined => this.latest(id)?.value ?? undefined;

  readonly getState = (): readonly TableValues[Name][] =>
    (this.values ??= [...new Set([...this.confirmed.keys(), ...this.unsent.keys()])]
      .map(this.get)
      .filter((value) => value !== undefined));

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly put = (value: TableValues[Name]): void => this.putMany([value]);

  readonly putMany = (values: readonly TableValues[Name][]): void =>
    this.edit(values.map((value) => [this.idOf(value), value]));

  readonly remove = (id: string): void => this.edit([[id, null]]);
}
