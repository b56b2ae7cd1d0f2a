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

const getListId = (itemId = ''): string => splitListItemId(itemId).watchlistId;

/** One viewer's data in memory, under the same stamp and limit rules as firestore.rules. */
export class ModelServer {
  readonly watchers = new Set<(table: TableName) => void>();
  readonly accepted: Revision[] = [];
  /** Refused for a limit or a deleted list, as opposed to a stale or future timestamp. */
  readonly refused: Revision[] = [];
  /** Writes that changed a record, so not replays. */
  changes = 0;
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
    const batch = { table, revisions };
    const isListGone = this.isListGone(batch);
    if (!isListGone && !this.hasValidTimestamps(batch)) return 'denied';
    if (isListGone || this.exceedsFreeLimit(batch)) {
      this.refused.push(...revisions);
      return isListGone ? 'listGone' : 'denied';
    }
    this.accepted.push(...revisions);
    for (const { id, value, updatedAt } of revisions) {
      if (this.rows(table).get(id)?.revision.updatedAt !== updatedAt) this.changes += 1;
      const revision = JSON.parse(JSON.stringify({ id, value, updatedAt }));
      this.rows(table).set(id, { revision, syncedAt: this.time.now - commitMs });
    }
    for (const watcher of this.watchers) watcher(table);
    return 'stored';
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

  private isListGone({ table, revisions }: Batch): boolean {
    if (table !== 'listItems') return false;
    const list = this.rows('lists').get(getListId(revisions[0]?.id))?.revision;
    return !list || (!list.value && revisions.some(({ value }) => value));
  }

  private hasValidTimestamps({ table, revisions }: Batch): boolean {
    return revisions.every(
      ({ id, updatedAt }) =>
        Number.isInteger(updatedAt) &&
        // Rules cannot iterate over a list's items, so their timestamps have no upper bound.
        (table === 'listItems' || updatedAt <= this.time.now + STAMP_LEEWAY_MS) &&
        updatedAt >= (this.rows(table).get(id)?.revision.updatedAt ?? 0),
    );
  }

  private exceedsFreeLimit({ table, revisions }: Batch): boolean {
    if (table !== 'lists' && table !== 'listItems') return false;
    const listId = getListId(revisions[0]?.id);
    const ids = [...this.values(table).keys()];
    const liveIds = new Set(table === 'lists' ? ids : ids.filter((id) => getListId(id) === listId));
    const limit = Math.max(liveIds.size, table === 'lists' ? FREE_LIST_LIMIT : FREE_ITEM_LIMIT);
    for (const { id, value } of revisions) liveIds[value ? 'add' : 'delete'](id);
    return liveIds.size > limit;
  }
}
