import { sumBy } from 'es-toolkit';
import type { PairChange } from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { OffersByCountry } from '@/domain/entities/offer';
import type { Coverage } from '@/domain/entities/service';
import { IMPORT_LIMITS, requireRoomFor } from '@/domain/files/importLimits';
import { readPart, writePart, writeParts } from '../snapshot/parts';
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

/** A title's document holds every country, so this adds the offers of `imdbIds` in the unchanged ones. */
async function addUnchangedCountries(
  context: PlanContext,
  changedCountries: OfferIndex,
  imdbIds: Set<string>,
): Promise<OfferIndex> {
  const index = new Map(changedCountries);
  if (imdbIds.size === 0) return index;
  for (const country of Object.keys(context.pointer.offers ?? {})) {
    if (index.has(country)) continue;
    const stored = Object.entries(await readCountryOffers(context, country));
    index.set(country, new Map(stored.filter(([imdbId]) => imdbIds.has(imdbId))));
  }
  return index;
}

function collectTitleOffers(index: OfferIndex, imdbId: string): OffersByCountry | undefined {
  let countries: OffersByCountry | undefined;
  index.forEach((offersByTitle, country) => {
    const offers = offersByTitle.get(imdbId);
    if (offers) (countries ??= {})[country] = offers;
  });
  return countries;
}

function checkDocumentSize(imdbId: string, offers: OffersByCountry = {}): void {
  const { offerBytesPerTitle } = IMPORT_LIMITS;
  if (Buffer.byteLength(JSON.stringify(offers)) <= offerBytesPerTitle) return;
  throw new Refusal(
    'too-large',
    `The offers of ${imdbId} would pass ${offerBytesPerTitle / 1000} kB, the limit for one title. Shorten or drop their links.`,
  );
}

/** Replaces the offers of the service and country pairs that the file names. */
export const planAvailability: Planner = async (text, context) => {
  const { db, pointer, startedAt, unsettledIds } = context;
  const { read, pairs, removalWarnings, changedCountries, changedImdbIds } =
    await mergeAvailability(text, context);
  const imdbIds = new Set([...unsettledIds, ...changedImdbIds]);
  const index = await addUnchangedCountries(context, changedCountries, imdbIds);
  for (const imdbId of imdbIds) checkDocumentSize(imdbId, collectTitleOffers(index, imdbId));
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
    documentIds: [...imdbIds],
    documentOf: (imdbId) => {
      const countries = collectTitleOffers(index, imdbId);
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
