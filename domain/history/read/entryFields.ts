import { MAX_PRIVATE_NOTE_LENGTH } from '@/domain/entities/libraryEntry';
import type { CalendarDay, Instant } from '@/domain/entities/primitives';
import type { EntryFields } from '../historyFile';

/** `score` is out of ten, and rounds up to whole stars. Zero means unrated. */
export function toRatingFields(score: number | undefined): EntryFields {
  return score ? { userRating: Math.ceil(score / 2), importedScore: score } : {};
}

/** Noon UTC falls on the same calendar day in nearly every time zone. */
export function toNoonInstant(day: CalendarDay | undefined): Instant | undefined {
  return day ? Date.parse(`${day}T12:00:00Z`) : undefined;
}

/** Never splits a surrogate pair, which Firestore could not store. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${prefix}…`;
}

/** The formatting tags that Letterboxd allows in a review. */
const FORMATTING_TAG = /<\/?(a|b|i|p|em|br|strong|blockquote)(\s[^<>]*)?\/?>/gi;

export function toNote(text: string | undefined): string | undefined {
  const plainText = text?.replace(FORMATTING_TAG, '').trim();
  return plainText ? truncateText(plainText, MAX_PRIVATE_NOTE_LENGTH) : undefined;
}
