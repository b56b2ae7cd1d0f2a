import { hashText } from '../datasources/hashText';
import { pack, unpack } from '../datasources/packing';
import type { Revision } from './SyncRemote';

const addChecksum = (json: string): string => `${hashText(json)}:${json}`;

/** The format is `<hash>:<JSON>`. */
export function serializeRevisions(revisions: readonly Revision<object>[]): string {
  const values = revisions.map((revision) => revision.value);
  return addChecksum(JSON.stringify({ stamps: pack(revisions, ['value']), values: pack(values) }));
}

/** Returns no revisions if `text` does not match its checksum. */
export function parseRevisions<Parsed extends Revision<object>>(text: string): Parsed[] {
  const json = text.slice(text.indexOf(':') + 1);
  if (addChecksum(json) !== text) return [];
  const { stamps, values } = JSON.parse(json);
  const unpacked = unpack(values);
  return unpack<Parsed>(stamps).map((stamp, row) => Object.assign(stamp, { value: unpacked[row] }));
}
