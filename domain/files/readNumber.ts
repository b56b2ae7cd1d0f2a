const PLAIN = /^(\d+|\d*[.,]\d+)(e[+-]\d\d?)?$/i;
/** Thousands set apart by one mark throughout, then perhaps decimals after another. */
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * Every number of zero or more that a cell can mean, with a decimal point or comma: one for "3,99"
 * or "1,234.50", none for "abc", and two for "1.234", the decimal first.
 */
export function numberReadings(cell: string): number[] {
  const readings = PLAIN.test(cell) ? [Number(cell.replace(',', '.'))] : [];
  const [, whole, , decimals = '0'] = GROUPED.exec(cell) ?? [];
  if (whole) readings.push(Number(`${whole.replace(/\D/g, '')}.${decimals}`));
  return readings;
}

/** A count has no decimals, so "1.234" and "1,234" can only be grouped thousands. */
export function readCount(cell: string): number | undefined {
  const count = numberReadings(cell).at(-1);
  return Number.isSafeInteger(count) ? count : undefined;
}
