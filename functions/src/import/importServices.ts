import { writeAll } from '../shared/writeAll';
import { readPart, writePart } from '../snapshot/parts';
import { readPointer } from '../snapshot/pointer';
import { publish } from '../snapshot/publish';
import type { Importer } from './importer';
import { readRows, serviceRowSchema } from './rows';

export const importServices: Importer = async ({ db }, text) => {
  const rows = readRows(text, serviceRowSchema);
  const pointer = await readPointer(db);
  const known = pointer.services ? await readPart(db, pointer.services) : [];
  const byId = new Map(known.map((service) => [service.id, service]));
  const different = rows.filter((row) => JSON.stringify(row) !== JSON.stringify(byId.get(row.id)));
  for (const service of different) byId.set(service.id, service);

  await writeAll(db, different, (batch, service) =>
    batch.set(db.doc(`services/${service.id}`), service),
  );
  await publish(db, { services: await writePart(db, [...byId.values()], pointer.services) });
  const added = byId.size - known.length;
  return {
    rows: rows.length,
    added,
    changed: different.length - added,
    removed: 0,
    documentsWritten: different.length,
  };
};
