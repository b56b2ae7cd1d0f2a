import { z } from 'zod/v3';
import { calendarDaySchema, imdbIdSchema, instantSchema } from './primitives';

export const watchStatusSchema = z.enum(['watchlist', 'watching', 'watched']);
export type WatchStatus = z.infer<typeof watchStatusSchema>;

export const MAX_PRIVATE_NOTE_LENGTH = 500;

export const libraryEntrySchema = z.object({
  imdbId: imdbIdSchema,
  status: watchStatusSchema,
  addedAt: instantSchema,
  userRating: z.number().int().min(1).max(5).optional(),
  season: z.number().int().min(1).optional(),
  episode: z.number().int().min(1).optional(),
  finishedAt: instantSchema.optional(),
  /** The day of finishedAt where the viewer was, which no change of time zone moves. */
  watchedOn: calendarDaySchema.optional(),
  note: z.string().max(MAX_PRIVATE_NOTE_LENGTH).optional(),
  /** True while unedited since an import, which trends ignore. Once false, imports skip the entry. */
  imported: z.boolean().optional(),
  /** The file's score out of ten, kept for export until the viewer rates again. */
  importedScore: z.number().min(0).max(10).optional(),
});
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

/** A title that the viewer told Pick for Me never to offer. */
export const hiddenTitleSchema = z.object({ imdbId: imdbIdSchema, hiddenAt: instantSchema });
export type HiddenTitle = z.infer<typeof hiddenTitleSchema>;
