import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sumBy, union } from 'es-toolkit';
import type { PairChange } from '@/domain/calls/importCalls';
import type { Coverage } from '@/domain/entities/service';
import { requireRoomFor } from '@/domain/files/importLimits';
import { readPart, writePart, writeParts } from '../snapshot/parts';
import { AvailabilityDocuments } from './AvailabilityDocuments';
import type { PlanContext, Planner } from './importPlan';
import { mergeAvailability, readCountryOffers, type OfferIndex } from './mergeAvailability';

async function computeCoverage(
  { db, pointer, startedAt }: PlanContext,
  pairs: PairChange[],
): Promise<Coverage> {
  const coverage = pointer.coverage ? await readPart(db, pointer.coverage) : {};
  for (const { country, serviceId, before, added, removed } of pairs) {
    const offers = before + added - removed;
    (coverage[country] ??= {})[serviceId] = { checkedAt: startedAt, offers };
  }
  const allPairs = Object.values(coverage).flatMap((services) => Object.values(services));
  const offerCount = sumBy(allPairs, (pair) => pair.offers);
  requireRoomFor(offerCount, 'offers');
  return coverage;
}

/** Collects the offers of `imdbIds` in every country, whether or not the file changes it. */
async function buildDocuments(
  context: PlanContext,
  changedCountries: OfferIndex,
  imdbIds: string[],
): Promise<AvailabilityDocuments> {
  const documents = new AvailabilityDocuments(imdbIds);
  const countries = union([...changedCountries.keys()], Object.keys(context.pointer.offers ?? {}));
  for (const country of imdbIds.length > 0 ? countries : []) {
    const offers =
      changedCountries.get(country) ?? Object.entries(await readCountryOffers(context, country));
    documents.addCountry(country, offers);
    await yieldToEventLoop();
  }
  return documents;
}

/** Replaces the offers of the service and country pairs that the file names. */
export const planAvailability: Planner = async (text, context) => {
  const { db, pointer, startedAt, unsettledIds } = context;
  const { read, pairs, removalWarnings, changedCountries, changedImdbIds } =
    await mergeAvailability(text, context);
  const imdbIds = union(unsettledIds, [...changedImdbIds]);
  const documents = await buildDocuments(context, changedCountries, imdbIds);
  const coverage = await computeCoverage(context, pairs);

  return {
    read,
    changes: {
      added: sumBy(pairs, (pair) => pair.added),
      changed: sumBy(pairs, (pair) => pair.changed),
      removed: sumBy(pairs, (pair) => pair.removed),
      pairs,
    },
    removalWarnings,
    documentIds: imdbIds,
    documentOf: (imdbId) => {
      const countries = documents.getOffers(imdbId);
      return countries && { imdbId, updatedAt: startedAt, countries };
    },
    writeParts: async () => {
      const contents = Object.fromEntries(
        [...changedCountries].map(([country, offers]) => [country, Object.fromEntries(offers)]),
      );
      return {
        offers: { ...pointer.offers, ...(await writeParts(db, contents)) },
        coverage: await writePart(db, coverage, pointer.coverage),
      };
    },
  };
};
