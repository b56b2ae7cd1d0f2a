import { z } from 'zod/v3';
import { defineCalls } from './call';

export const importKindSchema = z.enum(['services', 'titles', 'availability']);
export type ImportKind = z.infer<typeof importKindSchema>;

const importReportSchema = z.object({
  rows: z.number(),
  added: z.number(),
  changed: z.number(),
  removed: z.number(),
  documentsWritten: z.number(),
  /** Genre spellings outside the vocabulary, with how often each stood in the file. */
  unknownGenres: z.record(z.number()).optional(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export interface ImportProgress {
  stage: string;
  done: number;
  total: number;
}

export const importCalls = defineCalls('importCatalogue', {
  importFile: {
    request: z.object({ kind: importKindSchema, gzipBase64: z.string() }),
    reply: importReportSchema,
  },
});
