import { splitListItemId } from '@/domain/entities/namedList';
import type { TableName, TableValues } from '@/domain/repositories/ViewerStore';
import type { Edit } from './EditQueue';
import type { LocalTable } from './LocalTable';
import type { SyncRemote } from './SyncRemote';

type Edits = Edit<TableValues[TableName]>[];

interface Sending {
  /** Rejects when there is no connection, or the store has closed. */
  connect: () => Promise<SyncRemote>;
  /** Proves the login, and corrects the stamps of all that waits. */
  checkClock: () => Promise<void>;
}

const BATCH_SIZE = 200;

function nextBatch({ name, queue }: LocalTable): Edits {
  const waiting = [...queue.waiting.values()];
  // Removals go first, since they may make the room that an addition needs.
  const removals = waiting.filter((edit) => !edit.value);
  const due = removals.length > 0 ? removals : waiting;
  const [first] = due;
  if (!first || name !== 'listItems') return due.slice(0, name === 'lists' ? 1 : BATCH_SIZE);
  const { watchlistId } = splitListItemId(first.id);
  return due
    .filter(({ id }) => splitListItemId(id).watchlistId === watchlistId)
    .slice(0, BATCH_SIZE);
}

/** False when the server denies the edits, which then still wait. */
async function trySend(table: LocalTable, edits: Edits, { connect }: Sending): Promise<boolean> {
  const outcome = await (await connect()).send({ table: table.name, revisions: edits });
  if (outcome === 'stored') table.markStored(edits);
  if (outcome === 'listGone') table.markRefused(edits);
  return outcome !== 'denied';
}

/** With login and clock proved, one read finds the stale edits, and halving finds the refused. */
async function sortOut(table: LocalTable, denied: Edits, sending: Sending): Promise<void> {
  const edits = table.stillWaiting(denied);
  if (edits.length === 0 || (await trySend(table, edits, sending))) return;
  table.receive(await (await sending.connect()).read({ table: table.name, revisions: edits }));
  if (table.stillWaiting(edits).length < edits.length) return sortOut(table, edits, sending);
  if (edits.length === 1) return table.markRefused(edits);
  const half = Math.ceil(edits.length / 2);
  await sortOut(table, edits.slice(0, half), sending);
  await sortOut(table, edits.slice(half), sending);
}

/** Sends until nothing waits, earlier tables first. Rejects, with the rest kept, if it cannot. */
export async function sendEdits(tables: LocalTable[], sending: Sending): Promise<void> {
  for (;;) {
    const table = tables.find(({ queue }) => queue.waiting.size > 0);
    if (!table) return;
    const edits = nextBatch(table);
    if (edits.some((edit) => edit.unchecked)) {
      await sending.checkClock();
    } else if (!(await trySend(table, edits, sending))) {
      await sending.checkClock();
      await sortOut(table, edits, sending);
    }
  }
}
