import { splitListItemId } from '@/domain/entities/namedList';
import type { TableName, TableValues } from '@/domain/repositories/ViewerStore';
import type { Edit } from './EditQueue';
import type { LocalTable } from './LocalTable';
import type { SyncRemote } from './SyncRemote';

type Edits = Edit<TableValues[TableName]>[];

interface SenderDependencies {
  /** Rejects when there is no connection, or the store has closed. */
  connect: () => Promise<SyncRemote>;
  /** Verifies the login, and corrects the timestamps of all queued edits. */
  checkClock: () => Promise<void>;
}

/** A request can fail because of its size, so a small batch follows a failure. */
const BATCH_SIZE = { normal: 200, afterFailure: 20 };

function selectBatch({ name, queue }: LocalTable, batchSize: number): Edits {
  const waiting = [...queue.waiting.values()];
  // Removals go first, since they may free the slot that an addition needs.
  const removals = waiting.filter((edit) => !edit.value);
  const edits = removals.length > 0 ? removals : waiting;
  const [first] = edits;
  if (!first || name !== 'listItems') return edits.slice(0, name === 'lists' ? 1 : batchSize);
  const { watchlistId } = splitListItemId(first.id);
  return edits
    .filter(({ id }) => splitListItemId(id).watchlistId === watchlistId)
    .slice(0, batchSize);
}

export class EditSender {
  private batchSize = BATCH_SIZE.normal;

  constructor(
    private readonly tables: LocalTable[],
    private readonly dependencies: SenderDependencies,
  ) {}

  /** Sends until every queue is empty, earlier tables first. On rejection, unsent edits stay queued. */
  async sendEdits(): Promise<void> {
    for (;;) {
      const table = this.tables.find(({ queue }) => queue.waiting.size > 0);
      if (!table) return;
      const edits = selectBatch(table, this.batchSize);
      if (edits.some((edit) => edit.unchecked)) {
        await this.dependencies.checkClock();
      } else if (!(await this.sendBatch(table, edits))) {
        await this.dependencies.checkClock();
        await this.resolveDenial(table, edits);
      }
    }
  }

  /** Returns false when the server denies `edits`, which then stay queued. */
  private async sendBatch(table: LocalTable, edits: Edits): Promise<boolean> {
    const remote = await this.dependencies.connect();
    const outcome = await remote.send({ table: table.name, revisions: edits }).catch((error) => {
      this.batchSize = BATCH_SIZE.afterFailure;
      throw error;
    });
    if (outcome === 'stored') {
      table.markStored(edits);
      this.batchSize = BATCH_SIZE.normal;
    }
    if (outcome === 'listGone') table.markRefused(edits);
    return outcome !== 'denied';
  }

  /** With login and clock verified, one read finds the stale edits, and bisection the refused. */
  private async resolveDenial(table: LocalTable, deniedEdits: Edits): Promise<void> {
    const edits = table.stillWaiting(deniedEdits);
    if (edits.length === 0 || (await this.sendBatch(table, edits))) return;
    const remote = await this.dependencies.connect();
    table.receive(await remote.read({ table: table.name, revisions: edits }));
    if (table.stillWaiting(edits).length < edits.length) return this.resolveDenial(table, edits);
    if (edits.length === 1) return table.markRefused(edits);
    const middleIndex = Math.ceil(edits.length / 2);
    await this.resolveDenial(table, edits.slice(0, middleIndex));
    await this.resolveDenial(table, edits.slice(middleIndex));
  }
}
