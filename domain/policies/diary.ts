import { z } from 'zod/v3';
import { MAX_PRIVATE_NOTE_LENGTH, type LibraryEntry } from '@/domain/entities/libraryEntry';
import type { CalendarDay, Instant } from '@/domain/entities/primitives';
import { editEntry } from './entryChanges';

/** What a viewer writes about a title, for themselves alone. */
export interface Diary {
  /** Empty when they do not remember. */
  watchedOn: CalendarDay;
  note: string;
}

const EARLIEST_DAY = '1900-01-01';

/** A half-typed date reads as empty, so an entry that is `dated` must stay so. */
export function diarySchema(latestDay: CalendarDay, dated: boolean): z.ZodType<Diary> {
  return z.object({
    watchedOn: z
      .string()
      .refine((day) => day !== '' || !dated, 'Enter the day, month and year.')
      .refine((day) => day <= latestDay, 'That day has not come yet.')
      .refine((day) => day === '' || day >= EARLIEST_DAY, 'Use a year from 1900 on.'),
    note: z
      .string()
      .trim()
      .max(MAX_PRIVATE_NOTE_LENGTH, `Use at most ${MAX_PRIVATE_NOTE_LENGTH} characters.`),
  });
}

export function withDiary(entry: LibraryEntry, diary: Diary, now: Instant): LibraryEntry {
  const watchedOn = diary.watchedOn || undefined;
  const moved = watchedOn !== undefined && watchedOn !== entry.watchedOn;
  return editEntry(entry, {
    note: diary.note.trim() || undefined,
    watchedOn,
    finishedAt: moved ? Math.min(now, Date.parse(`${watchedOn}T12:00:00Z`)) : entry.finishedAt,
  });
}
