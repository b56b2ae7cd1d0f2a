import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk, compact, sumBy } from 'es-toolkit';
import type { PairChange } from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { Offer, OffersByCountry } from '@/domain/entities/offer';
import type { Coverage } from '@/domain/entities/service';
import { IMPORT_LIMITS, requireRoomFor } from '@/domain/files/importLimits';
import { utcDay } from '@/domain/policies/calendar';
import { readPart, writePart } from '../snapshot/parts';
import type { CountryOffers, Pointer } from '../snapshot/pointer';
import { stepThrough, type PlanContext, type Planner } from './importPlan';
import { heavyRemovals, missingTail, unfinishedLastLine } from './removalDoubts';
import { replaceOffers } from './replaceOffers';
import { readOfferRows, type KnownIds } from './rows/offerRows';

/** Offers by country and then by IMDb id. */
type World = Map<string, Map<string, Offer[]>>;

const PARTS_AT_ONCE = 6;

async function knownIds({ db, pointer }: PlanContext): Promise<KnownIds> {
  if (!pointer.services || !pointer.titles) {
    throw new Refusal('no-catalogue', 'Import services and titles before their availability.');
  }
  return {
    serviceIds: new Set((await readPart(db, pointer.services)).map((service) => service.id)),
    titleIds: new Set((await readPart(db, pointer.titles)).map((title) => title.imdbId)),
  };
}

async function storedOffers({ db, pointer }: PlanContext, country: string): Promise<CountryOffers> {
  const part = pointer.offers?.[country];
  return part ? readPart(db, part) : {};
}

async function coverageAfter(
  { db, pointer, startedAt }: PlanContext,
  pairs: PairChange[],
): Promise<Coverage> {
  const coverage = pointer.coverage ? await readPart(db, pointer.coverage) : {};
  for (const { country, serviceId, before, added, removed } of pairs) {
    const offers = before + added - removed;
    (coverage[country] ??= {})[serviceId] = { checkedAt: startedAt, offers };
  }
  const everyPair = Object.values(coverage).flatMap((services) => Object.values(services));
  const offerCount = sumBy(everyPair, (pair) => pair.offers);
  requireRoomFor(offerCount, 'offers');
  return coverage;
}

function offersEverywhere(world: World, imdbId: string): OffersByCountry | undefined {
  let countries: OffersByCountry | undefined;
  world.forEach((byTitle, country) => {
    const offers = byTitle.get(imdbId);
    if (offers) (countries ??= {})[country] = offers;
  });
  return countries;
}

function requireOneDocument(imdbId: string, offers: OffersByCountry = {}): void {
  const { offerBytesPerTitle } = IMPORT_LIMITS;
  if (Buffer.byteLength(JSON.stringify(offers)) <= offerBytesPerTitle) return;
  throw new Refusal(
    'too-large',
    `The offers of ${imdbId} would pass ${offerBytesPerTitle / 1000} kB, the limit for one title. Shorten or drop their links.`,
  );
}

async function writeOfferParts(
  { db, pointer }: PlanContext,
  world: World,
  countries: string[],
): Promise<Pointer['offers']> {
  const parts = { ...pointer.offers };
  for (const group of chunk(countries, PARTS_AT_ONCE)) {
    await Promise.all(
      group.map(async (country) => {
        parts[country] = await writePart(db, Object.fromEntries(world.get(country) ?? []));
      }),
    );
  }
  return parts;
}

/** Replaces the offers of the service and country pairs that the file names. */
export const planAvailability: Planner = async (text, context) => {
  const file = await stepThrough(readOfferRows(text, await knownIds(context)), context);
  const named = [...file.countries.keys()];
  const world: World = new Map();
  const pairs: PairChange[] = [];
  const changedCountries: string[] = [];
  const touched = new Set(context.unsettledIds);
  let cutOff: string | undefined;

  for (const country of named) {
    const stored = await storedOffers(context, country);
    const replaced = replaceOffers(country, stored, file, utcDay(context.startedAt));
    cutOff ??= missingTail(country, stored, file);
    // Let go of each country's rows once merged, so that memory holds the offers once.
    file.countries.delete(country);
    world.set(country, replaced.offers);
    pairs.push(...replaced.pairs);
    if (replaced.changedIds.length > 0) changedCountries.push(country);
    for (const imdbId of replaced.changedIds) touched.add(imdbId);
    context.onProgress({ stage: 'Comparing countries', done: world.size, total: named.length });
    await nextTurn();
  }

  // A title's document also holds its offers in the countries that the file leaves alone.
  for (const country of touched.size > 0 ? Object.keys(context.pointer.offers ?? {}) : []) {
    if (world.has(country)) continue;
    const stored = Object.entries(await storedOffers(context, country));
    world.set(country, new Map(stored.filter(([imdbId]) => touched.has(imdbId))));
  }
  for (const imdbId of touched) requireOneDocument(imdbId, offersEverywhere(world, imdbId));
  const coverage = await coverageAfter(context, pairs);

  return {
    read: file.read,
    changes: {
      added: sumBy(pairs, (pair) => pair.added),
      changed: sumBy(pairs, (pair) => pair.changed),
      removed: sumBy(pairs, (pair) => pair.removed),
      pairs,
    },
    doubts: compact([cutOff ?? unfinishedLastLine(file, pairs), heavyRemovals(pairs)]),
    documentIds: [...touched],
    documentOf: (imdbId) => {
      const countries = offersEverywhere(world, imdbId);
      return countries && { imdbId, updatedAt: context.startedAt, countries };
    },
    writeParts: async () => ({
      offers: await writeOfferParts(context, world, changedCountries),
      coverage: await writePart(context.db, coverage, context.pointer.coverage),
    }),
  };
};
