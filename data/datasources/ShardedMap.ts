import { range } from 'es-toolkit/math';
import { hashText } from './hashText';

const SHARD_COUNT = 64;

interface Shard<Value> {
  index: number;
  records: Map<string, Value>;
  isUnsaved: boolean;
}

/** Records spread over a storage key a shard, so that a change rewrites only a few of them. */
export class ShardedMap<Value> {
  readonly shards = range(SHARD_COUNT).map((index): Shard<Value> => ({
    index,
    records: new Map(),
    isUnsaved: false,
  }));

  get(id: string): Value | undefined {
    return this.shardFor(id).records.get(id);
  }

  set(id: string, value: Value): void {
    const shard = this.shardFor(id);
    shard.records.set(id, value);
    shard.isUnsaved = true;
  }

  /** Hands over the shards that changed. If `write` fails, they are handed over again next time. */
  async save(write: (changed: Shard<Value>[]) => Promise<void>): Promise<void> {
    const changed = this.shards.filter((shard) => shard.isUnsaved);
    for (const shard of changed) shard.isUnsaved = false;
    try {
      await write(changed);
    } catch (error) {
      for (const shard of changed) shard.isUnsaved = true;
      throw error;
    }
  }

  private shardFor(id: string): Shard<Value> {
    return this.shards[hashText(id) % SHARD_COUNT] as Shard<Value>;
  }
}
