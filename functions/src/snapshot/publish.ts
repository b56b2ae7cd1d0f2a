import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { writeAll } from '../shared/writeAll';
import { buildChartFronts } from './chartFronts';
import { shardRefs, SHARDS, writePart } from './parts';
import { partsOf, pointerRef, readPointer, type Pointer } from './pointer';

/** Longer than any job runs, so a shard this old is not waiting for its pointer. */
const ABANDONED_AFTER_MS = 2 * 60 * 60 * 1000;

async function sweepShards(db: Firestore, inUse: Pointer[]): Promise<void> {
  const parts = inUse.flatMap(partsOf);
  const kept = new Set(parts.flatMap((part) => shardRefs(db, part).map((ref) => ref.id)));
  const old = await db
    .collection(SHARDS)
    .where('writtenAt', '<', Date.now() - ABANDONED_AFTER_MS)
    .select()
    .get();
  const unused = old.docs.filter((shard) => !kept.has(shard.id));
  await writeAll(db, unused, (batch, shard) => batch.delete(shard.ref));
}

/** Makes written parts current. An import and the trend job may both be publishing. */
export async function publish(db: Firestore, changes: Pointer): Promise<void> {
  const before = await readPointer(db);
  const after: Pointer = { ...before, ...changes, format: 1 };
  if (isEqual(before, after)) return;
  after.fronts = await writePart(db, await buildChartFronts(db, after), before.fronts);

  const published = await db.runTransaction(async (transaction) => {
    const current = (await transaction.get(pointerRef(db))).data() ?? {};
    if (!isEqual(current, before)) return false;
    transaction.set(pointerRef(db), after);
    return true;
  });
  // The parts of `before` stay, because an instance may be halfway through reading them.
  await (published ? sweepShards(db, [before, after]) : publish(db, changes));
}
