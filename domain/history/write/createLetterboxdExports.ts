import { chunk, sortBy } from 'es-toolkit/array';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { releaseYear, type TitleCard } from '@/domain/entities/title';
import type { TextFile } from '@/domain/services/FileTransfer';
import { formatCsv, getExactRating } from './formatCsv';

/** Letterboxd's importer takes files of up to 1 MB, and a row averages about 50 bytes. */
const MAX_FILMS_PER_FILE = 10_000;

type ExportedStatus = 'watched' | 'watchlist';

interface LetterboxdExport {
  status: ExportedStatus;
  /** Set when the films of one status need several files. */
  partNumber?: number;
  filmCount: number;
  createFile: () => TextFile;
}

/** A film that is due for a rewatch is in both files, so that its rating and date are exported. */
function belongsInFile(entry: LibraryEntry, status: ExportedStatus): boolean {
  if (status === 'watchlist') return entry.status !== 'watched';
  return entry.status === 'watched' || Boolean(entry.watchedOn ?? entry.userRating);
}

/** Notes are private, and Letterboxd would publish them as reviews, so they are left out. */
function toRecord(
  status: ExportedStatus,
  entry: LibraryEntry,
  card: TitleCard | undefined,
): object {
  const film = { imdbID: entry.imdbId, Title: card?.name, Year: card && releaseYear(card) };
  if (status === 'watchlist') return film;
  return { ...film, Rating: getExactRating(entry), WatchedDate: entry.watchedOn };
}

/** Letterboxd lists films only, and imports watched films and the watchlist separately. */
export function createLetterboxdExports(
  entries: readonly LibraryEntry[],
  cards: ReadonlyMap<string, TitleCard>,
): LetterboxdExport[] {
  const films = entries.filter(({ imdbId }) => cards.get(imdbId)?.type !== 'series');
  return (['watched', 'watchlist'] as const).flatMap((status) => {
    const withStatus = films.filter((entry) => belongsInFile(entry, status));
    const parts = chunk(sortBy(withStatus, ['addedAt']), MAX_FILMS_PER_FILE);
    return parts.map((part, index): LetterboxdExport => {
      const partNumber = parts.length > 1 ? index + 1 : undefined;
      return {
        status,
        partNumber,
        filmCount: part.length,
        createFile: () => ({
          name: `houselights-${status}${partNumber ? `-${partNumber}` : ''}.csv`,
          mimeType: 'text/csv',
          text: formatCsv(part.map((entry) => toRecord(status, entry, cards.get(entry.imdbId)))),
        }),
      };
    });
  });
}
