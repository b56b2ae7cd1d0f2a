import { z } from 'zod/v3';
import { MAX_LIST_NAME_LENGTH } from '@/domain/entities/namedList';

/** A name as it is stored, which must differ from the names of the viewer's other lists. */
export function listNameSchema(otherNames: readonly string[]): z.ZodType<string> {
  const taken = new Set(otherNames.map((name) => name.toLowerCase()));
  return z
    .string()
    .transform((typed) => typed.replace(/\s+/g, ' ').trim())
    .pipe(
      z
        .string()
        .min(1, 'Give the list a name.')
        .max(MAX_LIST_NAME_LENGTH, `Use at most ${MAX_LIST_NAME_LENGTH} characters.`)
        .refine((name) => !taken.has(name.toLowerCase()), 'You already have a list of this name.'),
    );
}
