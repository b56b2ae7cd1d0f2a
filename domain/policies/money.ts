import { memoize } from 'es-toolkit/function';

const currencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat('en', { style: 'currency', currency }),
);

/** Two for dollars, none for yen, three for dinars. */
export const minorDigits = memoize(
  (currency: string) => currencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2,
);

export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** minorDigits(currency));
}

/** "$3.99" */
export function formatMoney(minorUnits: number, currency: string): string {
  return currencyFormat(currency).format(minorUnits / 10 ** minorDigits(currency));
}
