import type { PairChange } from '@/domain/calls/importCalls';
import { countOf } from '@/domain/policies/wording';
import type { CountryOffers } from '../snapshot/pointer';
import type { OfferRows } from './rows/offerRows';

const PAIRS_LISTED = 10;
/** That many of a pair's last titles do not all leave together by chance. */
const SUSPECT_TAIL = 10;
/** Columns in which half a value is a bad one. Half a link or a price can pass for whole. */
const SHOWS_A_CUT = ['country', 'kind', 'currency', 'leavesOn'];

export function heavyRemovals(pairs: PairChange[]): string | undefined {
  const heavy = pairs
    .filter((pair) => pair.removed * 3 > pair.before)
    .sort((a, b) => b.removed - a.removed);
  if (heavy.length === 0) return undefined;
  const lines = heavy
    .slice(0, PAIRS_LISTED)
    .map(
      ({ serviceId, country, removed, before }) =>
        `${serviceId} in ${country}: ${removed.toLocaleString('en')} of ${countOf(before, 'offer')}`,
    );
  if (heavy.length > PAIRS_LISTED) lines.push(`and ${heavy.length - PAIRS_LISTED} more`);
  const named = countOf(heavy.length, 'service and country pair');
  return [`It would remove more than a third of the offers of ${named}:`, ...lines].join('\n  ');
}

/**
 * A plain file cut between two lines looks whole. But when a pair's rows run in order of IMDb id,
 * the cut shows: every stored title past the file's last one would go.
 */
export function missingTail(
  country: string,
  stored: CountryOffers,
  { countries, lastServiceId = '' }: OfferRows,
): string | undefined {
  const run = countries.get(country)?.services.get(lastServiceId);
  if (!run?.isAscending) return undefined;
  const tail = Object.keys(stored).filter(
    (imdbId) =>
      imdbId > run.lastImdbId && stored[imdbId]?.some((offer) => offer.serviceId === lastServiceId),
  );
  if (tail.length < SUSPECT_TAIL) return undefined;
  return `It looks cut off: ${lastServiceId} in ${country} stops at ${run.lastImdbId}, and all ${countOf(tail.length, 'title')} after that would go.`;
}

export function unfinishedLastLine({ read }: OfferRows, pairs: PairChange[]): string | undefined {
  const { openEnd } = read;
  if (!openEnd || SHOWS_A_CUT.includes(openEnd.column ?? '')) return undefined;
  if (pairs.every((pair) => pair.removed === 0)) return undefined;
  return `It may be cut off: it removes offers, and no line break ends line ${openEnd.line}.`;
}
