import type { CatalogueSort } from '@/domain/calls/browseCalls';
import { releaseYear } from '@/domain/entities/title';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

type Titles = readonly CatalogueTitle[];

/** A 10 from a dozen voters says little, so such ratings sort after all the established ones. */
const ESTABLISHED_VOTES = 1000;
const ABOVE_ANY_RATING = 11;

/** Highest first. The sort is stable, so equals stay best known first. */
function descending(keyOf: (title: CatalogueTitle) => number): (titles: Titles) => Titles {
  return derived((titles: Titles) =>
    titles
      .map((title) => ({ title, key: keyOf(title) }))
      .sort((a, b) => b.key - a.key)
      .map(({ title }) => title),
  );
}

/** Each order is worked out once a snapshot. A title whose value is unknown comes last. */
export const CATALOGUE_ORDERS: Record<CatalogueSort, (titles: Titles) => Titles> = {
  popularity: (titles) => titles,
  rating: descending(({ rating, votes = 0 }) =>
    rating === undefined ? -1 : rating + (votes >= ESTABLISHED_VOTES ? ABOVE_ANY_RATING : 0),
  ),
  year: descending((title) => releaseYear(title) ?? 0),
};
