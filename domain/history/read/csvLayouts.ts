import type { TableLayout } from '@/domain/files/tableHeader';
import type { HistoryFile } from '../historyFile';

export interface CsvLayout extends TableLayout {
  source: HistoryFile['source'];
}

/** Ratings, watchlists and lists, before and after 2017. Only cell values are ever translated. */
const IMDB: CsvLayout = {
  source: 'IMDb',
  required: ['const'],
  optional: ['position', 'name', 'year', 'titleType', 'rating10', 'date', 'dateRated', 'note'],
  otherNames: {
    name: ['Title'],
    rating10: ['Your Rating', 'You rated'],
    date: ['Created'],
    note: ['Description'],
  },
};

/** Letterboxd's import format, which we export, plus the columns of the unmatched-titles file. */
const HOUSELIGHTS: CsvLayout = {
  source: 'Houselights',
  required: ['imdbId', 'title'],
  optional: [
    ...['year', 'rating', 'watchedDate'],
    ...['status', 'date', 'season', 'episode', 'list', 'position', 'note'],
  ],
  otherNames: { date: ['AddedDate'] },
};

/** Diary, reviews, ratings, watched, watchlist and liked films. */
const LETTERBOXD_FILMS: CsvLayout = {
  source: 'Letterboxd',
  required: ['date', 'name', 'year'],
  optional: ['rating', 'watchedDate', 'note'],
  otherNames: { note: ['Review'] },
};

const LETTERBOXD_LIST_ITEMS: CsvLayout = {
  source: 'Letterboxd',
  required: ['position', 'name', 'year'],
};

/** The one-row table that names a Letterboxd list, above its items. */
export const LETTERBOXD_LIST_DETAILS: CsvLayout = {
  source: 'Letterboxd',
  required: ['name', 'tags', 'url', 'description'],
  optional: ['date'],
};

export const CSV_LAYOUTS = [
  IMDB,
  HOUSELIGHTS,
  LETTERBOXD_FILMS,
  LETTERBOXD_LIST_ITEMS,
  LETTERBOXD_LIST_DETAILS,
];
