import type { PairChange } from '@/domain/calls/importCalls';
import { OFFER_KINDS, type Offer } from '@/domain/entities/offer';
import type { CalendarDay } from '@/domain/entities/primitives';
import type { CountryOffers } from '../snapshot/pointer';
import type { OfferRows } from './rows/offerRows';
import { hasSameTerms, isSameOffer } from './rows/OfferTable';

interface Replacement {
  /** The country's offers afterwards, by IMDb id. */
  offers: Map<string, Offer[]>;
  pairs: PairChange[];
  changedIds: string[];
}

function byServiceAndKind(a: Offer, b: Offer): number {
  if (a.serviceId !== b.serviceId) return a.serviceId < b.serviceId ? -1 : 1;
  return OFFER_KINDS.indexOf(a.kind) - OFFER_KINDS.indexOf(b.kind);
}

/** Replaces one country's offers on the services that the file names there, and no others. */
export function replaceOffers(
  country: string,
  stored: CountryOffers,
  file: OfferRows,
  today: CalendarDay,
): Replacement {
  const fileOffers = file.table.groupByTitle(country);
  const offers = new Map(Object.entries(stored));
  const pairs = new Map<string, PairChange>();
  for (const serviceId of file.table.listServiceIds(country)) {
    pairs.set(serviceId, { serviceId, country, before: 0, added: 0, changed: 0, removed: 0 });
  }
  const count = (offer: Offer, as: 'before' | 'added' | 'changed' | 'removed'): void => {
    const pair = pairs.get(offer.serviceId);
    if (pair) pair[as] += 1;
  };
  for (const before of offers.values()) for (const offer of before) count(offer, 'before');

  const changedIds: string[] = [];
  for (const imdbId of new Set([...offers.keys(), ...fileOffers.keys()])) {
    const before = offers.get(imdbId) ?? [];
    const fromFile = (fileOffers.get(imdbId) ?? []).map((offer) => {
      const old = before.find((other) => isSameOffer(other, offer));
      if (old && hasSameTerms(old, offer)) return old;
      count(offer, old ? 'changed' : 'added');
      // A pair's first import shows what was there all along, so none of it is an arrival.
      const arrivedOn = old ? old.arrivedOn : pairs.get(offer.serviceId)?.before && today;
      return arrivedOn ? { ...offer, arrivedOn } : offer;
    });
    const kept = before.filter((old) => {
      if (fromFile.some((offer) => isSameOffer(old, offer))) return false;
      // Skipping a bad row must not cost the offer that it was about.
      const stays = !pairs.has(old.serviceId) || file.hasBadRow(imdbId, old.serviceId, country);
      if (!stays) count(old, 'removed');
      return stays;
    });

    const after = fromFile.concat(kept);
    if (after.length === before.length && after.every((offer) => before.includes(offer))) continue;
    changedIds.push(imdbId);
    if (after.length > 0) offers.set(imdbId, after.sort(byServiceAndKind));
    else offers.delete(imdbId);
  }
  return { offers, pairs: [...pairs.values()], changedIds };
}
