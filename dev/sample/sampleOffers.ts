import { once } from 'es-toolkit';
import Papa from 'papaparse';
import { localDay, shiftDay } from '@/domain/policies/calendar';
import { drawOffers } from './offerRule';
import { SAMPLE_MARKETS, SAMPLE_TITLES } from './sampleTables';

const COLUMNS = ['imdbId', 'serviceId', 'country', 'kind', 'url', 'price', 'currency', 'leavesOn'];

const everyOffer = once(() =>
  SAMPLE_TITLES.flatMap((title) =>
    SAMPLE_MARKETS.flatMap((market) =>
      drawOffers(title, market).map((offer) => ({
        imdbId: title.imdbId,
        country: market.country,
        ...offer,
      })),
    ),
  ),
);

/** An availability file of illustrative offers. Only its leaving dates depend on `today`. */
export function sampleAvailabilityCsv(today: Date, { beforeArrivals = false } = {}): string {
  const day = localDay(today.getTime());
  const rows = everyOffer()
    .filter((offer) => !(beforeArrivals && offer.hasJustArrived))
    .map((offer) => ({ ...offer, leavesOn: offer.daysLeft && shiftDay(day, offer.daysLeft) }));
  return Papa.unparse(rows, { columns: COLUMNS, newline: '\n' });
}
