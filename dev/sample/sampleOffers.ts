import { addDays, lightFormat } from 'date-fns';
import Papa from 'papaparse';
import { drawOffers } from './offerRule';
import { SAMPLE_MARKETS, SAMPLE_TITLES } from './sampleTables';

const COLUMNS = ['imdbId', 'serviceId', 'country', 'kind', 'url', 'price', 'currency', 'leavesOn'];

/** An availability file of illustrative offers. Only its leaving dates depend on `today`. */
export function sampleAvailabilityCsv(today: Date): string {
  const rows = SAMPLE_TITLES.flatMap((title) =>
    SAMPLE_MARKETS.flatMap((market) =>
      drawOffers(title, market).map(({ daysLeft, ...offer }) => ({
        imdbId: title.imdbId,
        country: market.country,
        leavesOn: daysLeft ? lightFormat(addDays(today, daysLeft), 'yyyy-MM-dd') : '',
        ...offer,
      })),
    ),
  );
  return Papa.unparse(rows, { columns: COLUMNS, newline: '\n' });
}
