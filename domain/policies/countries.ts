import { countries } from 'countries-list';

export interface Country {
  code: string;
  name: string;
  nativeName: string;
  currency: string | undefined;
}

export const COUNTRIES: ReadonlyMap<string, Country> = new Map(
  Object.entries(countries).map(([code, { name, native, currency }]) => [
    code,
    { code, name, nativeName: native, currency: currency[0] },
  ]),
);

export function countryName(code: string): string {
  return COUNTRIES.get(code)?.name ?? code;
}
