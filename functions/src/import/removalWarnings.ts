import type { PairChange } from '@/domain/calls/importCalls';
import { countOf } from '@/domain/policies/wording';
import type { CountryOffers } from '../snapshot/pointer';
import type { OfferRows } from './rows/offerRows';

const MAX_LISTED_PAIRS = 10;
/** That many of a pair's last titles do not all leave together by chance. */
const MIN_MISSING_TAIL = 10;

/** The sort orders of IMDb ids in feeds: as text, and by number. */
const ID_COMPARATORS = [
  (a: string, b: string): boolean => a <= b,
  (a: string, b: string): boolean => a.length < b.length || (a.length === b.length && a <= b),
];

/** Matches a last cell that is known to be complete. A truncated link or price can still be valid. */
const COMPLETE_CELL_PATTERNS: Record<string, RegExp> = {
  country: /./,
  kind: /./,
  currency: /^(...)?$/,
  leavesOn: /^$|^\d{4}\D\d\d\D\d\d|\d{4}$/,
};

export function checkRemovalShare(pairs: PairChange[]): string | undefined {
  const exceeding = pairs
    .filter((pair) => pair.removed * 3 > pair.before)
    .sort((a, b) => b.removed - a.removed);
  if (exceeding.length === 0) return undefined;
  const lines = exceeding
    .slice(0, MAX_LISTED_PAIRS)
    .map(
      ({ serviceId, country, removed, before }) =>
        `${serviceId} in ${country}: ${removed.toLocaleString('en')} of ${countOf(before, 'offer')}`,
    );
  if (exceeding.length > lines.length) lines.push(`and ${exceeding.length - lines.length} more`);
  const named = countOf(exceeding.length, 'service and country pair');
  return [`It would remove more than a third of the offers of ${named}:`, ...lines].join('\n  ');
}

/**
 * A plain file truncated at a line break looks complete. But when the last pair's rows are sorted
 * by IMDb id, truncation shows: every stored title after the file's last one would be removed.
 */
export function checkMissingTail(
  country: string,
  stored: CountryOffers,
  { table, lastRow }: OfferRows,
): string | undefined {
  if (lastRow?.country !== country) return undefined;
  const { serviceId, imdbId: lastImdbId } = lastRow;
  const fileIds = table.listImdbIds(country, serviceId);
  const storedIds = Object.keys(stored).filter((imdbId) =>
    stored[imdbId]?.some((offer) => offer.serviceId === serviceId),
  );
  const tailLength = ID_COMPARATORS.filter((isOrdered) =>
    fileIds.every((imdbId, index) => isOrdered(imdbId, fileIds[index + 1] ?? imdbId)),
  )
    .map((isOrdered) => storedIds.filter((imdbId) => !isOrdered(imdbId, lastImdbId)).length)
    .find((length) => length >= MIN_MISSING_TAIL);
  if (!tailLength) return undefined;
  return `It looks cut off: ${serviceId} in ${country} stops at ${lastImdbId}, and all ${countOf(tailLength, 'title')} after that would go.`;
}

export function checkLastLine({ read }: OfferRows, pairs: PairChange[]): string | undefined {
  if (!read.openEnd || pairs.every((pair) => pair.removed === 0)) return undefined;
  const { line, column, cell } = read.openEnd;
  if (COMPLETE_CELL_PATTERNS[column]?.test(cell)) return undefined;
  return `It may be cut off: it removes offers, and no line break ends line ${line}. If it is whole, add one.`;
}
