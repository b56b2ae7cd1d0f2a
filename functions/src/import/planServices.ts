import { union } from 'es-toolkit';
import { requireRoomFor } from '@/domain/files/importLimits';
import { readPart, writePart } from '../snapshot/parts';
import { stepThrough, type Planner } from './importPlan';
import { readServiceRows } from './rows/serviceRows';
import { storesAlike } from './storesAlike';

/** Adds and updates services. A column that the file lacks keeps its stored values. */
export const planServices: Planner = async (text, context) => {
  const { db, pointer, unsettledIds } = context;
  const { read, services } = await stepThrough(readServiceRows(text), context);
  const published = pointer.services ? await readPart(db, pointer.services) : [];
  const byId = new Map(published.map((service) => [service.id, service]));
  const different = services
    .map((row) => ({ ...byId.get(row.id), ...row }))
    .filter((service) => !storesAlike(service, byId.get(service.id)));
  for (const service of different) byId.set(service.id, service);
  requireRoomFor(byId.size, 'services');

  const added = byId.size - published.length;
  const differentIds = different.map(({ id }) => id);
  return {
    read,
    changes: { added, changed: different.length - added, removed: 0 },
    documentIds: union(differentIds, unsettledIds),
    documentOf: (id) => byId.get(id),
    writeParts: async () => ({
      services: await writePart(db, [...byId.values()], pointer.services),
    }),
  };
};
