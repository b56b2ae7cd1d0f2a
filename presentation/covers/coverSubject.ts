import type { Genre } from '@/domain/entities/genre';
import type { MotifName } from './motifs';

/** As much of a title as its cover needs. */
export type CoverSubject = {
  imdbId: string;
  name: string;
  genres: readonly Genre[];
  posterUrl?: string;
  /** Overrules a poor draw. */
  motif?: MotifName;
};
