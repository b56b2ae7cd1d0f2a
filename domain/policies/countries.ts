import { countries } from 'countries-list';
import { sortBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { foldName } from './foldName';

export interface Country {
  code: string;
  name: string;
  /** Its own name for itself, and everyday ones such as UK and Holland. */
  otherNames: string[];
  currency: string | undefined;
}

export const COUNTRIES: ReadonlyMap<string, Country> = new Map(
  Object.entries(countries).map(([code, { name, native, alias = [], currency }]) => [
    code,
    { code, name, otherNames: [native, ...alias], currency: currency[0] },
  ]),
);

export function countryName(code: string): string {
  return COUNTRIES.get(code)?.name ?? code;
}

const alphabetical = once(() => {
  const folded = [...COUNTRIES.values()].map((country) => ({
    country,
    name: foldName(country.name),
    others: [country.code, ...country.otherNames].map(foldName),
  }));
  return sortBy(folded, ['name']);
});

/** Whole names and codes first, then names that start so, then any that hold it. */
export function findCountries(typed: string): Country[] {
  const wanted = foldName(typed);
  const ranked = alphabetical().flatMap(({ country, name, others }) => {
    const rank = [
      wanted !== '' && (name === wanted || others.includes(wanted)),
      name.startsWith(wanted),
      [name, ...others].some((known) => known.includes(wanted)),
    ].indexOf(true);
    return rank < 0 ? [] : { country, rank };
  });
  return sortBy(ranked, ['rank']).map(({ country }) => country);
}
