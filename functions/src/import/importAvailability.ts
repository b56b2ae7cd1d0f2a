import { countBy, groupBy, mapValues, sortBy, union } from 'es-toolkit';
import type { Offer } from '@/domain/entities/offer';
import { toMinorUnits } from '@/domain/policies/money';
import { writeAll } from '../shared/writeAll';
import { readPart, writePart } from '../snapshot/parts';
import { readPointer, type CountryOffers } from '../snapshot/pointer';
import { publish } from '../snapshot/publish';
import type { Importer } from './importer';
import { offerRowSchema, readRows } from './rows';

const sameSlot = (a: Offer, b: Offer): boolean => a.serviceId === b.serviceId && a.kind === b.kind;

/** Replaces the offers of the service and country pairs that the file names. */
export const importAvailability: Importer = async ({ db, now }, text, onProgress) => {
  const rows = readRows(text, offerRowSchema);
  const pointer = await readPointer(db);
  const coverage = pointer.coverage ? await readPart(db, pointer.coverage) : {};
  const parts = { ...pointer.offers };
  const world = new Map<string, CountryOffers>();
  for (const [country, part] of Object.entries(parts)) world.set(country, await readPart(db, part));

  const counts = { added: 0, changed: 0, removed: 0 };
  const touched = new Set<string>();
  for (const [country, countryRows] of Object.entries(groupBy(rows, (row) => row.country))) {
    const offers = world.get(country) ?? {};
    const named = countBy(countryRows, (row) => row.serviceId);
    const byTitle = groupBy(countryRows, (row) => row.imdbId);
    for (const imdbId of union(Object.keys(offers), Object.keys(byTitle))) {
      const before = offers[imdbId] ?? [];
      const fromFile = (byTitle[imdbId] ?? []).map(
        ({ serviceId, kind, url, price, currency, leavesOn }): Offer => ({
          serviceId,
          kind,
          url,
          currency,
          leavesOn,
          price: price !== undefined && currency ? toMinorUnits(price, currency) : undefined,
        }),
      );
      const after = sortBy(
        [...before.filter((offer) => !named[offer.serviceId]), ...fromFile],
        ['serviceId', 'kind'],
      );
      if (JSON.stringify(before) === JSON.stringify(after)) continue;
      for (const offer of after) {
        const old = before.find((known) => sameSlot(known, offer));
        if (!old) counts.added += 1;
        else if (JSON.stringify(old) !== JSON.stringify(offer)) counts.changed += 1;
      }
      counts.removed += before.filter((old) => !after.some((offer) => sameSlot(old, offer))).length;
      touched.add(imdbId);
      if (after.length > 0) offers[imdbId] = after;
      else delete offers[imdbId];
    }
    world.set(country, offers);
    coverage[country] = {
      ...coverage[country],
      ...mapValues(named, (count) => ({ checkedAt: now(), offers: count })),
    };
    parts[country] = await writePart(db, offers, parts[country]);
  }

  const documents = [...touched].map((imdbId) => ({
    imdbId,
    updatedAt: now(),
    countries: Object.fromEntries(
      [...world]
        .filter(([, offers]) => offers[imdbId])
        .map(([country, offers]) => [country, offers[imdbId]]),
    ),
  }));
  await writeAll(
    db,
    documents,
    (batch, document) => batch.set(db.doc(`availability/${document.imdbId}`), document),
    {
      bytesOf: (document) => JSON.stringify(document).length,
      onProgress: (done) =>
        onProgress({ stage: 'Writing availability', done, total: touched.size }),
    },
  );
  await publish(db, { offers: parts, coverage: await writePart(db, coverage) });
  return { rows: rows.length, ...counts, documentsWritten: touched.size };
};
