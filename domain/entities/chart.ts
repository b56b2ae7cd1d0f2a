import { z } from 'zod/v3';

export const chartSchema = z.enum(['trending', 'popular', 'topRated']);
export type Chart = z.infer<typeof chartSchema>;

export interface TrendScore {
  imdbId: string;
  adds7d: number;
  adds30d: number;
  /** How many libraries hold the title. */
  entries: number;
}
