import { range } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** The SDK needs about 50 times a batch's JSON size in memory to encode it. */
const BATCH_LIMIT = { writes: 400, bytes: 100_000 };
const BATCHES_AT_ONCE = 4;

interface Options<Item> {
  onProgress?: (done: number) => void;
  /** For documents of more than a few kB: a request over Firestore's size limit never succeeds. */
  bytesOf?: (item: Item) => number;
}

function* batchesOf<Item>(
  items: Iterable<Item>,
  bytesOf: (item: Item) => number,
): Generator<Item[]> {
  let group: Item[] = [];
  let bytes = 0;
  for (const item of items) {
    group.push(item);
    bytes += bytesOf(item);
    if (group.length < BATCH_LIMIT.writes && bytes < BATCH_LIMIT.bytes) continue;
    yield group;
    group = [];
    bytes = 0;
  }
  if (group.length > 0) yield group;
}

/** Applies one write for each item, in batches. Not atomic: callers must be safe to run again. */
export async function writeAll<Item>(
  db: Firestore,
  items: Iterable<Item>,
  write: (batch: WriteBatch, item: Item) => void,
  { onProgress, bytesOf = () => 0 }: Options<Item> = {},
): Promise<void> {
  const batches = batchesOf(items, bytesOf);
  let done = 0;
  await Promise.all(
    range(BATCHES_AT_ONCE).map(async () => {
      for (const group of batches) {
        const batch = db.batch();
        for (const item of group) write(batch, item);
        await batch.commit();
        done += group.length;
        onProgress?.(done);
      }
    }),
  );
}
