import { pack, unpack } from '../datasources/packing';
import type { Revision } from './SyncRemote';

export function toText(revisions: readonly Revision<object>[]): string {
  const values = revisions.map((revision) => revision.value);
  return JSON.stringify({ stamps: pack(revisions, ['value']), values: pack(values) });
}

/** Text that is damaged holds no revisions. */
export function fromText<Kept extends Revision<object>>(text: string): Kept[] {
  try {
    const { stamps, values } = JSON.parse(text);
    const unpacked = unpack(values);
    return unpack<Kept>(stamps).map((kept, row) => Object.assign(kept, { value: unpacked[row] }));
  } catch {
    return [];
  }
}
