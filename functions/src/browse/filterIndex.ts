import type { Offer } from '@/domain/entities/offer';
import type { FilterableTitle } from '@/domain/policies/titleMatcher';
import type { CatalogueView } from '../catalogue/CatalogueView';
import { derived } from '../catalogue/derived';
import type { CatalogueTitle } from '../snapshot/pointer';

type Titles = readonly CatalogueTitle[];

export interface FilterRow extends FilterableTitle {
  index: number;
  title: CatalogueTitle;
}

/** Returns a function that maps deeply equal values to one shared instance. */
function createInterner<Value>(): (value: Value) => Value {
  const instances = new Map<string, Value>();
  return (value) => {
    const key = JSON.stringify(value);
    const instance = instances.get(key) ?? value;
    instances.set(key, instance);
    return instance;
  };
}

/**
 * A filter visits every title, so its cost is memory access. Unlike parsed titles, these rows have
 * one object shape and share their genre lists, which therefore stay in the processor's cache.
 */
export const getFilterRows = derived((titles: Titles): FilterRow[] => {
  const internGenres = createInterner<CatalogueTitle['genres']>();
  return titles.map((title, index) => {
    const { imdbId, type, year, runtimeMin, rating } = title;
    return {
      index,
      title,
      imdbId,
      type,
      year,
      runtimeMin,
      rating,
      genres: internGenres(title.genres),
    };
  });
});

export const getIndexById = derived(
  (titles: Titles) => new Map(titles.map(({ imdbId }, index) => [imdbId, index])),
);

const getOfferColumns = derived((titles: Titles) =>
  derived((offersById: ReadonlyMap<string, Offer[]>) => {
    const internOffers = createInterner<Offer[]>();
    return titles.map(({ imdbId }) => {
      const offers = offersById.get(imdbId) ?? [];
      return internOffers(
        offers.map(({ serviceId, kind, leavesOn }) => ({ serviceId, kind, leavesOn })),
      );
    });
  }),
);

/** Each title's offers by row index, reduced to the fields that a filter reads, and interned. */
export function getOfferColumn({ titles, offers }: CatalogueView): readonly Offer[][] {
  return getOfferColumns(titles)(offers);
}
