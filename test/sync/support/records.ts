import { range } from 'es-toolkit';
import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import type { ListItem, NamedList } from '@/domain/entities/namedList';
import type { TitleCard } from '@/domain/entities/title';

const ADDED_AT = Date.UTC(2026, 5, 1);

export const getImdbId = (index: number): string => `tt${1_000_000 + index}`;

export function createEntry(index: number, fields: Partial<LibraryEntry> = {}): LibraryEntry {
  return { imdbId: getImdbId(index), status: 'watchlist', addedAt: ADDED_AT + index, ...fields };
}

/** Entries with every field that a history import fills. */
export function createImportedEntries(count: number): LibraryEntry[] {
  return range(count).map((index) =>
    createEntry(index, {
      status: 'watched',
      userRating: 1 + (index % 5),
      finishedAt: ADDED_AT + index,
      watchedOn: '2026-06-01',
      imported: true,
      importedScore: 7,
    }),
  );
}

export const createList = (id: string): NamedList => ({ id, name: `List ${id}`, createdAt: 1 });

export function createItem(watchlistId: string, index: number): ListItem {
  return { watchlistId, imdbId: getImdbId(index), position: (index + 1) * 1024, addedAt: 1 };
}

/** A card from a catalogue that has a poster URL and a deep link for each offer. */
export function createCard(imdbId: string, country = 'US'): TitleCard {
  return {
    imdbId,
    type: 'movie',
    name: `The Film ${imdbId}`,
    year: '1999',
    genres: ['Drama', 'Thriller'],
    runtimeMin: 120,
    rating: 7.5,
    votes: 123_456,
    directors: ['Alexandra Director'],
    posterUrl: `https://images.example/posters/w500/${imdbId}.jpg`,
    country,
    offers: ['netflix', 'hulu', 'prime-video', 'apple-tv'].map((serviceId) => ({
      serviceId,
      kind: 'subscription',
      url: `https://${serviceId}.example/${country}/watch/${imdbId}`,
    })),
  };
}
