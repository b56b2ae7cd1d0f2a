import { pick } from 'es-toolkit/object';
import type { TitleFilter } from '@/domain/entities/titleFilter';

/** From what a viewer would least like to give up to what they would mind least. */
const DEAREST_FIRST: (keyof TitleFilter)[][] = [
  ['excludedGenres'],
  ['type'],
  ['myServices', 'serviceIds'],
  ['genres'],
  ['maxRuntime'],
  ['minRating'],
  ['yearFrom', 'yearTo'],
];

/** As much of a filter as can stay while it still finds something. Undefined if no filter would. */
export function widenFilter(
  filter: TitleFilter,
  findsSome: (filter: TitleFilter) => boolean,
): TitleFilter | undefined {
  if (!findsSome({})) return undefined;
  return DEAREST_FIRST.reduce<TitleFilter>((kept, fields) => {
    const narrower = { ...kept, ...pick(filter, fields) };
    return fields.some((field) => filter[field]) && findsSome(narrower) ? narrower : kept;
  }, {});
}
