import { z } from 'zod/v3';
import { OFFER_KINDS, type Offer } from '@/domain/entities/offer';
import type { CalendarDay } from '@/domain/entities/primitives';
import { dayReader } from '@/domain/files/readDay';
import { readTable } from '@/domain/files/readTable';
import { COUNTRIES } from '@/domain/policies/countries';
import { cellOf, imdbIdCell, judgeRepeat, linkCell, serviceIdCell, type Cell } from './cells';
import { OfferTable } from './OfferTable';
import { readPrice } from './readPrice';
import { layoutOf, readRows, type RowsRead, type Steps } from './readRows';

export interface OfferRows {
  read: RowsRead;
  table: OfferTable;
  /** The file's last valid row. */
  lastRow?: { imdbId: string; serviceId: string; country: string };
  /** Whether a bad row was about this title, service and country. */
  hasBadRow: (imdbId: string, serviceId: string, country: string) => boolean;
}

export interface KnownIds {
  titleIds: ReadonlySet<string>;
  serviceIds: ReadonlySet<string>;
}

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

function readCountry(cell: string): string | undefined {
  return COUNTRIES.get(cell.toUpperCase().replace(/^UK$/, 'GB'))?.code;
}

const baseSchema = z.object({
  imdbId: imdbIdCell,
  serviceId: serviceIdCell,
  country: cellOf(readCountry, 'is not a two-letter country code such as US'),
  kind: cellOf(
    (cell) => OFFER_KINDS.find((kind) => kind === cell.toLowerCase()),
    `is not one of ${OFFER_KINDS.join(', ')}`,
  ),
  url: linkCell.optional(),
  price: z.string().optional(),
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => CURRENCIES.has(code), 'is not a currency code such as USD')
    .optional(),
  leavesOn: z.string().optional(),
});

function leavingDayCell(text: string): Cell<CalendarDay | undefined> {
  const readDays = dayReader(function* () {
    for (const { cells } of readTable(text, [layoutOf(baseSchema)]).rows) {
      if (cells.leavesOn) yield cells.leavesOn;
    }
  });
  return z
    .string()
    .transform(readDays)
    .refine((days) => days.length > 0, 'is not a date such as 2027-01-31')
    .refine((days) => days.length < 2, 'could be day or month first: write it as 2027-01-31')
    .transform(([day]) => day);
}

export function* readOfferRows(text: string, known: KnownIds): Steps<OfferRows> {
  const table = new OfferTable();
  const badRows = new Set<string>();
  let lastRow: OfferRows['lastRow'];

  const read = yield* readRows(text, {
    holds: 'offers',
    schema: baseSchema.extend({
      imdbId: imdbIdCell.refine((id) => known.titleIds.has(id), 'is not an imported title'),
      serviceId: serviceIdCell.refine(
        (id) => known.serviceIds.has(id),
        'is not an imported service',
      ),
      leavesOn: leavingDayCell(text).optional(),
    }),
    accept: ({ imdbId, serviceId, country, kind, url, price, currency, leavesOn }, line) => {
      const value: Offer = { serviceId, kind };
      if (url) value.url = url;
      if (price) {
        const amount = readPrice(price, currency);
        if (typeof amount === 'string') return { subject: 'price', value: price, cause: amount };
        Object.assign(value, { price: amount, currency });
      }
      if (leavesOn) value.leavesOn = leavesOn;

      const earlier = table.add(imdbId, country, { value, line });
      if (earlier) return judgeRepeat(earlier, value);
      lastRow = { imdbId, serviceId, country };
    },
    onBadRow: ({ imdbId, serviceId, country = '' }) =>
      badRows.add([imdbId?.toLowerCase(), serviceId?.toLowerCase(), readCountry(country)].join()),
  });
  return { read, table, lastRow, hasBadRow: (...key) => badRows.has(key.join()) };
}
