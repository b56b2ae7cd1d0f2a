import { z } from 'zod/v3';

/** The one vocabulary. Imports map every other spelling onto it. */
export const GENRES = [
  'Action',
  'Adventure',
  'Animation',
  'Biography',
  'Comedy',
  'Crime',
  'Documentary',
  'Drama',
  'Family',
  'Fantasy',
  'Film-Noir',
  'Game Show',
  'History',
  'Horror',
  'Music',
  'Musical',
  'Mystery',
  'News',
  'Reality',
  'Romance',
  'Sci-Fi',
  'Short',
  'Sport',
  'Talk Show',
  'Thriller',
  'War',
  'Western',
] as const;

export const genreSchema = z.enum(GENRES);
export type Genre = z.infer<typeof genreSchema>;

const NICHE: Genre[] = [
  'Biography',
  'Film-Noir',
  'Game Show',
  'History',
  'Musical',
  'News',
  'Reality',
  'Short',
  'Sport',
  'Talk Show',
  'War',
  'Western',
];

/** For pickers: the genres that most people want, then the rest. */
export const GENRES_BY_APPEAL: Genre[] = [
  ...GENRES.filter((genre) => !NICHE.includes(genre)),
  ...NICHE,
];
