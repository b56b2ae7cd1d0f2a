import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { compact } from 'es-toolkit';
import type { PairChange } from '@/domain/calls/importCalls';
import { Refusal } from '@/domain/calls/Refusal';
import type { Offer } from '@/domain/entities/offer';
import { utcDay } from '@/domain/policies/calendar';
import { readBlocks, readPart } from '../snapshot/parts';
import type { CountryOffers } from '../snapshot/pointer';
import { stepThrough, type PlanContext } from './importPlan';
import { checkLastLine, checkMissingTail, checkRemovalShare } from './removalWarnings';
import { replaceOffers } from './replaceOffers';
import { readOfferRows, type KnownIds } from './rows/offerRows';
import type { RowsRead } from './rows/readRows';

/** Offers by country and then by IMDb id. */
export type OfferIndex = Map<string, Map<string, Offer[]>>;

interface MergeResult {
  read: RowsRead;
  pairs: PairChange[];
  removalWarnings: string[];
  /** All offers, after the merge, of each country that the file changes. */
  changedCountries: OfferIndex;
  changedImdbIds: Set<string>;
}

async function readKnownIds({ db, pointer }: PlanContext): Promise<KnownIds> {
  if (!pointer.services || !pointer.titles) {
    throw new Refusal('no-catalogue', 'Import services and titles before their availability.');
  }
  const titleIds = new Set<string>();
  for await (const titles of readBlocks(db, pointer.titles)) {
    for (const title of titles) titleIds.add(title.imdbId);
  }
  const services = await readPart(db, pointer.services);
  return { titleIds, serviceIds: new Set(services.map((service) => service.id)) };
}

export async function readCountryOffers(
  { db, pointer }: PlanContext,
  country: string,
): Promise<CountryOffers> {
  const part = pointer.offers?.[country];
  return part ? readPart(db, part) : {};
}

/** Merges the file `text` into the published offers, in memory and one country at a time. */
export async function mergeAvailability(text: string, context: PlanContext): Promise<MergeResult> {
  const file = await stepThrough(readOfferRows(text, await readKnownIds(context)), context);
  const countries = file.table.listCountries();
  const pairs: PairChange[] = [];
  const changedCountries: OfferIndex = new Map();
  const changedImdbIds = new Set<string>();
  let truncationWarning: string | undefined;

  for (const [index, country] of countries.entries()) {
    const stored = await readCountryOffers(context, country);
    const replaced = replaceOffers(country, stored, file, utcDay(context.startedAt));
    truncationWarning ??= checkMissingTail(country, stored, file);
    file.table.deleteCountry(country);
    pairs.push(...replaced.pairs);
    if (replaced.changedIds.length > 0) changedCountries.set(country, replaced.offers);
    for (const imdbId of replaced.changedIds) changedImdbIds.add(imdbId);
    context.onProgress({ stage: 'Comparing countries', done: index + 1, total: countries.length });
    await yieldToEventLoop();
  }

  truncationWarning ??= checkLastLine(file, pairs);
  const removalWarnings = compact([truncationWarning, checkRemovalShare(pairs)]);
  return { read: file.read, pairs, removalWarnings, changedCountries, changedImdbIds };
}
