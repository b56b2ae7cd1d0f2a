import { memoize } from 'es-toolkit';
import { numberReadings } from '@/domain/files/readNumber';
import { minorDigits, toMinorUnits } from '@/domain/policies/money';

const MAX_PRICE = 100_000_000;

const signOf = memoize(
  (currency: string) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .formatToParts(0)
      .find((part) => part.type === 'currency')?.value ?? currency,
);

/** A price in minor units, or the cause of its being bad. It may carry its own currency's sign. */
export function readPrice(cell: string, currency: string | undefined): number | string {
  if (!currency) return 'has no currency';
  const [first, grouped] = numberReadings(
    cell.replace(currency, '').replace(signOf(currency), '').trim(),
  );
  if (first === undefined) return 'is not an amount in its currency, such as 3.99';

  // "1.250" is plain in yen, which have no decimals, and in dinars, which have three.
  const digits = minorDigits(currency);
  if (grouped !== undefined && digits === 2) {
    return 'could have decimals or thousands: write it as 1.25 or 1250';
  }
  const amount = digits === 0 ? (grouped ?? first) : first;
  if (amount > MAX_PRICE) return 'is too large';
  if (Number(amount.toFixed(digits)) !== Number(amount.toFixed(6))) {
    return 'has more decimals than its currency';
  }
  return toMinorUnits(amount, currency);
}
