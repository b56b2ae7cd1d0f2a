import type { LibraryEntry, WatchStatus } from '@/domain/entities/libraryEntry';
import type { Instant } from '@/domain/entities/primitives';
import type { TitleFacts } from '@/domain/entities/title';
import { localDay } from './calendar';

type Subject = Pick<TitleFacts, 'imdbId' | 'type'>;

/** Applies an edit by the viewer. It clears `imported`, so later imports leave the entry alone. */
export function editEntry(entry: LibraryEntry, changes: Partial<LibraryEntry>): LibraryEntry {
  return { ...entry, ...changes, ...(entry.imported && { imported: false }) };
}

export function withStatus(
  entry: LibraryEntry | undefined,
  title: Subject,
  status: WatchStatus,
  now: Instant,
): LibraryEntry {
  if (status === entry?.status) return entry;
  const next = editEntry(entry ?? { imdbId: title.imdbId, addedAt: now, status }, { status });
  if (status === 'watched') return { ...next, finishedAt: now, watchedOn: localDay(now) };
  if (status === 'watching' && title.type === 'series') {
    return { ...next, season: next.season ?? 1, episode: next.episode ?? 1 };
  }
  return next;
}

/** Rating an untracked title marks it Watched. No stars clears the rating. */
export function withRating(
  entry: LibraryEntry | undefined,
  title: Subject,
  stars: number | undefined,
  now: Instant,
): LibraryEntry {
  const rated = entry ?? withStatus(undefined, title, 'watched', now);
  return editEntry(rated, { userRating: stars, importedScore: undefined });
}
