import { isEqual, pick } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { writeChartParts } from './chartPages';
import { shardRefs, SHARDS } from './parts';
import { listParts, pointerRef, readPointer, type Pointer } from './pointer';

/** Adds a write to a batch or transaction, which fails it once its author may write no more. */
export type Fence = (commit: {
  update(ref: DocumentReference, fields: Record<string, number>): unknown;
}) => void;

/** Longer than any job runs, so a shard this old is not waiting for its pointer. */
const ABANDONED_AFTER_MS = 2 * 60 * 60 * 1000;
const CHART_DEPENDENCIES = ['titles', 'trends', 'offers', 'unfinished'] as const;

async function sweepShards(db: Firestore, inUse: Pointer[]): Promise<void> {
  const parts = inUse.flatMap(listParts);
  const kept = new Set(parts.flatMap((part) => shardRefs(db, part).map((ref) => ref.id)));
  const old = await db
    .collection(SHARDS)
    .where('writtenAt', '<', Date.now() - ABANDONED_AFTER_MS)
    .select()
    .get();
  // The condition spares a shard that another job has just written again.
  await Promise.allSettled(
    old.docs
      .filter((shard) => !kept.has(shard.id))
      .map((shard) => shard.ref.delete({ lastUpdateTime: shard.updateTime })),
  );
}

/** Makes written parts current. An import and the trend job may both be publishing. */
export async function publish(db: Firestore, changes: Pointer, fence?: Fence): Promise<void> {
  const before = await readPointer(db);
  const after: Pointer = { ...before, ...changes, format: 1 };
  if (isEqual(before, after)) return;
  if (!isEqual(pick(before, CHART_DEPENDENCIES), pick(after, CHART_DEPENDENCIES))) {
    Object.assign(after, await writeChartParts(db, after));
  }

  const published = await db.runTransaction(async (transaction) => {
    const current = (await transaction.get(pointerRef(db))).data() ?? {};
    if (!isEqual(current, before)) return false;
    fence?.(transaction);
    transaction.set(pointerRef(db), after);
    return true;
  });
  // The parts of `before` stay, because an instance may be halfway through reading them.
  await (published ? sweepShards(db, [before, after]) : publish(db, changes, fence));
}
