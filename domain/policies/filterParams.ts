import { uniq } from 'es-toolkit/array';
import { genreSchema } from '@/domain/entities/genre';
import { serviceIdSchema } from '@/domain/entities/primitives';
import { titleFilterSchema, type TitleFilter } from '@/domain/entities/titleFilter';

type Field = keyof TitleFilter;

function listOf(item: typeof genreSchema | typeof serviceIdSchema): (text: string) => string[] {
  return (text) => uniq(text.split(/\s*,\s*/)).filter((value) => item.safeParse(value).success);
}

const isTrue = (text: string): boolean => text === 'true';

const READERS: Record<Field, (text: string) => unknown> = {
  type: String,
  genres: listOf(genreSchema),
  excludedGenres: listOf(genreSchema),
  yearFrom: Number,
  yearTo: Number,
  maxRuntime: Number,
  minRating: Number,
  myServices: isTrue,
  serviceIds: listOf(serviceIdSchema),
  hideWatched: isTrue,
};
const FIELDS = Object.keys(READERS) as Field[];

/** False, zero and an empty list all mean that the field is off. */
function textOf(value: unknown): string | undefined {
  return String(value || '') || undefined;
}

/** Names every field, with undefined for those that are off, so that it replaces an earlier filter. */
export function filterToParams(filter: TitleFilter): Record<string, string | undefined> {
  return Object.fromEntries(FIELDS.map((field) => [field, textOf(filter[field])]));
}

/** Anyone can edit an address, so what makes no sense is dropped and the rest stands. */
export function filterFromParams(
  params: Record<string, string | string[] | undefined>,
): TitleFilter {
  const fields = FIELDS.flatMap((field) => {
    const read = READERS[field](String(params[field] ?? ''));
    const value = titleFilterSchema.shape[field].safeParse(read).data;
    return textOf(value) ? [[field, value]] : [];
  });
  return Object.fromEntries(fields);
}
