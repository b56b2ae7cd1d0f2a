import {
  STAMP_LEEWAY_MS,
  type Batch,
  type Revision,
  type SendOutcome,
} from '@/data/sync/SyncRemote';
import { FREE_ITEM_LIMIT, FREE_LIST_LIMIT, splitListItemId } from '@/domain/entities/namedList';
import type { TableName } from '@/domain/repositories/ViewerStore';
import type { VirtualTime } from './VirtualTime';

export const TABLE_NAMES: TableName[] = [
  'entries',
  'hiddenTitles',
  'lists',
  'listItems',
  'subscriptions',
  'preferences',
];

export interface Row {
  revision: Revision;
  syncedAt: number;
}

const byArrival = (a: Row, b: Row): number =>
  a.syncedAt - b.syncedAt ||
  Number(a.revision.id > b.revision.id) - Number(a.revision.id < b.revision.id);

/** One viewer's data in memory, under the same stamp and limit rules as firestore.rules. */
export class ModelServer {
  readonly watchers = new Set<(table: TableName) => void>();
  isPremium = false;
  /** Writes that changed a record, so not replays. */
  changes = 0;
  batches = 0;
  rowsRead = 0;
  private readonly tables = new Map(TABLE_NAMES.map((name) => [name, new Map<string, Row>()]));

  constructor(private readonly time: VirtualTime) {}

  values(table: TableName): Map<string, object> {
    const revisions = [...this.rows(table).values()].map((row) => row.revision);
    return new Map(revisions.flatMap(({ id, value }) => (value ? [[id, value]] : [])));
  }

  changedAt(table: TableName): number {
    return [...this.rows(table).values()].reduce((at, row) => Math.max(at, row.syncedAt), 0);
  }

  /** A write that took a while to commit is filed under the moment at which it began. */
  send({ table, revisions }: Batch, commitMs = 0): SendOutcome {
    const outcome = this.judge({ table, revisions });
    if (outcome !== 'stored') return outcome;
    this.batches += 1;
    for (const { id, value, updatedAt } of revisions) {
      if (this.rows(table).get(id)?.revision.updatedAt !== updatedAt) this.changes += 1;
      const revision = JSON.parse(JSON.stringify({ id, value, updatedAt }));
      this.rows(table).set(id, { revision, syncedAt: this.time.now - commitMs });
    }
    for (const watcher of this.watchers) watcher(table);
    return outcome;
  }

  read({ table, revisions }: Batch): Revision[] {
    return revisions.flatMap(({ id }) => this.rows(table).get(id)?.revision ?? []);
  }

  page(table: TableName, cursor: number, size: number, after?: Row): Row[] {
    const page = [...this.rows(table).values()]
      .filter((row) => row.syncedAt > cursor && (!after || byArrival(row, after) > 0))
      .sort(byArrival)
      .slice(0, size);
    this.rowsRead += page.length;
    return page;
  }

  private rows(table: TableName): Map<string, Row> {
    return this.tables.get(table) as Map<string, Row>;
  }

  private judge({ table, revisions }: Batch): SendOutcome {
    const listOf = (id: string): string => splitListItemId(id).watchlistId;
    const listId = listOf(revisions[0]?.id ?? '');
    if (table === 'listItems') {
      const list = this.rows('lists').get(listId)?.revision;
      if (!list || (!list.value && revisions.some(({ value }) => value))) return 'listGone';
    }
    const isStamped = ({ id, updatedAt }: Revision): boolean =>
      Number.isInteger(updatedAt) &&
      updatedAt <= this.time.now + STAMP_LEEWAY_MS &&
      updatedAt >= (this.rows(table).get(id)?.revision.updatedAt ?? 0);
    if (!revisions.every(isStamped)) return 'denied';
    if (this.isPremium || (table !== 'lists' && table !== 'listItems')) return 'stored';

    const ids = [...this.values(table).keys()];
    const held = new Set(table === 'lists' ? ids : ids.filter((id) => listOf(id) === listId));
    const limit = Math.max(held.size, table === 'lists' ? FREE_LIST_LIMIT : FREE_ITEM_LIMIT);
    for (const { id, value } of revisions) held[value ? 'add' : 'delete'](id);
    return held.size > limit ? 'denied' : 'stored';
  }
}
