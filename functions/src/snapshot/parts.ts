import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { range } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/**
 * One piece of the snapshot: gzipped JSON in as many shard documents as it needs. It is named
 * by its content, so it never changes, and an instance can keep it for as long as it likes.
 */
export interface Part<Content> {
  hash: string;
  shards: number;
  /** Never stored: it only carries the type. */
  content?: Content;
}

export const SHARDS = 'snapshotShards';
const SHARD_BYTES = 900_000;

export function hashOf(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 20);
}

export function shardRefs(db: Firestore, part: Part<unknown>): DocumentReference[] {
  return range(part.shards).map((index) => db.doc(`${SHARDS}/${part.hash}-${index}`));
}

/** Writes nothing when the content is that of `previous`. */
export async function writePart<Content>(
  db: Firestore,
  content: Content,
  previous?: Part<Content>,
): Promise<Part<Content>> {
  const json = JSON.stringify(content);
  const hash = hashOf(json);
  if (hash === previous?.hash) return previous;
  const bytes = await promisify(gzip)(json);
  const part = { hash, shards: Math.ceil(bytes.length / SHARD_BYTES) };
  await Promise.all(
    shardRefs(db, part).map((ref, index) =>
      ref.set({
        bytes: bytes.subarray(index * SHARD_BYTES, (index + 1) * SHARD_BYTES),
        writtenAt: Date.now(),
      }),
    ),
  );
  return part;
}

export async function readPart<Content>(db: Firestore, part: Part<Content>): Promise<Content> {
  const shards = await db.getAll(...shardRefs(db, part));
  const bytes = Buffer.concat(shards.map((shard) => shard.get('bytes')));
  return JSON.parse((await promisify(gunzip)(bytes)).toString());
}
