import { sumBy } from 'es-toolkit/math';
import { z } from 'zod/v3';
import type { Instant } from '@/domain/entities/primitives';
import type { AccountStorage, NamedText } from '../datasources/AccountStorage';
import { parseKept } from '../datasources/parseKept';
import { ShardedMap } from '../datasources/ShardedMap';
import { parseRevisions, serializeRevisions } from './revisionText';
import type { Revision } from './SyncRemote';

const manifestSchema = z.object({ cursor: z.number(), checksums: z.array(z.number()) });

function checksumOf(revisions: Revision<object>[]): number {
  return sumBy(revisions, ({ updatedAt }) => 1 + (updatedAt % 999_999_937));
}

/**
 * What the server is known to hold of one table. The cursor is believed only while every shard
 * matches the checksum stored with it, so damage, a torn write or another tab's older shard all
 * lead to a full pull.
 */
export class Mirror<Value extends object> {
  readonly revisions = new ShardedMap<Revision<Value>>();
  /** Everything that reached the server up to this moment is here. */
  cursor: Instant | undefined;
  private savedCursor: Instant | undefined;
  private readonly checksums: number[] = [];

  constructor(
    private readonly folder: string,
    kept: ReadonlyMap<string, string>,
  ) {
    const manifest = parseKept(kept.get(`${folder}manifest`), manifestSchema);
    this.cursor = this.savedCursor = manifest?.cursor;
    for (const shard of this.revisions.shards) {
      const text = kept.get(folder + shard.index);
      const found = text ? parseRevisions<Revision<Value>>(text) : [];
      for (const revision of found) shard.records.set(revision.id, revision);
      this.checksums[shard.index] = checksumOf(found);
      if (this.checksums[shard.index] !== manifest?.checksums[shard.index]) this.cursor = undefined;
    }
  }

  save(storage: AccountStorage): Promise<void> {
    return this.revisions.save(async (changed) => {
      const { cursor, checksums, folder } = this;
      if (changed.length === 0 && cursor === this.savedCursor) return;
      const texts = changed.map(({ index, records }): NamedText => {
        const revisions = [...records.values()];
        checksums[index] = checksumOf(revisions);
        return [folder + index, serializeRevisions(revisions)];
      });
      await storage.write([...texts, [`${folder}manifest`, JSON.stringify({ cursor, checksums })]]);
      this.savedCursor = cursor;
    });
  }
}
