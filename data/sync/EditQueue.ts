import { chunk, partition } from 'es-toolkit/array';
import type { AccountStorage, NamedText } from '../datasources/AccountStorage';
import { parseRevisions, serializeRevisions } from './revisionText';
import type { Stamp } from './ServerClock';
import type { Revision } from './SyncRemote';

export interface Edit<Value> extends Revision<Value>, Stamp {
  /** The server refused the edit. It is stored only so that the viewer can review it. */
  refused?: true;
}

interface Segment<Value> {
  /** The storage key, `<prefix><sequence>-<id>`. Empty until the first save. */
  name: string;
  /** Orders a device's segments across tabs without using its clock. Infinity until the first save. */
  sequence: number;
  edits: Map<string, Edit<Value>>;
}

const SEGMENT_SIZE = 200;

/**
 * The latest unsent edit of each record of one table. New edits are stored under a new key, and a
 * key only ever loses edits that were confirmed or replaced, so tabs that share a storage cannot
 * overwrite each other's.
 */
export class EditQueue<Value extends object> {
  readonly waiting = new Map<string, Edit<Value>>();
  readonly refused = new Map<string, Edit<Value>>();
  private readonly segmentsById = new Map<string, Segment<Value>>();
  private readonly knownNames = new Set<string>();
  private readonly segmentsWithUpserts = new Set<Segment<Value>>();
  private readonly segmentsWithRemovals = new Set<Segment<Value>>();
  private readonly sequenceName: string;
  private lastSequence = 0;

  constructor(
    private readonly prefix: string,
    private readonly newId: () => string,
  ) {
    this.sequenceName = `${prefix}sequence`;
    this.knownNames.add(this.sequenceName);
  }

  get(id: string): Edit<Value> | undefined {
    return this.waiting.get(id) ?? this.refused.get(id);
  }

  add(edits: Edit<Value>[]): void {
    for (const segmentEdits of chunk(edits, SEGMENT_SIZE)) {
      const segment = { name: '', sequence: Infinity, edits: new Map() };
      for (const edit of segmentEdits) this.insertEdit(edit, segment);
      this.segmentsWithUpserts.add(segment);
    }
  }

  /** Loads what an earlier run or another tab stored. Returns the ids of the loaded records. */
  loadSegments(texts: ReadonlyMap<string, string>): string[] {
    return [...texts]
      .filter(([name]) => name.startsWith(this.prefix) && !this.knownNames.has(name))
      .map(([name, text]) => ({
        name,
        text,
        sequence: parseInt(name.slice(this.prefix.length), 10),
      }))
      .sort((a, b) => a.sequence - b.sequence)
      .flatMap(({ name, text, sequence }) => {
        const segment: Segment<Value> = { name, sequence, edits: new Map() };
        this.knownNames.add(name);
        if (sequence > this.lastSequence) this.lastSequence = sequence;
        for (const edit of parseRevisions<Edit<Value>>(text)) {
          const current = this.segmentsById.get(edit.id);
          if (!current || sequence > current.sequence) this.insertEdit(edit, segment);
          else this.segmentsWithRemovals.add(segment);
        }
        return [...segment.edits.keys()];
      });
  }

  /** Replaces a queued edit within its segment. */
  amend(edit: Edit<Value>): void {
    const segment = this.segmentsById.get(edit.id);
    if (!segment) return;
    this.insertEdit(edit, segment);
    this.segmentsWithUpserts.add(segment);
  }

  drop(id: string): void {
    const segment = this.segmentsById.get(id);
    if (!segment) return;
    for (const map of [segment.edits, this.segmentsById, this.waiting, this.refused])
      map.delete(id);
    this.segmentsWithRemovals.add(segment);
  }

  async saveUpserts(storage: AccountStorage): Promise<void> {
    if (this.segmentsWithUpserts.size === 0) return;
    const storedSequence = Number(await storage.readText(this.sequenceName));
    if (storedSequence > this.lastSequence) this.lastSequence = storedSequence;
    for (const segment of this.segmentsWithUpserts) {
      if (segment.name) continue;
      segment.sequence = this.lastSequence += 1;
      segment.name = `${this.prefix}${segment.sequence}-${this.newId()}`;
      this.knownNames.add(segment.name);
    }
    const sequenceText: NamedText = [this.sequenceName, String(this.lastSequence)];
    await this.saveSegments(this.segmentsWithUpserts, storage, [sequenceText]);
  }

  /** An edit leaves storage only after the one that replaced it has been stored. */
  async saveRemovals(storage: AccountStorage): Promise<void> {
    if (this.segmentsWithUpserts.size > 0 || this.segmentsWithRemovals.size === 0) return;
    await this.saveSegments(this.segmentsWithRemovals, storage);
  }

  /** `headerTexts` are written before the segments, unless every segment is empty. */
  private async saveSegments(
    unsaved: Set<Segment<Value>>,
    storage: AccountStorage,
    headerTexts: NamedText[] = [],
  ): Promise<void> {
    const segments = [...unsaved];
    unsaved.clear();
    const [empty, filled] = partition(segments, ({ edits }) => edits.size === 0);
    const texts = filled.map(({ name, edits }): NamedText => [
      name,
      serializeRevisions([...edits.values()]),
    ]);
    try {
      if (texts.length > 0) await storage.write([...headerTexts, ...texts]);
      await storage.remove(empty.map(({ name }) => name));
    } catch (error) {
      for (const segment of segments) unsaved.add(segment);
      throw error;
    }
  }

  private insertEdit(edit: Edit<Value>, segment: Segment<Value>): void {
    this.drop(edit.id);
    segment.edits.set(edit.id, edit);
    this.segmentsById.set(edit.id, segment);
    (edit.refused ? this.refused : this.waiting).set(edit.id, edit);
  }
}
