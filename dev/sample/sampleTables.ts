import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod/v3';

const list = z.string().transform((cell) => cell.split('|').filter(Boolean));

const titleRow = z.object({
  imdbId: z.string(),
  type: z.enum(['movie', 'series']),
  name: z.string(),
  year: z.coerce.number(),
  genres: list,
  rating: z.coerce.number(),
  votes: z.coerce.number(),
  totalSeasons: z.coerce.number(),
  plot: z.string(),
  originalName: z.string(),
  directors: list,
  episodeCounts: list,
});
const serviceRow = z.object({ id: z.string() });
const marketRow = z.object({
  country: z.string(),
  currency: z.string(),
  rentPrice: z.coerce.number(),
  buyPrice: z.coerce.number(),
  services: list,
});
const originalRow = z.object({ imdbId: z.string(), serviceId: z.string() });
const pinnedLicenceRow = originalRow.extend({ country: z.string() });

export type SampleTitle = z.infer<typeof titleRow>;
export type SampleMarket = z.infer<typeof marketRow>;

function readTable<Row extends z.ZodTypeAny>(fileName: string, row: Row): z.infer<Row>[] {
  const text = readFileSync(join(__dirname, fileName), 'utf8');
  return row.array().parse(Papa.parse(text, { header: true, skipEmptyLines: true }).data);
}

export const SAMPLE_TITLES = readTable('titles.csv', titleRow);
export const SAMPLE_SERVICES = readTable('services.csv', serviceRow);
export const SAMPLE_MARKETS = readTable('markets.csv', marketRow);
/** Titles that a service made or whose studio it owns. */
export const SAMPLE_ORIGINALS = readTable('originals.csv', originalRow);
/** Licences of the best-known titles, which are fixed and not drawn. */
export const PINNED_LICENCES = readTable('pinnedLicences.csv', pinnedLicenceRow);
