import { z } from 'zod/v3';
import { MAX_TITLE_NAME_LENGTH } from '@/domain/calls/historyCalls';
import { libraryEntrySchema } from '@/domain/entities/libraryEntry';
import { listItemSchema } from '@/domain/entities/namedList';
import { instantSchema } from '@/domain/entities/primitives';

export const EXPORT_FORMAT = 'houselights-export';
/** Increment on an incompatible change, and keep reading every earlier version. */
export const EXPORT_VERSION = 1;

/** For people and other apps that read the file. Import uses only the IMDb id. */
const titleLabelSchema = z.object({
  name: z.string().max(MAX_TITLE_NAME_LENGTH).optional(),
  year: z.number().int().optional(),
});
export type TitleLabel = z.infer<typeof titleLabelSchema>;

export const exportedEntrySchema = libraryEntrySchema
  .omit({ imported: true })
  .merge(titleLabelSchema);

export const exportedListItemSchema = listItemSchema
  .pick({ imdbId: true, addedAt: true })
  .merge(titleLabelSchema);

export const exportedListSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string().trim().min(1),
  createdAt: instantSchema,
  /** In list order. Each is validated separately, so that one invalid item costs no other. */
  items: z.array(z.unknown()),
});
