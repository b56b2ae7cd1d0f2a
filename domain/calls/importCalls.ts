import { z } from 'zod/v3';
import { defineCalls } from './call';

export const importKindSchema = z.enum(['services', 'titles', 'availability']);
export type ImportKind = z.infer<typeof importKindSchema>;

const importOptionsSchema = z.object({
  dryRun: z.boolean().optional(),
  skipBadRows: z.boolean().optional(),
  allowRemovals: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const changeCountsSchema = z.object({
  added: z.number(),
  changed: z.number(),
  removed: z.number(),
});
export type ChangeCounts = z.infer<typeof changeCountsSchema>;

/** What a file does to the offers of one service in one country. */
const pairChangeSchema = changeCountsSchema.extend({
  serviceId: z.string(),
  country: z.string(),
  before: z.number(),
});
export type PairChange = z.infer<typeof pairChangeSchema>;

const importReportSchema = changeCountsSchema.extend({
  rows: z.number(),
  /** Rows that say again what an earlier one said. */
  repeatedRows: z.number(),
  /** The details give line and cause, for the first rows of each cause. */
  badRows: z.object({ count: z.number(), details: z.array(z.string()) }),
  ignoredColumns: z.array(z.string()),
  /** Genre spellings outside the vocabulary, with how often each stood in the file. */
  unknownGenres: z.array(z.object({ spelling: z.string(), count: z.number() })).optional(),
  pairs: z.array(pairChangeSchema).optional(),
  /** Why the file would be refused. Only a dry run returns any. */
  objections: z.array(z.string()),
  /** Kinds whose last import was interrupted and has not been mended. */
  unfinished: z.array(importKindSchema),
  documentsWritten: z.number(),
  /** The most memory that the function's instance has used. */
  peakMb: z.number(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export interface ImportProgress {
  stage: string;
  done: number;
  total: number;
}

export const importCalls = defineCalls('importCatalogue', {
  importFile: {
    request: importOptionsSchema.extend({ kind: importKindSchema, gzipBase64: z.string() }),
    reply: importReportSchema,
  },
});
