import { chunk, partition } from 'es-toolkit/array';
import type { AccountStorage, NamedText } from '../datasources/AccountStorage';
import { fromText, toText } from './revisionText';
import { likelyTime, type Stamp } from './ServerClock';
import type { Revision } from './SyncRemote';

export interface Edit<Value> extends Revision<Value>, Stamp {
  /** The server would not take it. It is kept only so that the viewer can be told. */
  refused?: true;
}

interface Segment<Value> {
  name: string;
  edits: Map<string, Edit<Value>>;
}

const SEGMENT_SIZE = 200;

function isLater(edit: Stamp, other: Stamp): boolean {
  return (likelyTime(edit) - likelyTime(other) || edit.updatedAt - other.updatedAt) > 0;
}

/**
 * The latest unsent edit of each record of one table. New edits are stored under a new key, and a
 * key only ever loses edits that were settled or replaced, so tabs that share a storage cannot
 * overwrite each other's.
 */
export class EditQueue<Value extends object> {
  readonly waiting = new Map<string, Edit<Value>>();
  readonly refused = new Map<string, Edit<Value>>();
  private readonly homes = new Map<string, Segment<Value>>();
  private readonly knownNames = new Set<string>();
  private readonly gained = new Set<Segment<Value>>();
  private readonly shrunk = new Set<Segment<Value>>();

  constructor(
    private readonly folder: string,
    private readonly newId: () => string,
  ) {}

  get(id: string): Edit<Value> | undefined {
    return this.waiting.get(id) ?? this.refused.get(id);
  }

  add(edits: Edit<Value>[]): void {
    for (const part of chunk(edits, SEGMENT_SIZE)) {
      const segment = this.newSegment(this.folder + this.newId());
      for (const edit of part) this.place(edit, segment);
      this.gained.add(segment);
    }
  }

  /** Takes up what an earlier run or another tab stored. Returns the ids of its records. */
  adopt(kept: ReadonlyMap<string, string>): string[] {
    return [...kept]
      .filter(([name]) => name.startsWith(this.folder) && !this.knownNames.has(name))
      .flatMap(([name, text]) => {
        const segment = this.newSegment(name);
        for (const edit of fromText<Edit<Value>>(text)) {
          const rival = this.get(edit.id);
          if (!rival || isLater(edit, rival)) this.place(edit, segment);
          else this.shrunk.add(segment);
        }
        return [...segment.edits.keys()];
      });
  }

  /** Changes a queued edit where it is stored. */
  amend(edit: Edit<Value>): void {
    const home = this.homes.get(edit.id);
    if (!home) return;
    this.place(edit, home);
    this.gained.add(home);
  }

  drop(id: string): void {
    const home = this.homes.get(id);
    if (!home) return;
    for (const holder of [home.edits, this.homes, this.waiting, this.refused]) holder.delete(id);
    this.shrunk.add(home);
  }

  saveGains(storage: AccountStorage): Promise<void> {
    return this.save(this.gained, storage);
  }

  /** An edit leaves storage only after the one that replaced it has got there. */
  async saveLosses(storage: AccountStorage): Promise<void> {
    if (this.gained.size === 0) await this.save(this.shrunk, storage);
  }

  private async save(due: Set<Segment<Value>>, storage: AccountStorage): Promise<void> {
    const segments = [...due];
    due.clear();
    const [empty, filled] = partition(segments, ({ edits }) => edits.size === 0);
    try {
      await storage.write(
        filled.map(({ name, edits }): NamedText => [name, toText([...edits.values()])]),
      );
      await storage.remove(empty.map(({ name }) => name));
    } catch (error) {
      for (const segment of segments) due.add(segment);
      throw error;
    }
  }

  private newSegment(name: string): Segment<Value> {
    this.knownNames.add(name);
    return { name, edits: new Map() };
  }

  private place(edit: Edit<Value>, segment: Segment<Value>): void {
    this.drop(edit.id);
    segment.edits.set(edit.id, edit);
    this.homes.set(edit.id, segment);
    (edit.refused ? this.refused : this.waiting).set(edit.id, edit);
  }
}
