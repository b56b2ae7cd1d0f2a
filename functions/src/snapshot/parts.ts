import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { chunk, range } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/**
 * One piece of the snapshot: gzipped JSON Lines, split across shard documents. A long array is
 * stored as several lines (blocks), other content as one. Parts are content-addressed and
 * immutable, so an instance can cache them indefinitely.
 */
export interface Part<Content> {
  hash: string;
  shards: number;
  /** Never stored: it only carries the type. */
  content?: Content;
}

export const SHARDS = 'snapshotShards';
const SHARD_BYTES = 900_000;
/** Array items per block. One JSON string for the whole catalogue would double peak memory. */
const BLOCK_LENGTH = 1_000;
const WRITE_CONCURRENCY = 12;
/** Each chunk costs a thread-pool round trip, and the default is 16 KiB. */
const ZLIB_OPTIONS = { chunkSize: 512 * 1024 };

export function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 20);
}

export function shardRefs(db: Firestore, part: Part<unknown>): DocumentReference[] {
  return range(part.shards).map((index) => db.doc(`${SHARDS}/${part.hash}-${index}`));
}

function serializeContent(content: unknown): Buffer {
  const isLongArray = Array.isArray(content) && content.length > BLOCK_LENGTH;
  const blocks = isLongArray ? chunk(content, BLOCK_LENGTH) : [content];
  return Buffer.concat(blocks.map((block) => Buffer.from(`${JSON.stringify(block)}\n`)));
}

/** Writes nothing when `content` equals the content of `previous`. */
export async function writePart<Content>(
  db: Firestore,
  content: Content,
  previous?: Part<Content>,
): Promise<Part<Content>> {
  const serialized = serializeContent(content);
  const hash = computeHash(serialized);
  if (hash === previous?.hash) return previous;
  const bytes = await promisify(gzip)(serialized, ZLIB_OPTIONS);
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

/** Writes one part per key of `contents`, skipping those that are unchanged from `previous`. */
export async function writeParts<Content>(
  db: Firestore,
  contents: Record<string, Content>,
  previous: Record<string, Part<Content>> = {},
): Promise<Record<string, Part<Content>>> {
  const parts: Record<string, Part<Content>> = {};
  for (const batch of chunk(Object.entries(contents), WRITE_CONCURRENCY)) {
    await Promise.all(
      batch.map(async ([key, content]) => {
        parts[key] = await writePart(db, content, previous[key]);
      }),
    );
  }
  return parts;
}

/** Yields an array part in consecutive slices, so that a scan need not hold all of its items. */
export async function* readBlocks<Content>(
  db: Firestore,
  part: Part<Content>,
): AsyncGenerator<Content> {
  const shards = await db.getAll(...shardRefs(db, part));
  const compressed = Buffer.concat(shards.map((shard) => shard.get('bytes')));
  const bytes = await promisify(gunzip)(compressed, ZLIB_OPTIONS);
  let start = 0;
  while (start < bytes.length) {
    const end = bytes.indexOf('\n', start) + 1 || bytes.length;
    yield JSON.parse(bytes.toString('utf8', start, end));
    start = end;
  }
}

export async function readPart<Content>(db: Firestore, part: Part<Content>): Promise<Content> {
  const blocks: Content[] = [];
  for await (const block of readBlocks(db, part)) blocks.push(block);
  return (blocks.length === 1 ? blocks[0] : blocks.flat()) as Content;
}
